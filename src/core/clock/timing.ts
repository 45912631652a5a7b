import type { Side } from "../../models/Side";
import { MINUTE, SECOND, type Timing } from "../../models/TimeControl";

export interface Stage {
  afterMove: number;
  addMs: number;
}

export const plainTiming = (baseMs: number, incrementMs: number): Timing => ({
  baseMs,
  blackBaseMs: null,
  incrementMs,
  bonusKind: "increment",
  stage2AfterMove: null,
  stage2AddMs: null,
  stage3AfterMove: null,
  stage3AddMs: null,
});

export function stagesOf(timing: Timing): Stage[] {
  return [
    { afterMove: timing.stage2AfterMove, addMs: timing.stage2AddMs },
    { afterMove: timing.stage3AfterMove, addMs: timing.stage3AddMs },
  ].filter((stage): stage is Stage => !!stage.afterMove && !!stage.addMs);
}

export const baseOf = (timing: Timing, side: Side): number =>
  side === "black" ? (timing.blackBaseMs ?? timing.baseMs) : timing.baseMs;

/** A base of zero starts with one increment, or the game would open with a flag. */
export const startingMs = (timing: Timing, side: Side): number =>
  baseOf(timing, side) || timing.incrementMs;

/** What a thought takes off the clock: a simple delay passes first, for free. */
export const chargeFor = (timing: Timing, thinkMs: number): number =>
  timing.bonusKind === "delay"
    ? Math.max(0, thinkMs - timing.incrementMs)
    : thinkMs;

export function bonusFor(timing: Timing, thinkMs: number): number {
  switch (timing.bonusKind) {
    case "increment":
      return timing.incrementMs;
    case "bronstein":
      return Math.min(thinkMs, timing.incrementMs);
    case "delay":
      return 0;
  }
}

/** All the stage time that a player has earned with their first `moves` moves. */
export const stageMsDue = (timing: Timing, moves: number): number =>
  stagesOf(timing).reduce(
    (sum, stage) => (stage.afterMove <= moves ? sum + stage.addMs : sum),
    0,
  );

/** A tenth of the base, but never less than 10 s nor more than 5 min, nor over half the start. */
export function lowTimeMs(timing: Timing, side: Side): number {
  const start = startingMs(timing, side);
  return Math.min(Math.max(start / 10, 10 * SECOND), 5 * MINUTE, start / 2);
}
