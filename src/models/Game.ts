import * as v from "valibot";

import { type BySide, type Side, SIDES } from "./Side";
import type { TimeControl } from "./TimeControl";

export const MODES = ["record", "clockOnly"] as const;
export const USER_COLORS = [...SIDES, "none"] as const;
export const FINAL_RESULTS = ["1-0", "½-½", "0-1"] as const;
export const RESULTS = [...FINAL_RESULTS, "ongoing"] as const;
export const TERMINATIONS = [
  "mate",
  "stalemate",
  "flag",
  "resign",
  "agreement",
  "repetition",
  "fiftyMove",
  "insufficient",
  "abandoned",
] as const;
export const CLASSIFICATIONS = [
  "ok",
  "inaccuracy",
  "mistake",
  "blunder",
] as const;
export const ORIGINS = ["local", "qr", "club"] as const;

export type Mode = (typeof MODES)[number];
export type UserColor = (typeof USER_COLORS)[number];
export type FinalResult = (typeof FINAL_RESULTS)[number];
export type Result = (typeof RESULTS)[number];
export type Termination = (typeof TERMINATIONS)[number];
export type Classification = (typeof CLASSIFICATIONS)[number];
export type Origin = (typeof ORIGINS)[number];
export type Status = "active" | "paused" | "finished" | "abandoned";
export type AnalysisStatus = "none" | "running" | "done" | "failed";

/** Twice the longest tournament game on record. */
export const MAX_PLIES = 1200;
export const MAX_NAME = 60;

export const PlayerNameSchema = v.pipe(v.string(), v.maxLength(MAX_NAME));

/** `moves[i]` is ply `i + 1`. Its times are copied from `presses[i]`, and are blank without one. */
export interface Move {
  san: string;
  uci: string;
  fenAfter: string;
  clockAfterMs: number | null;
  thinkMs: number | null;
  /** The position after the move, from White's side. */
  evalCp: number | null;
  /** The engine's choice in place of this move. */
  bestUci: string | null;
  classification: Classification | null;
}

export interface Press {
  clockAfterMs: number;
  thinkMs: number;
  /** The increment, or the time that a Bronstein delay gave back. */
  bonusMs: number;
  stageMs: number;
}

/** A change to a clock that no press explains. */
export interface Adjustment {
  afterPly: number;
  side: Side;
  ms: number;
  reason: "manual" | "resync";
}

export interface Clock {
  /** Each side's time, before the current thought is charged. */
  bankedMs: BySide<number>;
  /** The stage time that each side has been given. */
  stageMs: BySide<number>;
  /** The current thought, up to `runningSince`. */
  thinkMs: number;
  /** On the monotonic clock; null while stopped. */
  runningSince: number | null;
  /** "Black starts the clock", and has not yet. */
  awaitingStart: boolean;
}

export interface Ending {
  result: FinalResult;
  termination: Termination;
}

/** An ending that the moves do not show by themselves. */
export interface Declaration extends Ending {
  /** Who flagged or resigned. */
  loser: Side | null;
  /** The plies that had been pressed or recorded by then. */
  plies: number;
  /** A draw claim, which holds only while the record bears it out. */
  claimed: boolean;
}

export interface Game {
  id: string;
  /** Wall times, in milliseconds since the epoch. They never drive the clock. */
  createdAt: number;
  endedAt: number | null;
  mode: Mode;
  /** Empty when the player gave no name. */
  whiteName: string;
  blackName: string;
  userColor: UserColor;
  timeControl: TimeControl;
  result: Result;
  termination: Termination | null;
  declaration: Declaration | null;
  ecoCode: string | null;
  openingName: string | null;
  status: Status;
  analysisStatus: AnalysisStatus;
  importedFrom: Origin;
  /** Rises with each correction, so that the later of two copies is known. */
  revision: number;
  recordIncomplete: boolean;
  recordingStopped: boolean;
  whiteOnTop: boolean;
  drawOfferBy: Side | null;
  clock: Clock;
  moves: readonly Move[];
  /** One entry for each ply; null where the ply was played without a press. */
  presses: readonly (Press | null)[];
  adjustments: readonly Adjustment[];
}

export const isInProgress = (game: Pick<Game, "status">): boolean =>
  game.status === "active" || game.status === "paused";

export const nameOf = (
  game: Pick<Game, "whiteName" | "blackName">,
  side: Side,
): string => (side === "white" ? game.whiteName : game.blackName);

export const winFor = (side: Side): FinalResult =>
  side === "white" ? "1-0" : "0-1";

export const winnerOf = (result: Result): Side | null =>
  SIDES.find((side) => winFor(side) === result) ?? null;
