import type { Side } from "../../models/Side";
import {
  isLightSquare,
  ownerOf,
  placementOf,
  type Role,
  roleOf,
} from "./placement";

/** Whether `side` has the material to mate by some legal series of moves, however helpful the defence. */
export function canMate(fen: string, side: Side): boolean {
  const own: Role[] = [];
  const theirs: Role[] = [];
  const bishopColours = new Set<boolean>();
  placementOf(fen).forEach((piece, square) => {
    const role = roleOf(piece);
    if (role === "k") return;
    if (role === "b") bishopColours.add(isLightSquare(square));
    (ownerOf(piece) === side ? own : theirs).push(role);
  });

  if (own.length === 0) return false;
  // A lone knight needs a defender to hem in its own king, and a queen there would always take the knight.
  if (own.length === 1 && own[0] === "n") {
    return theirs.some((role) => role !== "q");
  }
  if (own.every((role) => role === "b")) {
    return (
      bishopColours.size > 1 || theirs.includes("p") || theirs.includes("n")
    );
  }
  return true;
}
