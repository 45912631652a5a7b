import {
  fileOf,
  type PieceCode,
  placementOf,
  rankOf,
  type Square,
} from "../../core/scoresheet/placement";

export interface TrackedPiece {
  id: number;
  code: PieceCode;
  square: Square;
}

const distance = (a: Square, b: Square) =>
  Math.hypot(fileOf(a) - fileOf(b), rankOf(a) - rankOf(b));

/** Carries each piece's id into the next position, so that a move shifts one drawing and builds none. */
export function trackPieces(before: readonly TrackedPiece[], fen: string) {
  const placement = placementOf(fen);
  const stays = (piece: TrackedPiece) =>
    placement.get(piece.square) === piece.code;
  const pieces = before.filter(stays);
  const settled = new Set(pieces.map((piece) => piece.square));
  let lifted = before.filter((piece) => !stays(piece));
  let nextId = (before.at(-1)?.id ?? 0) + 1;

  placement.forEach((code, square) => {
    if (settled.has(square)) return;
    const [mover] = lifted
      .filter((piece) => piece.code === code)
      .sort((a, b) => distance(a.square, square) - distance(b.square, square));
    lifted = lifted.filter((piece) => piece !== mover);
    pieces.push({ id: mover?.id ?? nextId++, code, square });
  });
  return pieces.sort((a, b) => a.id - b.id);
}
