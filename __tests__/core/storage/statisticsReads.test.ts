import * as fc from "fast-check";

import { createLibrary } from "../../../src/core/library/library";
import type { Database, SqlValue } from "../../../src/core/storage/Database";
import {
  readHeadToHead,
  readStatistics,
} from "../../../src/core/storage/statisticsReads";
import { periodStart } from "../../../src/features/statistics/logic/periods";
import {
  FINAL_RESULTS,
  type Game,
  USER_COLORS,
  winnerOf,
} from "../../../src/models/Game";
import { finishedGame, Sitting } from "../../support/games";
import { memoryDatabase } from "../../support/memoryDatabase";
import { season } from "../../support/season";

const TODAY = new Date(2027, 0, 6, 12).getTime();

const tally = (win: number, draw: number, loss: number) => ({
  win,
  draw,
  loss,
});
const month = (year: number, from1: number) => year * 12 + from1 - 1;

async function libraryOf(games: Game[]) {
  const library = createLibrary(await memoryDatabase(), {
    onChange() {},
    onSaveFailing() {},
  });
  for (const game of games) await library.save(game);
  return library;
}

const statisticsOf = async (games: Game[], since = 0) =>
  readStatistics((await libraryOf(games)).database, since);

// Every expected value below was worked out from the table in support/season.ts, not read from the code.
describe("a fixed season", () => {
  const games = [
    ...season(TODAY),
    new Sitting().play("e4 c5").send({ type: "pause" }).game,
  ];

  test("all time", async () => {
    expect(await statisticsOf(games)).toEqual({
      sides: [
        { side: "white", ...tally(5, 1, 1) },
        { side: "black", ...tally(1, 2, 2) },
      ],
      form: "win draw draw loss win win loss win draw win".split(" "),
      months: [
        { month: month(2025, 8), ...tally(1, 0, 0) },
        { month: month(2025, 12), ...tally(0, 0, 1) },
        { month: month(2026, 6), ...tally(1, 1, 0) },
        { month: month(2026, 8), ...tally(0, 1, 0) },
        { month: month(2026, 9), ...tally(0, 0, 1) },
        { month: month(2026, 11), ...tally(2, 0, 1) },
        { month: month(2026, 12), ...tally(1, 1, 0) },
        { month: month(2027, 1), ...tally(1, 0, 0) },
      ],
      openings: [
        { family: "Sicilian Defense", side: "white", ...tally(3, 1, 1) },
        { family: "French Defense", side: "black", ...tally(0, 1, 2) },
        { family: "Caro-Kann Defense", side: "white", ...tally(1, 0, 0) },
        { family: "Scandinavian Defense", side: "white", ...tally(1, 0, 0) },
        { family: "Sicilian Defense", side: "black", ...tally(1, 0, 0) },
      ],
      phases: [
        { phase: "endgame", moves: 4, thinkMs: 40_000, troubleMoves: 3 },
        { phase: "middlegame", moves: 1, thinkMs: 80_000, troubleMoves: 0 },
        { phase: "opening", moves: 21, thinkMs: 72_000, troubleMoves: 0 },
      ],
      regulars: [
        { id: expect.any(String), name: "Ana", ...tally(2, 2, 2) },
        { id: expect.any(String), name: "Ben", ...tally(1, 1, 1) },
      ],
    });
  });

  test.each([
    [
      "12",
      [tally(4, 1, 1), tally(1, 2, 1)],
      10,
      6,
      19,
      [tally(1, 2, 1), tally(1, 1, 1)],
    ],
    ["3", [tally(3, 0, 1), tally(1, 1, 0)], 6, 3, 14, [tally(1, 1, 1)]],
  ] as const)(
    "%s months",
    async (period, sides, form, months, moves, regulars) => {
      const read = await statisticsOf(games, periodStart(period, TODAY));
      expect(read).toMatchObject({ sides, regulars });
      expect(read.form).toHaveLength(form);
      expect(read.months).toHaveLength(months);
      expect(read.phases.at(-1)).toMatchObject({ phase: "opening", moves });
    },
  );

  test("head to head keeps to one opponent and to the period", async () => {
    const { database } = await libraryOf(games);
    const ana = (await readStatistics(database, 0)).regulars[0]?.id ?? "";
    const read = await readHeadToHead(
      database,
      ana,
      periodStart("12", TODAY),
      3,
    );
    expect(read).toMatchObject({
      name: "Ana",
      sides: [tally(1, 1, 1), tally(0, 1, 0)],
      form: ["draw", "win", "loss", "draw"],
    });
    expect(read.games.map((game) => game.result)).toEqual([
      "½-½",
      "0-1",
      "1-0",
    ]);
  });
});

test("a corrected result replaces the old one, and a deleted game leaves no trace", async () => {
  const game = finishedGame("e4 c5", { blackName: "Ana" });
  const library = await libraryOf([game, { ...game, result: "0-1" }]);
  expect((await readStatistics(library.database, 0)).sides).toMatchObject([
    tally(0, 0, 1),
  ]);
  await library.remove(game.id);
  expect(
    Object.values(await readStatistics(library.database, 0)).flat(),
  ).toEqual([]);
});

test("months and periods turn at local midnight", async () => {
  const midnight = new Date(2026, 10, 1).getTime();
  const games = [midnight - 1, midnight].map((createdAt) =>
    finishedGame("e4", { createdAt }),
  );
  expect((await statisticsOf(games)).months).toMatchObject([
    { month: month(2026, 10) },
    { month: month(2026, 11) },
  ]);
  expect((await statisticsOf(games, midnight)).form).toEqual(["win"]);
});

test("a name qualified by ', with' stays in its family", async () => {
  const { database } = await libraryOf([
    finishedGame("d4"),
    finishedGame("e4"),
  ]);
  await database.write([
    [
      "UPDATE games SET openingName = iif(ecoCode < 'B', ?, ?)",
      ["London System", "London System, with Bd3"],
    ],
  ]);
  expect((await readStatistics(database, 0)).openings).toEqual([
    { family: "London System", side: "white", ...tally(2, 0, 0) },
  ]);
});

test("any library's results are those of a plain count", async () => {
  const entry = fc.record({
    userColor: fc.constantFrom(...USER_COLORS),
    result: fc.constantFrom(...FINAL_RESULTS),
    createdAt: fc.integer({ min: 0, max: TODAY }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(entry, { maxLength: 15 }),
      fc.integer({ min: 0, max: TODAY }),
      async (entries, since) => {
        const expected = tally(0, 0, 0);
        for (const { userColor, result, createdAt } of entries) {
          if (userColor === "none" || createdAt < since) continue;
          const winner = winnerOf(result);
          if (!winner) expected.draw++;
          else expected[winner === userColor ? "win" : "loss"]++;
        }
        const read = await statisticsOf(
          entries.map((fields) => ({ ...finishedGame("e4"), ...fields })),
          since,
        );
        for (const rows of [read.sides, read.months, read.openings]) {
          const sum = (key: keyof typeof expected) =>
            rows.reduce((total, row) => total + row[key], 0);
          expect(tally(sum("win"), sum("draw"), sum("loss"))).toEqual(expected);
        }
      },
    ),
    { seed: 5, numRuns: 30 },
  );
});

test("every sum is read from the covering index, and none from the games' rows", async () => {
  const database = await memoryDatabase();
  const steps: string[] = [];
  const explaining: Database = {
    ...database,
    async query(sql: string, params?: SqlValue[]) {
      const plan = await database.query<{ detail: string }>(
        `EXPLAIN QUERY PLAN ${sql}`,
        params,
      );
      steps.push(...plan.map((step) => step.detail));
      return [];
    },
  };
  await readStatistics(explaining, 0);
  expect(steps.filter((step) => /\bgames\b/.test(step))).toEqual(
    Array(6).fill(expect.stringContaining("COVERING INDEX gamesInStatistics")),
  );
});
