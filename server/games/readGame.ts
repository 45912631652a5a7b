import { hash } from "node:crypto";

import { parsePgn, type PgnProblem } from "../../src/core/pgn/parsePgn";
import { identityOf, playersOf } from "../../src/core/pgn/sharedPgn";
import { MAX_PLIES } from "../../src/models/Game";
import { Refusal } from "../Refusal";

const REASONS = {
  empty: "The PGN holds no game.",
  tooLong: `The game is longer than ${MAX_PLIES} plies.`,
  severalGames: "Send one game at a time.",
  customPosition: "The game must start from the usual position.",
};

const badPgn = (problem: PgnProblem) =>
  new Refusal(
    "badPgn",
    problem.type === "illegalMove"
      ? `Ply ${problem.ply}, "${problem.text.slice(0, 20)}", is not a legal move.`
      : REASONS[problem.type],
  );

/** Replays a PGN and gives the columns to store. Without a `GameId` tag, a game is known by its content, not its layout. */
export function readGame(pgn: string) {
  const read = parsePgn(pgn);
  if (!read.ok) throw badPgn(read.problem);
  const { tags, moves, result } = read.value;
  if (moves.length === 0 && result === "ongoing") {
    throw badPgn({ type: "empty" });
  }
  const identity = identityOf(read.value);
  const key = identity?.id ?? [
    Array.from(tags).sort(),
    moves.map((move) => [move.uci, move.clockAfterMs]),
    result,
  ];
  return {
    pgn,
    gameKey: hash("sha256", JSON.stringify(key)),
    revision: identity?.revision ?? 0,
    result,
    ...playersOf(read.value),
  };
}
export type ReadGame = ReturnType<typeof readGame>;
