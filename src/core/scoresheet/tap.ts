import { sourcesOf, targetsOf } from "./legalMoves";
import {
  fileOf,
  ownerOf,
  placementOf,
  rankOf,
  roleOf,
  type Square,
  squareAt,
  turnOf,
} from "./placement";

/** A point on the board, in squares from the outer corner of a1. */
export interface BoardPoint {
  file: number;
  rank: number;
}

export interface Selection {
  from: Square;
  targets: readonly Square[];
}

export type TapResult =
  | { type: "select"; selection: Selection }
  | { type: "move"; from: Square; to: Square }
  | { type: "clear" };

const NEAR_MISS = 1 / 3;
/** Distances closer than this cannot be told apart by a finger. */
const AS_NEAR = 0.02;

export const squareUnder = ({ file, rank }: BoardPoint): Square | undefined =>
  squareAt(Math.floor(file), Math.floor(rank));

export const centreOf = (square: Square): BoardPoint => ({
  file: fileOf(square) + 0.5,
  rank: rankOf(square) + 0.5,
});

function distanceTo(square: Square, point: BoardPoint): number {
  const centre = centreOf(square);
  const gap = (a: number, b: number) => Math.max(0, Math.abs(a - b) - 0.5);
  return Math.hypot(gap(centre.file, point.file), gap(centre.rank, point.rank));
}

function nearestTarget(targets: readonly Square[], point: BoardPoint) {
  const [first, second] = targets
    .map((square) => ({ square, distance: distanceTo(square, point) }))
    .sort((a, b) => a.distance - b.distance);
  if (!first || first.distance > NEAR_MISS) return undefined;
  const rival = second && second.distance - first.distance < AS_NEAR;
  return rival ? undefined : first.square;
}

/** The king's target when it is brought to a rook that it may castle with. */
function castlingVia(fen: string, selection: Selection, square: Square) {
  const { from, targets } = selection;
  const piece = placementOf(fen).get(from);
  if (!piece || roleOf(piece) !== "k" || from[0] !== "e") return undefined;
  const side = { [`h${from[1]}`]: "g", [`a${from[1]}`]: "c" }[square];
  return targets.find((target) => target === `${side}${from[1]}`);
}

export function holdsOwnPiece(fen: string, square: Square): boolean {
  const piece = placementOf(fen).get(square);
  return !!piece && ownerOf(piece) === turnOf(fen);
}

/** Where the selected piece goes for a touch at `point`, if anywhere. */
export function targetAt(
  fen: string,
  selection: Selection,
  point: BoardPoint,
): Square | undefined {
  const square = squareUnder(point);
  if (square && selection.targets.includes(square)) return square;
  if (square && square !== selection.from && holdsOwnPiece(fen, square)) {
    return castlingVia(fen, selection, square);
  }
  return nearestTarget(selection.targets, point);
}

export function resolveTap(
  fen: string,
  selection: Selection | null,
  point: BoardPoint,
  quickEntry: boolean,
): TapResult {
  const to = selection && targetAt(fen, selection, point);
  if (selection && to) return { type: "move", from: selection.from, to };
  const square = squareUnder(point);
  if (!square || square === selection?.from) return { type: "clear" };
  if (holdsOwnPiece(fen, square)) {
    const targets = targetsOf(fen, square);
    return { type: "select", selection: { from: square, targets } };
  }
  const [from, rival] = quickEntry && !selection ? sourcesOf(fen, square) : [];
  return from && !rival
    ? { type: "move", from, to: square }
    : { type: "clear" };
}
