import { expect, test } from "./support/fixtures";

test("a killed game comes back paused, with every press and move", async ({
  phone,
}) => {
  await phone.startGame();
  await phone.play("e4 e5", () => 5000);
  await phone.press("white");
  await phone.wait(20_000);
  await expect(phone.id("time-black")).toHaveText("2:37");
  await phone.page.waitForTimeout(1000);
  await phone.page.reload();

  await expect(phone.id("game-resume")).toBeVisible();
  await phone.wait(60_000);
  await expect(phone.id("time-black")).toHaveText("2:37");
  await expect(phone.id("time-white")).toHaveText("2:59");
  await expect(phone.id("moves-white")).toHaveText("1. e41… e5");
  await expect(phone.id("prompt-white")).toHaveText("2. White?");
  await phone.tap("game-resume");
  await phone.wait(1000);
  await expect(phone.id("time-black")).toHaveText("2:36");
});

test("leaving the app pauses, and resuming takes a tap", async ({ phone }) => {
  const become = (state) =>
    phone.page
      .evaluate(`Object.defineProperty(document, "visibilityState", { value: "${state}", configurable: true });
      document.dispatchEvent(new Event("visibilitychange"))`);
  await phone.startGame();
  await phone.wait(2000);
  await become("hidden");
  await phone.wait(600_000);
  await become("visible");
  await expect(phone.id("game-resume")).toBeVisible();
  await expect(phone.id("time-white")).toHaveText("2:58");
});

test("a second tab says so, harms nothing, and opens once the first has closed", async ({
  phone,
  context,
}) => {
  await phone.startGame();
  await phone.play("e4");
  const second = await context.newPage();
  await second.goto("/");
  await expect(second.getByTestId("start-failed")).toContainText(
    "open in another tab",
  );
  await phone.page.close();
  await second.getByRole("button", { name: "Retry" }).tap();
  await expect(second.getByTestId("moves-white")).toHaveText("1. e4");
});
