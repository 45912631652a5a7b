import { makeGameCode, parseGameCode } from "../../src/core/codes/gameCode";
import { makeBackup } from "../../src/core/library/backingUp";
import { createLibrary, type Library } from "../../src/core/library/library";
import { restoreBackup } from "../../src/core/library/restoring";
import { amended, withMove } from "../../src/core/scoresheet/amend";
import type { Game } from "../../src/models/Game";
import { memoryDatabase } from "./memoryDatabase";

export const noPause = async () => {};

export async function libraryOf(...games: Game[]): Promise<Library> {
  const listeners = { onChange() {}, onSaveFailing() {} };
  const library = createLibrary(await memoryDatabase(), listeners);
  for (const game of games) await library.save(game);
  return library;
}

/** Every row of every table, in a fixed order. */
export async function rowsOf({ database }: Library) {
  const tables = await database.query<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  const rows: Record<string, unknown[]> = {};
  for (const { name } of tables) {
    rows[name] = await database.query(`SELECT * FROM ${name} ORDER BY 1`);
  }
  return rows;
}

export const backupOf = async (library: Library) =>
  (await makeBackup(library.database, noPause))!.join("");

export async function restored(
  library: Library,
  file: string,
  onClock: Game | null = null,
) {
  const outcome = await restoreBackup(library, file, onClock, noPause);
  if (!outcome.ok) throw new Error(`The backup is ${outcome.problem}`);
  return outcome.value;
}

export function throughCode(game: Game): Game {
  const read = parseGameCode(makeGameCode(game).text);
  if (!read.ok) throw new Error(`The code is ${read.problem}`);
  return read.value;
}

export const corrected = (game: Game, index: number, uci: string) =>
  amended(game, withMove(game, index, uci))!;

export const analysed = (game: Game): Game => ({
  ...game,
  analysisStatus: "done",
  moves: game.moves.map((move, index) => ({
    ...move,
    evalCp: 25 - 40 * index,
    bestUci: index === 0 ? "d2d4" : move.uci,
    classification: index === 0 ? "inaccuracy" : "ok",
  })),
});

export const sansOf = (game: Game | null) =>
  game?.moves.map((move) => move.san).join(" ");
