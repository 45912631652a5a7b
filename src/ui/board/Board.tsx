import { memo } from "react";
import { View } from "react-native";

import { CONTAINED } from "../../core/platform/drawing";
import { kingToMove, type Square } from "../../core/scoresheet/placement";
import type { Selection } from "../../core/scoresheet/tap";
import type { Move } from "../../models/Game";
import { Arrows } from "./Arrows";
import { Chequers } from "./Chequers";
import type { BoardView } from "./geometry";
import { PositionMarks, SelectionMarks } from "./Marks";
import { Pieces } from "./Pieces";
import { Squares } from "./Squares";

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

/** The app's one board, in layers that change independently. It only shows a position; `MoveEntry` makes it playable. */
export const Board = memo((props: Props) => {
  const {
    fen,
    lastMove,
    arrows,
    selection,
    size,
    orientation,
    id,
    onActivate,
  } = props;
  const checked =
    lastMove && /[+#]$/.test(lastMove.san) ? kingToMove(fen) : undefined;
  const view = { size, orientation };
  return (
    <View style={[CONTAINED, { width: size, height: size }]}>
      <Chequers {...view} />
      {lastMove && (
        <PositionMarks {...view} uci={lastMove.uci} checked={checked} />
      )}
      {selection && <SelectionMarks {...view} {...{ fen, selection }} />}
      <Pieces {...view} fen={fen} animated={!!props.animated} />
      {!!arrows?.length && <Arrows {...view} arrows={arrows} />}
      <Squares {...{ fen, checked, orientation, id, onActivate }} />
    </View>
  );
});
