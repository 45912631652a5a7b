import { remainingMs, runningSide } from "../../../core/clock/clock";
import { lowTimeMs } from "../../../core/clock/timing";
import type { Vibration } from "../../../core/platform/Device";
import { backlog, isRecording } from "../../../core/scoresheet/record";
import type { Game } from "../../../models/Game";

export interface Moment {
  game: Game | null;
  now: number;
}

/** What the players should feel or hear as one moment gives way to the next. */
export function cueFor(before: Moment, after: Moment): Vibration | null {
  const { game: was } = before;
  const { game } = after;
  if (!was || !game || was.id !== game.id || was.status !== "active") {
    return null;
  }

  const side = runningSide(was);
  if (!side) return runningSide(game) ? "press" : null;
  const left = remainingMs(game, side, after.now);
  if (game.status === "finished") return left <= 0 ? "flag" : null;
  if (game.presses.length > was.presses.length && game.presses.at(-1)) {
    return isRecording(game) && backlog(game) >= 2 ? "behind" : "press";
  }
  const low = lowTimeMs(game.timeControl, side);
  return left < low && remainingMs(was, side, before.now) >= low
    ? "lowTime"
    : null;
}
