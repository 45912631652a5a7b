import {
  type Declaration,
  type Ending,
  type FinalResult,
  type Move,
  type Termination,
  winFor,
} from "../../models/Game";
import { otherSide, type Side, sideToMove } from "../../models/Side";
import { fenAt, hasLegalMove } from "./legalMoves";
import { canMate } from "./material";

export type Claim = Extract<Termination, "repetition" | "fiftyMove">;

const draw = (termination: Termination): Ending => ({
  result: "½-½",
  termination,
});

/** Plies since the last capture or pawn move. */
const quietPlies = (fen: string) => Number(fen.split(" ")[4]);

/** How often the last position has stood, with the same turn, castling rights and en passant capture. */
function occurrences(moves: readonly Move[]): number {
  const fen = fenAt(moves);
  const position = `${fen.split(" ", 4).join(" ")} `;
  const earliest = moves.length - quietPlies(fen);
  let count = 0;
  for (let plies = moves.length; plies >= earliest; plies -= 2) {
    if (fenAt(moves, plies).startsWith(position)) count++;
  }
  return count;
}

/** The ending that the last move brings about by itself (FIDE 5.1.1, 5.2 and 9.6). */
export function boardEnding(moves: readonly Move[]): Ending | null {
  const last = moves.at(-1);
  if (!last) return null;
  if (last.san.endsWith("#")) {
    const result = winFor(sideToMove(moves.length - 1));
    return { result, termination: "mate" };
  }
  const fen = last.fenAfter;
  if (!hasLegalMove(fen)) return draw("stalemate");
  if (!canMate(fen, "white") && !canMate(fen, "black")) {
    return draw("insufficient");
  }
  if (occurrences(moves) >= 5) return draw("repetition");
  return quietPlies(fen) >= 150 ? draw("fiftyMove") : null;
}

export function claimOf(moves: readonly Move[]): Claim | null {
  if (occurrences(moves) >= 3) return "repetition";
  return quietPlies(fenAt(moves)) >= 100 ? "fiftyMove" : null;
}

/** A flag or a resignation loses, unless the opponent could never mate (FIDE 6.9 and 5.1.2). */
export function flagResult(fen: string, loser: Side): FinalResult {
  const winner = otherSide(loser);
  return canMate(fen, winner) ? winFor(winner) : "½-½";
}

/** How the game ended, given its record; null when nothing ends it. */
export function endingOf(
  moves: readonly Move[],
  declaration: Declaration | null,
): Ending | null {
  const onBoard = boardEnding(moves);
  if (!declaration) return onBoard;
  const { result, termination, loser, plies, claimed } = declaration;
  const pastFlag = termination === "flag" && moves.length > plies;
  if (onBoard && !pastFlag) return onBoard;
  // A record that stops short shows a stale position, which decides nothing.
  if (moves.length < plies) return { result, termination };
  if (claimed) {
    const claim = claimOf(moves);
    return claim && draw(claim);
  }
  if (!loser) return { result, termination };
  const lateMove = pastFlag && sideToMove(moves.length) !== loser ? 1 : 0;
  const fen = fenAt(moves, moves.length - lateMove);
  return { result: flagResult(fen, loser), termination };
}
