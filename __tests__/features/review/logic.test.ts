import { translator } from "../../../src/core/i18n/translator";
import { boardLink } from "../../../src/features/review/logic/boardLink";
import {
  commentary,
  moveInWords,
} from "../../../src/features/review/logic/commentary";
import { sideSummary } from "../../../src/features/review/logic/sideSummary";
import type { Classification, Game } from "../../../src/models/Game";
import { control, finishedGame } from "../../support/games";

const marked = (game: Game, ...marks: Classification[]): Game => ({
  ...game,
  moves: game.moves.map((move, index) => ({
    ...move,
    classification: marks[index] ?? "ok",
  })),
});

describe("commentary", () => {
  const blank = finishedGame("e4").moves[0]!;

  test.each([
    ["en", "e4", "e2e4", "pawn to e4"],
    ["en", "bxc3", "b2c3", "pawn takes c3"],
    ["en", "Nxf3+", "g1f3", "knight takes f3, check"],
    ["en", "Rad1", "a1d1", "rook on a1 to d1"],
    ["en", "Qh4xe1#", "h4e1", "queen on h4 takes e1, checkmate"],
    ["en", "O-O", "e1g1", "castles kingside"],
    ["en", "O-O-O+", "e8c8", "castles queenside, check"],
    ["en", "exd8=N+", "e7d8n", "pawn takes d8, promotes to knight, check"],
    ["fr", "Rxe5+", "e1e5", "tour prend en e5, échec"],
    ["it", "N5c3", "b5c3", "cavallo da b5 in c3"],
    ["es", "a8=Q#", "a7a8q", "peón a a8, corona dama, jaque mate"],
  ])("in %s, %s (%s) is '%s'", (language, san, uci, words) => {
    const t = translator.getFixedT(language);
    expect(moveInWords({ ...blank, san, uci }, t)).toBe(words);
  });

  test("gives the better move only after a marked one", () => {
    const t = translator.getFixedT("en");
    const moves = marked(
      finishedGame("f3 e5 g4"),
      "ok",
      "ok",
      "blunder",
    ).moves.map((move) => ({ ...move, bestUci: "b1c3" }));
    expect(commentary(moves, -1, t)).toBe("");
    expect(commentary(moves, 0, t)).toBe("pawn to f3");
    expect(commentary(moves, 2, t)).toBe(
      "pawn to g4. Blunder. Better was knight to c3",
    );
  });
});

describe("mistakes and the clock", () => {
  const LINE = "d4 d5 c4 e6 Nc3 Nf6 Nf3 Be7";
  const all = (mark: Classification) => Array(8).fill(mark);
  /** White's clock reads 1:00, 0:57, 0:54.001 and 0:44.001. */
  const scramble = () =>
    finishedGame(LINE, {
      timeControl: control(3, 0),
      thinkMs: (index) => [120_000, 3000, 2999, 10_000][index / 2] ?? 5000,
    });

  test("exactly a minute is not time trouble, and exactly 3 s is not quick", () => {
    const game = marked(scramble(), ...all("mistake"));
    expect(sideSummary(game, "white")).toEqual({
      inaccuracy: 0,
      mistake: 4,
      blunder: 0,
      troubleMoves: 3,
      troubleErrors: 3,
      quickErrors: 1,
    });
    expect(sideSummary(game, "black")).toMatchObject({
      troubleErrors: 0,
      quickErrors: 0,
    });
  });

  test("inaccuracies are not blamed on the clock", () => {
    expect(
      sideSummary(marked(scramble(), ...all("inaccuracy")), "white"),
    ).toMatchObject({ inaccuracy: 4, troubleErrors: 0, quickErrors: 0 });
  });

  test("moves without times are left out", () => {
    const game = marked(scramble(), ...all("blunder"));
    const moves = game.moves.map((move) => ({
      ...move,
      clockAfterMs: null,
      thinkMs: null,
    }));
    expect(sideSummary({ ...game, moves }, "white")).toMatchObject({
      blunder: 4,
      troubleMoves: 0,
      quickErrors: 0,
    });
  });
});

describe("the analysis link", () => {
  const game = finishedGame("e4 f5 exf5 g6 fxg6 Nf6 g7 a6 gxh8=Q Nh5 Qxh5#");

  test.each(["https://board.test/pgn/", "https://board.test/pgn"])(
    "on %s holds bare English moves",
    (board) => {
      expect(boardLink(board, game)).toBe(
        "https://board.test/pgn/e4_f5_exf5_g6_fxg6_Nf6_g7_a6_gxh8=Q_Nh5_Qxh5",
      );
    },
  );

  test("turns the board for Black", () => {
    const black = finishedGame("e4 d6 Bb5+", { userColor: "black" });
    expect(boardLink("https://board.test/", black)).toBe(
      "https://board.test/e4_d6_Bb5?color=black",
    );
  });

  test("is refused past what the board reads", () => {
    const moves = Array(1200).fill(game.moves[2]);
    expect(boardLink("https://board.test/", { ...game, moves })).toBeNull();
  });
});
