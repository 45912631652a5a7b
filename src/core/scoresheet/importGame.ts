import type { Ending, Game, Move, Origin, Press } from "../../models/Game";
import { moveNumber, sideToMove } from "../../models/Side";
import type { Timing } from "../../models/TimeControl";
import { stageMsDue, startingMs } from "../clock/timing";
import { boardEnding } from "./endings";
import { newGame, type Pairing } from "./newGame";
import { declare } from "./outcome";

/** Works each thought out from the clock readings, as far as they tell it. */
function pressesFrom(
  timing: Timing,
  clocks: readonly (number | null)[],
): (Press | null)[] {
  return clocks.map((clockAfterMs, index) => {
    if (clockAfterMs === null) return null;
    const before =
      index < 2 ? startingMs(timing, sideToMove(index)) : clocks[index - 2];
    const move = moveNumber(index);
    const stageMs = stageMsDue(timing, move) - stageMsDue(timing, move - 1);
    const spent = (before ?? clockAfterMs) + stageMs - clockAfterMs;
    const thinkMs = Math.max(0, spent + timing.incrementMs);
    const bonusMs = timing.bonusKind === "delay" ? 0 : timing.incrementMs;
    return { clockAfterMs, thinkMs, bonusMs, stageMs };
  });
}

export interface ForeignGame extends Pairing {
  id: string;
  createdAt: number;
  importedFrom: Origin;
  /** Legal moves. Where one has a clock reading and no thinking time, that is worked out. */
  moves: readonly Move[];
  /** Null for a game that was never finished. */
  ending: Ending | null;
}

/** A game that was played elsewhere, in the shape of one played here. */
export function importGame(foreign: ForeignGame): Game {
  const { ending, importedFrom } = foreign;
  const presses = pressesFrom(
    foreign.timeControl,
    foreign.moves.map((move) => move.clockAfterMs),
  ).map((press, index) => {
    const thinkMs = foreign.moves[index]?.thinkMs;
    return press && typeof thinkMs === "number" ? { ...press, thinkMs } : press;
  });
  const game: Game = {
    ...newGame(foreign.id, foreign.createdAt, foreign),
    endedAt: foreign.createdAt,
    importedFrom,
    presses,
    moves: foreign.moves.map((move, index) => ({
      ...move,
      thinkMs: presses[index]?.thinkMs ?? null,
    })),
  };
  if (!ending) {
    return { ...game, status: "abandoned", termination: "abandoned" };
  }
  const onBoard = ["mate", "stalemate", "insufficient"];
  return {
    ...game,
    ...ending,
    status: "finished",
    declaration:
      onBoard.includes(ending.termination) && boardEnding(game.moves)
        ? null
        : declare(game, ending),
  };
}
