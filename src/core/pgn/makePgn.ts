import { format } from "date-fns/format";

import type { Game, Result } from "../../models/Game";
import { nameKey } from "../../models/Opponent";
import { moveNumber, sideToMove } from "../../models/Side";
import { formatSeconds } from "../clock/format";
import { makeTimeControlTag } from "./timeControlTag";

const MAX_LINE = 79;

export const PGN_RESULTS: Record<Result, string> = {
  "1-0": "1-0",
  "0-1": "0-1",
  "½-½": "1/2-1/2",
  ongoing: "*",
};

function terminationTag({ termination }: Game): string {
  if (termination === null) return "unterminated";
  if (termination === "flag") return "time forfeit";
  return termination === "abandoned" ? "abandoned" : "normal";
}

function tagsOf(game: Game): Record<string, string | null> {
  const { timeControl } = game;
  return {
    Event: "Casual game",
    Site: "?",
    Date: format(game.createdAt, "yyyy.MM.dd"),
    Round: "-",
    White: game.whiteName || "?",
    Black: game.blackName || "?",
    Result: PGN_RESULTS[game.result],
    TimeControl: makeTimeControlTag(timeControl, "white"),
    Termination: terminationTag(game),
    ECO: game.ecoCode,
    Opening: game.openingName,
    BlackTimeControl:
      timeControl.blackBaseMs === null
        ? null
        : makeTimeControlTag(timeControl, "black"),
  };
}

function movetextOf({ moves, recordIncomplete, result }: Game): string[] {
  const tokens = moves.flatMap(({ san, clockAfterMs }, index) => {
    let move = san;
    if (sideToMove(index) === "white") move = `${moveNumber(index)}. ${san}`;
    // Black's move repeats the number when a comment has come between.
    else if (moves[index - 1]?.clockAfterMs !== null) {
      move = `${moveNumber(index)}... ${san}`;
    }
    if (clockAfterMs === null) return [move];
    return [move, `{ [%clk ${formatSeconds(clockAfterMs, true)}] }`];
  });
  if (recordIncomplete) tokens.push("{ The scoresheet is incomplete. }");
  return [...tokens, PGN_RESULTS[result]];
}

function wrap(tokens: string[]): string[] {
  const lines: string[] = [];
  for (const token of tokens) {
    const longer = `${lines.at(-1)} ${token}`;
    if (lines.length && longer.length <= MAX_LINE) {
      lines[lines.length - 1] = longer;
    } else lines.push(token);
  }
  return lines;
}

/** Always with English piece letters: other programs misread localized ones without an error. */
export function makePgn(game: Game, extraTags: Record<string, string> = {}) {
  const tags = Object.entries({ ...tagsOf(game), ...extraTags }).flatMap(
    ([name, value]) =>
      value === null ? [] : `[${name} "${value.replace(/["\\]/g, "\\$&")}"]`,
  );
  return [...tags, "", ...wrap(movetextOf(game)), ""].join("\n");
}

/** Safe on every file system, whatever the players typed. */
export function pgnFileName(game: Game): string {
  const slug = (name: string) =>
    nameKey(name)
      .replace(/[^a-z0-9]+/g, "-")
      .replace(/^-|-$/g, "");
  const date = format(game.createdAt, "yyyy-MM-dd-HHmm");
  const parts = [date, slug(game.whiteName), slug(game.blackName)];
  return `${parts.filter(Boolean).join("_")}.pgn`;
}
