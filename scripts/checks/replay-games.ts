// Plays each game of a PGN file through the clock and the scoresheet, exports it, and compares the two files.
import { randomUUID } from "node:crypto";

import { makePgn } from "../../src/core/pgn/makePgn";
import { parsePgn } from "../../src/core/pgn/parsePgn";
import { newGame } from "../../src/core/scoresheet/newGame";
import { advance, type GameEvent } from "../../src/core/scoresheet/play";
import { isInProgress } from "../../src/models/Game";
import { sideToMove } from "../../src/models/Side";
import { report } from "./report";
import { readSampleGames, type SampleGame, thinkTimesOf } from "./sampleGames";

function difference(sample: SampleGame): string | null {
  const times = thinkTimesOf(sample);
  let now = 0;
  let game = newGame(randomUUID(), Date.now(), {
    mode: "record",
    whiteName: "White",
    blackName: "Black",
    userColor: "none",
    timeControl: sample.timeControl,
  });
  const send = (event: GameEvent) => (game = advance(game, event, now));

  send({ type: "start", blackStarts: false });
  sample.moves.forEach(({ uci }, index) => {
    now += times?.[index] ?? 0;
    send({ type: "press", side: sideToMove(index) });
    send({ type: "record", uci });
  });
  if (!isInProgress(game) && game.result !== sample.result) {
    return `ended ${game.result} by ${game.termination}, not ${sample.result}`;
  }

  const exported = parsePgn(makePgn(game));
  if (!exported.ok) {
    return `its export does not read back: ${exported.problem.type}`;
  }
  for (const [index, move] of sample.moves.entries()) {
    const copy = exported.value.moves[index];
    if (copy?.san !== move.san) {
      return `ply ${index + 1} is ${copy?.san}, not ${move.san}`;
    }
    if (times && copy.clockAfterMs !== move.clockAfterMs) {
      return `ply ${index + 1} shows ${copy.clockAfterMs} ms, not ${move.clockAfterMs}`;
    }
  }
  return null;
}

const samples = readSampleGames(process.argv[2] ?? "");
const timed = samples.filter(thinkTimesOf).length;
console.log(
  `Comparing the moves of ${samples.length} games, and the clocks of ${timed}.`,
);
report(
  "games",
  samples.length,
  samples.flatMap((sample) => {
    const found = difference(sample);
    return found ? `${sample.name}: ${found}` : [];
  }),
);
