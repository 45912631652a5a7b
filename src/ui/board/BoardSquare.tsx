import type { TFunction } from "i18next";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { UNLAYERED } from "../../core/platform/drawing";
import {
  isLightSquare,
  ownerOf,
  type PieceCode,
  roleOf,
  type Square,
} from "../../core/scoresheet/placement";
import { BOARD_COLORS } from "../theme";
import { asButton } from "../Touches";

export type Tint = "plain" | "lastMove" | "selected" | "check";

/** The words for screen readers, looked up once and not at each move. */
export const squareWords = (t: TFunction) => {
  const pieces = new Map<PieceCode, string>();
  return {
    target: t("board.target"),
    tints: {
      plain: "",
      lastMove: "",
      selected: t("board.selected"),
      check: t("board.check"),
    },
    piece(code: PieceCode) {
      if (!pieces.has(code))
        pieces.set(code, t(`piece.${ownerOf(code)}.${roleOf(code)}`));
      return pieces.get(code);
    },
  };
};

export interface SquareProps {
  square: Square;
  piece: PieceCode | undefined;
  tint: Tint;
  target: boolean;
  boardId: string;
  onActivate: ((square: Square) => void) | undefined;
  words: ReturnType<typeof squareWords>;
}

export const BoardSquare = memo((props: SquareProps) => {
  const { square, piece, tint, target, boardId, onActivate, words } = props;
  const label = [
    square,
    piece && words.piece(piece),
    target && words.target,
    words.tints[tint],
  ]
    .filter(Boolean)
    .join(", ");

  return (
    <View
      {...(onActivate
        ? asButton(label, () => onActivate(square))
        : { accessible: true, role: "img", "aria-label": label })}
      style={(isLightSquare(square) ? lightSquares : darkSquares)[tint]}
      testID={`square-${boardId}-${square}`}
    >
      {target && (
        <View style={piece ? styles.capture : styles.dot} testID="target" />
      )}
    </View>
  );
});

function squaresIn(colors: Record<Tint, string>) {
  const square = (backgroundColor: string) =>
    ({
      ...UNLAYERED,
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      backgroundColor,
    }) as const;
  return StyleSheet.create({
    plain: square(colors.plain),
    lastMove: square(colors.lastMove),
    selected: square(colors.selected),
    check: square(colors.check),
  });
}

const lightSquares = squaresIn(BOARD_COLORS.light);
const darkSquares = squaresIn(BOARD_COLORS.dark);

const styles = StyleSheet.create({
  dot: {
    ...UNLAYERED,
    width: "36%",
    height: "36%",
    borderRadius: 99,
    backgroundColor: BOARD_COLORS.target,
  },
  capture: {
    ...UNLAYERED,
    width: "100%",
    height: "100%",
    borderWidth: 4,
    borderColor: BOARD_COLORS.target,
  },
});
