import { readdirSync } from "node:fs";

import {
  playLine,
  playSan,
  playUci,
} from "../../../src/core/scoresheet/legalMoves";
import {
  ownerOf,
  placementOf,
  splitUci,
  START_FEN,
  turnOf,
} from "../../../src/core/scoresheet/placement";
import { judge, reveal } from "../../../src/features/repertoire/logic/attempt";
import { LESSONS } from "../../../src/features/repertoire/logic/lessons";
import {
  type LessonPage,
  pagesOf,
} from "../../../src/features/repertoire/logic/pages";
import type { Lesson, Prize } from "../../../src/models/Lesson";
import {
  falseMoves,
  falsePieces,
  withTurn,
} from "../../support/lessonMentions";

const PRIZE_WORDS: Record<Prize, RegExp> = {
  pawn: /pion/,
  piece: /pièce/,
  rook: /tour/,
  queen: /dame/,
  mate: /\bmat\b/i,
};

const fenOf = ({ line }: LessonPage) => line.at(-1)?.fenAfter ?? START_FEN;

/** Each text, with its line and the positions that are on the board while it is read. */
function passages(lesson: Lesson) {
  const pages = pagesOf(lesson);
  const asked = pages.at(-1) as LessonPage;
  const { fen, hint, explanation } = lesson.exercise;
  const solution = reveal(lesson)?.move ?? { fenAfter: fen };
  return [
    ...pages.map(({ text, line, known }) => ({
      text,
      line,
      fens: line
        .slice(known === 0 && line.length > 4 ? -1 : Math.max(0, known - 1))
        .map(({ fenAfter }) => fenAfter),
    })),
    { text: hint, line: asked.line, fens: [fen] },
    {
      text: explanation,
      line: [...asked.line, solution],
      fens: [fen, solution.fenAfter],
    },
  ];
}

test("every file is a lesson, and they are shared evenly between colours and roles", () => {
  const numbers = readdirSync("assets/lessons").map((name) =>
    parseInt(name, 10),
  );
  expect(LESSONS.map(({ id }) => id)).toEqual(numbers);
  expect(new Set(numbers).size).toBe(20);
  for (const side of ["play", "meet"]) {
    for (const color of ["white", "black"]) {
      expect(
        LESSONS.filter((one) => one.side === side && one.color === color),
      ).toHaveLength(5);
    }
  }
});

test("no sentence of five words or more is used twice", () => {
  const sentences = LESSONS.flatMap(passages)
    .flatMap(({ text }) => text.split(/[.?!] /))
    .filter((sentence) => sentence.split(" ").length >= 5);
  expect(
    sentences.filter((sentence, index) => sentences.indexOf(sentence) < index),
  ).toEqual([]);
});

describe.each(LESSONS)("lesson $id, $title", (lesson) => {
  const pages = pagesOf(lesson);
  const inSection = (name: string) =>
    pages.filter(({ section }) => section === name);

  test("legal moves lead to each stored position", () => {
    const fens = (items: { fen: string }[]) => items.map(({ fen }) => fen);
    expect(fens(lesson.steps)).toEqual(inSection("steps").map(fenOf));
    expect(fens(lesson.trapLine.steps)).toEqual(inSection("trap").map(fenOf));
    expect([lesson.exercise.fen]).toEqual(inSection("exercise").map(fenOf));
  });

  test("each arrow is a legal move of the piece that it starts from", () => {
    const illegal = pages.flatMap((page) =>
      page.arrows.filter((uci) => {
        const piece = placementOf(fenOf(page)).get(splitUci(uci).from);
        return !piece || !playUci(withTurn(fenOf(page), ownerOf(piece)), uci);
      }),
    );
    expect(illegal).toEqual([]);
    expect(inSection("steps").filter((page) => !page.arrows[0])).toEqual([]);
  });

  test("the trap holds a mistake and ends by naming its prize", () => {
    const { line, text } = inSection("trap").at(-1) as LessonPage;
    expect(line.some(({ mistake }) => mistake)).toBe(true);
    expect(text).toMatch(PRIZE_WORDS[lesson.trapLine.prize]);
  });

  test("the exercise is the learner's to move, and its explanation opens with the solution", () => {
    const { fen, solutionUci, explanation } = lesson.exercise;
    const attempt = judge(lesson, solutionUci);
    expect(turnOf(fen)).toBe(lesson.color);
    expect(attempt?.verdict).toBe("passed");
    expect(explanation).toMatch(
      new RegExp(`^${fen.split(" ")[5]}[.…]\\S*${solutionUci.slice(2, 4)}`),
    );
  });

  test("the pieces and moves that the text names are on the board", () => {
    const untrue = passages(lesson).flatMap(({ text, line, fens }) =>
      [
        ...falsePieces(text, fens),
        ...falseMoves(text, line, fens),
        ...(text.match(/\b[KQBN]x?[a-h][1-8]/g) ?? []),
      ].map((mention) => `${mention} in: ${text.slice(0, 40)}`),
    );
    expect(untrue).toEqual([]);
  });
});

describe("the check of the text", () => {
  const line = playLine("e4 e5 Nf3 Nc6 Bc4".split(" "), playSan) ?? [];
  const fens = line.slice(-1).map(({ fenAfter }) => fenAfter);

  test.each([
    ["Le fou c4 vise f7, le pion e5 tient.", []],
    ["Le cavalier c4 et le fou b5.", ["cavalier c4", "fou b5"]],
    ["Après 3…Cf6 4.Cg5 d5, ou 3.Fb5.", []],
    ["Après 3…Cf6 4.Fb6.", ["4.Fb6"]],
    ["Sur 3…Cf6 4.Fxf7, sans échec.", ["4.Fxf7"]],
    ["Jouez c2-c3, Db3 et …Fc5.", []],
    ["Jouez Db3, e4-e5 et …Fg4.", ["Db3", "e4-e5", "…Fg4"]],
  ])("%s", (text, untrue) => {
    expect([
      ...falsePieces(text, fens),
      ...falseMoves(text, line, fens),
    ]).toEqual(untrue);
  });
});
