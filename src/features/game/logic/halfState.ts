import {
  clockTurn,
  delayLeftMs,
  remainingMs,
  runningSide,
} from "../../../core/clock/clock";
import { lowTimeMs } from "../../../core/clock/timing";
import { backlog, isRecording } from "../../../core/scoresheet/record";
import { type Game, isInProgress, MAX_PLIES } from "../../../models/Game";
import { type Side, sideToMove } from "../../../models/Side";
import { SECOND } from "../../../models/TimeControl";

/** A player records their own move, before or after the press. Once two are missing, either may. */
export function mayRecord(game: Game, side: Side): boolean {
  if (!isInProgress(game) || !isRecording(game)) return false;
  if (game.moves.length >= MAX_PLIES) return false;
  const behind = backlog(game);
  return behind >= 2 || (behind >= 0 && sideToMove(game.moves.length) === side);
}

/** The opponent has recorded without pressing, and this player is about to record too. */
export const wouldBeTwoAhead = (game: Game, side: Side): boolean =>
  backlog(game) < 0 && sideToMove(game.moves.length) === side;

/** The number of the move that this player is on, or will play next. */
export const ownMoveNumber = (game: Game, side: Side): number =>
  Math.floor((game.presses.length + (side === "white" ? 1 : 0)) / 2) + 1;

export type FaceLook = "idle" | "next" | "running" | "low" | "flag";

export function faceLook(game: Game, side: Side, now: number): FaceLook {
  const left = remainingMs(game, side, now);
  if (left <= 0) return "flag";
  if (runningSide(game) === side) {
    return left < lowTimeMs(game.timeControl, side) ? "low" : "running";
  }
  const waitsFor = game.clock.awaitingStart ? "black" : clockTurn(game);
  return isInProgress(game) && waitsFor === side ? "next" : "idle";
}

export type FaceHint =
  "flag" | "paused" | "start" | "press" | "delay" | "stage";

export const delaySecondsLeft = (
  game: Game,
  side: Side,
  now: number,
): number =>
  runningSide(game) === side ? Math.ceil(delayLeftMs(game, now) / SECOND) : 0;

/** The stage time that this player's latest press brought. */
export function stageJustAdded(game: Game, side: Side): number {
  return game.presses.at(clockTurn(game) === side ? -2 : -1)?.stageMs ?? 0;
}

export function faceHint(game: Game, side: Side, now: number): FaceHint | null {
  if (remainingMs(game, side, now) <= 0) return "flag";
  if (game.status === "paused") return "paused";
  if (game.status !== "active") return null;
  if (game.clock.awaitingStart) return side === "black" ? "start" : null;
  if (clockTurn(game) === side && backlog(game) < 0) return "press";
  if (delaySecondsLeft(game, side, now) > 0) return "delay";
  return stageJustAdded(game, side) > 0 ? "stage" : null;
}
