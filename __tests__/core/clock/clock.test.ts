import {
  delayLeftMs,
  remainingMs,
  runningSide,
} from "../../../src/core/clock/clock";
import { control, Sitting } from "../../support/games";

const MIN = 60_000;
const times = ({ game, now }) => [
  remainingMs(game, "white", now),
  remainingMs(game, "black", now),
];
const at = (minutes, seconds, more = {}) =>
  new Sitting({ timeControl: control(minutes, seconds, more) });

describe("start", () => {
  test("runs White's clock at once, from the base without an increment", () => {
    expect(times(at(3, 2).wait(1234))).toEqual([178_766, 180_000]);
  });

  test("can wait for Black's tap, which earns nothing", () => {
    const sitting = new Sitting({ blackStarts: true })
      .wait(9000)
      .press("white");
    sitting.send({ type: "pause" }).send({ type: "resume" }).wait(9000);
    expect(times(sitting)).toEqual([180_000, 180_000]);
    sitting.press("black").wait(1000);
    expect(times(sitting)).toEqual([179_000, 180_000]);
    expect(sitting.game.presses).toEqual([]);
  });

  test("gives each side its own base at time odds", () => {
    expect(times(at(5, 0, { blackBaseMs: MIN }))).toEqual([5 * MIN, MIN]);
  });

  test("0+5 starts with one increment, and plays on after a pause", () => {
    const sitting = at(0, 5)
      .wait(1000)
      .send({ type: "pause" })
      .wait(MIN)
      .send({ type: "resume" });
    expect(times(sitting.wait(1000).press())).toEqual([8000, 5000]);
    expect(sitting.game.status).toBe("active");
  });
});

describe("a press", () => {
  test("100 presses each, 30 ms apart, cost each side exactly 3 s", () => {
    const sitting = at(3, 0);
    for (let i = 0; i < 200; i++) sitting.wait(30).press();
    expect(times(sitting)).toEqual([177_000, 177_000]);
  });

  test("acts only for the running side, and is not debounced", () => {
    const sitting = at(3, 2)
      .press("black")
      .press("white")
      .press("white")
      .press("black");
    expect(times(sitting)).toEqual([182_000, 182_000]);
  });

  test("does nothing in a pause", () => {
    expect(at(3, 2).send({ type: "pause" }).press().game.presses).toEqual([]);
  });

  test.each([
    [59_999, "active", 2001],
    [60_000, "finished", 0],
    [60_001, "finished", 0],
  ])("after %i ms of 1+2 leaves the game %s with %i ms", (ms, status, left) => {
    const sitting = at(1, 2).wait(ms).press();
    expect([sitting.game.status, times(sitting)[0]]).toEqual([status, left]);
  });

  test.each([
    ["increment", 3000, 62_000],
    ["delay", 3000, 60_000],
    ["delay", 8000, 57_000],
    ["bronstein", 3000, 60_000],
    ["bronstein", 8000, 57_000],
  ])("with 5 s of %s, after %i ms, leaves %i", (bonusKind, ms, left) => {
    expect(times(at(1, 5, { bonusKind }).wait(ms).press())[0]).toBe(left);
  });
});

describe("delay", () => {
  test("a simple delay holds the clock, and a pause does not renew it", () => {
    const sitting = at(1, 5, { bonusKind: "delay" }).wait(3000);
    expect([times(sitting)[0], delayLeftMs(sitting.game, sitting.now)]).toEqual(
      [MIN, 2000],
    );
    sitting
      .send({ type: "pause" })
      .wait(MIN)
      .send({ type: "resume" })
      .wait(3000);
    expect(times(sitting)[0]).toBe(59_000);
  });

  test.each([
    ["delay", "active"],
    ["bronstein", "finished"],
  ])("62 s into 1 min with 5 s of %s, the game is %s", (bonusKind, status) => {
    expect(
      at(1, 5, { bonusKind }).wait(62_000).send({ type: "tick" }).game.status,
    ).toBe(status);
  });
});

describe("stages", () => {
  const stages = {
    stage2AfterMove: 2,
    stage2AddMs: 10 * MIN,
    stage3AfterMove: 3,
    stage3AddMs: MIN,
  };

  test("90 minutes for 40 moves, then 30: each 40th press adds 30 minutes and the increment", () => {
    const sitting = at(90, 30, { stage2AfterMove: 40, stage2AddMs: 30 * MIN });
    for (let i = 0; i < 78; i++) sitting.wait(30_000).press();
    expect(times(sitting)).toEqual([90 * MIN, 90 * MIN]);
    expect(times(sitting.press())).toEqual([120.5 * MIN, 90 * MIN]);
    expect(times(sitting.press().press())).toEqual([121 * MIN, 120.5 * MIN]);
  });

  test("a third stage follows the second", () => {
    expect(times(at(1, 0, stages).play("e4 e5 Nf3 Nc6 Bb5", () => 0))).toEqual([
      12 * MIN,
      11 * MIN,
    ]);
  });

  test("a stage is not given twice when spare presses are dropped", () => {
    const sitting = at(1, 0, stages)
      .play("e4 e5", () => 0)
      .press()
      .press()
      .send({ type: "resync" });
    expect(times(sitting.press().press())).toEqual([11 * MIN, 11 * MIN]);
  });

  test("a stage is not lost when its press was forgotten", () => {
    const sitting = at(1, 0, { stage2AfterMove: 1, stage2AddMs: MIN })
      .record("e4")
      .send({ type: "resync" });
    expect(times(sitting.press().press())).toEqual([2 * MIN, 2 * MIN]);
  });
});

describe("pause, added time and switching sides", () => {
  test("a pause stops both, and a flag that fell first still counts", () => {
    expect(
      times(at(1, 0).wait(1000).send({ type: "pause" }).wait(MIN)),
    ).toEqual([59_000, MIN]);
    expect(at(1, 0).wait(MIN).send({ type: "pause" }).game.termination).toBe(
      "flag",
    );
  });

  test("added time is not thinking time", () => {
    const sitting = at(1, 0)
      .wait(2000)
      .send({ type: "adjustTime", side: "white", ms: MIN })
      .wait(1000);
    expect(sitting.press().game.presses[0]).toMatchObject({
      clockAfterMs: 117_000,
      thinkMs: 3000,
    });
  });

  test("time comes off only in a pause, and never to zero", () => {
    const less = (ms) => ({ type: "adjustTime", side: "black", ms: -ms });
    const sitting = at(1, 0)
      .send(less(10_000))
      .send({ type: "pause" })
      .send(less(MIN));
    expect(times(sitting)[1]).toBe(MIN);
    expect(times(sitting.send(less(10_000)))[1]).toBe(50_000);
  });

  test("switching sides changes only which half is White", () => {
    const sitting = at(3, 2).play("e4");
    const before = sitting.game;
    expect(sitting.send({ type: "switchSides" }).game).toEqual({
      ...before,
      whiteOnTop: true,
    });
    expect(runningSide(sitting.game)).toBe("black");
  });
});
