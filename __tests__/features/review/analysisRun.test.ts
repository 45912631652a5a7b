import type { EngineListener } from "../../../src/core/analysis/Engine";
import { createLibrary } from "../../../src/core/library/library";
import { amended, withMove } from "../../../src/core/scoresheet/amend";
import { startAnalysis } from "../../../src/features/review/services/analysisRun";
import type { Game } from "../../../src/models/Game";
import { finishedGame } from "../../support/games";
import { memoryDatabase } from "../../support/memoryDatabase";
import { nodeEngine } from "../../support/nodeEngine";

/** A stored game, and the real engine. */
async function shelf() {
  const database = await memoryDatabase();
  const library = createLibrary(database, {
    onChange() {},
    onSaveFailing() {},
  });
  const played = finishedGame("e4 e5 Bc4 Nc6 Qh5 Nf6 Qxf7#");
  await library.save(played);
  const stored = async () => (await library.load(played.id)) as Game;
  const game = await stored();
  const engines: { listener: EngineListener; exited: Promise<unknown> }[] = [];

  /** `interrupt` is called at the third search. Resolves once the engine's process is gone. */
  async function run(interrupt?: (cancel: () => void) => void) {
    let steps = 0;
    const analysis = startAnalysis(game, {
      library,
      loadEngine: async () => (listener) => {
        let onExit: (cost: unknown) => void = () => {};
        engines.push({
          listener,
          exited: new Promise((end) => (onExit = end)),
        });
        return nodeEngine(onExit)(listener);
      },
      onProgress: () => ++steps === 3 && interrupt?.(analysis.cancel),
    });
    const outcome = await analysis.outcome;
    await engines.at(-1)?.exited;
    return outcome;
  }
  return { database, library, game, stored, engines, run };
}

const evaluations = (game: Game) =>
  game.moves.filter((move) => move.evalCp !== null).length;

const withoutAnalysis = (game: Game): Game => ({
  ...game,
  analysisStatus: "none",
  moves: game.moves.map((move) => ({
    ...move,
    evalCp: null,
    bestUci: null,
    classification: null,
  })),
});

test("saves the marks, and changes nothing else", async () => {
  const { game, stored, run } = await shelf();
  expect(await run()).toBeNull();
  const analysed = await stored();
  expect(analysed.analysisStatus).toBe("done");
  expect(analysed.moves.map((move) => move.classification).join(" ")).toBe(
    "ok ok ok ok ok blunder ok",
  );
  expect(withoutAnalysis(analysed)).toEqual(game);
});

test("a cancelled run keeps its work, and the next finishes it", async () => {
  const { stored, run } = await shelf();
  expect(await run((cancel) => cancel())).toBe("cancelled");
  expect((await stored()).analysisStatus).toBe("none");
  expect(evaluations(await stored())).toBe(3);
  expect(await run()).toBeNull();
  expect((await stored()).moves[5]?.classification).toBe("blunder");
});

test("a crash is reported, and leaves the game whole", async () => {
  const { game, stored, engines, run } = await shelf();
  expect(await run(() => engines[0]?.listener.onCrash())).toBe("crashed");
  expect((await stored()).analysisStatus).toBe("failed");
  expect(withoutAnalysis(await stored())).toEqual(game);
});

test("a full disk is reported, and what it left running resumes", async () => {
  const { database, stored, run } = await shelf();
  const write = jest.spyOn(database, "write");
  expect(await run(() => write.mockRejectedValue(new Error("full")))).toBe(
    "save",
  );
  write.mockRestore();
  expect((await stored()).analysisStatus).toBe("running");
  expect(await run()).toBeNull();
});

test("a game deleted meanwhile stays deleted", async () => {
  const { database, library, game, run } = await shelf();
  expect(await run(() => library.remove(game.id))).toBe("changed");
  expect(await library.load(game.id)).toBeNull();
  expect(await database.query("SELECT ply FROM moves")).toEqual([]);
});

test("a game corrected meanwhile gets none of the old game's analysis", async () => {
  const { library, game, stored, run } = await shelf();
  const corrected = amended(game, withMove(game, 3, "a7a6")) as Game;
  expect(await run(() => library.save(corrected))).toBe("changed");
  expect(await stored()).toMatchObject({
    analysisStatus: "none",
    revision: corrected.revision,
    moves: corrected.moves,
  });
});

test("an engine that cannot be loaded is reported", async () => {
  const { library, game } = await shelf();
  const loadEngine = () => Promise.reject(new Error("offline"));
  const run = startAnalysis(game, { library, loadEngine, onProgress() {} });
  expect(await run.outcome).toBe("load");
});

test("cancelled while the engine loads, it never starts it", async () => {
  const { library, game } = await shelf();
  const launch = jest.fn();
  const loadEngine = async () => launch;
  const run = startAnalysis(game, { library, loadEngine, onProgress() {} });
  run.cancel();
  expect(await run.outcome).toBe("cancelled");
  expect(launch).not.toHaveBeenCalled();
});
