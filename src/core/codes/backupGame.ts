import * as v from "valibot";

import {
  CLASSIFICATIONS,
  type Game,
  MAX_PLIES,
  type Move,
} from "../../models/Game";
import { SIDES } from "../../models/Side";
import { fenAt, playUci } from "../scoresheet/legalMoves";
import { CountSchema, endingFits, factsOf, FactsSchema } from "./gameFacts";

const number = v.pipe(v.number(), v.finite());
const side = v.picklist(SIDES);
const perSide = v.object({ white: number, black: number });
const uci = v.pipe(v.string(), v.regex(/^[a-h][1-8][a-h][1-8][qrbn]?$/));

const EntrySchema = v.object({
  ...FactsSchema.entries,
  importedFrom: v.picklist(["local", "qr"]),
  analysisStatus: v.picklist(["none", "done", "failed"]),
  recordingStopped: v.boolean(),
  whiteOnTop: v.boolean(),
  drawOfferBy: v.nullable(side),
  clock: v.object({
    bankedMs: perSide,
    stageMs: perSide,
    thinkMs: number,
    awaitingStart: v.boolean(),
  }),
  adjustments: v.array(
    v.object({
      afterPly: CountSchema,
      side,
      ms: number,
      reason: v.picklist(["manual", "resync"]),
    }),
  ),
  moves: v.pipe(
    v.string(),
    v.transform((line) => (line ? line.split(" ") : [])),
    v.array(uci),
    v.maxLength(MAX_PLIES),
  ),
  presses: v.array(v.nullable(v.tuple([number, number, number, number]))),
  moveTimes: v.nullable(
    v.array(v.tuple([v.nullable(number), v.nullable(number)])),
  ),
  analysis: v.nullable(
    v.array(
      v.tuple([
        v.nullable(number),
        v.nullable(uci),
        v.nullable(v.picklist(CLASSIFICATIONS)),
      ]),
    ),
  ),
});

/** Enough of an entry to tell whether it is needed, before the cost of replaying it. */
export const EntryHeadSchema = v.pick(EntrySchema, [
  "id",
  "revision",
  "status",
  "analysisStatus",
]);

export function entryOf(game: Game): v.InferInput<typeof EntrySchema> {
  const { moves, presses, clock, analysisStatus } = game;
  const timedAsPressed = moves.every(
    (move, index) =>
      move.clockAfterMs === (presses[index]?.clockAfterMs ?? null) &&
      move.thinkMs === (presses[index]?.thinkMs ?? null),
  );
  const analysed = moves.some(
    (move) => (move.evalCp ?? move.bestUci ?? move.classification) !== null,
  );
  return {
    ...factsOf(game),
    importedFrom: game.importedFrom === "local" ? "local" : "qr",
    // No engine is at work on the phone that restores it.
    analysisStatus: analysisStatus === "running" ? "none" : analysisStatus,
    recordingStopped: game.recordingStopped,
    whiteOnTop: game.whiteOnTop,
    drawOfferBy: game.drawOfferBy,
    clock: {
      bankedMs: clock.bankedMs,
      stageMs: clock.stageMs,
      thinkMs: clock.thinkMs,
      awaitingStart: clock.awaitingStart,
    },
    adjustments: [...game.adjustments],
    moves: moves.map((move) => move.uci).join(" "),
    presses: presses.map(
      (press) =>
        press && [
          press.clockAfterMs,
          press.thinkMs,
          press.bonusMs,
          press.stageMs,
        ],
    ),
    moveTimes: timedAsPressed
      ? null
      : moves.map((move) => [move.clockAfterMs, move.thinkMs]),
    analysis: analysed
      ? moves.map((move) => [move.evalCp, move.bestUci, move.classification])
      : null,
  };
}

/** Null for an entry that is not a legal game. Moves are replayed only from where they leave `known`. */
export function gameOf(
  entry: unknown,
  known: readonly Move[] = [],
): Game | null {
  const read = v.safeParse(EntrySchema, entry);
  if (!read.success || !endingFits(read.output)) return null;
  const { moves: line, presses, moveTimes, analysis, ...rest } = read.output;

  const moves: Move[] = [];
  let same = true;
  for (const [index, text] of line.entries()) {
    same &&= known[index]?.uci === text;
    const move = same ? known[index] : playUci(fenAt(moves), text);
    if (!move) return null;
    const [clockAfterMs = null, thinkMs = null] =
      (moveTimes ?? presses)[index] ?? [];
    const [evalCp = null, bestUci = null, classification = null] =
      analysis?.[index] ?? [];
    moves.push({
      ...move,
      clockAfterMs,
      thinkMs,
      evalCp,
      bestUci,
      classification,
    });
  }
  return {
    ...rest,
    ecoCode: null,
    openingName: null,
    clock: { ...rest.clock, runningSince: null },
    moves,
    presses: presses.map(
      (press) =>
        press && {
          clockAfterMs: press[0],
          thinkMs: press[1],
          bonusMs: press[2],
          stageMs: press[3],
        },
    ),
  };
}
