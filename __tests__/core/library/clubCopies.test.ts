import { randomUUID } from "node:crypto";

import { createStore } from "jotai";

import { endSessionAtom } from "../../../src/atoms/accountAtoms";
import { libraryAtom, openLibraryAtom } from "../../../src/atoms/libraryAtoms";
import {
  dropClubCopies,
  fileClubCopy,
} from "../../../src/core/library/clubCopies";
import { makeSharedPgn } from "../../../src/core/pgn/sharedPgn";
import {
  countFinishedGames,
  listPastGames,
} from "../../../src/core/storage/gameReads";
import type { SharedGame } from "../../../src/models/Club";
import { finishedGame } from "../../support/games";
import { memoryDatabase } from "../../support/memoryDatabase";

jest.mock("react-native-config", () => ({}));
jest.mock("react-native-keychain", () => ({ resetGenericPassword() {} }));
jest.mock("../../../src/core/platform/connectDevice", () => ({
  connectDevice: () => ({}),
}));

const own = finishedGame("e4 e5");
const clubId = randomUUID();

/** Every id in it is that of the coach's own game. */
const sharedBy = (userId: string): SharedGame => ({
  id: own.id,
  clubId,
  userId,
  pgn: makeSharedPgn({ ...finishedGame("d4 d5 c4"), id: own.id, revision: 9 }),
  sharedAt: "2027-01-06T12:00:00.000Z",
  whiteName: "",
  blackName: "",
  result: "1-0",
});

async function coachWithCopies() {
  const store = createStore();
  await store.set(openLibraryAtom, await memoryDatabase());
  const library = store.get(libraryAtom);
  await library.save(own);
  const ids = [
    own.id,
    await fileClubCopy(library, sharedBy("ann")),
    await fileClubCopy(library, sharedBy("bob")),
  ];
  const plies = () =>
    Promise.all(ids.map(async (id) => (await library.load(id))?.moves.length));
  return { store, library, plies };
}

test("a copy touches neither the coach's game, their list nor their quota", async () => {
  const { library, plies } = await coachWithCopies();
  expect(await plies()).toEqual([2, 3, 3]);
  expect(await listPastGames(library.database, 10)).toHaveLength(1);
  expect(await countFinishedGames(library.database)).toBe(1);
});

test("a copy keeps its analysis until the game is corrected", async () => {
  const { library } = await coachWithCopies();
  const open = async (shared: SharedGame) =>
    (await library.load(await fileClubCopy(library, shared)))!;
  const shared = sharedBy("ann");
  await library.save({ ...(await open(shared)), analysisStatus: "done" });
  expect((await open(shared)).analysisStatus).toBe("done");
  const sharedAt = "2027-01-07T12:00:00.000Z";
  const corrected = await open({ ...shared, sharedAt, pgn: "1. c4 1-0" });
  expect(corrected).toMatchObject({
    analysisStatus: "none",
    moves: [{ san: "c4" }],
  });
});

test("copies go with their member, and with the club", async () => {
  const { library, plies } = await coachWithCopies();
  const members = [{ userId: "ann" }];
  await dropClubCopies(library, { id: clubId, members });
  expect(await plies()).toEqual([2, 3, undefined]);
  await dropClubCopies(library, { id: randomUUID(), members });
  expect(await plies()).toEqual([2, undefined, undefined]);
});

test("copies go with the sign-in", async () => {
  const { store, plies } = await coachWithCopies();
  await store.set(endSessionAtom);
  expect(await plies()).toEqual([2, undefined, undefined]);
});
