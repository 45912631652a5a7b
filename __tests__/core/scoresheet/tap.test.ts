import { Chess, SQUARES } from "chess.js";

import {
  hasLegalMove,
  playLine,
  playSan,
  sourcesOf,
  targetsOf,
} from "../../../src/core/scoresheet/legalMoves";
import { START_FEN } from "../../../src/core/scoresheet/placement";
import { centreOf, resolveTap } from "../../../src/core/scoresheet/tap";
import { randomLine } from "../../support/games";

const CASTLING = "r3k2r/8/8/8/8/8/8/R3K2R w Kkq - 0 1";

/** Selects `from`, then taps `across` and `up` squares off the centre of `square`. */
function tap(fen, from, square, across = 0, up = 0, quickEntry = false) {
  const selection = from && { from, targets: targetsOf(fen, from) };
  const { file, rank } = centreOf(square);
  const result = resolveTap(
    fen,
    selection,
    { file: file + across, rank: rank + up },
    quickEntry,
  );
  if (result.type === "move") return result.from + result.to;
  return result.type === "select" ? `select ${result.selection.from}` : "clear";
}

test.each([
  ["on the target", "g1", "f3", 0, 0, "g1f3"],
  ["0.3 of a square off", "g1", "f3", -0.8, 0, "g1f3"],
  ["0.4 of a square off", "g1", "f3", -0.9, 0, "clear"],
  ["0.3 off on both axes", "g1", "f3", -0.8, 0.8, "clear"],
  ["as near to two targets", "e2", "e3", 0.7, 0.5, "clear"],
  ["nearer one of two targets", "e2", "e4", 0.7, 0, "e2e4"],
  ["on another own piece beside the target", "g1", "f2", 0, 0.45, "select f2"],
  ["on the selected piece", "g1", "g1", 0, 0, "clear"],
  ["on an enemy piece", null, "e7", 0, 0, "clear"],
  ["off the board", null, "h1", 1, 0, "clear"],
])("a tap %s", (_, from, square, across, up, expected) => {
  expect(tap(START_FEN, from, square, across, up)).toBe(expected);
});

test.each([
  ["g1", "e1g1"],
  ["h1", "e1g1"],
  ["a1", "select a1"],
  ["c1", "clear"],
])(
  "with only short castling left, the king to %s is %s",
  (square, expected) => {
    expect(tap(CASTLING, "e1", square)).toBe(expected);
  },
);

test("a rook on the king's square does not castle", () => {
  expect(tap("7k/8/8/8/8/8/8/K3R2N w - - 0 1", "e1", "h1")).toBe("select h1");
});

test.each([
  ["e4", true, "e2e4"],
  ["f3", true, "clear"],
  ["e5", true, "clear"],
  ["e4", false, "clear"],
])(
  "one tap on %s, with quick entry %s, is %s",
  (square, quickEntry, expected) => {
    expect(tap(START_FEN, null, square, 0, 0, quickEntry)).toBe(expected);
  },
);

test("targets and sources agree with chess.js's full move list", () => {
  const special = [
    CASTLING,
    "r3k2r/1P6/8/3pP3/8/8/6p1/R3K2R w KQkq d6 0 1",
    "r3k2r/1P6/8/8/3pP3/8/6p1/R3K2R b KQkq e3 0 1",
    "4k3/8/8/K2pP2r/8/8/8/8 w - d6 0 1",
    "7k/5Q2/6K1/8/8/8/8/8 b - - 0 1",
  ];
  const random = playLine(randomLine(120, 7).split(" "), playSan).filter(
    (_, index) => index % 5 === 0,
  );
  for (const fen of [...special, ...random.map((move) => move.fenAfter)]) {
    const legal = new Set(
      new Chess(fen)
        .moves({ verbose: true })
        .map((move) => move.from + move.to),
    );
    const byTarget = SQUARES.flatMap((from) =>
      targetsOf(fen, from).map((to) => from + to),
    );
    const bySource = SQUARES.flatMap((to) =>
      sourcesOf(fen, to).map((from) => from + to),
    );
    expect([byTarget.sort(), bySource.sort(), hasLegalMove(fen)]).toEqual([
      [...legal].sort(),
      [...legal].sort(),
      legal.size > 0,
    ]);
  }
});
