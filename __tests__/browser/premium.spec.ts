import { finishedGame } from "../support/games";
import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/Phone";
import { seedGames } from "./support/seed";
import { seedSubscription } from "./support/subscription";

const played = (phone: Phone, count: number) =>
  seedGames(
    phone.page,
    Array.from({ length: count }, (_, index) =>
      finishedGame("e4 c5", { createdAt: index }),
    ),
  );

test("9: after 21 finished games Statistics shows the paywall, while Review and export still work", async ({
  phone,
}) => {
  await played(phone, 20);
  await expect(phone.id("home-free-games")).toHaveText("0 free games left");
  await phone.tap("home-menu", "menu-statistics");
  await expect(phone.id("stats-results")).toContainText("20 games");

  await phone.tap("back");
  await phone.startGame();
  await phone.play("f3 e5 g4 Qh4#");
  await phone.tap("end-home", "home-menu", "menu-statistics");
  await expect(phone.id("paywall")).toContainText("your 20 free games");
  await expect(phone.id("statistics-screen")).toHaveCount(0);

  await phone.tap("back");
  await phone.id("game-row").filter({ hasText: "0-1" }).tap();
  await expect(phone.id("review-move-4")).toContainText("Qh4#");
  expect((await phone.download("review-export")).text).toContain("Qh4#");
  await expect(phone.id("paywall")).toBeVisible();
  await expect(phone.id("review-analyze")).toHaveCount(0);
});

test("deleting a game gives no free game back", async ({ phone }) => {
  await played(phone, 21);
  await phone.id("game-delete").first().tap();
  await phone.tap("confirm", "home-menu", "menu-statistics");
  await expect(phone.id("paywall")).toBeVisible();
});

test("a release build says that the store is unavailable, or that there is no connection, and grants nothing", async ({
  phone,
}) => {
  await played(phone, 21);
  await phone.tap("home-menu", "menu-statistics");
  for (const button of ["premium-subscribe", "premium-restore"]) {
    await phone.page.context().setOffline(true);
    await phone.tap(button);
    await expect(phone.id("premium-notice")).toHaveText("No connection");
    await phone.page.context().setOffline(false);
    await phone.tap("premium-retry");
    await expect(phone.id("premium-notice")).toHaveText(
      "The store is unavailable.",
    );
  }
  await expect(phone.id("premium-simulated")).toHaveCount(0);
  await phone.tap("back");
  await expect(phone.id("home-plan")).toContainText("Free plan");
});

test("a subscription holds while the store cannot be reached, until it expires", async ({
  phone,
}) => {
  const expiresAt = Date.now() + 3_600_000;
  await played(phone, 21);
  await seedSubscription(phone.page, { premium: true, expiresAt });
  await expect(phone.id("home-plan")).toContainText("Premium active");
  await phone.tap("home-menu", "menu-statistics");
  await expect(phone.id("stats-results")).toContainText("21 games");

  await phone.page.context().setOffline(true);
  await phone.page.evaluate(`Date.now = () => ${expiresAt}`);
  await expect(phone.id("paywall")).toBeVisible({ timeout: 40_000 });
});
