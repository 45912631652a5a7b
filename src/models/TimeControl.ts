import * as v from "valibot";

const CATEGORIES = [
  "bullet",
  "blitz",
  "rapid",
  "classical",
  "official",
  "custom",
] as const;
export type Category = (typeof CATEGORIES)[number];

export const BONUS_KINDS = ["increment", "delay", "bronstein"] as const;
export type BonusKind = (typeof BONUS_KINDS)[number];

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const MAX_MINUTES = 600;
export const MAX_BONUS_SECONDS = 60;
export const MAX_STAGE_MOVE = 200;
export const MAX_CONTROL_NAME = 40;

const between = (min: number, max: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
const period = between(0, MAX_MINUTES * MINUTE + 59 * SECOND);
const stageMove = v.nullable(between(1, MAX_STAGE_MOVE));

export const TimeControlSchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  name: v.pipe(v.string(), v.maxLength(MAX_CONTROL_NAME)),
  category: v.picklist(CATEGORIES),
  baseMs: period,
  /** Black's own base in a game at time odds. */
  blackBaseMs: v.nullable(period),
  /** The increment, or the length of the delay. */
  incrementMs: between(0, MAX_BONUS_SECONDS * SECOND),
  bonusKind: v.picklist(BONUS_KINDS),
  stage2AfterMove: stageMove,
  stage2AddMs: v.nullable(period),
  stage3AfterMove: stageMove,
  stage3AddMs: v.nullable(period),
});
export type TimeControl = v.InferOutput<typeof TimeControlSchema>;

/** The timing alone, without the control's identity. */
export type Timing = Omit<TimeControl, "id" | "name" | "category">;
