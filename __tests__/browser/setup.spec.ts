import { expect, test } from "./support/fixtures";

test("a repeat game is two taps from Home, even after a restart", async ({
  phone,
}) => {
  await phone.startGame({
    control: "preset-custom",
    black: "Zoé",
    fill: { "custom-minutes": "7", "custom-seconds": "30" },
  });
  await phone.resign("white");
  await phone.page.reload();
  await phone.tap("home-new-game", "setup-start");
  await expect(phone.id("time-black")).toHaveText("7:30");
  await expect(phone.id("clock-black")).toContainText("Zoé");
});

test("past opponents are offered as the name is typed, and my name takes my side", async ({
  phone,
}) => {
  await phone.startGame({ black: "  Zoé   Martin " });
  await phone.resign("black");
  await phone.tap("end-home", "home-menu", "menu-settings");
  await phone.id("settings-my-name").fill("Ada");
  await phone.tap("back", "home-new-game");
  await phone.id("name-black").fill("ZOE");
  await phone.tap("opponent-suggestion", "mine-black");
  await expect(phone.id("name-white")).toHaveValue("Zoé Martin");
  await expect(phone.id("name-black")).toHaveValue("Ada");
});

test("a bad value gets a message at its field and starts nothing", async ({
  phone,
}) => {
  await phone.tap("home-new-game", "preset-custom");
  await phone.id("custom-minutes").fill("0");
  await expect(phone.id("custom-minutes-error")).toHaveText(
    "Give some time, or an increment.",
  );
  await phone.id("custom-increment").fill("61");
  await phone.tap("setup-start");
  await expect(phone.id("custom-increment-error")).toHaveText(
    "Enter a whole number from 0 to 60.",
  );
  await phone.id("custom-increment").fill("5");
  await expect(phone.id("setup-summary")).toHaveText(
    "5 s each, plus 5 s a move.",
  );
});

test("a control is saved, edited and deleted, and a finished game keeps its own", async ({
  phone,
}) => {
  await phone.tap(
    "home-new-game",
    "preset-custom",
    "custom-more",
    "custom-kind-bronstein",
    "custom-odds-toggle",
  );
  await phone.id("custom-increment").fill("3");
  await phone.id("custom-black-minutes").fill("2");
  await phone.id("custom-name").fill("Odds");
  await phone.tap("custom-save");
  await expect(phone.id("custom-delete")).toBeVisible();
  await phone.tap("setup-start");
  await expect(phone.id("time-black")).toHaveText("2:00");
  await phone.resign("black");

  await phone.tap("end-home", "home-new-game");
  await phone.id("custom-name").fill("Lesson");
  await phone.id("custom-minutes").fill("15");
  await phone.tap("custom-save", "preset-1+0", "saved-control");
  await expect(phone.id("saved-control")).toHaveText("Lesson");
  await expect(phone.id("setup-summary")).toContainText(
    "15 min for White and 2 min for Black",
  );
  await phone.tap("custom-delete", "confirm");
  await expect(phone.id("saved-control")).toHaveCount(0);
  await phone.tap("back");
  await expect(phone.id("game-row")).toContainText("Odds");
});

test("the interface changes language at once, and keeps it", async ({
  phone,
}) => {
  await phone.tap(
    "home-menu",
    "menu-settings",
    "settings-language",
    "settings-language-it",
  );
  await expect(phone.id("settings-notation")).toContainText(
    "Lingua della notazione",
  );
  await phone.page.reload();
  await expect(phone.id("home-free-games")).toHaveText(
    "20 partite gratuite rimaste",
  );
});
