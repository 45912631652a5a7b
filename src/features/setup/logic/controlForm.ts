import { plainTiming } from "../../../core/clock/timing";
import type { Parsed } from "../../../models/Parsed";
import {
  type BonusKind,
  MAX_BONUS_SECONDS,
  MAX_MINUTES,
  MAX_STAGE_MOVE,
  MINUTE,
  SECOND,
  type Timing,
} from "../../../models/TimeControl";

const RANGES = {
  minutes: [0, MAX_MINUTES],
  seconds: [0, 59],
  increment: [0, MAX_BONUS_SECONDS],
  blackMinutes: [0, MAX_MINUTES],
  blackSeconds: [0, 59],
  stage2Move: [1, MAX_STAGE_MOVE],
  stage2Minutes: [1, MAX_MINUTES],
  stage3Move: [1, MAX_STAGE_MOVE],
  stage3Minutes: [1, MAX_MINUTES],
} satisfies Record<string, [number, number]>;
export type NumberField = keyof typeof RANGES;

/** The custom control as typed. */
export interface ControlForm extends Record<NumberField, string> {
  bonusKind: BonusKind;
  odds: boolean;
  stage2: boolean;
  stage3: boolean;
}

export type FieldProblem =
  | { type: "range"; min: number; max: number }
  | { type: "noTime" }
  | { type: "stageOrder"; move: number };
export type FormProblems = Partial<Record<NumberField, FieldProblem>>;

const minutesIn = (ms: number) => String(Math.floor(ms / MINUTE));
const secondsIn = (ms: number) => String((ms % MINUTE) / SECOND);

export function formOf(
  timing: Timing = plainTiming(10 * MINUTE, 0),
): ControlForm {
  const black = timing.blackBaseMs ?? timing.baseMs;
  return {
    minutes: minutesIn(timing.baseMs),
    seconds: secondsIn(timing.baseMs),
    increment: String(timing.incrementMs / SECOND),
    bonusKind: timing.bonusKind,
    odds: timing.blackBaseMs !== null,
    blackMinutes: minutesIn(black),
    blackSeconds: secondsIn(black),
    stage2: timing.stage2AfterMove !== null,
    stage2Move: String(timing.stage2AfterMove ?? 40),
    stage2Minutes: minutesIn(timing.stage2AddMs ?? 30 * MINUTE),
    stage3: timing.stage3AfterMove !== null,
    stage3Move: String(timing.stage3AfterMove ?? 60),
    stage3Minutes: minutesIn(timing.stage3AddMs ?? 15 * MINUTE),
  };
}

export function parseControlForm(
  form: ControlForm,
): Parsed<Timing, FormProblems> {
  const problems: FormProblems = {};
  /** A blank field is zero. `2.5` is refused, not rounded. */
  function read(field: NumberField): number {
    const [min, max] = RANGES[field];
    const text = form[field].normalize("NFKC").trim();
    const value = /^(\+?\d+)?$/.test(text) ? Number(text) : NaN;
    if (value >= min && value <= max) return value;
    problems[field] = { type: "range", min, max };
    return NaN;
  }

  const incrementMs = read("increment") * SECOND;
  function base(minutes: NumberField, seconds: NumberField): number {
    const ms = read(minutes) * MINUTE + read(seconds) * SECOND;
    if (ms + incrementMs === 0) problems[minutes] = { type: "noTime" };
    return ms;
  }

  const timing = plainTiming(base("minutes", "seconds"), incrementMs);
  if (incrementMs > 0) timing.bonusKind = form.bonusKind;
  if (form.odds) {
    const black = base("blackMinutes", "blackSeconds");
    if (black !== timing.baseMs) timing.blackBaseMs = black;
  }
  if (form.stage2) {
    const move = read("stage2Move");
    timing.stage2AfterMove = move;
    timing.stage2AddMs = read("stage2Minutes") * MINUTE;
    if (form.stage3) {
      timing.stage3AfterMove = read("stage3Move");
      timing.stage3AddMs = read("stage3Minutes") * MINUTE;
      if (timing.stage3AfterMove <= move) {
        problems.stage3Move = { type: "stageOrder", move };
      }
    }
  }
  return Object.keys(problems).length
    ? { ok: false, problem: problems }
    : { ok: true, value: timing };
}
