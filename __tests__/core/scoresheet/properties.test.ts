import * as fc from "fast-check";

import {
  clockTurn,
  remainingMs,
  runningSide,
} from "../../../src/core/clock/clock";
import { chargeFor, startingMs } from "../../../src/core/clock/timing";
import { filingOf } from "../../../src/core/library/filing";
import { fenAt, targetsOf } from "../../../src/core/scoresheet/legalMoves";
import { squaresOf, turnOf } from "../../../src/core/scoresheet/placement";
import { advance, paused } from "../../../src/core/scoresheet/play";
import { backlog } from "../../../src/core/scoresheet/record";
import { loadGame } from "../../../src/core/storage/gameReads";
import { isInProgress } from "../../../src/models/Game";
import { SIDES, sideToMove } from "../../../src/models/Side";
import { control, Sitting } from "../../support/games";
import { memoryDatabase } from "../../support/memoryDatabase";

const RUNS = { seed: 20270106, numRuns: 120 };

const controls = fc
  .tuple(
    fc.constantFrom(1, 3, 90),
    fc.constantFrom(0, 2, 30),
    fc.constantFrom("increment", "delay", "bronstein"),
    fc.boolean(),
  )
  .map(([minutes, seconds, bonusKind, staged]) =>
    control(minutes, seconds, {
      bonusKind,
      ...(staged && {
        stage2AfterMove: 3,
        stage2AddMs: 45_000,
        blackBaseMs: 50_000,
      }),
    }),
  );

const steps = (...kinds) =>
  fc.array(
    fc.record({
      kind: fc.constantFrom(...kinds),
      ms: fc.nat(6000),
      pick: fc.nat(999),
    }),
    { minLength: 10, maxLength: 60 },
  );
const PLAY = [
  "press",
  "press",
  "press",
  "record",
  "record",
  "record",
  "tick",
  "pause",
  "resume",
  "resume",
  "add",
];
const ANY = [
  ...PLAY,
  "wrongPress",
  "undo",
  "resync",
  "correct",
  "remove",
  "switchSides",
  "offerDraw",
];

function someMove(fen, pick) {
  const all = squaresOf(fen, turnOf(fen)).flatMap((from) =>
    targetsOf(fen, from).map((to) => `${from}${to}q`),
  );
  return all[pick % all.length] ?? "";
}

function eventFor(game, { kind, pick }) {
  const side = SIDES[pick % 2];
  const index = pick % Math.max(1, game.moves.length);
  switch (kind) {
    case "press":
      return { type: "press", side: clockTurn(game) };
    case "wrongPress":
      return { type: "press", side };
    case "record":
      return { type: "record", uci: someMove(fenAt(game.moves), pick) };
    case "correct":
      return {
        type: "correct",
        index,
        uci: someMove(fenAt(game.moves, index), pick),
      };
    case "add":
    case "remove":
      return {
        type: "adjustTime",
        side,
        ms: kind === "add" ? 10_000 : -10_000,
      };
    default:
      return { type: kind, side };
  }
}

const run = (sitting, step) =>
  sitting.wait(step.ms).send(eventFor(sitting.game, step));
const clocks = ({ game, now }) =>
  SIDES.map((side) => remainingMs(game, side, now));

test("every millisecond is on a clock or was spent while that clock ran", () => {
  const property = fc.property(
    fc.constantFrom(0, 2, 30),
    steps(...PLAY, "wrongPress", "resync"),
    (seconds, script) => {
      const sitting = new Sitting({ timeControl: control(90, seconds) });
      // Kept by the test, from what an arbiter with a stopwatch would see.
      const expected = { white: 5_400_000, black: 5_400_000 };
      for (const step of script) {
        const running = runningSide(sitting.game);
        const event = eventFor(sitting.game, step);
        if (!isInProgress(sitting.game)) break;
        if (running) expected[running] -= step.ms;
        if (event.type === "press" && event.side === running) {
          expected[running] += seconds * 1000;
        }
        if (event.type === "adjustTime") expected[event.side] += event.ms;
        expect(clocks(run(sitting, step))).toEqual([
          expected.white,
          expected.black,
        ]);
      }
    },
  );
  fc.assert(property, RUNS);
});

test("the presses and adjustments account for each clock, and each move has its press's times", () => {
  const property = fc.property(
    controls,
    steps(...ANY),
    (timeControl, script) => {
      const sitting = new Sitting({ timeControl });
      for (const step of script) {
        const { game } = run(sitting, step);
        const ledger = {
          white: startingMs(timeControl, "white"),
          black: startingMs(timeControl, "black"),
        };
        game.presses.forEach((press, index) => {
          if (press) {
            ledger[sideToMove(index)] +=
              press.bonusMs +
              press.stageMs -
              chargeFor(timeControl, press.thinkMs);
          }
        });
        for (const { side, ms } of game.adjustments) ledger[side] += ms;
        expect(game.clock.bankedMs).toEqual(ledger);
        expect(backlog(game)).toBeGreaterThanOrEqual(-1);
        const pressed = game.moves.slice(0, game.presses.length);
        expect(pressed.map((move) => move.clockAfterMs)).toEqual(
          pressed.map((_, i) => game.presses[i]?.clockAfterMs ?? null),
        );
      }
    },
  );
  fc.assert(property, RUNS);
});

test("undo restores the state from just before the last ply", () => {
  const property = fc.property(
    controls,
    steps(...ANY),
    fc.nat(3000),
    fc.nat(999),
    (timeControl, script, ms, pick) => {
      const sitting = script
        .reduce(run, new Sitting({ timeControl }))
        .send({ type: "resume" });
      sitting
        .send({ type: "resync" })
        .send({ type: "declineDraw" })
        .wait(ms)
        .send({ type: "tick" });
      const before = paused(sitting.game, sitting.now);
      fc.pre(sitting.game.status === "active");
      for (const kind of [
        ["press"],
        ["record"],
        ["press", "record"],
        ["record", "press"],
      ][pick % 4]) {
        run(sitting, { kind, ms: 0, pick });
      }
      if (backlog(sitting.game) >= 0) sitting.wait(ms).send({ type: "tick" });
      fc.pre(isInProgress(sitting.game));
      expect(sitting.send({ type: "undo" }).game).toEqual(before);
    },
  );
  fc.assert(property, RUNS);
});

test("saving and loading at any point changes nothing but the pause", async () => {
  const database = await memoryDatabase();
  const property = fc.asyncProperty(
    controls,
    steps(...ANY),
    async (timeControl, script) => {
      const sitting = new Sitting({ timeControl });
      let stored;
      for (const step of script) {
        if (!isInProgress(run(sitting, step).game)) break;
        const { game, now } = sitting;
        const saved = paused(game, now);
        await database.write(await filingOf(saved, stored));
        stored = saved;
        const loaded = await loadGame(database, game.id);
        expect(loaded).toEqual(saved);
        if (game.status !== "active") continue;
        // Resumed after a restart, where the monotonic clock begins again, it goes on the same way.
        const press = { type: "press", side: clockTurn(game) };
        const restored = advance(
          advance(loaded, { type: "resume" }, 0),
          press,
          500,
        );
        expect(paused(restored, 900)).toEqual(
          paused(advance(game, press, now + 500), now + 900),
        );
      }
    },
  );
  await fc.assert(property, { ...RUNS, numRuns: 40 });
});
