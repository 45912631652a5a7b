import type { Side } from "../../models/Side";
import { SECOND, type Timing } from "../../models/TimeControl";
import { baseOf, plainTiming, stagesOf } from "../clock/timing";

/** `180+2`, `40/5400+30:1800+30`, `1500+5d`. A period counts its own moves, not the game's. */
export function makeTimeControlTag(timing: Timing, side: Side): string {
  const delay = timing.bonusKind === "increment" ? "" : "d";
  const bonus = `+${timing.incrementMs / SECOND}${delay}`;
  const stages = stagesOf(timing);
  return [{ afterMove: 0, addMs: baseOf(timing, side) }, ...stages]
    .map(({ afterMove, addMs }, index) => {
      const next = stages[index];
      const moves = next ? `${next.afterMove - afterMove}/` : "";
      return `${moves}${addMs / SECOND}${bonus}`;
    })
    .join(":");
}

const PERIOD = /^(?:(\d+)\/)?(\d+)(?:\+(\d+)(d?))?$/;

/** Null for an unknown or unlimited control. */
export function parseTimeControlTag(tag: string): Timing | null {
  const [first, second, third] = tag
    .replace(/\s/g, "")
    .toLowerCase()
    .split(":")
    .map((period) => PERIOD.exec(period));
  if (!first) return null;
  const ms = (seconds = "0") => Number(seconds) * SECOND;
  const timing = plainTiming(ms(first[2]), ms(first[3]));
  if (first[4]) timing.bonusKind = "delay";
  if (first[1] && second) {
    timing.stage2AfterMove = Number(first[1]);
    timing.stage2AddMs = ms(second[2]);
    if (second[1] && third) {
      timing.stage3AfterMove = timing.stage2AfterMove + Number(second[1]);
      timing.stage3AddMs = ms(third[2]);
    }
  }
  return timing;
}
