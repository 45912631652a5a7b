import { memo } from "react";
import { StyleSheet, View } from "react-native";

import {
  placementOf,
  splitUci,
  type Square,
} from "../../core/scoresheet/placement";
import type { Selection } from "../../core/scoresheet/tap";
import { BOARD_COLORS } from "../theme";
import { type BoardView, originOf } from "./geometry";

type Kind = "lastMove" | "check" | "selected" | "target" | "capture";

const TEST_IDS = {
  lastMove: "last-move",
  check: "check",
  selected: "selected",
  target: "target",
  capture: "target",
};

const Mark = memo(
  ({ kind, square, ...view }: BoardView & { kind: Kind; square: Square }) => {
    const { x, y } = originOf(square, view);
    const inset = kind === "target" ? view.size / 25 : 0;
    const side = view.size / 8 - 2 * inset;
    return (
      <View
        style={[
          styles[kind],
          { left: x + inset, top: y + inset, width: side, height: side },
        ]}
        testID={TEST_IDS[kind]}
      />
    );
  },
);

interface PositionProps extends BoardView {
  uci: string;
  checked: Square | undefined;
}

/** The last move, and the king that it checks. */
export const PositionMarks = memo(
  ({ uci, checked, ...view }: PositionProps) => {
    const { from, to } = splitUci(uci);
    return (
      <>
        <Mark kind="lastMove" square={from} {...view} />
        <Mark kind="lastMove" square={to} {...view} />
        {checked && <Mark kind="check" square={checked} {...view} />}
      </>
    );
  },
);

/** The piece in hand, and where it may go. */
export function SelectionMarks({
  fen,
  selection,
  ...view
}: BoardView & { fen: string; selection: Selection }) {
  const placement = placementOf(fen);
  return (
    <>
      <Mark kind="selected" square={selection.from} {...view} />
      {selection.targets.map((square) => (
        <Mark
          key={square}
          kind={placement.has(square) ? "capture" : "target"}
          square={square}
          {...view}
        />
      ))}
    </>
  );
}

const wash = (backgroundColor: string) =>
  ({ position: "absolute", backgroundColor }) as const;

const styles = StyleSheet.create({
  lastMove: wash(BOARD_COLORS.lastMove),
  check: wash(BOARD_COLORS.check),
  selected: wash(BOARD_COLORS.selected),
  target: { ...wash(BOARD_COLORS.target), borderRadius: 99 },
  capture: {
    position: "absolute",
    borderWidth: 4,
    borderColor: BOARD_COLORS.target,
  },
});
