import type { Press } from "../../models/Game";
import { type BySide, bySide, sideToMove } from "../../models/Side";
import type { Timing } from "../../models/TimeControl";
import { type BitReader, type BitWriter, widthFor } from "./bits";
import { PLY_COUNT } from "./codeMoves";
import { oneOf, signed } from "./fields";

export type PlyTime = Pick<Press, "clockAfterMs" | "thinkMs">;

/** The milliseconds that times are kept to. Null leaves them out. */
const UNITS = [100, 1000, null] as const;
export type Unit = (typeof UNITS)[number];

const UNIT = oneOf(UNITS);
const ORDER_BITS = 4;

const bases = (timing: Timing, unit: number): BySide<number> =>
  bySide((side) => {
    const own = side === "black" ? timing.blackBaseMs : null;
    return Math.ceil((own ?? timing.baseMs) / unit);
  });

/**
 * The reading that a thought should lead to, in units; only the difference from it is written. This is part
 * of the format, so it must not follow later changes to the clock's rules.
 */
function forecast(timing: Timing, unit: number, before: number, think: number) {
  const bonus = Math.floor(timing.incrementMs / unit);
  return timing.bonusKind === "increment"
    ? before - think + bonus
    : before - Math.max(0, think - bonus);
}

export function writeTimes(
  bits: BitWriter,
  timing: Timing,
  times: readonly (PlyTime | null)[],
  unit: Unit,
) {
  PLY_COUNT.write(bits, times.length);
  UNIT.write(bits, unit);
  if (unit === null) return;
  // Thoughts round down and clocks up, so "under 3 s" and the seconds on the clock stay as they were.
  const thinkOf = (time: PlyTime) => Math.floor(time.thinkMs / unit);
  const sorted = times
    .flatMap((time) => (time ? thinkOf(time) : []))
    .sort((a, b) => a - b);
  const median = sorted[Math.floor(sorted.length / 2)] ?? 0;
  const order = Math.min(widthFor(median + 1), 2 ** ORDER_BITS - 1);
  bits.fixed(order, ORDER_BITS);

  const clocks = bases(timing, unit);
  times.forEach((time, index) => {
    if (!time) return bits.number(0, order);
    const side = sideToMove(index);
    const think = thinkOf(time);
    const clock = Math.ceil(Math.max(0, time.clockAfterMs) / unit);
    bits.number(think + 1, order);
    signed.write(bits, clock - forecast(timing, unit, clocks[side], think));
    clocks[side] = clock;
  });
}

export function readTimes(bits: BitReader, timing: Timing): (PlyTime | null)[] {
  const blanks = new Array<null>(PLY_COUNT.read(bits)).fill(null);
  const unit = UNIT.read(bits);
  if (unit === null) return blanks;
  const order = bits.fixed(ORDER_BITS);

  const clocks = bases(timing, unit);
  return blanks.map((_, index) => {
    const think = bits.number(order) - 1;
    if (think < 0) return null;
    const side = sideToMove(index);
    const clock =
      forecast(timing, unit, clocks[side], think) + signed.read(bits);
    if (clock < 0) throw new RangeError("Negative clock");
    clocks[side] = clock;
    return { clockAfterMs: clock * unit, thinkMs: think * unit };
  });
}
