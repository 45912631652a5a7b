import { createLibrary } from "../../../src/core/library/library";
import { reopened } from "../../../src/core/scoresheet/amend";
import {
  countFinishedGames,
  listPastGames,
  loadGame,
} from "../../../src/core/storage/gameReads";
import { migrate, MIGRATIONS } from "../../../src/core/storage/migrations";
import { listOpponents } from "../../../src/core/storage/opponents";
import { finishedGame, Sitting } from "../../support/games";
import { memoryDatabase } from "../../support/memoryDatabase";

async function emptyLibrary() {
  const database = await memoryDatabase();
  return createLibrary(database, { onChange() {}, onSaveFailing() {} });
}

test("a finished game reads back whole, with its text kept as text", async () => {
  const library = await emptyLibrary();
  const game = finishedGame("e4 c5 Nf3", {
    blackName: "Robert'); DROP TABLE games;--",
  });
  await library.save(game);
  const { ecoCode, openingName } = game;
  expect({ ...(await library.load(game.id)), ecoCode, openingName }).toEqual(
    game,
  );
});

test("case, accents and stray spaces make no second opponent", async () => {
  const library = await emptyLibrary();
  for (const blackName of [
    "Zoé D’Arc",
    "  zoe   d'arc ",
    "ZOE\u0301\u00a0D'ARC",
    "Zoran",
    "",
  ]) {
    await library.save(finishedGame("e4", { blackName, whiteName: "Me" }));
  }
  const names = (await listOpponents(library.database)).map(({ name }) => name);
  expect(names.sort()).toEqual(["Zoran", "Zoé D’Arc"]);
  const [linked] = await library.database.query(
    "SELECT count(*) AS games FROM games JOIN opponents ON opponents.id = opponentId WHERE name LIKE 'Zoé%'",
  );
  expect(linked).toEqual({ games: 3 });
});

test("a game counts once, however often it ends, and deleting it gives nothing back", async () => {
  const library = await emptyLibrary();
  const game = finishedGame("f3 e5 g4 Qh4#");
  for (const state of [game, reopened(game), game]) await library.save(state);
  await library.remove(game.id);
  expect(await countFinishedGames(library.database)).toBe(1);
  expect(await library.database.query("SELECT * FROM moves")).toEqual([]);
});

test("abandoned games are listed but not counted, and a club member's games are neither", async () => {
  const library = await emptyLibrary();
  const { game: abandoned } = new Sitting()
    .play("d4")
    .send({ type: "abandon" });
  await library.save(abandoned);
  await library.save({ ...finishedGame("e4"), importedFrom: "club" });
  expect(await countFinishedGames(library.database)).toBe(0);
  expect(
    (await listPastGames(library.database, 10)).map(({ id }) => id),
  ).toEqual([abandoned.id]);
});

test("games are listed newest first", async () => {
  const library = await emptyLibrary();
  for (const createdAt of [2, 3, 1]) {
    await library.save(finishedGame("e4", { createdAt }));
  }
  expect(
    (await listPastGames(library.database, 2)).map((game) => game.createdAt),
  ).toEqual([3, 2]);
});

test("a later migration keeps the games, a failed one changes nothing, and a newer database is refused", async () => {
  const { database, save } = await emptyLibrary();
  const game = finishedGame("e4 e5");
  await save(game);
  const added = "ALTER TABLE games ADD COLUMN note TEXT";
  await expect(
    migrate(database, [...MIGRATIONS, [added, "NOT SQL"]]),
  ).rejects.toBeDefined();
  await migrate(database, [...MIGRATIONS, [added]]);
  expect((await loadGame(database, game.id))?.moves).toEqual(game.moves);
  await expect(migrate(database)).rejects.toMatchObject({ reason: "newerApp" });
});
