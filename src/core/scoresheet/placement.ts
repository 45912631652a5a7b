import { DEFAULT_POSITION, type Square, SQUARES } from "chess.js";

import type { Side } from "../../models/Side";

export type { Square };
export const START_FEN: string = DEFAULT_POSITION;

/** A FEN letter: capitals for White. */
export type PieceCode = Role | Uppercase<Role>;
export type Role = "k" | "q" | "r" | "b" | "n" | "p";
export type Placement = ReadonlyMap<Square, PieceCode>;

export const roleOf = (piece: PieceCode) => piece.toLowerCase() as Role;
export const ownerOf = (piece: PieceCode): Side =>
  piece < "a" ? "white" : "black";
export const pieceOf = (side: Side, role: Role): PieceCode =>
  side === "white" ? (role.toUpperCase() as PieceCode) : role;

export const turnOf = (fen: string): Side =>
  fen.includes(" w ") ? "white" : "black";

/** Both count from 0, at a1. */
export const fileOf = (square: Square): number => square.charCodeAt(0) - 97;
export const rankOf = (square: Square): number => square.charCodeAt(1) - 49;

export function squareAt(file: number, rank: number): Square | undefined {
  if (file < 0 || file > 7) return undefined;
  return SQUARES[(7 - rank) * 8 + file];
}

export const isLightSquare = (square: Square): boolean =>
  (fileOf(square) + rankOf(square)) % 2 === 1;

export const splitUci = (uci: string) => ({
  from: uci.slice(0, 2) as Square,
  to: uci.slice(2, 4) as Square,
  promotion: uci[4],
});

let lastRead = { fen: "", placement: new Map() as Placement };

/** Reads the FEN directly: a tap asks for this several times, and loading chess.js for it costs far more. */
export function placementOf(fen: string): Placement {
  if (fen === lastRead.fen) return lastRead.placement;
  const placement = new Map<Square, PieceCode>();
  let index = 0;
  for (const letter of fen.slice(0, fen.indexOf(" "))) {
    if (letter > "9") {
      placement.set(SQUARES[index++] as Square, letter as PieceCode);
    } else if (letter !== "/") index += Number(letter);
  }
  lastRead = { fen, placement };
  return placement;
}

export function squaresOf(fen: string, side: Side): Square[] {
  const squares: Square[] = [];
  placementOf(fen).forEach((piece, square) => {
    if (ownerOf(piece) === side) squares.push(square);
  });
  return squares;
}

export function kingToMove(fen: string): Square | undefined {
  const king = pieceOf(turnOf(fen), "k");
  return SQUARES.find((square) => placementOf(fen).get(square) === king);
}
