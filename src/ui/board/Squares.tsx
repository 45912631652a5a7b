import type { TFunction } from "i18next";
import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CONTAINED, UNLAYERED } from "../../core/platform/drawing";
import {
  ownerOf,
  type PieceCode,
  roleOf,
  type Square,
  squareAt,
} from "../../core/scoresheet/placement";
import type { Side } from "../../models/Side";
import { asButton } from "../Touches";

interface Props {
  fen: string;
  orientation: Side;
  id: string;
  onActivate: ((square: Square) => void) | undefined;
}

interface Shared extends Omit<Props, "fen"> {
  t: TFunction;
}

const Cell = memo(
  (props: { square: Square; piece: string; shared: Shared }) => {
    const { square, piece, shared } = props;
    const { id, onActivate, t } = shared;
    const code = piece as PieceCode;
    const label =
      piece === " "
        ? square
        : `${square}, ${t(`piece.${ownerOf(code)}.${roleOf(code)}`)}`;
    return (
      <View
        {...(onActivate
          ? asButton(label, () => onActivate(square))
          : { accessible: true, role: "img", "aria-label": label })}
        style={styles.cell}
        testID={`square-${id}-${square}`}
      />
    );
  },
);

/** `text` is the rank as the FEN writes it, so a move renders only the ranks that it changed. */
const Rank = memo(
  ({ rank, text, shared }: { rank: number; text: string; shared: Shared }) => {
    const cells = [
      ...text.replace(/\d/g, (empty) => " ".repeat(Number(empty))),
    ].map((piece, file) => (
      <Cell
        key={file}
        square={squareAt(file, rank) as Square}
        piece={piece}
        shared={shared}
      />
    ));
    return (
      <View style={styles.rank}>
        {shared.orientation === "white" ? cells : cells.reverse()}
      </View>
    );
  },
);

/** The 64 squares as a screen reader meets them. They draw nothing. */
export const Squares = memo(({ fen, orientation, id, onActivate }: Props) => {
  const { t } = useTranslation();
  const shared = useMemo(
    () => ({ orientation, id, onActivate, t }),
    [orientation, id, onActivate, t],
  );
  const ranks = fen
    .slice(0, fen.indexOf(" "))
    .split("/")
    .map((text, row) => (
      <Rank key={row} rank={7 - row} text={text} shared={shared} />
    ));
  return (
    <View style={styles.layer}>
      {orientation === "white" ? ranks : ranks.reverse()}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, ...CONTAINED },
  rank: { flex: 1, flexDirection: "row" },
  cell: { ...UNLAYERED, flex: 1 },
});
