import type { TFunction } from "i18next";
import { memo } from "react";
import { StyleSheet, Text, View } from "react-native";

import {
  isLightSquare,
  ownerOf,
  type PieceCode,
  roleOf,
  type Square,
} from "../../core/scoresheet/placement";
import { BOARD_COLORS, FONT } from "../theme";
import { asButton } from "../Touches";

export type Tint = "lastMove" | "selected" | "check";

interface Props {
  square: Square;
  piece: PieceCode | undefined;
  tint: Tint | undefined;
  target: boolean;
  /** The edge labels that this square carries. */
  showsFile: boolean;
  showsRank: boolean;
  boardId: string;
  onActivate: ((square: Square) => void) | undefined;
  t: TFunction;
}

export const BoardSquare = memo((props: Props) => {
  const { square, piece, tint, target, boardId, onActivate, t } = props;
  const label = [
    square,
    piece && t(`piece.${ownerOf(piece)}.${roleOf(piece)}`),
    target && t("board.target"),
    tint === "selected" && t("board.selected"),
    tint === "check" && t("board.check"),
  ]
    .filter(Boolean)
    .join(", ");

  return (
    <View
      {...(onActivate
        ? asButton(label, () => onActivate(square))
        : { accessible: true, role: "img", "aria-label": label })}
      style={isLightSquare(square) ? styles.light : styles.dark}
      testID={`square-${boardId}-${square}`}
    >
      {tint && <View style={styles[tint]} />}
      {props.showsRank && (
        <Text allowFontScaling={false} style={styles.rank}>
          {square[1]}
        </Text>
      )}
      {props.showsFile && (
        <Text allowFontScaling={false} style={styles.file}>
          {square[0]}
        </Text>
      )}
      {target && (
        <View style={piece ? styles.capture : styles.dot} testID="target" />
      )}
    </View>
  );
});

const cell = {
  flex: 1,
  alignItems: "center",
  justifyContent: "center",
} as const;
const wash = (backgroundColor: string) => ({
  ...StyleSheet.absoluteFill,
  backgroundColor,
});
const coordinate = {
  position: "absolute",
  fontFamily: FONT.bold,
  fontSize: 9,
  lineHeight: 11,
  color: BOARD_COLORS.coordinate,
} as const;

const styles = StyleSheet.create({
  light: { ...cell, backgroundColor: BOARD_COLORS.light },
  dark: { ...cell, backgroundColor: BOARD_COLORS.dark },
  lastMove: wash(BOARD_COLORS.lastMove),
  selected: wash(BOARD_COLORS.selected),
  check: wash(BOARD_COLORS.check),
  rank: { ...coordinate, top: 0, left: 1 },
  file: { ...coordinate, bottom: 0, right: 1 },
  dot: {
    width: "36%",
    height: "36%",
    borderRadius: 99,
    backgroundColor: BOARD_COLORS.target,
  },
  capture: {
    ...StyleSheet.absoluteFill,
    borderWidth: 4,
    borderColor: BOARD_COLORS.target,
  },
});
