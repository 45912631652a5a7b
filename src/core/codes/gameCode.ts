import * as v from "valibot";

import { type Game, MAX_PLIES } from "../../models/Game";
import type { Parsed } from "../../models/Parsed";
import { importGame } from "../scoresheet/importGame";
import { BitReader, BitWriter } from "./bits";
import { HEADER } from "./codeHeader";
import { MOVES } from "./codeMoves";
import { type PlyTime, readTimes, type Unit, writeTimes } from "./codeTimes";
import { crc32 } from "./crc32";
import { endingFits, factsOf, FactsSchema } from "./gameFacts";
import { isInvite } from "./invite";

const PREFIX = "CCS-GAME:";
const VERSION = 1;
const CHECKSUM_DIGITS = 8;

/** All that the largest QR code holds. */
export const MAX_CODE_LENGTH = 4296;
/** 97 modules a side, which a camera reads from a small phone without effort. */
const EASY_LENGTH = 1249;

export type CodeProblem = "foreign" | "invitation" | "newer" | "damaged";

export interface GameCode {
  text: string;
  /** True for a game so long that its times did not fit. */
  timesLeftOut: boolean;
}

const checksumOf = (text: string) =>
  crc32(text).toString(16).toUpperCase().padStart(CHECKSUM_DIGITS, "0");

/** Presses beyond the last move are included, so that the receiver can finish the scoresheet with its times. */
function timesOf({ moves, presses }: Game): (PlyTime | null)[] {
  const length = Math.min(Math.max(moves.length, presses.length), MAX_PLIES);
  return Array.from({ length }, (_, index) => {
    const { clockAfterMs = null, thinkMs = null } =
      moves[index] ?? presses[index] ?? {};
    return clockAfterMs === null || thinkMs === null
      ? null
      : { clockAfterMs, thinkMs };
  });
}

/** For a game that is over. Times are kept to a tenth of a second, or to a second in a very long game. */
export function makeGameCode(game: Game): GameCode {
  const start = new BitWriter();
  HEADER.write(start, factsOf(game));
  MOVES.write(start, game.moves);
  const times = timesOf(game);
  function codeIn(unit: Unit) {
    const bits = start.copy();
    writeTimes(bits, game.timeControl, times, unit);
    const body = `${PREFIX}${VERSION}:${bits}`;
    return body + checksumOf(body);
  }

  // The moves of a clock-only game stay untimed, whenever they are entered.
  let text = codeIn(game.mode === "clockOnly" ? null : 100);
  if (game.mode === "record" && text.length > EASY_LENGTH) text = codeIn(1000);
  const timesLeftOut = text.length > MAX_CODE_LENGTH;
  return { text: timesLeftOut ? codeIn(null) : text, timesLeftOut };
}

function readGame(bits: BitReader): Game {
  const facts = v.parse(FactsSchema, HEADER.read(bits));
  if (facts.status === "paused" || !endingFits(facts)) {
    throw new RangeError("Not a game that is over");
  }
  const moves = MOVES.read(bits);
  const times = readTimes(bits, facts.timeControl);
  const game = importGame({
    ...facts,
    importedFrom: "qr",
    moves: moves.map((move, index) => ({ ...move, ...times[index] })),
    unrecorded: times.slice(moves.length),
    ending: null,
  });
  const { whiteName, blackName } = game;
  return { ...game, ...facts, whiteName, blackName };
}

const refuse = (problem: CodeProblem) => ({ ok: false, problem }) as const;

/** The game as its sender has it: `userColor` is the sender's side. */
export function parseGameCode(scanned: string): Parsed<Game, CodeProblem> {
  const text = scanned.trim().toUpperCase();
  if (isInvite(text)) return refuse("invitation");
  if (!text.startsWith(PREFIX)) return refuse("foreign");
  const [head, version] = /^[^:]*:(\d+):/.exec(text) ?? [];
  if (Number(version) > VERSION) return refuse("newer");
  if (!head || Number(version) < VERSION || text.length > MAX_CODE_LENGTH) {
    return refuse("damaged");
  }
  const body = text.slice(0, -CHECKSUM_DIGITS);
  if (text !== body + checksumOf(body)) return refuse("damaged");
  try {
    return {
      ok: true,
      value: readGame(new BitReader(body.slice(head.length))),
    };
  } catch {
    return refuse("damaged");
  }
}
