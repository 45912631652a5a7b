import { BEFORE_PROMOTION } from "../support/lines";
import { expect, test } from "./support/fixtures";

test("each half takes its own player's move, by taps, near misses or a drag", async ({
  phone,
}) => {
  await phone.startGame();
  await phone.press("white");
  await phone.touch("square-black-e2");
  await expect(phone.id("target")).toHaveCount(0);
  await phone.touch("square-white-g1");
  await phone.touch(await phone.pointOf("square-white-f3", -0.25, 0.5));

  await phone.press("black");
  await phone.finger(1, await phone.pointOf("square-black-b8"));
  await phone.finger(1, await phone.pointOf("square-black-c6"));
  await expect(phone.id("dragged-piece")).toBeVisible();
  await phone.lift(1);
  await expect(phone.id("moves-white")).toHaveText("1. Nf31… Nc6");
  await expect(phone.id("dragged-piece")).toHaveCount(0);
});

test("a check is marked, and the king castles onto its rook", async ({
  phone,
}) => {
  await phone.startGame();
  await phone.play("e4 d5 Bb5+");
  const mark = phone.id("half-black").getByTestId("check");
  await expect(mark).toBeVisible();
  expect(await mark.boundingBox()).toEqual(
    await phone.id("square-black-e8").boundingBox(),
  );
  await expect(phone.id("half-black").getByTestId("last-move")).toHaveCount(2);
  await phone.play("c6 Nf3 a6");
  await phone.enter("white", "e1h1");
  await expect(phone.id("moves-white")).toContainText("4. O-O");
});

test("the promotion picker stays through the opponent's press, and no move exists until it is used", async ({
  phone,
}) => {
  await phone.startGame();
  await phone.play(BEFORE_PROMOTION);
  await phone.press("white");
  await phone.enter("white", "b7a8");
  await phone.press("black");
  await expect(phone.id("behind-white")).toHaveText("2 to record");
  await expect(phone.id("half-white").getByTestId("promote-n")).toBeVisible();
  await phone.touch("promote-n");
  await expect(phone.id("moves-black")).toContainText("5. bxa8=N");
});

test("recording first keeps the clock running and asks for the press", async ({
  phone,
}) => {
  await phone.startGame();
  await phone.record("e4");
  await phone.wait(3000);
  await expect(phone.id("hint-white")).toHaveText("Press the clock");
  await expect(phone.id("time-white")).toHaveText("2:57");
});

test("two behind, both halves ask for the oldest move and either player enters it", async ({
  phone,
}) => {
  await phone.startGame();
  for (const side of ["white", "black", "white"]) await phone.press(side);
  for (const side of ["white", "black"]) {
    await expect(phone.id(`prompt-${side}`)).toHaveText("1. White?3 to record");
  }
  await phone.record("e4", "black");
  await phone.record("e5", "white");
  await expect(phone.id("prompt-white")).toHaveText("2. White?");
  await expect(phone.id("prompt-black")).toHaveText("");
});

test("a forgotten press is offered a way out, and a spare one has it in the bar", async ({
  phone,
}) => {
  await phone.startGame();
  await phone.record("e4");
  await phone.touch("square-black-e7");
  await phone.tap("game-offer-resync");
  await expect(phone.id("clock-black")).toHaveAttribute(
    "aria-selected",
    "true",
  );
  await phone.play("e5");

  await phone.press("white");
  await phone.act("white", "game-resync");
  await expect(phone.id("clock-white")).toHaveAttribute(
    "aria-selected",
    "true",
  );
  await expect(phone.id("prompt-white")).toHaveText("");
});

test("a wrong entry is corrected from the list, with a question before later moves go", async ({
  phone,
}) => {
  await phone.startGame();
  await phone.play("e4 e5 Bc4 Nc6");
  await phone.tap("last-move-black-2");
  await expect(phone.id("prompt-black")).toHaveText("Correct 1… e5");
  await phone.enter("black", "c7c5");
  await expect(phone.id("moves-white")).toHaveText("1. e41… c52. Bc42… Nc6");

  await phone.act("white", "game-all-moves", "game-move-1");
  await phone.enter("white", "d2d4");
  await expect(phone.id("half-white").getByRole("alert")).toContainText(
    "2 later moves",
  );
  await phone.tap("confirm");
  await expect(phone.id("moves-white")).toHaveText("1. d41… c5");
  await expect(phone.id("behind-black")).toHaveText("2 to record");
});

test("undo takes back the move and its press, then pauses", async ({
  phone,
}) => {
  await phone.startGame();
  await phone.play("e4 e5", () => 5000);
  await phone.wait(9000);
  await phone.act("black", "game-undo");
  await expect(phone.id("moves-white")).toHaveText("1. e4");
  await expect(phone.id("time-black")).toHaveText("2:55");
  await expect(phone.id("time-white")).toHaveText("2:57");
  await expect(phone.id("game-resume")).toBeVisible();
});

test("quick entry records a move that only one piece can make", async ({
  phone,
}) => {
  await phone.tap("home-menu", "menu-settings", "settings-quickEntry", "back");
  await phone.startGame();
  await phone.tap("clock-white", "square-white-f3", "square-white-e4");
  await expect(phone.id("moves-white")).toHaveText("1. e4");
});

test("Stop recording turns to the clock alone; the scoresheet is finished afterwards with its times", async ({
  phone,
}) => {
  await phone.startGame();
  await phone.play("e4", () => 5000);
  await phone.act("white", "game-stop-recording");
  await expect(phone.id("square-white-e2")).toHaveCount(0);
  for (const side of ["black", "white"]) {
    await phone.wait(7000);
    await phone.press(side);
  }
  await expect(phone.id("behind-white")).toHaveCount(0);
  await phone.resign("black");
  await phone.tap("end-finish-record");
  await phone.record("e5 Nf3", "sheet");
  await phone.tap("sheet-done");
  await expect(phone.id("end-finish-record")).toHaveCount(0);
  expect((await phone.download("end-export")).text).toContain(
    "1... e5 { [%clk 0:02:55] } 2. Nf3 { [%clk 0:02:52] }",
  );
});

test("a clock-only game is ended by hand and entered afterwards, with blank times", async ({
  phone,
}) => {
  await phone.startGame({ taps: ["mode-clock-only"] });
  await expect(phone.id("square-white-e2")).toHaveCount(0);
  for (const side of ["white", "black"]) await phone.press(side);
  await phone.act("black", "game-end", "result-½-½", "cause-agreement");
  await phone.tap("end-finish-record");
  await phone.record("d4 d5", "sheet");
  await phone.tap("sheet-done");
  expect((await phone.download("end-export")).text).toContain(
    "\n1. d4 d5 1/2-1/2\n",
  );
});

test("on a tablet the digits fill each half, and each player opens their own board", async ({
  phone,
}) => {
  await phone.page.setViewportSize({ width: 1180, height: 820 });
  await phone.startGame();
  expect((await phone.id("time-white").boundingBox()).height).toBeGreaterThan(
    250,
  );
  await phone.tap("clock-white", "game-board-white");
  await expect(phone.id("square-black-e2")).toHaveCount(0);
  await phone.record("e4");
  await expect(phone.id("moves-white")).toHaveText("1. e4");
});
