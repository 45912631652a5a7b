import { type Game, MAX_PLIES, type Move } from "../../models/Game";
import { boardEnding } from "./endings";
import { fenAt, playSan, playUci } from "./legalMoves";

/** Plies pressed but not recorded; -1 when a player has recorded before pressing. */
export const backlog = (game: Game): number =>
  game.presses.length - game.moves.length;

export const isRecording = (game: Game): boolean =>
  game.mode === "record" && !game.recordingStopped;

export const sameMoves = (a: Game, b: Game) =>
  a.moves.length === b.moves.length &&
  a.moves.every((move, index) => move.uci === b.moves[index]?.uci);

/** Gives the move at `index` the times of its press, or those of the move that it replaces. */
export function timed(game: Game, index: number, move: Move): Move {
  if (game.mode === "clockOnly") return move;
  const source = game.presses[index] ?? game.moves[index];
  if (!source) return move;
  return {
    ...move,
    clockAfterMs: source.clockAfterMs,
    thinkMs: source.thinkMs,
  };
}

/**
 * The scoresheet with `uci` entered at `index`: appended, or in place of a wrong entry. Later moves
 * follow for as long as they stay legal. Null when the move itself is not.
 */
export function rewrite(
  game: Game,
  index: number,
  uci: string,
): readonly Move[] | null {
  if (index > game.moves.length || index >= MAX_PLIES) return null;
  const entered = playUci(fenAt(game.moves, index), uci);
  if (!entered) return null;
  const moves = game.moves.slice(0, index);
  moves.push(timed(game, index, entered));
  for (const later of game.moves.slice(index + 1)) {
    if (boardEnding(moves)) break;
    const fen = fenAt(moves);
    // The written move still holds when the corrected piece makes it from its new square.
    const move = playUci(fen, later.uci) ?? playSan(fen, later.san);
    if (!move) break;
    moves.push(timed(game, moves.length, move));
  }
  return moves;
}

/** How many later moves a correction would cost. */
export function movesLostBy(game: Game, index: number, uci: string): number {
  const kept = rewrite(game, index, uci) ?? game.moves;
  return Math.max(0, game.moves.length - kept.length);
}
