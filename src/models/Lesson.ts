import * as v from "valibot";

import { SIDES } from "./Side";

/** Whether the learner chooses the opening or faces it. */
export const LESSON_SIDES = ["play", "meet"] as const;

const PRIZES = ["pawn", "piece", "rook", "queen", "mate"] as const;
export type Prize = (typeof PRIZES)[number];

const Words = v.pipe(v.string(), v.nonEmpty());
const Uci = v.pipe(v.string(), v.regex(/^([a-h][1-8]){2}[qrbn]?$/));

const NoteSchema = v.strictObject({ text: Words, arrows: v.array(Uci) });

const StepSchema = v.strictObject({
  /** English SAN from the step before, or from the initial position; `?` marks a mistake. */
  moves: Words,
  fen: Words,
  ...NoteSchema.entries,
});

export const LessonSchema = v.strictObject({
  id: v.pipe(v.number(), v.integer(), v.minValue(1)),
  title: Words,
  side: v.picklist(LESSON_SIDES),
  /** The learner's pieces. */
  color: v.picklist(SIDES),
  language: v.literal("fr"),
  steps: v.pipe(v.array(StepSchema), v.minLength(8)),
  plans: v.strictObject({ white: NoteSchema, black: NoteSchema }),
  /** The trap's name. */
  trap: Words,
  trapLine: v.strictObject({
    /** What the last mistake of the line loses. */
    prize: v.picklist(PRIZES),
    steps: v.pipe(v.array(StepSchema), v.minLength(2)),
  }),
  exercise: v.strictObject({
    moves: Words,
    fen: Words,
    solutionUci: Uci,
    prompt: Words,
    hint: Words,
    explanation: Words,
  }),
});

export type Lesson = v.InferOutput<typeof LessonSchema>;
export type LessonStep = Lesson["steps"][number];
