import { sideToMove } from "../../models/Side";
import { SECOND } from "../../models/TimeControl";
import {
  type AnalysisProblem,
  AnalysisStopped,
  type Engine,
  type LaunchEngine,
  UNSUPPORTED_LINE,
  type Verdict,
} from "./Engine";
import { clampCp, DECISIVE_CP } from "./winChance";

export const MAX_SILENT_SECONDS = 60;

const SCORE = /^info .*\bscore (cp|mate) (-?\d+)/;
const BEST_MOVE = /^bestmove ([a-h][1-8][a-h][1-8][qrbn]?)?/;

/** From the side to move, as UCI gives it. */
function scoreIn(line: string): number | null {
  const [, unit, amount] = SCORE.exec(line) ?? [];
  if (!unit) return null;
  if (unit === "cp") return clampCp(Number(amount));
  return Number(amount) > 0 ? DECISIVE_CP : -DECISIVE_CP;
}

interface Search {
  whiteToMove: boolean;
  score: number | null;
  resolve(verdict: Verdict): void;
  reject(error: AnalysisStopped): void;
}

export function openEngine(launch: LaunchEngine): Engine {
  let search: Search | null = null;
  let stopped: AnalysisStopped | null = null;
  let silentSeconds = 0;

  function stop(problem: AnalysisProblem) {
    if (stopped) return;
    stopped = new AnalysisStopped(problem);
    clearInterval(watchdog);
    program.kill();
    search?.reject(stopped);
  }

  function onLine(line: string) {
    silentSeconds = 0;
    if (line === UNSUPPORTED_LINE) return stop("unsupported");
    if (!search) return;
    search.score = scoreIn(line) ?? search.score;
    const [answered, bestUci] = BEST_MOVE.exec(line) ?? [];
    if (!answered) return;
    const { score, whiteToMove, resolve } = search;
    if (!bestUci || score === null) return stop("crashed");
    search = null;
    resolve({ evalCp: whiteToMove ? score : 0 - score, bestUci });
  }

  const program = launch({ onLine, onCrash: () => stop("crashed") });
  // Counts ticks rather than time, so that a spell in the background is not taken for silence.
  const watchdog = setInterval(() => {
    if (search && ++silentSeconds >= MAX_SILENT_SECONDS) stop("silent");
  }, SECOND);
  program.send("uci");

  return {
    search: (line, nodes) =>
      new Promise((resolve, reject) => {
        if (stopped) return reject(stopped);
        const whiteToMove = sideToMove(line.length) === "white";
        search = { whiteToMove, score: null, resolve, reject };
        // The moves rather than a FEN, so that the engine sees repetitions.
        program.send(["position startpos moves", ...line].join(" "));
        program.send(`go nodes ${nodes}`);
      }),
    close: () => stop("cancelled"),
  };
}
