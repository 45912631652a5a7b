import { MAX_PLIES, type Move, type Result, RESULTS } from "../../models/Game";
import type { Parsed } from "../../models/Parsed";
import { SECOND } from "../../models/TimeControl";
import { fenAt, playWritten } from "../scoresheet/legalMoves";
import { START_FEN } from "../scoresheet/placement";
import { PGN_RESULTS } from "./makePgn";

export interface PgnGame {
  tags: ReadonlyMap<string, string>;
  /** With `clockAfterMs` from each `%clk`. */
  moves: Move[];
  /** The comment text after each move. */
  comments: string[];
  result: Result;
}

export type PgnProblem =
  | { type: "empty" | "tooLong" | "severalGames" | "customPosition" }
  | { type: "illegalMove"; ply: number; text: string };

// chess.js files comments by position, so a repeated position would lose its clock reading.
const TOKEN =
  /\[\s*(\w+)\s+"((?:[^"\\\n]|\\.)*)"\s*\]|\{([^{}]*)\}|;.*|^%.*|\$\d+|\d+\s*\.[.\s]*|[()]|[^\s(){}$;]+|[{}]/gm;
const CLOCK = /\[%clk\s+(\d+):(\d+):(\d+(?:\.\d+)?)\s*\]/i;

function clockIn(comment: string): number | null {
  const parts = CLOCK.exec(comment)?.slice(1);
  if (!parts) return null;
  const seconds = parts.reduce((sum, part) => sum * 60 + Number(part), 0);
  return Math.round(seconds * SECOND);
}

const resultIn = (text = "") =>
  RESULTS.find((result) => text === result || text === PGN_RESULTS[result]);

const refuse = (problem: PgnProblem) => ({ ok: false, problem }) as const;

/** Reads the main line of one game, replaying every move. */
export function parsePgn(text: string): Parsed<PgnGame, PgnProblem> {
  const tags = new Map<string, string>();
  const moves: Move[] = [];
  const comments: string[] = [];
  let result: Result | undefined;
  let depth = 0;

  for (const [token, tag, value = "", comment] of text.matchAll(TOKEN)) {
    if (token === "(") depth++;
    else if (token === ")" && depth > 0) depth--;
    else if (depth > 0 || /^(?:[;$%]|\d+\s*\.|[.!?]+$|e\.p\.)/.test(token)) {
      continue;
    } else if (comment !== undefined) {
      const move = moves.at(-1);
      if (!move) continue;
      comments[moves.length - 1] += comment;
      move.clockAfterMs = clockIn(comment) ?? move.clockAfterMs;
    } else if (result || (tag && moves.length)) {
      return refuse({ type: "severalGames" });
    } else if (tag) {
      if (tag === "FEN" && value !== START_FEN) {
        return refuse({ type: "customPosition" });
      }
      tags.set(tag, value.replace(/\\(.)/g, "$1"));
    } else if (resultIn(token)) result = resultIn(token);
    else {
      if (moves.length >= MAX_PLIES) return refuse({ type: "tooLong" });
      const move = playWritten(fenAt(moves), token);
      const ply = moves.length + 1;
      if (!move) return refuse({ type: "illegalMove", ply, text: token });
      moves.push(move);
      comments.push("");
    }
  }

  if (tags.size === 0 && moves.length === 0) return refuse({ type: "empty" });
  result ??= resultIn(tags.get("Result")) ?? "ongoing";
  return { ok: true, value: { tags, moves, comments, result } };
}

/** Cuts a file of several games at each tag section that follows movetext. */
export const splitPgn = (text: string): string[] =>
  text
    .replace(/\r\n?/g, "\n")
    .replace(/([^\]\s])\s*\n[ \t]*(?=\[\w+\s+")/g, "$1\0")
    .split("\0")
    .filter((game) => game.trim());
