import * as fc from "fast-check";

import { analyse, EFFORT } from "../../../src/core/analysis/analyse";
import type { Engine } from "../../../src/core/analysis/Engine";
import type { Move } from "../../../src/models/Game";
import { finishedGame } from "../../support/games";

const QUIET = finishedGame("d4 d5 c4 e6 Nc3 Nf6").moves;

/** Runs the analysis on an engine that gives each position, by its ply, a set quick and deep evaluation. */
async function run(
  played: readonly Move[],
  quick: number[],
  deep = quick,
  maxSteps = Infinity,
) {
  const searches: string[] = [];
  const progress: number[] = [];
  const saved = [...played];
  const engine: Engine = {
    close() {},
    async search({ length }, nodes) {
      const depth = nodes === EFFORT.deepNodes ? "deep" : "quick";
      searches.push(`${depth} ${length}`);
      return { evalCp: { quick, deep }[depth][length] ?? 0, bestUci: "a2a3" };
    },
  };
  const moves = await analyse(played, engine, async (step) => {
    step.changed.forEach((move, index) => (saved[index] = move));
    if (progress.push(step.progress) >= maxSteps) throw new Error("Killed");
  }).catch(() => null);
  const deepened = searches.filter((search) => search.startsWith("deep"));
  return { moves, saved, searches, deepened, progress };
}

const marks = (moves: readonly Move[] | null) =>
  moves?.map((move) => move.classification).join(" ");

test("a quiet game gets one quick search of each position", async () => {
  const { moves, searches } = await run(QUIET, []);
  expect(searches).toEqual([6, 5, 4, 3, 2, 1, 0].map((ply) => `quick ${ply}`));
  expect(marks(moves)).toBe("ok ok ok ok ok ok");
});

test("a suspect move is judged on deep searches of both its positions", async () => {
  const quick = [0, 0, 0, 0, 150, 150, 150];
  const { moves, deepened } = await run(QUIET, quick, [0, 0, 0, -50, 200]);
  expect(deepened).toEqual(["deep 4", "deep 3"]);
  expect(marks(moves)).toBe("ok ok ok mistake ok ok");
});

test("a deep search that uncovers an earlier error is followed there", async () => {
  const quick = [0, 0, 0, 0, 500, 500, 500];
  const { moves, deepened } = await run(QUIET, quick, [0, 0, 0, -500, 500]);
  expect(deepened).toEqual(["deep 4", "deep 3", "deep 2"]);
  expect(marks(moves)).toBe("ok ok blunder blunder ok ok");
});

test.each([
  ["f3 e5 g4 Qh4#", -1000],
  ["e4 f6 d4 g5 Qh5#", 1000],
  [
    "e3 a5 Qh5 Ra6 Qxa5 h5 h4 Rah6 Qxc7 f6 Qxd7+ Kf7 Qxb7 Qd3 Qxb8 Qh7 Qxc8 Kg6 Qe6",
    0,
  ],
])("the end of %s is worth %i, without the engine", async (sans, evalCp) => {
  const played = finishedGame(sans).moves;
  const { moves, searches } = await run(played, []);
  expect(moves?.at(-1)?.evalCp).toBe(evalCp);
  expect(searches.join()).not.toContain(` ${played.length}`);
});

test("killed at any step, it resumes to the same marks and repeats one search at most", async () => {
  const evals = fc.array(fc.integer({ min: -600, max: 600 }), {
    minLength: 7,
    maxLength: 7,
  });
  await fc.assert(
    fc.asyncProperty(
      evals,
      fc.integer({ min: 1, max: 13 }),
      async (cp, steps) => {
        const whole = await run(QUIET, cp);
        const killed = await run(QUIET, cp, cp, steps);
        const resumed = await run(killed.saved, cp);
        expect(resumed.moves).toEqual(whole.moves);
        expect(
          killed.searches.length + resumed.searches.length,
        ).toBeLessThanOrEqual(
          // One deep search can be lost: the first of a move's two.
          whole.searches.length + 1,
        );
        expect(whole.progress).toEqual(
          [...whole.progress].sort((a, b) => a - b),
        );
      },
    ),
    { seed: 4 },
  );
});
