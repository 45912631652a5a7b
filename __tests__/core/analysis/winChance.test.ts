import * as fc from "fast-check";

import {
  accuracyOf,
  classify,
  lossOf,
  winChance,
} from "../../../src/core/analysis/winChance";
import { finishedGame } from "../../support/games";

const { moves } = finishedGame("e4 e5 Nf3 Nc6");
const evaluated = (...evals: (number | null)[]) =>
  evals.map((evalCp, index) => ({ ...moves[index]!, evalCp }));

test.each([
  [0, 50],
  [100, 59.1],
  [-300, 24.9],
  [1000, 97.5],
  [9000, 97.5],
])("%i centipawns are a win chance of %d", (cp, chance) => {
  expect(winChance(cp, "white")).toBeCloseTo(chance, 1);
  expect(winChance(-cp, "black")).toBeCloseTo(chance, 1);
});

test.each([
  [9.99, "ok"],
  [10, "inaccuracy"],
  [19.99, "inaccuracy"],
  [20, "mistake"],
  [29.99, "mistake"],
  [30, "blunder"],
])("a loss of %d is %s", (loss, expected) => {
  expect(classify(loss)).toBe(expected);
});

test("a loss is the mover's, and never a gain", () => {
  const line = evaluated(0, 300, 500, null);
  expect(lossOf(line, 1)).toBeCloseTo(25.1, 1);
  expect(lossOf(line, 2)).toBe(0);
  expect(lossOf(line, 3)).toBeNull();
});

test("the engine's own move loses nothing", () => {
  const line = evaluated(-900).map((move) => ({ ...move, bestUci: move.uci }));
  expect(lossOf(line, 0)).toBe(0);
});

test("accuracy is the plain mean of a side's scores", () => {
  // Black's moves lose 25.1 points and nothing, which score 32.4 and 100.
  expect(accuracyOf(evaluated(0, 300, 300, 300), "black")).toBeCloseTo(66.2, 1);
  expect(accuracyOf(evaluated(15), "white")).toBe(100);
  expect(accuracyOf(evaluated(15), "black")).toBeNull();
});

test("accuracy stays between 0 and 100", () => {
  const evals = fc.array(fc.integer(), { minLength: 4, maxLength: 4 });
  fc.assert(
    fc.property(evals, (values) => {
      const accuracy = accuracyOf(evaluated(...values), "black");
      expect(accuracy).toBeGreaterThanOrEqual(0);
      expect(accuracy).toBeLessThanOrEqual(100);
    }),
    { seed: 4 },
  );
});
