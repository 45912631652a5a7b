import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CONTAINED, UNLAYERED } from "../../core/platform/drawing";
import {
  pieceOf,
  placementOf,
  splitUci,
  type Square,
  squareAt,
  turnOf,
} from "../../core/scoresheet/placement";
import type { Selection } from "../../core/scoresheet/tap";
import type { Move } from "../../models/Game";
import { Arrows } from "./Arrows";
import {
  BoardSquare,
  type SquareProps,
  squareWords,
  type Tint,
} from "./BoardSquare";
import { Coordinates } from "./Coordinates";
import type { BoardView } from "./geometry";
import { Pieces } from "./Pieces";

export interface BoardProps extends BoardView {
  fen: string;
  /** The move that led to `fen`; it and the check that it gives are marked. */
  lastMove?: Pick<Move, "uci" | "san">;
  /** Each in UCI form, such as `g1f3`. */
  arrows?: readonly string[];
  /** Pieces slide to their squares. Never on the clock, where a move must show at once. */
  animated?: boolean;
  /** Squares get the test id `square-<id>-<square>`. */
  id: string;
}

interface Props extends BoardProps {
  selection?: Selection | null;
  /** For screen readers. Must be a stable function. */
  onActivate?(square: Square): void;
}

const EIGHT = [0, 1, 2, 3, 4, 5, 6, 7];

const sameCell = (a: SquareProps, b: SquareProps | undefined) =>
  a.square === b?.square &&
  a.piece === b.piece &&
  a.tint === b.tint &&
  a.target === b.target &&
  a.boardId === b.boardId &&
  a.onActivate === b.onActivate &&
  a.words === b.words;

// A tap changes two or three rows, and React then skips the others whole.
const Row = memo(
  ({ cells }: { cells: SquareProps[] }) => (
    <View style={styles.row}>
      {cells.map((cell) => (
        <BoardSquare key={cell.square} {...cell} />
      ))}
    </View>
  ),
  (a, b) => a.cells.every((cell, index) => sameCell(cell, b.cells[index])),
);

/** The app's one board. It only shows a position; `MoveEntry` makes it playable. */
export const Board = memo((props: Props) => {
  const { fen, lastMove, arrows, selection, size, orientation } = props;
  const { t } = useTranslation();
  const words = useMemo(() => squareWords(t), [t]);
  const placement = placementOf(fen);
  const last = lastMove && splitUci(lastMove.uci);
  const checked =
    lastMove && /[+#]$/.test(lastMove.san) && pieceOf(turnOf(fen), "k");

  function cellAt(column: number, row: number): SquareProps {
    const square = (
      orientation === "white"
        ? squareAt(column, 7 - row)
        : squareAt(7 - column, row)
    ) as Square;
    const piece = placement.get(square);
    let tint: Tint = "plain";
    if (square === selection?.from) tint = "selected";
    else if (piece && piece === checked) tint = "check";
    else if (square === last?.from || square === last?.to) tint = "lastMove";
    return {
      square,
      piece,
      tint,
      target: !!selection?.targets.includes(square),
      boardId: props.id,
      onActivate: props.onActivate,
      words,
    };
  }

  return (
    <View style={[styles.board, { width: size, height: size }]}>
      {EIGHT.map((row) => (
        <Row key={row} cells={EIGHT.map((column) => cellAt(column, row))} />
      ))}
      <Coordinates {...{ size, orientation }} />
      <Pieces {...{ fen, size, orientation }} animated={!!props.animated} />
      {!!arrows?.length && <Arrows {...{ arrows, size, orientation }} />}
    </View>
  );
});

const styles = StyleSheet.create({
  board: CONTAINED,
  row: { ...UNLAYERED, flex: 1, flexDirection: "row" },
});
