import { playUci } from "../../../core/scoresheet/legalMoves";
import type { Move } from "../../../models/Game";
import type { Lesson } from "../../../models/Lesson";

export interface Attempt {
  move: Move;
  /** `shown` is the solution played for a learner who gave up, which completes nothing. */
  verdict: "passed" | "failed" | "shown";
}

export function judge({ exercise }: Lesson, uci: string): Attempt | null {
  const move = playUci(exercise.fen, uci);
  const verdict = uci === exercise.solutionUci ? "passed" : "failed";
  return move && { move, verdict };
}

export function reveal({ exercise }: Lesson): Attempt | null {
  const move = playUci(exercise.fen, exercise.solutionUci);
  return move && { move, verdict: "shown" };
}
