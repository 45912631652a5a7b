import type { Adjustment, Clock, Game, Press } from "../../models/Game";
import {
  bySide,
  moveNumber,
  type Side,
  SIDES,
  sideToMove,
} from "../../models/Side";
import type { Timing } from "../../models/TimeControl";
import { bonusFor, chargeFor, stageMsDue, startingMs } from "./timing";

/** The part of a game that the clock owns. `now` is always whole monotonic milliseconds. */
export type Timed = Pick<
  Game,
  "timeControl" | "clock" | "presses" | "adjustments"
>;

export const freshClock = (timing: Timing): Clock => ({
  bankedMs: bySide((side) => startingMs(timing, side)),
  stageMs: { white: 0, black: 0 },
  thinkMs: 0,
  runningSince: null,
  awaitingStart: false,
});

/** Whose clock runs, or will on resuming. */
export const clockTurn = (game: Timed): Side => sideToMove(game.presses.length);

export const runningSide = (game: Timed): Side | null =>
  game.clock.runningSince === null ? null : clockTurn(game);

export const thinkMsAt = ({ clock }: Timed, now: number): number =>
  clock.thinkMs +
  (clock.runningSince === null ? 0 : Math.max(0, now - clock.runningSince));

export function remainingMs(game: Timed, side: Side, now: number): number {
  const thought = side === clockTurn(game) ? thinkMsAt(game, now) : 0;
  return game.clock.bankedMs[side] - chargeFor(game.timeControl, thought);
}

export const isOutOfTime = (game: Timed, now: number): boolean =>
  remainingMs(game, clockTurn(game), now) <= 0;

/** How long a simple delay still holds the clock. */
export const delayLeftMs = (game: Timed, now: number): number =>
  game.timeControl.bonusKind === "delay"
    ? Math.max(0, game.timeControl.incrementMs - thinkMsAt(game, now))
    : 0;

const withClock = <T extends Timed>(game: T, change: Partial<Clock>): T => ({
  ...game,
  clock: { ...game.clock, ...change },
});

const plus = (times: Clock["bankedMs"], side: Side, ms: number) => ({
  ...times,
  [side]: times[side] + ms,
});

export const startClock = <T extends Timed>(game: T, now: number): T =>
  withClock(game, { runningSince: now, awaitingStart: false });

/** A clock that is stopped late still stops at zero, so time added after a flag counts in full. */
export function stopClock<T extends Timed>(game: T, now: number): T {
  if (game.clock.runningSince === null) return game;
  const overrun = Math.min(0, remainingMs(game, clockTurn(game), now));
  return withClock(game, {
    thinkMs: thinkMsAt(game, now) + overrun,
    runningSince: null,
  });
}

const netEffect = (timing: Timing, press: Press | null): number =>
  press ? press.bonusMs + press.stageMs - chargeFor(timing, press.thinkMs) : 0;

/** Ends the running side's turn. The caller has tested the flag. */
export function pressClock<T extends Timed>(game: T, now: number): T {
  const { timeControl, clock } = game;
  const side = clockTurn(game);
  const thinkMs = thinkMsAt(game, now);
  const bonusMs = bonusFor(timeControl, thinkMs);
  // Counting what was already given keeps a stage from coming twice, or never, after a resync.
  const due = stageMsDue(timeControl, moveNumber(game.presses.length));
  const stageMs = Math.max(0, due - clock.stageMs[side]);
  const clockAfterMs = remainingMs(game, side, now) + bonusMs + stageMs;
  const press = { clockAfterMs, thinkMs, bonusMs, stageMs };
  return withClock(
    { ...game, presses: [...game.presses, press] },
    {
      bankedMs: { ...clock.bankedMs, [side]: clockAfterMs },
      stageMs: plus(clock.stageMs, side, stageMs),
      thinkMs: 0,
      runningSince: now,
    },
  );
}

/** Back to the instant before the last press, stopped. Time added since then stays. */
export function undoPress<T extends Timed>(game: T): T {
  const { timeControl, clock } = game;
  const press = game.presses.at(-1) ?? null;
  const presses = game.presses.slice(0, -1);
  const mover = sideToMove(presses.length);
  return withClock(
    { ...game, presses },
    {
      bankedMs: plus(clock.bankedMs, mover, -netEffect(timeControl, press)),
      stageMs: plus(clock.stageMs, mover, -(press?.stageMs ?? 0)),
      thinkMs: press?.thinkMs ?? 0,
      runningSince: null,
    },
  );
}

export function adjustTime<T extends Timed>(
  game: T,
  side: Side,
  ms: number,
): T {
  const afterPly = game.presses.length;
  const adjustment: Adjustment = { afterPly, side, ms, reason: "manual" };
  return withClock(
    { ...game, adjustments: [...game.adjustments, adjustment] },
    { bankedMs: plus(game.clock.bankedMs, side, ms) },
  );
}

/** Pads or trims the presses to `plies`. Both clocks keep their time, and the turn follows the count. */
export function alignPresses<T extends Timed>(
  game: T,
  plies: number,
  now: number,
): T {
  const { timeControl, clock } = game;
  const turn = clockTurn(game);
  const turnPasses = turn !== sideToMove(plies);
  const unexplained = { white: 0, black: 0 };
  game.presses.slice(plies).forEach((press, offset) => {
    unexplained[sideToMove(plies + offset)] += netEffect(timeControl, press);
  });
  const spent = turnPasses ? chargeFor(timeControl, thinkMsAt(game, now)) : 0;
  unexplained[turn] -= spent;

  const aligned = {
    ...game,
    presses: Array.from({ length: plies }, (_, i) => game.presses[i] ?? null),
    adjustments: [
      ...game.adjustments,
      ...SIDES.filter((side) => unexplained[side] !== 0).map((side) => ({
        afterPly: plies,
        side,
        ms: unexplained[side],
        reason: "resync",
      })),
    ],
  };
  if (!turnPasses) return aligned;
  return withClock(aligned, {
    bankedMs: plus(clock.bankedMs, turn, -spent),
    thinkMs: 0,
    runningSince: clock.runningSince === null ? null : now,
  });
}
