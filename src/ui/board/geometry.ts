import { fileOf, rankOf, type Square } from "../../core/scoresheet/placement";
import type { BoardPoint } from "../../core/scoresheet/tap";
import type { Side } from "../../models/Side";

export interface BoardView {
  /** The length of the board's side. */
  size: number;
  /** Whose pieces start at the bottom. */
  orientation: Side;
}

/** The top left corner of a square. */
export function originOf(square: Square, { size, orientation }: BoardView) {
  const white = orientation === "white";
  const column = white ? fileOf(square) : 7 - fileOf(square);
  const row = white ? 7 - rankOf(square) : rankOf(square);
  return { x: (column * size) / 8, y: (row * size) / 8 };
}

export function pointAt(
  { x, y }: { x: number; y: number },
  { size, orientation }: BoardView,
): BoardPoint {
  const column = (8 * x) / size;
  const row = (8 * y) / size;
  return orientation === "white"
    ? { file: column, rank: 8 - row }
    : { file: 8 - column, rank: row };
}
