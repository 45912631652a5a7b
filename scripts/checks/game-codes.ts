// Puts each game of a PGN file into a hand-over code and reads it back.
import { randomUUID } from "node:crypto";

import { makeGameCode, parseGameCode } from "../../src/core/codes/gameCode";
import { boardEnding } from "../../src/core/scoresheet/endings";
import { importGame } from "../../src/core/scoresheet/importGame";
import type { Game } from "../../src/models/Game";
import { report } from "./report";
import { readSampleGames, type SampleGame } from "./sampleGames";

function gameOf({ tags, moves, result, timeControl }: SampleGame): Game {
  const flagged = tags.get("Termination")?.toLowerCase() === "time forfeit";
  const conceded = result === "½-½" ? "agreement" : "resign";
  const termination =
    boardEnding(moves)?.termination ?? (flagged ? "flag" : conceded);
  return importGame({
    id: randomUUID(),
    createdAt: Date.now(),
    importedFrom: "local",
    mode: "record",
    whiteName: "White Player",
    blackName: "Black Player",
    userColor: "white",
    timeControl,
    moves,
    ending: result === "ongoing" ? null : { result, termination },
  });
}

function difference(game: Game, code: string): string | null {
  const read = parseGameCode(code);
  if (!read.ok) return `its code is ${read.problem}`;
  const copy = read.value;
  if (copy.result !== game.result || copy.termination !== game.termination) {
    return `ends ${copy.result} by ${copy.termination}`;
  }
  if (copy.moves.length !== game.moves.length) {
    return `has ${copy.moves.length} plies, not ${game.moves.length}`;
  }
  for (const [index, move] of game.moves.entries()) {
    for (const field of ["san", "clockAfterMs", "thinkMs"] as const) {
      const found = copy.moves[index]?.[field];
      if (found !== move[field]) {
        return `ply ${index + 1} has ${field} ${found}, not ${move[field]}`;
      }
    }
  }
  return null;
}

const coded = readSampleGames(process.argv[2] ?? "")
  .map((sample) => {
    const game = gameOf(sample);
    return { name: sample.name, game, code: makeGameCode(game).text };
  })
  .sort((a, b) => a.code.length - b.code.length);
const median = coded[Math.floor(coded.length / 2)];
const longest = coded.at(-1);
console.log(
  `The median code has ${median?.code.length} characters, and the longest ${longest?.code.length} (${longest?.name}, ${longest?.game.moves.length} plies).`,
);
report(
  "codes",
  coded.length,
  coded.flatMap(({ name, game, code }) => {
    const found = difference(game, code);
    return found ? `${name}: ${found}` : [];
  }),
);
