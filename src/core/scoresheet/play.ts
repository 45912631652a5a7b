import {
  type Declaration,
  type Ending,
  type Game,
  isInProgress,
  winFor,
} from "../../models/Game";
import { otherSide, type Side } from "../../models/Side";
import {
  adjustTime,
  alignPresses,
  clockTurn,
  isOutOfTime,
  pressClock,
  remainingMs,
  runningSide,
  startClock,
  stopClock,
  thinkMsAt,
  undoPress,
} from "../clock/clock";
import { type Claim, claimOf } from "./endings";
import { declare, judged } from "./outcome";
import { backlog, isRecording, rewrite, timed } from "./record";

export type GameEvent =
  | { type: "start"; blackStarts: boolean }
  | { type: "tick" | "pause" | "resume" | "undo" | "resync" | "switchSides" }
  | { type: "claimDraw" | "declineDraw" | "abandon" }
  | { type: "press" | "resign" | "offerDraw" | "acceptDraw"; side: Side }
  | { type: "adjustTime"; side: Side; ms: number }
  | { type: "record"; uci: string }
  | { type: "correct"; index: number; uci: string }
  | { type: "setRecording"; on: boolean }
  | { type: "declare"; ending: Ending };

/** A draw is claimed only from a record that is up to date. */
export const openClaim = (game: Game): Claim | null =>
  isInProgress(game) && isRecording(game) && backlog(game) <= 0
    ? claimOf(game.moves)
    : null;

export const canResume = (game: Game): boolean =>
  game.status === "paused" && !isOutOfTime(game, 0);

/** Time comes off only in a pause, and never down to zero. */
export const canAdjust = (game: Game, side: Side, ms: number): boolean =>
  ms > 0 || (game.status === "paused" && remainingMs(game, side, 0) + ms > 0);

/** The game as it is saved and restored: paused, with the thought so far charged. */
export const paused = (game: Game, now: number): Game =>
  game.status === "active"
    ? { ...stopClock(game, now), status: "paused" }
    : game;

function end(game: Game, declaration: Declaration, now: number): Game {
  return judged({ ...stopClock(game, now), declaration }) ?? game;
}

function concede(
  game: Game,
  loser: Side,
  termination: "flag" | "resign",
  now: number,
): Game {
  const result = winFor(otherSide(loser));
  return end(game, declare(game, { result, termination }), now);
}

function press(game: Game, side: Side, now: number): Game {
  if (game.status !== "active") return game;
  if (game.clock.awaitingStart) {
    return side === "black" ? startClock(game, now) : game;
  }
  if (side !== runningSide(game)) return game;
  const next = pressClock(game, now);
  const index = game.presses.length;
  const recorded = game.moves[index];
  return {
    ...next,
    drawOfferBy: game.drawOfferBy === side ? side : null,
    moves: recorded
      ? [...game.moves.slice(0, index), timed(next, index, recorded)]
      : game.moves,
  };
}

function enter(game: Game, index: number, uci: string, now: number): Game {
  const moves = rewrite(game, index, uci);
  if (!moves) return game;
  const next = { ...game, moves };
  const over = judged(stopClock(next, now));
  const last = moves.at(-1);
  if (!over || !last || backlog(next) >= 0) return over ?? next;
  // Nobody presses after mate, so a final move without a press is timed at its entry.
  const clockAfterMs = remainingMs(game, clockTurn(game), now);
  const final = { ...last, clockAfterMs, thinkMs: thinkMsAt(game, now) };
  return { ...over, moves: [...moves.slice(0, -1), final] };
}

function undo(game: Game, now: number): Game {
  const stopped = paused(game, now);
  if (backlog(game) < 0) return { ...stopped, moves: game.moves.slice(0, -1) };
  if (game.presses.length === 0) return game;
  const moves = game.moves.slice(0, game.presses.length - 1);
  return { ...undoPress(stopped), moves };
}

function react(game: Game, event: GameEvent, now: number): Game {
  switch (event.type) {
    case "tick":
      return game;
    case "start":
      return event.blackStarts
        ? {
            ...game,
            status: "active",
            clock: { ...game.clock, awaitingStart: true },
          }
        : { ...startClock(game, now), status: "active" };
    case "press":
      return press(game, event.side, now);
    case "pause":
      return paused(game, now);
    case "resume":
      if (!canResume(game)) return game;
      return {
        ...(game.clock.awaitingStart ? game : startClock(game, now)),
        status: "active",
      };
    case "adjustTime":
      return canAdjust(game, event.side, event.ms)
        ? adjustTime(game, event.side, event.ms)
        : game;
    case "switchSides":
      return { ...game, whiteOnTop: !game.whiteOnTop };
    case "record":
      return isRecording(game) && backlog(game) >= 0
        ? enter(game, game.moves.length, event.uci, now)
        : game;
    case "correct": {
      if (event.index >= game.moves.length) return game;
      const next = enter(game, event.index, event.uci, now);
      return next === game ? game : { ...next, revision: game.revision + 1 };
    }
    case "undo":
      return undo(game, now);
    case "resync":
      return isRecording(game) && !game.clock.awaitingStart
        ? alignPresses(game, game.moves.length, now)
        : game;
    case "setRecording":
      return { ...game, recordingStopped: !event.on };
    case "resign":
      return concede(game, event.side, "resign", now);
    case "offerDraw":
      return game.drawOfferBy === otherSide(event.side)
        ? react(game, { type: "acceptDraw", side: event.side }, now)
        : { ...game, drawOfferBy: event.side };
    case "declineDraw":
      return { ...game, drawOfferBy: null };
    case "acceptDraw": {
      if (game.drawOfferBy !== otherSide(event.side)) return game;
      const agreed: Ending = { result: "½-½", termination: "agreement" };
      return end(game, declare(game, agreed), now);
    }
    case "claimDraw": {
      const termination = openClaim(game);
      if (!termination) return game;
      const claim = declare(game, { result: "½-½", termination }, true);
      return end(game, claim, now);
    }
    case "declare":
      return end(game, declare(game, event.ending), now);
    case "abandon":
      return {
        ...stopClock(game, now),
        status: "abandoned",
        termination: "abandoned",
        drawOfferBy: null,
        recordIncomplete: backlog(game) > 0,
      };
  }
}

/** The one way a game in progress changes. An event that is not allowed returns the same object. */
export function advance(game: Game, event: GameEvent, now: number): Game {
  if (!isInProgress(game)) return game;
  const running = runningSide(game);
  // The flag comes before the event, however late the tick that would have seen it.
  if (!running || !isOutOfTime(game, now)) return react(game, event, now);
  const flagged = concede(game, running, "flag", now);
  // A move that was pressed in time still counts, though it is being written as the flag falls.
  const moves =
    event.type === "record" && isRecording(game) && backlog(game) > 0
      ? rewrite(game, game.moves.length, event.uci)
      : null;
  return (moves && judged({ ...flagged, moves })) ?? flagged;
}
