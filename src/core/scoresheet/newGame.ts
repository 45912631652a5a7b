import type { Game } from "../../models/Game";
import { tidyName } from "../../models/Opponent";
import { otherSide } from "../../models/Side";
import { freshClock } from "../clock/clock";

export type Pairing = Pick<
  Game,
  "mode" | "whiteName" | "blackName" | "userColor" | "timeControl"
> &
  Partial<Pick<Game, "whiteOnTop">>;

/** A game at its first position, with the clock stopped. */
export function newGame(id: string, createdAt: number, pairing: Pairing): Game {
  return {
    id,
    createdAt,
    endedAt: null,
    mode: pairing.mode,
    whiteName: tidyName(pairing.whiteName),
    blackName: tidyName(pairing.blackName),
    userColor: pairing.userColor,
    timeControl: pairing.timeControl,
    result: "ongoing",
    termination: null,
    declaration: null,
    ecoCode: null,
    openingName: null,
    status: "paused",
    analysisStatus: "none",
    importedFrom: "local",
    revision: 0,
    recordIncomplete: false,
    recordingStopped: false,
    whiteOnTop: pairing.whiteOnTop ?? pairing.userColor === "black",
    drawOfferBy: null,
    clock: freshClock(pairing.timeControl),
    moves: [],
    presses: [],
    adjustments: [],
  };
}

/** The players change colours and keep their seats. */
export const rematchOf = (game: Game): Pairing => ({
  mode: game.mode,
  whiteName: game.blackName,
  blackName: game.whiteName,
  userColor: game.userColor === "none" ? "none" : otherSide(game.userColor),
  timeControl: game.timeControl,
  whiteOnTop: !game.whiteOnTop,
});
