import { createStore } from "jotai";
import { AppState } from "react-native";

import { deviceAtom } from "../../../src/atoms/deviceAtoms";
import {
  dispatchAtom,
  liveGameAtom,
  startGameAtom,
} from "../../../src/atoms/gameAtoms";
import {
  finishedGamesAtom,
  openLibraryAtom,
  saveFailingAtom,
} from "../../../src/atoms/libraryAtoms";
import { preferencesAtom } from "../../../src/atoms/settingsAtoms";
import { remainingMs } from "../../../src/core/clock/clock";
import {
  loadGame,
  loadGameInProgress,
} from "../../../src/core/storage/gameReads";
import { keepClock } from "../../../src/features/game/services/clockKeeper";
import { control } from "../../support/games";
import { memoryDatabase } from "../../support/memoryDatabase";

jest.mock("../../../src/core/platform/connectDevice", () => ({
  connectDevice: () => null,
}));

let stop;
beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  stop();
  jest.clearAllTimers();
});

async function table(settings = {}) {
  const store = createStore();
  const disk = { full: false };
  const felt = [];
  const real = await memoryDatabase();
  const database = {
    ...real,
    write: (statements) =>
      disk.full ? Promise.reject(new Error("full")) : real.write(statements),
  };
  store.set(deviceAtom, {
    now: () => Math.round(performance.now()),
    feedback: {
      vibrate: (kind) => felt.push(kind),
      play: (tone) => felt.push(`♪ ${tone}`),
    },
  });
  await store.set(preferencesAtom, settings);
  await store.set(openLibraryAtom, database);
  stop = keepClock(store);
  const start = (minutes) =>
    store.set(
      startGameAtom,
      {
        mode: "record",
        whiteName: "",
        blackName: "",
        userColor: "white",
        timeControl: control(minutes, 0),
      },
      false,
    );
  start(1);
  return {
    store,
    database,
    disk,
    felt,
    start,
    game: () => store.get(liveGameAtom),
    send: (event) => store.set(dispatchAtom, event),
    wait: (ms) => jest.advanceTimersByTimeAsync(ms),
  };
}

test("the flag falls at zero with no touch, is saved and counted, and no timer outlives it", async () => {
  const { game, wait, database, store } = await table();
  await wait(59_999);
  expect(game().status).toBe("active");
  await wait(1);
  expect((await loadGame(database, game().id)).termination).toBe("flag");
  await wait(0);
  expect([store.get(finishedGamesAtom), jest.getTimerCount()]).toEqual([1, 0]);
});

test("an abandoned 1+0 game does not flag the 10+0 that follows", async () => {
  const { game, wait, send, start, database } = await table();
  const first = game().id;
  send({ type: "abandon" });
  start(10);
  await wait(61_000);
  expect([game().status, (await loadGame(database, first)).status]).toEqual([
    "active",
    "abandoned",
  ]);
});

test("a change of the system time moves no clock", async () => {
  const { game, wait, send } = await table();
  jest.setSystemTime(Date.now() + 3_600_000);
  await wait(2000);
  send({ type: "press", side: "white" });
  expect(game().presses[0].clockAfterMs).toBe(58_000);
});

test("each second of thought is saved", async () => {
  const { wait, database } = await table();
  await wait(7900);
  expect(remainingMs(await loadGameInProgress(database), "white", 0)).toBe(
    53_000,
  );
});

test.each(["inactive", "background"])(
  "going %s pauses and saves, and coming back does not resume",
  async (state) => {
    const { game, wait, database } = await table();
    const [, onChange] = AppState.addEventListener.mock.calls.at(-1);
    await wait(1234);
    onChange(state);
    await wait(90_000);
    onChange("active");
    expect(game().status).toBe("paused");
    expect(remainingMs(await loadGameInProgress(database), "white", 0)).toBe(
      58_766,
    );
  },
);

test("when saving fails the clock runs on, says so, and retries until nothing is lost", async () => {
  const { game, wait, send, start, database, disk, store } = await table();
  await wait(100);
  disk.full = true;
  send({ type: "press", side: "white" });
  send({ type: "record", uci: "e2e4" });
  await wait(3000);
  expect([game().status, store.get(saveFailingAtom)]).toEqual(["active", true]);
  const first = game().id;
  send({ type: "resign", side: "black" });
  start(5);
  disk.full = false;
  await wait(1000);
  expect(store.get(saveFailingAtom)).toBe(false);
  expect(await loadGame(database, first)).toMatchObject({
    result: "1-0",
    moves: [{ san: "e4" }],
  });
  expect((await loadGameInProgress(database)).id).toBe(game().id);
});

test.each([
  [{}, ["press", "behind", "lowTime", "flag"]],
  [{ vibration: false, clickSound: true }, ["♪ click", "♪ click"]],
  [{ vibration: false, warningSound: true }, ["♪ warning", "♪ warning"]],
])("with %j, the players get %j", async (settings, expected) => {
  const { wait, send, felt } = await table(settings);
  for (const side of ["white", "white", "black"]) send({ type: "press", side });
  await wait(61_000);
  expect(felt).toEqual(expected);
});
