import { manyGames } from "../support/library";
import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/Phone";
import { seedGames } from "./support/seed";

const openList = (phone: Phone) => phone.tap("home-menu", "menu-repertoire");

const expectOn = (phone: Phone, square: string, piece: RegExp) =>
  expect(phone.id(`square-lesson-${square}`)).toHaveAttribute(
    "aria-label",
    piece,
  );

test("12: the menu has no Repertoire entry during a game", async ({
  phone,
}) => {
  async function expectNoEntry() {
    await phone.tap("home-menu");
    await expect(phone.id("menu-statistics")).toBeVisible();
    await expect(phone.id("menu-repertoire")).toHaveCount(0);
  }
  await phone.startGame();
  await phone.play("e4 e5");
  await phone.tap("game-home", "confirm");
  await expectNoEntry();

  // The app comes back on the interrupted game.
  await phone.page.reload();
  await phone.tap("game-home", "confirm");
  await expectNoEntry();
});

test("the Repertoire entry returns once the game is over", async ({
  phone,
}) => {
  await phone.startGame();
  await phone.play("e4 e5");
  await phone.resign("black");
  await phone.tap("end-home");
  await openList(phone);
  await expect(phone.page.getByTestId(/^lesson-row-/)).toHaveCount(20);
});

test("a lesson is read through, its exercise failed and then passed, and the progress kept", async ({
  phone,
}) => {
  await openList(phone);
  await expect(phone.id("repertoire-progress")).toContainText("0 of 20");
  await phone.tap("lesson-row-1");
  await expect(phone.id("lesson-heading")).toHaveText("1. e4 e5");
  await expect(phone.id("lesson-previous")).toBeDisabled();
  await expectOn(phone, "e5", /black pawn/i);

  await phone.tap("lesson-next", "lesson-next");
  await expect(phone.id("lesson-heading")).toHaveText("3. Fc4 Fc5");
  await expect(phone.id("lesson-text")).toContainText("Le fou c4 regarde f7");
  await expectOn(phone, "c5", /black bishop/i);
  await expect(phone.id("board-arrows").locator("polygon")).toHaveCount(2);
  await phone.tap("lesson-previous");
  await expectOn(phone, "f1", /white bishop/i);

  await phone.tap(...Array<string>(9).fill("lesson-next"));
  await expect(phone.id("lesson-heading")).toHaveText("White’s plan");
  await phone.tap("lesson-next");
  await expect(phone.id("lesson-heading")).toHaveText("Black’s plan");
  await phone.tap("lesson-next", "lesson-next");
  await expect(phone.id("lesson-heading")).toHaveText("Le mat de Légal");
  await expect(phone.id("trap-moves")).toHaveText("5. h3 Fh5?");
  await phone.tap("lesson-next", "lesson-next");
  await expectOn(phone, "e7", /black king.*check/i);
  await expectOn(phone, "d5", /white knight/i);

  await phone.tap("lesson-next");
  await expect(phone.id("exercise-verdict")).toHaveText(
    "Play White’s best move",
  );
  await phone.enter("lesson", "a2a3");
  await expect(phone.id("exercise-verdict")).toHaveText("Not this one");
  await expect(phone.id("lesson-text")).toContainText("Un seul défenseur");
  await phone.tap("exercise-retry");
  await expectOn(phone, "a2", /white pawn/i);
  await phone.enter("lesson", "d4d5");
  await expect(phone.id("exercise-verdict")).toHaveText("Correct!");
  await expect(phone.id("lesson-text")).toContainText("8.d5 chasse");

  await phone.tap("exercise-done");
  await expect(phone.id("lesson-row-1")).toContainText("Completed");
  await phone.page.reload();
  await openList(phone);
  await expect(phone.id("repertoire-progress")).toContainText("1 of 20");
  await phone.tap("lesson-row-1", "lesson-next", "back");
  await expect(phone.id("lesson-row-1")).toContainText("Completed");
});

test("seeing the solution leaves a lesson started, on a board turned for Black", async ({
  phone,
}) => {
  await openList(phone);
  await phone.tap("lesson-row-16", "lesson-exercise");
  const [near, far] = [
    await phone.pointOf("square-lesson-e8"),
    await phone.pointOf("square-lesson-e1"),
  ];
  expect(near.y).toBeGreaterThan(far.y);

  await phone.enter("lesson", "d7d6");
  await phone.tap("exercise-solution");
  await expectOn(phone, "d5", /black pawn/i);
  await expect(phone.id("lesson-text")).toContainText("fait une fourchette");
  await phone.tap("back");
  await expect(phone.id("lesson-row-16")).toContainText("Started");
  await expect(phone.id("repertoire-progress")).toContainText("0 of 20");
});

test("lessons are tagged as French only in English", async ({ phone }) => {
  await openList(phone);
  await expect(phone.id("french-only")).toHaveText(
    Array<string>(20).fill("French only"),
  );
});

test.describe("in French", () => {
  test.use({ locale: "fr-FR" });
  test("lessons carry no tag", async ({ phone }) => {
    await openList(phone);
    await expect(phone.id("lesson-row-1")).toContainText("Avec les Blancs");
    await expect(phone.id("french-only")).toHaveCount(0);
  });
});

test("lessons are open after 20 finished games and behind the paywall after 21", async ({
  phone,
}) => {
  const games = manyGames(21);
  await seedGames(phone.page, games.slice(0, 20));
  await openList(phone);
  await expect(phone.id("lesson-row-1")).toBeVisible();

  await seedGames(phone.page, games.slice(20));
  await openList(phone);
  await expect(phone.id("paywall")).toBeVisible();
  await expect(phone.id("lesson-row-1")).toHaveCount(0);
});
