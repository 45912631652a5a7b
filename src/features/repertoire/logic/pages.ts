import { numberedMove } from "../../../core/notation/notation";
import { playLine, playSan } from "../../../core/scoresheet/legalMoves";
import type { Move } from "../../../models/Game";
import type { Lesson, LessonStep } from "../../../models/Lesson";
import { otherSide, type Side } from "../../../models/Side";

export const SECTIONS = ["steps", "plans", "trap", "exercise"] as const;
export type Section = (typeof SECTIONS)[number];

export interface LineMove extends Move {
  mistake: boolean;
}

export interface LessonPage {
  section: Section;
  /** Every move from the initial position to the page's own. */
  line: LineMove[];
  /** How many of them came before this page. */
  known: number;
  text: string;
  arrows: readonly string[];
  /** Whose plan the page gives. */
  planOf?: Side;
}

function extended(line: readonly LineMove[], moves: string): LineMove[] {
  const written = moves.split(" ");
  const played = playLine(
    written.map((san) => san.replace("?", "")),
    playSan,
    line.at(-1)?.fenAfter,
  );
  if (!played) throw new Error(`A lesson holds an illegal move: ${moves}`);
  return line.concat(
    played.map((move, index) => ({
      ...move,
      mistake: !!written[index]?.endsWith("?"),
    })),
  );
}

function stepPages(section: Section, steps: readonly LessonStep[]) {
  let line: LineMove[] = [];
  return steps.map(({ moves, text, arrows }): LessonPage => {
    const known = line.length;
    line = extended(line, moves);
    return { section, line, known, text, arrows };
  });
}

/** A lesson in reading order. The learner's plan comes before the opponent's. */
export function pagesOf(lesson: Lesson): LessonPage[] {
  const steps = stepPages("steps", lesson.steps);
  const still = (line: LineMove[]) => ({ line, known: line.length });
  return [
    ...steps,
    ...[lesson.color, otherSide(lesson.color)].map((planOf): LessonPage => ({
      section: "plans",
      planOf,
      ...still(steps.at(-1)?.line ?? []),
      ...lesson.plans[planOf],
    })),
    ...stepPages("trap", lesson.trapLine.steps),
    {
      section: "exercise",
      ...still(extended([], lesson.exercise.moves)),
      text: lesson.exercise.prompt,
      arrows: [],
    },
  ];
}

/** The page's own moves, with the French letters that its text uses: `3… Cf6 4. Cg5 Cxe4?`. */
export const movesOf = ({ line, known }: LessonPage): string =>
  line
    .slice(known)
    .map(({ san, mistake }, index) => {
      const move = numberedMove(known + index, san, "fr");
      return `${index > 0 ? move.replace(/^\d+… /, "") : move}${mistake ? "?" : ""}`;
    })
    .join(" ");
