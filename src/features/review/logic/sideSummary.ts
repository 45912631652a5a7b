import { type Mark, markOf } from "../../../core/analysis/marks";
import { inTimeTrouble } from "../../../core/analysis/phases";
import type { Game } from "../../../models/Game";
import { type Side, sideToMove } from "../../../models/Side";
import { SECOND } from "../../../models/TimeControl";

export const QUICK_MOVE_MS = 3 * SECOND;

export interface SideSummary extends Record<Mark, number> {
  /** All moves in time trouble, good or bad. */
  troubleMoves: number;
  /** These two count mistakes and blunders. One move can be in both, and one without times is in neither. */
  troubleErrors: number;
  quickErrors: number;
}

export function sideSummary(game: Game, side: Side): SideSummary {
  const own = game.moves
    .map((move, index) => ({
      mark: markOf(move),
      trouble: inTimeTrouble(game, index),
      quick: move.thinkMs !== null && move.thinkMs < QUICK_MOVE_MS,
    }))
    .filter((_, index) => sideToMove(index) === side);
  const marked = (mark: Mark) => own.filter((move) => move.mark === mark);
  const errors = [...marked("mistake"), ...marked("blunder")];
  return {
    inaccuracy: marked("inaccuracy").length,
    mistake: marked("mistake").length,
    blunder: marked("blunder").length,
    troubleMoves: own.filter((move) => move.trouble).length,
    troubleErrors: errors.filter((move) => move.trouble).length,
    quickErrors: errors.filter((move) => move.quick).length,
  };
}
