import { FOOLS_MATE, SHUFFLE } from "../support/lines";
import { expect, test } from "./support/fixtures";

test("a draw offer appears on the other half, lapses at their press, and can be accepted", async ({
  phone,
}) => {
  await phone.startGame();
  await phone.act("white", "game-offer-draw");
  await phone.play("e4");
  await expect(
    phone.id("half-black").getByTestId("game-accept-draw"),
  ).toBeVisible();
  await phone.play("e5");
  await expect(phone.id("game-accept-draw")).toHaveCount(0);
  await phone.act("black", "game-offer-draw", "game-accept-draw");
  await expect(phone.id("end-cause")).toHaveText("Draw by agreement");
});

test("a repetition is claimed, not imposed", async ({ phone }) => {
  await phone.startGame();
  await phone.play(`${SHUFFLE} ${SHUFFLE}`);
  await phone.tap("game-claim-white");
  await expect(phone.id("end-cause")).toHaveText("Draw by repetition");
});

test("resigning asks first, in the player's own half", async ({ phone }) => {
  await phone.startGame();
  await phone.act("black", "game-resign");
  await phone.id("half-black").getByTestId("cancel").tap();
  await phone.play("e4");
  await phone.resign("black");
  await expect(phone.id("end-result")).toHaveText("1-0");
});

test("a flag with moves unrecorded shows the loss, and one tap makes it a draw", async ({
  phone,
}) => {
  await phone.startGame({ control: "preset-1+0" });
  for (const side of ["white", "black"]) await phone.press(side);
  await phone.wait(60_000);
  await expect(phone.id("end-result")).toHaveText("0-1");
  await expect(phone.id("end-could-not-mate")).toHaveText(
    "Draw: Black could not mate",
  );
  await phone.tap("end-could-not-mate");
  await expect(phone.id("end-result")).toHaveText("½-½");
  await phone.tap("end-home");
  await expect(phone.id("game-row")).toContainText("Incomplete record");
});

test("an ending is taken back, and the game still counts once", async ({
  phone,
}) => {
  await phone.startGame();
  await phone.play(FOOLS_MATE);
  await phone.tap("end-take-back");
  await expect(phone.id("prompt-black")).toHaveText("2. Black?");
  await phone.enter("black", "d8g5");
  await phone.tap("game-resume");
  await phone.resign("black");
  await phone.tap("end-home");
  await expect(phone.id("game-row")).toHaveText(/^1-0/);
  await expect(phone.id("home-free-games")).toHaveText("19 free games left");
});

test("a correction after the game that changes the ending asks for the new result", async ({
  phone,
}) => {
  await phone.startGame();
  await phone.play(FOOLS_MATE);
  await phone.tap("end-edit", "sheet-move-3");
  await phone.enter("sheet", "h2h3");
  await phone.tap(
    "back",
    "cancel",
    "sheet-done",
    "result-1-0",
    "cause-resign",
    "confirm",
  );
  await expect(phone.id("end-cause")).toHaveText("White wins by resignation");
  expect((await phone.download("end-export")).text).toContain("2. h3");
});

test("a rematch swaps colours, while each player keeps their seat", async ({
  phone,
}) => {
  await phone.startGame({ white: "Ada", black: "Ben", control: "preset-5+3" });
  await phone.resign("black");
  await phone.tap("end-rematch");
  await expect(phone.id("clock-black")).toContainText("Ada");
  await expect(phone.id("time-white")).toHaveText("5:00");
  expect((await phone.pointOf("clock-black")).y).toBeGreaterThan(320);
});

test("starting another game asks first; the old one is abandoned, uncounted, and never flags", async ({
  phone,
}) => {
  await phone.startGame({ control: "preset-1+0" });
  await phone.tap(
    "game-home",
    "confirm",
    "home-new-game",
    "preset-10+0",
    "setup-start",
    "confirm",
  );
  await phone.id("clock-white").waitFor();
  await phone.wait(61_000);
  await expect(phone.id("time-white")).toHaveText("8:59");
  await phone.act("white", "game-abandon", "confirm");
  await expect(phone.id("game-row")).toHaveText([
    /10\+0 · Abandoned/,
    /1\+0 · Abandoned/,
  ]);
  await expect(phone.id("home-free-games")).toHaveText("20 free games left");
});

test("deleting a game asks first, and gives no free game back", async ({
  phone,
}) => {
  await phone.startGame();
  await phone.resign("white");
  await phone.tap(
    "end-home",
    "game-delete",
    "cancel",
    "game-delete",
    "confirm",
  );
  await expect(phone.id("home-empty")).toBeVisible();
  await expect(phone.id("home-free-games")).toHaveText("19 free games left");
});
