import { BARE_BLACK_KING } from "../support/lines";
import { expect, test } from "./support/fixtures";

test("1: a fresh install shows an empty list and 20 free games", async ({
  phone,
}) => {
  await expect(phone.id("home-empty")).toContainText(
    "No games yet — start your first one",
  );
  await expect(phone.id("game-row")).toHaveCount(0);
  await expect(phone.id("home-free-games")).toHaveText("20 free games left");
});

test("2: in 3+2, a press after 5 s shows 2:57 and runs Black's clock", async ({
  phone,
}) => {
  await phone.startGame();
  await phone.wait(5000);
  await phone.tap("clock-white");
  await expect(phone.id("time-white")).toHaveText("2:57");
  await phone.wait(2000);
  await expect(phone.id("time-black")).toHaveText("2:58");
  await expect(phone.id("time-white")).toHaveText("2:57");
});

test("3: the king's knight lights two squares and is written Nf3, or Cf3 in French", async ({
  phone,
}) => {
  await phone.startGame();
  await phone.tap("clock-white", "square-white-g1");
  await expect(phone.id("target")).toHaveCount(2);
  await phone.tap("square-white-f3");
  await expect(phone.id("moves-white")).toHaveText("1. Nf3");

  await phone.tap("game-home", "confirm", "home-menu", "menu-settings");
  await phone.tap(
    "settings-notation",
    "settings-notation-fr",
    "back",
    "home-resume",
  );
  await expect(phone.id("moves-white")).toHaveText("1. Cf3");
});

test("4: White's flag against a bare king is a draw", async ({ phone }) => {
  await phone.startGame({ control: "preset-1+0" });
  await phone.play(BARE_BLACK_KING);
  await phone.wait(60_000);
  await expect(phone.id("end-result")).toHaveText("½-½");
  await expect(phone.id("end-cause")).toContainText("time ran out");
});

test("5: on a tablet, a pause freezes both clocks and a minute is added to Black", async ({
  phone,
}) => {
  await phone.page.setViewportSize({ width: 820, height: 1180 });
  await phone.startGame({ control: "preset-10+0" });
  await phone.wait(4000);
  await phone.tap("game-pause");
  await phone.wait(30_000);
  await phone.act("black", "add-minute-black");
  await expect(phone.id("time-black")).toHaveText("11:00");
  await expect(phone.id("time-white")).toHaveText("9:56");
  await phone.tap("game-resume");
  await phone.wait(1000);
  await expect(phone.id("time-white")).toHaveText("9:55");
});

test("8: the exported file has a clock comment for each move", async ({
  phone,
}) => {
  await phone.startGame({ white: "Zoé", black: 'Max "the Axe"' });
  await phone.play("f3 e5 g4 Qh4#", (index) => 3000 * (index + 1));
  const file = await phone.download("end-export");
  expect(file.name).toMatch(/^[\d-]+_zoe_max-the-axe\.pgn$/);
  expect(file.text).toContain(
    '[White "Zoé"]\n[Black "Max \\"the Axe\\""]\n[Result "0-1"]',
  );
  expect(file.text.replace(/\n/g, " ")).toContain(
    "1. f3 { [%clk 0:02:59] } 1... e5 { [%clk 0:02:56] } 2. g4 { [%clk 0:02:52] } 2... Qh4# { [%clk 0:02:46] } 0-1",
  );
});
