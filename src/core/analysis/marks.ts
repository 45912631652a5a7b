import type { Classification, Move } from "../../models/Game";
import { fenAt, playUci } from "../scoresheet/legalMoves";

export type Mark = Exclude<Classification, "ok">;

export const MARKS: readonly Mark[] = ["inaccuracy", "mistake", "blunder"];

export const MARK_SYMBOLS: Record<Mark, string> = {
  inaccuracy: "?!",
  mistake: "?",
  blunder: "??",
};

export const markOf = ({ classification }: Move): Mark | null =>
  classification === "ok" ? null : classification;

/** The engine's choice in place of a marked move; null for any other. */
export function betterMove(moves: readonly Move[], index: number): Move | null {
  const move = moves[index];
  if (!move?.bestUci || !markOf(move)) return null;
  return playUci(fenAt(moves, index), move.bestUci);
}
