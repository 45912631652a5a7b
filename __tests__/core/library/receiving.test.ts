import { receiveGame } from "../../../src/core/library/receiving";
import {
  amended,
  reopened,
  withEnding,
} from "../../../src/core/scoresheet/amend";
import { countFinishedGames } from "../../../src/core/storage/gameReads";
import { listOpponents } from "../../../src/core/storage/opponents";
import { finishedGame } from "../../support/games";
import {
  analysed,
  corrected,
  libraryOf,
  rowsOf,
  sansOf,
  throughCode,
} from "../../support/transfer";

const game = finishedGame("e4 c5 Nf3", { whiteName: "Ana", blackName: "Ben" });

test("a scan flips only whose game it is, and counts once", async () => {
  const library = await libraryOf();
  expect((await receiveGame(library, throughCode(game))).outcome).toBe("added");
  expect(await library.load(game.id)).toMatchObject({
    whiteName: "Ana",
    blackName: "Ben",
    result: "1-0",
    userColor: "black",
    importedFrom: "qr",
    openingName: expect.stringContaining("Sicilian"),
    moves: game.moves,
  });
  expect(await listOpponents(library.database)).toMatchObject([
    { name: "Ana" },
  ]);

  await library.remove(game.id);
  await receiveGame(library, throughCode(game));
  expect(await countFinishedGames(library.database)).toBe(1);
});

test("one's own code, or an older one, changes nothing", async () => {
  const later = analysed(corrected(game, 2, "b1c3"));
  const library = await libraryOf(later);
  const before = await rowsOf(library);
  for (const sent of [later, game]) {
    const { outcome } = await receiveGame(library, throughCode(sent));
    expect(outcome).toBe("known");
  }
  expect(await rowsOf(library)).toEqual(before);
});

test("a sender without a side leaves the choice, and nothing is saved until it is made", async () => {
  const library = await libraryOf();
  const sent = throughCode({ ...game, userColor: "none" });
  expect((await receiveGame(library, sent)).outcome).toBe("needsSide");
  expect(await library.load(game.id)).toBeNull();
  await receiveGame(library, sent, "white");
  expect((await library.load(game.id))?.userColor).toBe("white");
  expect((await receiveGame(library, sent)).outcome).toBe("known");
});

test("a correction replaces the moves and their analysis, but not whose game it is", async () => {
  const library = await libraryOf(analysed(game));
  const sent = throughCode(corrected(game, 2, "b1c3"));
  expect((await receiveGame(library, sent)).outcome).toBe("updated");
  const held = await library.load(game.id);
  expect(sansOf(held)).toBe("e4 c5 Nc3");
  expect(held).toMatchObject({
    revision: 1,
    userColor: "white",
    importedFrom: "local",
    analysisStatus: "none",
  });
});

test("a correction of the result alone keeps the analysis", async () => {
  const library = await libraryOf(analysed(game));
  const drawn = withEnding(game, { result: "½-½", termination: "agreement" });
  await receiveGame(library, throughCode(amended(game, drawn)!));
  expect(await library.load(game.id)).toMatchObject({
    result: "½-½",
    analysisStatus: "done",
    moves: analysed(game).moves,
  });
});

test("the game on the clock is never replaced", async () => {
  const library = await libraryOf(reopened(game));
  const sent = throughCode({ ...game, revision: 5 });
  expect((await receiveGame(library, sent)).outcome).toBe("onClock");
  expect((await library.load(game.id))?.status).toBe("paused");
});
