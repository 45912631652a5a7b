import type { Classification, Move } from "../../models/Game";
import { type Side, sideToMove } from "../../models/Side";

/** Evaluations stop here, and a forced mate counts as this much. */
export const DECISIVE_CP = 1000;

/** White's edge before the first move. No move holds it, and every game starts there. */
const START_CP = 15;

export const clampCp = (cp: number): number =>
  Math.max(-DECISIVE_CP, Math.min(DECISIVE_CP, cp));

/** From 0 to 100, for an evaluation from White's side. */
export function winChance(cp: number, side: Side): number {
  const white = 100 / (1 + Math.exp(-0.00368208 * clampCp(cp)));
  return side === "white" ? white : 100 - white;
}

/** The evaluation once `plies` moves have been played. */
export const evalAt = (moves: readonly Move[], plies: number): number | null =>
  plies === 0 ? START_CP : (moves[plies - 1]?.evalCp ?? null);

/** The points of win chance that the move gave up; null until both its positions are evaluated. */
export function lossOf(moves: readonly Move[], index: number): number | null {
  const before = evalAt(moves, index);
  const after = evalAt(moves, index + 1);
  if (before === null || after === null) return null;
  if (moves[index]?.uci === moves[index]?.bestUci) return 0;
  const side = sideToMove(index);
  return Math.max(0, winChance(before, side) - winChance(after, side));
}

export function classify(loss: number): Classification {
  if (loss >= 30) return "blunder";
  if (loss >= 20) return "mistake";
  return loss >= 10 ? "inaccuracy" : "ok";
}

const scoreOf = (loss: number) =>
  Math.max(0, Math.min(100, 103.1668 * Math.exp(-0.04354 * loss) - 2.1669));

/** The mean score of a side's evaluated moves, from 0 to 100; null when it has none. */
export function accuracyOf(moves: readonly Move[], side: Side): number | null {
  const scores = moves.flatMap((_, index) => {
    const loss = sideToMove(index) === side ? lossOf(moves, index) : null;
    return loss === null ? [] : scoreOf(loss);
  });
  if (scores.length === 0) return null;
  return scores.reduce((sum, score) => sum + score) / scores.length;
}
