import { remainingMs, runningSide } from "../../../src/core/clock/clock";
import { backlog, movesLostBy } from "../../../src/core/scoresheet/record";
import { control, Sitting } from "../../support/games";

const sheet = ({ game }) => game.moves.map((move) => move.san).join(" ");
const thoughts = ({ game }) => game.moves.map((move) => move.thinkMs);
const times = ({ game, now }) => [
  remainingMs(game, "white", now),
  remainingMs(game, "black", now),
];
const rising = (index) => 1000 * (index + 1);

test("a move takes the times of its press, whenever it is entered", () => {
  const sitting = new Sitting()
    .wait(5000)
    .press()
    .wait(7000)
    .press()
    .wait(1000)
    .press();
  expect(backlog(sitting.game)).toBe(3);
  sitting.wait(9000).record("e4 e5 Nf3");
  expect(sitting.game.moves).toMatchObject([
    { clockAfterMs: 177_000, thinkMs: 5000 },
    { clockAfterMs: 175_000, thinkMs: 7000 },
    { clockAfterMs: 178_000, thinkMs: 1000 },
  ]);
});

test("recording first leaves the clock running until the press", () => {
  const sitting = new Sitting().wait(1000).record("e4");
  expect([runningSide(sitting.game), thoughts(sitting)]).toEqual([
    "white",
    [null],
  ]);
  expect(thoughts(sitting.wait(2000).press())).toEqual([3000]);
});

test.each(["e2e5", "e7e5", "e1g1", "", "z9z9"])("%j changes nothing", (uci) => {
  const sitting = new Sitting().press();
  const before = sitting.game;
  expect(sitting.send({ type: "record", uci }).game).toBe(before);
});

describe("a press forgotten, or one too many", () => {
  test("nobody records two plies ahead", () => {
    expect(sheet(new Sitting().record("e4 e5"))).toBe("e4");
  });

  test("missing plies are entered untimed; both clocks keep their time and the side to move runs", () => {
    const sitting = new Sitting()
      .wait(8000)
      .record("e4")
      .send({ type: "resync" });
    expect([runningSide(sitting.game), times(sitting)]).toEqual([
      "black",
      [172_000, 180_000],
    ]);
    sitting.record("e5").send({ type: "resync" }).play("Nf3");
    expect(thoughts(sitting)).toEqual([null, null, 1000]);
  });

  test("spare presses are dropped", () => {
    const sitting = new Sitting().play("e4").wait(4000).press().wait(3000);
    const before = times(sitting);
    sitting.send({ type: "resync" });
    expect([
      backlog(sitting.game),
      runningSide(sitting.game),
      times(sitting),
    ]).toEqual([0, "black", before]);
  });
});

test("after Stop recording, presses are kept and moves are refused until it starts again", () => {
  const sitting = new Sitting()
    .play("e4")
    .send({ type: "setRecording", on: false })
    .play("e5");
  expect([sheet(sitting), sitting.game.presses.length]).toEqual(["e4", 2]);
  expect(
    thoughts(sitting.send({ type: "setRecording", on: true }).record("e5")),
  ).toEqual([1000, 1000]);
});

describe("a wrong entry", () => {
  const played = () => new Sitting().play("e4 e5 Bd3 Nc6 Bc4 Nf6", rising);

  test.each([
    ["keeps every later move", 1, "e7e6", 0, "e4 e6 Bd3 Nc6 Bc4 Nf6"],
    [
      "keeps a later move of the corrected piece",
      2,
      "f1e2",
      0,
      "e4 e5 Be2 Nc6 Bc4 Nf6",
    ],
    ["drops from the first illegal move", 0, "d2d4", 4, "d4 e5"],
  ])("%s", (_, index, uci, lost, expected) => {
    const sitting = played();
    expect(movesLostBy(sitting.game, index, uci)).toBe(lost);
    sitting.send({ type: "correct", index, uci });
    expect([sheet(sitting), sitting.game.revision]).toEqual([expected, 1]);
  });

  test("times stay, also for moves that are dropped and entered again", () => {
    const sitting = played()
      .send({ type: "correct", index: 0, uci: "d2d4" })
      .record("dxe5 Nc6");
    expect(thoughts(sitting)).toEqual([1000, 2000, 3000, 4000]);
  });

  test("a correction that makes a later move mate ends the game there", () => {
    const sitting = new Sitting()
      .play("f3 e5 g3 Qh4 gxh4")
      .send({ type: "correct", index: 2, uci: "g2g4" });
    expect([sheet(sitting), sitting.game.result]).toEqual([
      "f3 e5 g4 Qh4#",
      "0-1",
    ]);
  });
});

describe("undo", () => {
  test("of a move with no press takes only the move, then pauses", () => {
    const sitting = new Sitting()
      .play("e4")
      .wait(3000)
      .record("e5")
      .send({ type: "undo" });
    expect([sheet(sitting), times(sitting), sitting.game.status]).toEqual([
      "e4",
      [181_000, 177_000],
      "paused",
    ]);
  });

  test.each([
    ["with its move", "e4"],
    ["without its move", ""],
  ])(
    "of a press %s returns the increment, the stage and the opponent's time, but not added time",
    (_, move) => {
      const timeControl = control(3, 2, {
        stage2AfterMove: 1,
        stage2AddMs: 60_000,
      });
      const sitting = new Sitting({ timeControl }).wait(5000).press();
      if (move) sitting.record(move);
      sitting
        .wait(9000)
        .send({ type: "adjustTime", side: "black", ms: 10_000 })
        .send({ type: "undo" });
      expect([sheet(sitting), times(sitting)]).toEqual([
        "",
        [175_000, 190_000],
      ]);
      expect(
        times(sitting.send({ type: "resume" }).wait(1000).press())[0],
      ).toBe(236_000);
    },
  );

  test("while behind takes the last press and leaves the recorded moves", () => {
    const sitting = new Sitting()
      .play("e4")
      .press()
      .press()
      .send({ type: "undo" });
    expect([sheet(sitting), backlog(sitting.game)]).toEqual(["e4", 1]);
  });
});
