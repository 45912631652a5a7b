import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import * as v from "valibot";

import {
  type Ending,
  type Game,
  MAX_NAME,
  TERMINATIONS,
} from "../../models/Game";
import { tidyName } from "../../models/Opponent";
import { type TimeControl, TimeControlSchema } from "../../models/TimeControl";
import { unsavedControl } from "../clock/presets";
import { plainTiming } from "../clock/timing";
import { boardEnding } from "../scoresheet/endings";
import { importGame } from "../scoresheet/importGame";
import { makePgn } from "./makePgn";
import type { PgnGame } from "./parsePgn";
import { parseTimeControlTag } from "./timeControlTag";

/** The PGN for the club, with tags for what the standard ones cannot say. */
export const makeSharedPgn = (game: Game): string =>
  makePgn(game, {
    GameId: game.id,
    Revision: String(game.revision),
    ...(game.termination && { Ending: game.termination }),
    ...(game.recordIncomplete && { Scoresheet: "incomplete" }),
  });

/** Null for a PGN that does not name its game. */
export function identityOf({ tags }: PgnGame) {
  const id = tags.get("GameId") ?? "";
  if (!/^[\w-]{8,}$/.test(id)) return null;
  const revision = tags.get("Revision") ?? "";
  return { id, revision: /^\d{1,9}$/.test(revision) ? Number(revision) : 0 };
}

export function playersOf({ tags }: PgnGame) {
  const name = (tag: string) =>
    tidyName(tags.get(tag) ?? "")
      .replace(/^\?$/, "")
      .slice(0, MAX_NAME);
  return { whiteName: name("White"), blackName: name("Black") };
}

function controlOf({ tags }: PgnGame): TimeControl {
  const timing = parseTimeControlTag(tags.get("TimeControl") ?? "");
  const black = parseTimeControlTag(tags.get("BlackTimeControl") ?? "");
  const control =
    timing && unsavedControl({ ...timing, blackBaseMs: black?.baseMs ?? null });
  return v.is(TimeControlSchema, control)
    ? control
    : { ...unsavedControl(plainTiming(0, 0)), name: "–" };
}

function endingIn({ tags, moves, result }: PgnGame): Ending | null {
  const onBoard = boardEnding(moves);
  if (result === "ongoing") return onBoard;
  const named = TERMINATIONS.find((name) => name === tags.get("Ending"));
  if (named) return { result, termination: named };
  if (onBoard?.result === result) return onBoard;
  if (/time/i.test(tags.get("Termination") ?? "")) {
    return { result, termination: "flag" };
  }
  return { result, termination: result === "½-½" ? "agreement" : "resign" };
}

/** A shared game as Review needs it. `sharedAt` stands in for a missing date. */
export function clubGameOf(pgn: PgnGame, id: string, sharedAt: number): Game {
  const date = /^\d{4}\.\d\d\.\d\d$/.exec(pgn.tags.get("Date") ?? "");
  const day = parseISO(date?.[0].replace(/\./g, "-") ?? "");
  const game = importGame({
    id,
    createdAt: isValid(day) ? day.getTime() : sharedAt,
    importedFrom: "club",
    mode: "record",
    userColor: "none",
    ...playersOf(pgn),
    timeControl: controlOf(pgn),
    moves: pgn.moves,
    ending: endingIn(pgn),
  });
  const recordIncomplete = pgn.tags.get("Scoresheet") === "incomplete";
  return { ...game, recordIncomplete };
}
