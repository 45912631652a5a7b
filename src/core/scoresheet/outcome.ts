import {
  type Declaration,
  type Ending,
  type Game,
  winnerOf,
} from "../../models/Game";
import { otherSide } from "../../models/Side";
import { endingOf } from "./endings";

/** The ending that the players name, or that a flag or a claim brings, at this point of the game. */
export function declare(
  game: Game,
  ending: Ending,
  claimed = false,
): Declaration {
  const winner = winnerOf(ending.result);
  const conceded =
    ending.termination === "flag" || ending.termination === "resign";
  return {
    result: ending.result,
    termination: ending.termination,
    loser: conceded && winner ? otherSide(winner) : null,
    plies: Math.max(game.presses.length, game.moves.length),
    claimed,
  };
}

/** The game with the result that its record and declaration give; null when they give none. */
export function judged(game: Game): Game | null {
  const { moves, declaration } = game;
  const ending = endingOf(moves, declaration);
  if (!ending) return null;
  const stopsShort = !!declaration && moves.length < declaration.plies;
  return {
    ...game,
    ...ending,
    status: "finished",
    drawOfferBy: null,
    recordIncomplete: stopsShort && !endingOf(moves, null),
  };
}
