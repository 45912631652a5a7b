import { MINUTE, SECOND, type Timing } from "../../models/TimeControl";
import { stagesOf } from "./timing";

const TENTHS_BELOW = 10 * SECOND;
const pad = (value: number) => String(value).padStart(2, "0");

/** Whole seconds, rounded up: `2:57`, or `1:30:00` from one hour or when `withHours`. */
export function formatSeconds(ms: number, withHours = false): string {
  const total = Math.ceil(Math.max(0, ms) / SECOND);
  const hours = Math.floor(total / 3600);
  const minutes = Math.floor(total / 60) % 60;
  const lead = hours || withHours ? `${hours}:${pad(minutes)}` : minutes;
  return `${lead}:${pad(total % 60)}`;
}

/** As the clock shows it. Rounding up keeps zero for the flag alone. */
export function formatClock(ms: number): string {
  const tenths = Math.ceil(Math.max(0, ms) / 100);
  return tenths * 100 < TENTHS_BELOW
    ? `${Math.floor(tenths / 10)}.${tenths % 10}`
    : formatSeconds(ms);
}

const minutesOf = (ms: number) =>
  ms % MINUTE === 0 ? String(ms / MINUTE) : formatSeconds(ms);

/** Players' shorthand: `3+2`, `25 d5`, `90/40, 30+30`, `5|3+0`. */
export function formatTiming(timing: Timing): string {
  let periods = minutesOf(timing.baseMs);
  if (timing.blackBaseMs !== null) {
    periods += `|${minutesOf(timing.blackBaseMs)}`;
  }
  for (const { afterMove, addMs } of stagesOf(timing)) {
    periods += `/${afterMove}, ${minutesOf(addMs)}`;
  }
  const sign = { increment: "+", delay: " d", bronstein: " b" };
  return `${periods}${sign[timing.bonusKind]}${timing.incrementMs / SECOND}`;
}
