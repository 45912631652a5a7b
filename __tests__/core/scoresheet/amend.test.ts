import { remainingMs } from "../../../src/core/clock/clock";
import {
  amended,
  mayBeDrawn,
  reopened,
  withCouldNotMate,
  withEnding,
  withMove,
  withRecordClosed,
} from "../../../src/core/scoresheet/amend";
import { fenAt, playSan } from "../../../src/core/scoresheet/legalMoves";
import { rematchOf } from "../../../src/core/scoresheet/newGame";
import { control, finishedGame, Sitting } from "../../support/games";
import { BARE_BLACK_KING, FOOLS_MATE, SHUFFLE } from "../../support/lines";

const bullet = (options = {}) =>
  new Sitting({ timeControl: control(1, 0), ...options });
const flagged = (sitting) => sitting.wait(60_000).send({ type: "tick" }).game;
const summary = (game) =>
  `${game.result} ${game.termination}${game.recordIncomplete ? " incomplete" : ""}`;
const entered = (game, line) =>
  line
    .split(" ")
    .reduce(
      (draft, san) =>
        withMove(
          draft,
          draft.moves.length,
          playSan(fenAt(draft.moves), san).uci,
        ),
      game,
    );

describe("finishing the scoresheet", () => {
  const behind = () =>
    flagged(bullet().play(BARE_BLACK_KING).wait(500).press().wait(700).press());

  test("keeps the times and settles a flag", () => {
    const game = amended(behind(), entered(behind(), "Re3 Kg7"));
    expect(summary(game)).toBe("½-½ flag");
    expect(game.moves.slice(-2).map((move) => move.thinkMs)).toEqual([
      500, 700,
    ]);
  });

  test("one tap makes the flag a draw, until the moves show otherwise", () => {
    const game = flagged(bullet().press().press());
    expect(mayBeDrawn(game)).toBe(true);
    const drawn = amended(game, withCouldNotMate(game));
    expect([summary(drawn), mayBeDrawn(drawn)]).toEqual([
      "½-½ flag incomplete",
      false,
    ]);
    expect(summary(amended(drawn, entered(drawn, "e4 e5")))).toBe("0-1 flag");
  });

  test("the players can say that the remaining presses were spare", () => {
    expect(summary(amended(behind(), withRecordClosed(behind())))).toBe(
      "½-½ flag",
    );
  });

  test("a mate outranks the flag only if it was pressed before it", () => {
    const pressed = flagged(bullet().play("f3 e5 g4").press());
    const late = flagged(bullet().play("f3 e5 g4"));
    expect(summary(amended(pressed, entered(pressed, "Qh4#")))).toBe(
      "0-1 mate",
    );
    expect(summary(amended(late, entered(late, "Qh4#")))).toBe("1-0 flag");
  });

  test("a clock-only game's moves have blank times", () => {
    const ending = { result: "½-½", termination: "agreement" };
    const { game } = bullet({ mode: "clockOnly" })
      .wait(900)
      .press()
      .press()
      .send({ type: "declare", ending });
    expect(summary(game)).toBe("½-½ agreement incomplete");
    const done = amended(game, entered(game, "e4 e5"));
    expect(summary(done)).toBe("½-½ agreement");
    expect(
      done.moves.flatMap((move) => [move.clockAfterMs, move.thinkMs]),
    ).toEqual([null, null, null, null]);
  });
});

describe("correcting a finished game", () => {
  test("clears its analysis and raises its revision", () => {
    const played = finishedGame("e4 e5 Nf3");
    const moves = played.moves.map((move) => ({
      ...move,
      evalCp: 30,
      classification: "ok",
    }));
    const game = { ...played, moves, analysisStatus: "done" };
    const next = amended(game, withMove(game, 2, "b1c3"));
    expect([next.analysisStatus, next.revision, next.moves[0].evalCp]).toEqual([
      "none",
      1,
      null,
    ]);
  });

  test.each([
    ["a mate", finishedGame(FOOLS_MATE), 3, "d8g5"],
    [
      "a claim",
      bullet().play(`${SHUFFLE} ${SHUFFLE}`).send({ type: "claimDraw" }).game,
      7,
      "f6h5",
    ],
  ])("that removes %s needs a new result", (_, game, index, uci) => {
    const draft = withMove(game, index, uci);
    expect(amended(game, draft)).toBeNull();
    expect(
      summary(
        amended(
          game,
          withEnding(draft, { result: "1-0", termination: "resign" }),
        ),
      ),
    ).toBe("1-0 resign");
  });

  test("nothing follows a stalemate or a mate", () => {
    const game = finishedGame(`${SHUFFLE} ${SHUFFLE} ${SHUFFLE} ${SHUFFLE}`);
    expect(withMove(game, 16, "e2e4")).toBe(game);
  });
});

describe("taking an ending back", () => {
  test("returns the game paused, without the move that ended it", () => {
    const game = reopened(finishedGame(FOOLS_MATE));
    expect([
      game.status,
      game.result,
      game.moves.length,
      game.presses.length,
    ]).toEqual(["paused", "ongoing", 3, 4]);
  });

  test.each([
    [
      "time is added",
      { type: "adjustTime", side: "black", ms: 10_000 },
      10_000,
    ],
    ["the press is undone", { type: "undo" }, 60_000],
  ])("after a flag, it resumes only once %s", (_, event, blackMs) => {
    const sitting = bullet().play("e4").wait(5000);
    sitting.game = reopened(flagged(sitting));
    expect(sitting.send({ type: "resume" }).game.status).toBe("paused");
    expect(sitting.send(event).send({ type: "resume" }).game.status).toBe(
      "active",
    );
    expect(remainingMs(sitting.game, "black", sitting.now)).toBe(blackMs);
  });
});

test("a rematch swaps colours, keeps the control and the seats, and my side follows me", () => {
  const game = finishedGame("e4", { whiteName: "Me", blackName: "Zoé" });
  expect(rematchOf(game)).toEqual({
    mode: "record",
    whiteName: "Zoé",
    blackName: "Me",
    userColor: "black",
    whiteOnTop: true,
    timeControl: game.timeControl,
  });
});
