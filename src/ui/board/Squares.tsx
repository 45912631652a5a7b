import type { TFunction } from "i18next";
import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CONTAINED, UNLAYERED } from "../../core/platform/drawing";
import {
  ownerOf,
  type PieceCode,
  rankOf,
  roleOf,
  type Square,
  squareAt,
} from "../../core/scoresheet/placement";
import type { Side } from "../../models/Side";
import { asButton } from "../Touches";

interface Props {
  fen: string;
  /** The square of a king in check. */
  checked: Square | undefined;
  orientation: Side;
  id: string;
  onActivate: ((square: Square) => void) | undefined;
}

interface Shared extends Omit<Props, "fen" | "checked"> {
  t: TFunction;
}

interface CellProps {
  square: Square;
  /** A FEN letter, or a space. */
  piece: string;
  inCheck: boolean;
  shared: Shared;
}

interface RankProps extends Pick<Props, "checked"> {
  rank: number;
  text: string;
  shared: Shared;
}

const Cell = memo(({ square, piece, inCheck, shared }: CellProps) => {
  const { id, onActivate, t } = shared;
  const code = piece as PieceCode;
  const label = [
    square,
    piece !== " " && t(`piece.${ownerOf(code)}.${roleOf(code)}`),
    inCheck && t("board.check"),
  ]
    .filter(Boolean)
    .join(", ");
  return (
    <View
      {...(onActivate
        ? asButton(label, () => onActivate(square))
        : { accessible: true, role: "img", "aria-label": label })}
      style={styles.cell}
      testID={`square-${id}-${square}`}
    />
  );
});

/** `text` is the rank as the FEN writes it, so a move renders only the ranks that it changed. */
const Rank = memo(({ rank, text, checked, shared }: RankProps) => {
  const cells = [
    ...text.replace(/\d/g, (empty) => " ".repeat(Number(empty))),
  ].map((piece, file) => (
    <Cell
      key={file}
      square={squareAt(file, rank) as Square}
      piece={piece}
      inCheck={squareAt(file, rank) === checked}
      shared={shared}
    />
  ));
  return (
    <View style={styles.rank}>
      {shared.orientation === "white" ? cells : cells.reverse()}
    </View>
  );
});

/** The 64 squares as a screen reader meets them. They draw nothing. */
export const Squares = memo(
  ({ fen, checked, orientation, id, onActivate }: Props) => {
    const { t } = useTranslation();
    const shared = useMemo(
      () => ({ orientation, id, onActivate, t }),
      [orientation, id, onActivate, t],
    );
    const ranks = fen
      .slice(0, fen.indexOf(" "))
      .split("/")
      .map((text, row) => (
        <Rank
          key={row}
          rank={7 - row}
          text={text}
          checked={checked && rankOf(checked) === 7 - row ? checked : undefined}
          shared={shared}
        />
      ));
    return (
      <View style={styles.layer}>
        {orientation === "white" ? ranks : ranks.reverse()}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, ...CONTAINED },
  rank: { flex: 1, flexDirection: "row" },
  cell: { ...UNLAYERED, flex: 1 },
});
