import { readFileSync } from "node:fs";
import * as zlib from "node:zlib";

import * as fc from "fast-check";

import { PRESETS } from "../../../src/core/clock/presets";
import { crc32 } from "../../../src/core/codes/crc32";
import {
  makeGameCode,
  MAX_CODE_LENGTH,
  parseGameCode,
} from "../../../src/core/codes/gameCode";
import { factsOf } from "../../../src/core/codes/gameFacts";
import { amended, withMove } from "../../../src/core/scoresheet/amend";
import { playLine } from "../../../src/core/scoresheet/legalMoves";
import { type Game, MAX_PLIES } from "../../../src/models/Game";
import { BONUS_KINDS } from "../../../src/models/TimeControl";
import {
  control,
  finishedGame,
  randomLine,
  seeded,
  Sitting,
} from "../../support/games";
import { longGame } from "../../support/longGame";
import { sansOf, throughCode } from "../../support/transfer";

const VERSION_1 = readFileSync(
  `${__dirname}/../../fixtures/game-code-v1.txt`,
  "utf8",
).trim();

const timesOf = (game: Game) =>
  game.moves.map((move) => [move.clockAfterMs, move.thinkMs]);

const timesTo = (unit: number, game: Game) =>
  game.moves.map((move) => [
    Math.ceil(move.clockAfterMs! / unit) * unit,
    Math.floor(move.thinkMs! / unit) * unit,
  ]);

const sealed = (body: string) =>
  body + zlib.crc32(body).toString(16).padStart(8, "0").toUpperCase();

test("a version 1 code still opens", () => {
  const read = parseGameCode(VERSION_1);
  if (!read.ok) throw new Error(read.problem);
  expect(read.value).toMatchObject({
    id: "00000000-0000-4000-8000-000000000001",
    revision: 2,
    createdAt: Date.UTC(2027, 0, 6, 12),
    whiteName: "Zoé",
    blackName: "Иван",
    userColor: "white",
    result: "1-0",
    termination: "resign",
    recordIncomplete: true,
    declaration: { loser: "black", plies: 11 },
    timeControl: {
      name: "Mardi soir",
      baseMs: 300_000,
      blackBaseMs: 240_000,
      incrementMs: 3000,
      stage2AfterMove: 3,
      stage2AddMs: 60_000,
    },
  });
  expect(sansOf(read.value)).toBe("e4 Nf6 e5 d5 exd6 e6 dxc7 Be7 cxb8=N O-O");
  expect(timesOf(read.value).slice(0, 5)).toEqual([
    [301_800, 1200],
    [240_500, 2500],
    [301_000, 3700],
    [238_500, 5000],
    [357_800, 6200],
  ]);
  expect(read.value.presses[4]?.stageMs).toBe(60_000);
  expect(read.value.presses[10]?.thinkMs).toBe(2000);
});

test("any game keeps its facts, its moves and its times to a tenth", () => {
  const name = fc.string({ unit: "binary", maxLength: 20 });
  const timeControl = fc.oneof(
    fc.constantFrom(...PRESETS.filter((preset) => preset.baseMs > 120_000)),
    fc
      .constantFrom(...BONUS_KINDS)
      .map((bonusKind) => control(10, 3, { bonusKind, blackBaseMs: 500_000 })),
  );
  const pairing = fc.record({ whiteName: name, blackName: name, timeControl });
  fc.assert(
    fc.property(fc.nat(), fc.nat(90), pairing, (seed, plies, players) => {
      const random = seeded(seed);
      const game = finishedGame(randomLine(plies, seed), {
        ...players,
        thinkMs: () => Math.round(random() * 4000),
      });
      const copy = throughCode(game);
      expect(factsOf(copy)).toEqual(factsOf(game));
      expect(sansOf(copy)).toBe(sansOf(game));
      expect(timesOf(copy)).toEqual(timesTo(100, game));
    }),
    { seed: 5, numRuns: 25 },
  );
});

test.each<[string, Game]>([
  ["mate", finishedGame("f3 e5 g4 Qh4#")],
  ["a flag", new Sitting().play("e4").wait(1e6).send({ type: "tick" }).game],
  [
    "a claim",
    new Sitting()
      .play("Nf3 Nf6 Ng1 Ng8 Nf3 Nf6 Ng1 Ng8")
      .send({ type: "claimDraw" }).game,
  ],
  ["abandonment", new Sitting().play("e4").send({ type: "abandon" }).game],
  [
    "added time",
    new Sitting()
      .play("e4 e5")
      .send({ type: "adjustTime", side: "white", ms: 60_000 })
      .play("Nf3")
      .send({ type: "resign", side: "white" }).game,
  ],
  [
    "a mate entered before its press",
    new Sitting().play("f3 e5 g4").wait(700).record("Qh4#").game,
  ],
  [
    "a ply without a press",
    new Sitting()
      .record("e4")
      .send({ type: "resync" })
      .play("e5")
      .send({ type: "resign", side: "white" }).game,
  ],
  [
    "a name cut in the middle of an emoji",
    finishedGame("e4", { whiteName: "Max \ud83d" }),
  ],
])("%s comes through", (_, game) => {
  const copy = throughCode(game);
  expect(factsOf(copy)).toEqual(factsOf(game));
  expect(timesOf(copy)).toEqual(timesOf(game));
});

test("the receiver can finish an incomplete scoresheet, with its times", () => {
  const sitting = new Sitting().play("e4").wait(7000).press();
  const copy = throughCode(
    sitting.send({ type: "resign", side: "white" }).game,
  );
  expect(copy.recordIncomplete).toBe(true);
  const finished = amended(copy, withMove(copy, 1, "c7c5"));
  expect(finished).toMatchObject({ recordIncomplete: false, result: "0-1" });
  expect(finished?.moves[1]?.clockAfterMs).toBe(175_000);
});

test("moves entered after a clock-only game stay untimed", () => {
  const sitting = new Sitting({ mode: "clockOnly" }).wait(900).press().press();
  const { game } = sitting.send({ type: "resign", side: "white" });
  const copy = throughCode(amended(game, withMove(game, 0, "e2e4"))!);
  expect(timesOf(copy)).toEqual([[null, null]]);
  expect(copy.presses).toHaveLength(2);
});

describe("the longest games", () => {
  const random = seeded(1);
  const marathon = longGame(MAX_PLIES).send({
    type: "resign",
    side: "white",
  }).game;

  test("keep their times to the second", () => {
    expect(marathon.moves).toHaveLength(MAX_PLIES);
    const copy = throughCode(marathon);
    expect(sansOf(copy)).toBe(sansOf(marathon));
    expect(timesOf(copy)).toEqual(timesTo(1000, marathon));
  });

  test("give up times that no code could hold, and say so", () => {
    const moves = marathon.moves.map((move) => ({
      ...move,
      clockAfterMs: Math.round(random() * 9e6),
    }));
    const code = makeGameCode({ ...marathon, moves });
    expect(code.timesLeftOut).toBe(true);
    expect(code.text.length).toBeLessThanOrEqual(MAX_CODE_LENGTH);
    expect(sansOf(throughCode({ ...marathon, moves }))).toBe(sansOf(marathon));
  });
});

test.each([
  ["", "foreign"],
  ["https://example.org/menu", "foreign"],
  ["1. e4 e5", "foreign"],
  ["CCS-CLUB:ABCD2345", "invitation"],
  ["CCS-GAME:2:any shape at all", "newer"],
  ["CCS-GAME:", "damaged"],
  [sealed("CCS-GAME:1:"), "damaged"],
  [sealed(VERSION_1.slice(0, -8).replace(":1:", ":0:")), "damaged"],
  [VERSION_1.slice(0, -1), "damaged"],
  [sealed(`CCS-GAME:1:${"A".repeat(1e6)}`), "damaged"],
  [makeGameCode(new Sitting().play("e4").game).text, "damaged"],
])("refusal %# names its cause", (text, problem) => {
  expect(parseGameCode(text)).toEqual({ ok: false, problem });
});

test("case and surrounding space do not matter", () => {
  const loose = ` ${VERSION_1.toLowerCase()}\r\n`;
  expect(parseGameCode(loose)).toEqual(parseGameCode(VERSION_1));
});

const damaged = fc
  .tuple(
    fc.nat(VERSION_1.length - 1),
    fc.nat(6),
    fc.stringMatching(/^[A-Z2-7]{0,6}$/),
  )
  .map(
    ([at, cut, put]) =>
      VERSION_1.slice(0, at) + put + VERSION_1.slice(at + cut),
  )
  .filter((text) => text !== VERSION_1);

test("a damaged code is always refused", () => {
  fc.assert(
    fc.property(damaged, (text) => !parseGameCode(text).ok),
    { seed: 5, numRuns: 2000 },
  );
});

test("damage under a correct checksum gives a refusal or a legal game", () => {
  fc.assert(
    fc.property(damaged, (text) => {
      const read = parseGameCode(sealed(text.slice(0, -8)));
      return !read.ok || !!playLine(read.value.moves.map((move) => move.uci));
    }),
    { seed: 5, numRuns: 1000 },
  );
});

test("the checksum is zlib's CRC-32, whole or in parts", () => {
  fc.assert(
    fc.property(
      fc.string(),
      fc.string(),
      (a, b) => crc32(b, crc32(a)) === zlib.crc32(a + b),
    ),
    { seed: 5 },
  );
});
