import { expect, test } from "./support/fixtures";

test("About warns of the paper scoresheet, and leads to the engine's licence and source", async ({
  phone,
}) => {
  await phone.tap("home-menu", "menu-settings", "settings-about");
  await expect(phone.id("about-paper")).toContainText(
    "Official competitions still need a paper scoresheet.",
  );
  await expect(phone.id("about-version")).toHaveText(/^Version \d+\.\d+\.\d+$/);

  await phone.tap("about-licences");
  await phone.id("licence-row").filter({ hasText: "Stockfish" }).tap();
  await expect(phone.id("licence-text")).toContainText(
    "GNU GENERAL PUBLIC LICENSE Version 3",
  );
  await phone.page.evaluate(
    "window.open = (url) => void (window.linked = url); 0",
  );
  await phone.tap("licence-source");
  expect(await phone.page.evaluate("window.linked")).toBe(
    "https://github.com/nmrugg/stockfish.js",
  );
  await phone.tap("licence-close");
  await expect(phone.id("licence-text")).toHaveCount(0);
});
