// One evening through the pure core. It is bundled for the Hermes VM, so it imports nothing of Node's or Jest's.
import { timeByPhase } from "../../src/core/analysis/phases";
import { accuracyOf } from "../../src/core/analysis/winChance";
import { formatClock, formatTiming } from "../../src/core/clock/format";
import { PRESETS } from "../../src/core/clock/presets";
import { BackupWriter } from "../../src/core/codes/backupFile";
import { entryOf, gameOf } from "../../src/core/codes/backupGame";
import { makeGameCode, parseGameCode } from "../../src/core/codes/gameCode";
import { localizeSan } from "../../src/core/notation/notation";
import { openingOf } from "../../src/core/openings/catalogue";
import { makePgn, pgnFileName } from "../../src/core/pgn/makePgn";
import { parsePgn } from "../../src/core/pgn/parsePgn";
import { amended, withMove } from "../../src/core/scoresheet/amend";
import { fenAt, playSan } from "../../src/core/scoresheet/legalMoves";
import { newGame } from "../../src/core/scoresheet/newGame";
import { advance } from "../../src/core/scoresheet/play";
import { centreOf, resolveTap } from "../../src/core/scoresheet/tap";
import { nameKey } from "../../src/models/Opponent";
import { sideToMove } from "../../src/models/Side";
import { BARE_BLACK_KING } from "./lines";

export function scenario() {
  const pairing = {
    mode: "record",
    whiteName: " Zoé  D’Arc",
    blackName: "Íñigo 王",
    userColor: "white",
    timeControl: PRESETS.find(({ name }) => name === "3+2"),
  };
  let now = 0;
  let game = newGame(
    "0b9f6c1e-5d0a-4c7e-9a41-3f2d8e6b7a10",
    1_799_236_800_000,
    pairing,
  );
  const send = (event) => (game = advance(game, event, now));
  send({ type: "start", blackStarts: false });
  BARE_BLACK_KING.split(" ").forEach((san, index) => {
    now += 317 * index;
    send({ type: "press", side: sideToMove(index) });
    send({ type: "record", uci: playSan(fenAt(game.moves), san).uci });
  });
  now += 600_000;
  send({ type: "tick" });
  game = { ...game, endedAt: game.createdAt + now };

  const pgn = makePgn(game);
  const code = makeGameCode(game).text;
  const backup = new BackupWriter();
  backup.add([game]);
  return {
    ending: `${game.result} ${game.termination}`,
    clocks: game.moves.map((move) => formatClock(move.clockAfterMs)),
    controls: PRESETS.map(formatTiming),
    french: game.moves.map((move) => localizeSan(move.san, "fr")),
    names: [
      nameKey(game.whiteName),
      nameKey(game.blackName),
      pgnFileName(game),
    ],
    quickEntry: resolveTap(fenAt([]), null, centreOf("e4"), true),
    corrected: amended(game, withMove(game, 33, "f8f7")).revision,
    opening: openingOf(game.moves),
    phases: timeByPhase(game, "white"),
    accuracy: accuracyOf(
      game.moves.map((move, index) => ({
        ...move,
        evalCp: 40 * (index % 7),
        classification: "ok",
      })),
      "black",
    ),
    pgn,
    reread: parsePgn(pgn).value.moves,
    code,
    scanned: parseGameCode(code),
    backup: backup
      .finish({ opponents: [], controls: [], lessons: [], countedGames: [] })
      .join(""),
    restored: gameOf(entryOf(game)),
  };
}

if (typeof HermesInternal === "object" && typeof print === "function") {
  print(JSON.stringify(scenario()));
}
