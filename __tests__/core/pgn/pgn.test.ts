import { Chess } from "chess.js";

import { makePgn, pgnFileName } from "../../../src/core/pgn/makePgn";
import { parsePgn, splitPgn } from "../../../src/core/pgn/parsePgn";
import {
  makeTimeControlTag,
  parseTimeControlTag,
} from "../../../src/core/pgn/timeControlTag";
import {
  control,
  finishedGame,
  randomLine,
  Sitting,
} from "../../support/games";
import { FOOLS_MATE, SHUFFLE } from "../../support/lines";

const createdAt = new Date(2027, 0, 6, 23, 59).getTime();
const tag = (game, name) => parsePgn(makePgn(game)).value.tags.get(name);
const sans = (text) =>
  parsePgn(text)
    .value.moves.map((move) => move.san)
    .join(" ");

describe("export", () => {
  test("has the standard tags, escaped names and clocks rounded up", () => {
    const game = finishedGame("e4 c5", {
      createdAt,
      whiteName: 'A "B" \\ C',
      blackName: "Zoé\n[Event]",
      ending: { result: "½-½", termination: "agreement" },
      thinkMs: () => 5400,
    });
    expect(
      makePgn({ ...game, ecoCode: "B20", openingName: "Sicilian Defense" }),
    ).toBe(`[Event "Casual game"]
[Site "?"]
[Date "2027.01.06"]
[Round "-"]
[White "A \\"B\\" \\\\ C"]
[Black "Zoé [Event]"]
[Result "1/2-1/2"]
[TimeControl "180+2"]
[Termination "normal"]
[ECO "B20"]
[Opening "Sicilian Defense"]

1. e4 { [%clk 0:02:57] } 1... c5 { [%clk 0:02:57] } 1/2-1/2
`);
  });

  test("leaves untimed moves without a comment", () => {
    const { game } = new Sitting()
      .record("e4")
      .send({ type: "resync" })
      .play("e5");
    expect(makePgn(game)).toMatch(/\n1\. e4 e5 \{ \[%clk 0:03:01\] \} \*\n$/);
  });

  test.each([
    ["normal", finishedGame(FOOLS_MATE)],
    ["time forfeit", new Sitting().wait(180_000).send({ type: "tick" }).game],
    ["abandoned", new Sitting().send({ type: "abandon" }).game],
    ["unterminated", new Sitting().game],
  ])("names the termination %s", (name, game) =>
    expect(tag(game, "Termination")).toBe(name),
  );

  test("keeps lines under 80 characters, and chess.js reads it", () => {
    const line = randomLine(200, 3);
    const pgn = makePgn(finishedGame(line));
    expect(
      Math.max(...pgn.split("\n").map((text) => text.length)),
    ).toBeLessThan(80);
    const chess = new Chess();
    chess.loadPgn(pgn);
    expect(chess.history().join(" ")).toBe(line);
  });

  test.each([
    [
      "Zoé D’Arc",
      "../../etc/passwd",
      "2027-01-06-2359_zoe-d-arc_etc-passwd.pgn",
    ],
    ["", "王", "2027-01-06-2359.pgn"],
  ])("names the file of %j and %j safely", (whiteName, blackName, name) => {
    expect(
      pgnFileName(finishedGame("", { createdAt, whiteName, blackName })),
    ).toBe(name);
  });
});

test.each([
  ["180+2", control(3, 2)],
  ["1500+5d", control(25, 5, { bonusKind: "delay" })],
  [
    "40/5400+30:1800+30",
    control(90, 30, { stage2AfterMove: 40, stage2AddMs: 1_800_000 }),
  ],
  [
    "40/7200+0:20/3600+0:900+0",
    control(120, 0, {
      stage2AfterMove: 40,
      stage2AddMs: 3_600_000,
      stage3AfterMove: 60,
      stage3AddMs: 900_000,
    }),
  ],
])("the control %s is written and read", (text, timeControl) => {
  expect(makeTimeControlTag(timeControl, "white")).toBe(text);
  expect(timeControl).toMatchObject(parseTimeControlTag(text));
});

describe("reading", () => {
  test.each([
    [
      "Windows line ends and a byte order mark",
      '\ufeff[White "A"]\r\n\r\n1. e4 e5\r\n2. Nf3 *\r\n',
    ],
    ["no spaces after numbers", "1.e4 1...e5 2.Nf3"],
    [
      "marks, glyphs and comments",
      "1. e4! $1 {best (by test)} e5 ?! ; a note\n2. Nf3 1-0",
    ],
    ["needless origins", "1. e2-e4 e7e5 2. Ngf3"],
    ["an escaped line", "% from a scanner\n1. e4 e5 2. Nf3"],
    ["variations", "1. e4 (1. d4 {x} (1. c4) d5) e5 2. Nf3"],
  ])("accepts %s", (_, text) => expect(sans(text)).toBe("e4 e5 Nf3"));

  test.each([
    ["1. e4 a6 2. e5 d5 3. exd6 e.p.", "exd6"],
    ["1. f3 e5 2. g4 Qh4++", "Qh4#"],
    ["1. e4 e5 2. Nf3 Nf6 3. Bc4 Bc5 4. 0-0", "O-O"],
    ["1. a4 h6 2. a5 h5 3. a6 h4 4. axb7 h3 5. bxa8N", "bxa8=N"],
  ])("reads the last move of %s as %s", (text, san) => {
    expect(sans(text).split(" ").at(-1)).toBe(san);
  });

  test("keeps each clock of a repeated position, with fractions", () => {
    const text = `${SHUFFLE} Nf3`
      .split(" ")
      .map((san, index) => `${san} {[%clk 0:00:0${index}.5]}`);
    expect(
      parsePgn(text.join(" ")).value.moves.map((move) => move.clockAfterMs),
    ).toEqual([500, 1500, 2500, 3500, 4500]);
  });

  test.each([
    ["", { type: "empty" }],
    ["1. e4 e5 2. Cf3", { type: "illegalMove", ply: 3, text: "Cf3" }],
    ["1. d4 d5 2. Nf3 a6 3. Nd2", { type: "illegalMove", ply: 5, text: "Nd2" }],
    ["1. e4 -- 2. d4", { type: "illegalMove", ply: 2, text: "--" }],
    ["1. e4 { never closed", { type: "illegalMove", ply: 2, text: "{" }],
    ['1. e4 1-0 [Event "?"] 1. d4', { type: "severalGames" }],
    ['[FEN "8/8/8/8/8/8/8/K6k w - - 0 1"] 1. Ka2', { type: "customPosition" }],
    [`${SHUFFLE} `.repeat(301), { type: "tooLong" }],
  ])("refuses %#", (text, problem) =>
    expect(parsePgn(text)).toEqual({ ok: false, problem }),
  );

  test("splits a file into its games", () => {
    const file = [FOOLS_MATE, "d4 d5"]
      .map((line) => makePgn(finishedGame(line)))
      .join("\n");
    expect(splitPgn(file.replace(/\n/g, "\r\n")).map(sans)).toEqual([
      FOOLS_MATE,
      "d4 d5",
    ]);
  });
});
