import type { Game } from "../../models/Game";
import { type Side, sideToMove } from "../../models/Side";
import { MINUTE, type Timing } from "../../models/TimeControl";
import { baseOf } from "../clock/timing";
import { fenAt } from "../scoresheet/legalMoves";

export const PHASES = ["opening", "middlegame", "endgame"] as const;
export type Phase = (typeof PHASES)[number];

const OPENING_PLIES = 20;
const ENDGAME_PIECES = 6;

export const timeTroubleMs = (timing: Timing, side: Side): number =>
  Math.max(MINUTE, baseOf(timing, side) / 10);

/** Stage time that the move itself earned does not hide the scramble that led to it. */
export function inTimeTrouble(game: Game, index: number): boolean {
  const shown = game.moves[index]?.clockAfterMs ?? null;
  if (shown === null) return false;
  const left =
    Math.ceil(shown / 1000) * 1000 - (game.presses[index]?.stageMs ?? 0);
  return left < timeTroubleMs(game.timeControl, sideToMove(index));
}

const piecesIn = (fen: string) =>
  fen.slice(0, fen.indexOf(" ")).replace(/[^qrbn]/gi, "").length;

/** The phase that each move was played in. A promotion does not bring the middlegame back. */
function phasesOf({ moves }: Game): Phase[] {
  let phase: Phase = "opening";
  return moves.map((_, index) => {
    if (index >= OPENING_PLIES && phase !== "endgame") {
      const few = piecesIn(fenAt(moves, index)) <= ENDGAME_PIECES;
      phase = few ? "endgame" : "middlegame";
    }
    return phase;
  });
}

export interface PhaseTime {
  phase: Phase;
  moves: number;
  thinkMs: number;
  troubleMoves: number;
}

/** One side's timed moves, summed by phase. */
export function timeByPhase(game: Game, side: Side): PhaseTime[] {
  const sums = new Map<Phase, PhaseTime>();
  phasesOf(game).forEach((phase, index) => {
    const thinkMs = game.moves[index]?.thinkMs ?? null;
    if (thinkMs === null || sideToMove(index) !== side) return;
    const sum = sums.get(phase);
    sums.set(phase, {
      phase,
      moves: (sum?.moves ?? 0) + 1,
      thinkMs: (sum?.thinkMs ?? 0) + thinkMs,
      troubleMoves:
        (sum?.troubleMoves ?? 0) + Number(inTimeTrouble(game, index)),
    });
  });
  return Array.from(sums.values());
}
