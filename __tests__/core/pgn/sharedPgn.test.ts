import { parsePgn } from "../../../src/core/pgn/parsePgn";
import { clubGameOf, makeSharedPgn } from "../../../src/core/pgn/sharedPgn";
import type { Ending } from "../../../src/models/Game";
import { control, finishedGame } from "../../support/games";

const SHARED_AT = Date.UTC(2027, 5, 1);

function opened(pgn: string) {
  const read = parsePgn(pgn);
  if (!read.ok) throw new Error(read.problem.type);
  return clubGameOf(read.value, "copy", SHARED_AT);
}

test.each<Ending>([
  { result: "0-1", termination: "resign" },
  { result: "1-0", termination: "flag" },
  { result: "½-½", termination: "repetition" },
])("a game that ends by $termination reaches the coach whole", (ending) => {
  const game = finishedGame("e4 c5 Nf3 d6", {
    whiteName: 'Zoé "Z" \\',
    timeControl: control(5, 3, { blackBaseMs: 120_000 }),
    thinkMs: (index) => (index + 1) * 2000,
    ending,
  });
  const copy = opened(makeSharedPgn(game));
  expect(copy).toMatchObject({
    ...ending,
    whiteName: game.whiteName,
    blackName: "",
    timeControl: game.timeControl,
    moves: game.moves,
    importedFrom: "club",
    userColor: "none",
  });
  const day = (date: number) => new Date(date).toDateString();
  expect(day(copy.createdAt)).toBe(day(game.createdAt));
});

test("an incomplete record stays marked", () => {
  const game = { ...finishedGame("e4"), recordIncomplete: true };
  expect(opened(makeSharedPgn(game)).recordIncomplete).toBe(true);
});

test.each([
  ["1. f3 e5 2. g4 Qh4#", "0-1", "mate"],
  ["1. e4 1-0", "1-0", "resign"],
  ["1. e4 1/2-1/2", "½-½", "agreement"],
  ['[Termination "Time forfeit"] 1. e4 0-1', "0-1", "flag"],
  ["1. e4 *", "ongoing", "abandoned"],
])("another program's %j is %s by %s", (pgn, result, termination) => {
  expect(opened(pgn)).toMatchObject({ result, termination });
});

test.each(["????.??.??", "2027.13.40", "", "19"])(
  "the date %j and an absurd control give way to defaults",
  (date) => {
    const copy = opened(`[Date "${date}"][TimeControl "1/259200"] 1. e4 1-0`);
    expect(copy.createdAt).toBe(SHARED_AT);
    expect(copy.timeControl.baseMs).toBe(0);
  },
);
