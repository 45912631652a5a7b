import { boardEnding } from "../../src/core/scoresheet/endings";
import {
  fenAt,
  playUci,
  targetsOf,
} from "../../src/core/scoresheet/legalMoves";
import {
  placementOf,
  roleOf,
  squaresOf,
  turnOf,
} from "../../src/core/scoresheet/placement";
import type { Move } from "../../src/models/Game";
import { control, seeded, Sitting } from "./games";

const PAWN_EVERY = 61;

/** A 90+30 game of any length, still in progress. No piece is taken, which makes its moves the dearest to encode. */
export function longGame(plies: number): Sitting {
  const random = seeded(plies);
  const pick = <T>(items: T[]) => items[Math.floor(random() * items.length)];
  const moves: Move[] = [];
  for (let tries = 0; moves.length < plies; tries++) {
    if (tries > 50 * plies) throw new Error("The line has run into a dead end");
    const fen = fenAt(moves);
    const placement = placementOf(fen);
    const from = pick(squaresOf(fen, turnOf(fen)))!;
    // A pawn moves just often enough to keep the 75-move rule away.
    const pawnDue = (moves.length + 1) % PAWN_EVERY === 0;
    if ((roleOf(placement.get(from)!) === "p") !== pawnDue) {
      if (!pawnDue || random() > 0.02) continue;
    }
    const to = pick(targetsOf(fen, from).filter((at) => !placement.has(at)));
    const move = to && playUci(fen, `${from}${to}q`);
    if (move && !move.san.endsWith("+") && !boardEnding([...moves, move])) {
      moves.push(move);
    }
  }
  return new Sitting({ timeControl: control(90, 30) }).play(
    moves.map((move) => move.san).join(" "),
    () => Math.round(random() * 62_000),
  );
}
