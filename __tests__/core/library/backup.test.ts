import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import * as fc from "fast-check";

import {
  BackupWriter,
  MAX_BACKUP_BYTES,
} from "../../../src/core/codes/backupFile";
import type { Library } from "../../../src/core/library/library";
import { restoreBackup } from "../../../src/core/library/restoring";
import { reopened } from "../../../src/core/scoresheet/amend";
import * as rules from "../../../src/core/scoresheet/legalMoves";
import { countFinishedGames } from "../../../src/core/storage/gameReads";
import {
  listProgress,
  progressWrite,
} from "../../../src/core/storage/lessonProgress";
import {
  controlWrite,
  listControls,
} from "../../../src/core/storage/savedControls";
import type { Game } from "../../../src/models/Game";
import { control, finishedGame, Sitting } from "../../support/games";
import { manyGames } from "../../support/library";
import {
  analysed,
  backupOf,
  corrected,
  libraryOf,
  noPause,
  restored,
  rowsOf,
  sansOf,
  throughCode,
} from "../../support/transfer";

const VERSION_1 = readFileSync(
  `${__dirname}/../../fixtures/backup-v1.txt`,
  "utf8",
);
const NOTHING = {
  games: 0,
  updated: 0,
  analyses: 0,
  opponents: 0,
  controls: 0,
  lessons: 0,
  waiting: 0,
};
const idOf = (digit: number) => `00000000-0000-4000-8000-00000000000${digit}`;
const game = finishedGame("e4 c5 Nf3", { whiteName: "Ana", blackName: "Ben" });
const pausedGame = () =>
  new Sitting().play("d4 d5").wait(4000).send({ type: "pause" }).game;
const fileOf = async (...games: Game[]) => backupOf(await libraryOf(...games));

async function contentsOf(library: Library) {
  const { games = [], ...rest } = await rowsOf(library);
  const ids = games as { id: string; opponentId: string }[];
  return {
    ...rest,
    timeControls: await listControls(library.database),
    opponentIds: ids.map((row) => row.opponentId),
    games: await Promise.all(ids.map((row) => library.load(row.id))),
  };
}

afterEach(() => jest.restoreAllMocks());

test("a version 1 backup still opens", async () => {
  const library = await libraryOf();
  const { tally, forClock } = await restored(library, VERSION_1);
  expect(tally).toEqual({
    ...NOTHING,
    games: 3,
    analyses: 1,
    opponents: 1,
    controls: 1,
    lessons: 1,
  });
  const first = await library.load(idOf(1));
  expect(sansOf(first)).toBe("e4 Nf6 e5 d5 exd6 e6 dxc7 Be7 cxb8=N O-O");
  expect(first).toMatchObject({ blackName: "Иван", recordIncomplete: true });
  expect(first?.moves[0]).toMatchObject({ clockAfterMs: 301_750 });
  expect((await library.load(idOf(2)))?.moves[0]).toMatchObject({
    evalCp: 25,
    bestUci: "d2d4",
    classification: "inaccuracy",
  });
  expect(forClock).toMatchObject({ id: idOf(3), clock: { thinkMs: 4000 } });
  expect(await listControls(library.database)).toMatchObject([
    { name: "Mardi soir" },
  ]);
  expect(await countFinishedGames(library.database)).toBe(3);
});

test("an empty device gets everything back, and a second restore changes and replays nothing", async () => {
  const paused = pausedGame();
  const clockOnly = new Sitting({ mode: "clockOnly" }).wait(800).press();
  const source = await libraryOf(
    ...manyGames(2),
    ...Array.from({ length: 28 }, () => finishedGame("e4 e5")),
    analysed(game),
    paused,
    { ...throughCode(finishedGame("d4")), userColor: "black" },
    corrected(
      clockOnly.send({ type: "resign", side: "black" }).game,
      0,
      "e2e4",
    ),
    new Sitting().play("f3 e5 g4").wait(700).record("Qh4#").game,
    new Sitting({ blackName: 'D’Arc "\\ \u2028 🐴' })
      .send({ type: "adjustTime", side: "white", ms: 60_000 })
      .record("e4")
      .send({ type: "resync" })
      .send({ type: "abandon" }).game,
  );
  await source.write([
    controlWrite({ ...control(7, 7), id: randomUUID(), name: "Sept" }),
    progressWrite({ lessonId: 3, completedAt: 1000 }),
  ]);
  const file = await backupOf(source);
  expect(file).toMatch(/^[\n -~]+$/);

  const target = await libraryOf();
  expect((await restored(target, file)).tally.games).toBe(36);
  expect(await contentsOf(target)).toEqual(await contentsOf(source));

  const before = await rowsOf(target);
  const replay = jest.spyOn(rules, "playUci");
  expect(await restored(target, file, paused)).toEqual({
    tally: NOTHING,
    forClock: null,
  });
  expect(replay).not.toHaveBeenCalled();
  expect(await rowsOf(target)).toEqual(before);
});

test("the higher revision wins in either direction, and stays its holder's game", async () => {
  const later = corrected(game, 2, "b1c3");
  const behind = await libraryOf({ ...game, userColor: "black" });
  const { tally } = await restored(behind, await fileOf(later));
  expect(tally.updated).toBe(1);
  expect(sansOf(await behind.load(game.id))).toBe("e4 c5 Nc3");
  expect((await behind.load(game.id))?.userColor).toBe("black");

  const ahead = await libraryOf(later);
  await restored(ahead, await fileOf(analysed(game)));
  expect(await ahead.load(game.id)).toMatchObject({ moves: later.moves });
});

test("an analysis joins the same game, but not other moves under the same revision", async () => {
  const library = await libraryOf(game);
  const { tally } = await restored(library, await fileOf(analysed(game)));
  expect(tally).toEqual({ ...NOTHING, analyses: 1 });
  expect((await library.load(game.id))?.moves).toEqual(analysed(game).moves);

  const other = await libraryOf(corrected(game, 2, "b1c3"));
  const file = await fileOf(analysed(corrected(game, 2, "c2c3")));
  expect((await restored(other, file)).tally).toEqual(NOTHING);
});

test("an analysis that was running comes back as not started", async () => {
  const library = await libraryOf();
  await restored(library, await fileOf({ ...game, analysisStatus: "running" }));
  expect((await library.load(game.id))?.analysisStatus).toBe("none");
});

test("club members' games stay out of the file", async () => {
  const file = await fileOf({ ...game, importedFrom: "club" });
  expect(JSON.parse(file).games).toEqual([]);
});

test("free games are never handed back, whichever side had used them", async () => {
  const [deleted, takenBack] = [finishedGame("d4"), finishedGame("c4")];
  const source = await libraryOf(game, deleted, takenBack, reopened(takenBack));
  await source.remove(deleted.id);
  const target = await libraryOf(game, finishedGame("f4"));
  await restored(target, await backupOf(source));
  expect(await countFinishedGames(target.database)).toBe(4);
});

test("controls and lessons that the device has stay as they are", async () => {
  const mine = { ...control(7, 7), id: randomUUID(), name: "Sept" };
  const [source, target] = [await libraryOf(), await libraryOf()];
  await source.write([
    controlWrite({ ...mine, name: "Old name" }),
    controlWrite({ ...mine, id: randomUUID(), name: "SEPT" }),
    progressWrite({ lessonId: 1, completedAt: 9 }),
  ]);
  await target.write([
    controlWrite(mine),
    progressWrite({ lessonId: 1, completedAt: 5 }),
  ]);
  const { tally } = await restored(target, await backupOf(source));
  expect(tally).toEqual(NOTHING);
  expect(await listControls(target.database)).toEqual([mine]);
  expect(await listProgress(target.database)).toMatchObject([
    { completedAt: 5 },
  ]);
});

describe("games in progress", () => {
  test.each<[string, (onClock: Game) => Game]>([
    ["another game in progress", pausedGame],
    ["a later copy of it", (onClock) => ({ ...onClock, revision: 3 })],
    ["its finished copy", ({ id }) => ({ ...finishedGame("d4 d5"), id })],
  ])("the game on the clock keeps out %s", async (_, incoming) => {
    const onClock = pausedGame();
    const library = await libraryOf(onClock);
    const before = await rowsOf(library);
    const file = await fileOf(incoming(onClock));
    expect(await restored(library, file, onClock)).toEqual({
      tally: { ...NOTHING, waiting: 1 },
      forClock: null,
    });
    expect(await rowsOf(library)).toEqual(before);
  });

  test("only one of two comes in", async () => {
    const file = await fileOf(pausedGame(), pausedGame());
    const { tally } = await restored(await libraryOf(), file);
    expect(tally).toEqual({ ...NOTHING, games: 1, waiting: 1 });
  });

  test("one that has since been finished stays finished", async () => {
    const early = pausedGame();
    const library = await libraryOf({ ...finishedGame("d4 d5"), id: early.id });
    expect(await restored(library, await fileOf(early))).toEqual({
      tally: NOTHING,
      forClock: null,
    });
  });
});

describe("a file that cannot be restored changes nothing", () => {
  let library: Library;
  let before: unknown;
  beforeAll(async () => {
    library = await libraryOf(game);
    before = await rowsOf(library);
  });
  afterEach(async () => expect(await rowsOf(library)).toEqual(before));

  function written(...games: Game[]) {
    const writer = new BackupWriter();
    writer.add(games);
    return writer
      .finish({ opponents: [], controls: [], lessons: [], countedGames: [] })
      .join("");
  }
  const good = finishedGame("e4");
  const other = finishedGame("d4");

  test.each([
    ["empty", " \n"],
    ["foreign", '[Event "Casual game"]\n\n1. e4 *'],
    ["foreign", '{"premium":true}'],
    ["foreign", "null"],
    ["foreign", "\u0089PNG\r\n"],
    ["newer", VERSION_1.replace('"version":1', '"version":2')],
    ["cut", VERSION_1.slice(0, 12)],
    ["cut", VERSION_1.slice(0, -2)],
    ["cut", VERSION_1.split("\n").slice(0, 2).join("\n").slice(0, -1)],
    ["damaged", VERSION_1.replace("301750", "301751")],
    ["damaged", VERSION_1.replace(/\n.*\n/, "\n")],
    ["damaged", VERSION_1.replace(idOf(4), idOf(5))],
    ["damaged", VERSION_1.replace('"games":[', '"games":')],
    ["damaged", written(good, { ...other, result: "ongoing" })],
    [
      "damaged",
      written(good, { ...other, moves: [{ ...other.moves[0]!, uci: "d2d5" }] }),
    ],
    ["damaged", VERSION_1.replace(/\}\s*$/, ",}")],
    ["tooLarge", " ".repeat(MAX_BACKUP_BYTES + 1)],
  ])("%s (%#)", async (problem, file) => {
    const outcome = await restoreBackup(library, file, null, noPause);
    expect(outcome).toEqual({ ok: false, problem });
  });

  test("nor does a restore that is stopped at the last moment", async () => {
    const stopped = restoreBackup(
      library,
      VERSION_1,
      null,
      async (progress) => {
        if (progress.stage === "saving") throw new Error("Stopped");
      },
    );
    await expect(stopped).rejects.toThrow("Stopped");
  });

  test("nor a write that fails part of the way", async () => {
    await library.write([
      [
        `CREATE TRIGGER full BEFORE INSERT ON games WHEN new.id = '${idOf(3)}'
         BEGIN SELECT RAISE(FAIL, 'disk full'); END`,
        [],
      ],
    ]);
    await expect(restored(library, VERSION_1)).rejects.toMatchObject({
      message: "disk full",
    });
  });
});

test("seeded damage restores everything or nothing", async () => {
  const whole = await libraryOf();
  await restored(whole, VERSION_1);
  const all = await rowsOf(whole);
  const none = await rowsOf(await libraryOf());
  const at = fc.nat(VERSION_1.length);
  const put = fc.oneof(fc.string({ maxLength: 3 }), fc.nat(99).map(String));
  const cut = fc.oneof(fc.nat(3), at);
  await fc.assert(
    fc.asyncProperty(at, cut, put, async (start, length, text) => {
      const file =
        VERSION_1.slice(0, start) + text + VERSION_1.slice(start + length);
      const library = await libraryOf();
      const { ok } = await restoreBackup(library, file, null, noPause);
      expect(await rowsOf(library)).toEqual(ok ? all : none);
    }),
    { seed: 5, numRuns: 250 },
  );
});

test.each([
  ["a byte-order mark", `\ufeff${VERSION_1}`],
  ["Windows line ends", VERSION_1.replace(/\n/g, "\r\n")],
  ["a new layout", JSON.stringify(JSON.parse(VERSION_1), null, 2)],
])("a file saved again with %s restores", async (_, file) => {
  expect((await restored(await libraryOf(), file)).tally.games).toBe(3);
});
