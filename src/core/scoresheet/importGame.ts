import type { Ending, Game, Move, Origin, Press } from "../../models/Game";
import { moveNumber, sideToMove } from "../../models/Side";
import type { Timing } from "../../models/TimeControl";
import { bonusFor, stageMsDue, startingMs } from "../clock/timing";
import { boardEnding } from "./endings";
import { newGame, type Pairing } from "./newGame";
import { declare } from "./outcome";

type Reading = Pick<Move, "clockAfterMs" | "thinkMs"> | null;

/** A thought that is not given is worked out from the clock readings; without those the ply has no press. */
function pressesFrom(
  timing: Timing,
  readings: readonly Reading[],
): (Press | null)[] {
  return readings.map((reading, index) => {
    if (!reading || reading.clockAfterMs === null) return null;
    const { clockAfterMs } = reading;
    const before =
      index < 2
        ? startingMs(timing, sideToMove(index))
        : (readings[index - 2]?.clockAfterMs ?? null);
    const move = moveNumber(index);
    const stageMs = stageMsDue(timing, move) - stageMsDue(timing, move - 1);
    const thinkMs =
      reading.thinkMs ??
      (before === null
        ? null
        : Math.max(0, before + stageMs + timing.incrementMs - clockAfterMs));
    if (thinkMs === null) return null;
    const bonusMs = bonusFor(timing, thinkMs);
    return { clockAfterMs, thinkMs, bonusMs, stageMs };
  });
}

export interface ForeignGame extends Pairing {
  id: string;
  createdAt: number;
  importedFrom: Origin;
  /** Legal moves. Where one has a clock reading and no thinking time, that is worked out. */
  moves: readonly Move[];
  /** The times of plies that were pressed after the last recorded move. */
  unrecorded?: readonly Reading[];
  /** Null for a game that was never finished. */
  ending: Ending | null;
}

/** A game that was played elsewhere, in the shape of one played here. */
export function importGame(foreign: ForeignGame): Game {
  const { ending, importedFrom, moves, unrecorded = [] } = foreign;
  const presses = pressesFrom(foreign.timeControl, [...moves, ...unrecorded]);
  const game: Game = {
    ...newGame(foreign.id, foreign.createdAt, foreign),
    endedAt: foreign.createdAt,
    importedFrom,
    presses,
    moves: moves.map((move, index) => ({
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
