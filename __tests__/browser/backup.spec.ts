import { manyGames } from "../support/library";
import { season } from "../support/season";
import { chooseFile } from "./support/files";
import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/Phone";
import { seedGames } from "./support/seed";

const toBackup = (phone: Phone) =>
  phone.tap("home-menu", "menu-settings", "settings-backup");

const restore = (phone: Phone, text: string) =>
  chooseFile(phone, "backup-restore", Buffer.from(text));

async function statisticsOf(phone: Phone) {
  await phone.tap("home-menu", "menu-statistics");
  await phone.id("ratings-card").waitFor();
  await expect(phone.id("stats-opponent").first()).toBeVisible();
  const text = await phone.id("statistics-screen").innerText();
  await phone.tap("back");
  return text;
}

test("a backup gives a new device the same statistics, and restoring again changes nothing", async ({
  phone,
  otherPhone,
}) => {
  await seedGames(phone.page, season(Date.now()));
  const statistics = await statisticsOf(phone);
  await toBackup(phone);
  await expect(phone.id("backup-date")).toHaveText("No backup yet");
  const file = await phone.download("backup-save");
  expect(file.name).toMatch(/^chess-clock-backup-[\d-]+\.json$/);
  await expect(phone.id("backup-date")).toContainText("Last backup");

  const other = await otherPhone();
  for (const report of ["14 games added 3 opponents added", /Nothing to add/]) {
    await toBackup(other);
    await restore(other, file.text);
    await expect(other.id("backup-outcome")).toHaveText(report);
    await expect(other.id("backup-date")).toHaveText("No backup yet");
    await other.tap("back", "back");
    await expect(other.id("home-free-games")).toHaveText("7 free games left");
    expect(await statisticsOf(other)).toBe(statistics);
  }
});

test("a game in progress moves to a free clock, and waits for a taken one", async ({
  phone,
  otherPhone,
}) => {
  await phone.startGame();
  await phone.play("e4", () => 5000);
  await phone.tap("game-home", "confirm");
  await toBackup(phone);
  const file = await phone.download("backup-save");

  const free = await otherPhone();
  await toBackup(free);
  await restore(free, file.text);
  await expect(free.id("backup-outcome")).toHaveText("1 game added");
  await free.tap("back", "back", "home-resume");
  await expect(free.id("time-white")).toHaveText("2:57");
  await expect(free.id("moves-white")).toHaveText("1. e4");

  const taken = await otherPhone();
  await taken.startGame();
  await taken.play("d4");
  await taken.tap("game-home", "confirm");
  await toBackup(taken);
  await restore(taken, file.text);
  await expect(taken.id("backup-outcome")).toContainText("1 game was left out");
  await taken.page.reload();
  await expect(taken.id("moves-white")).toHaveText("1. d4");
});

test("a bad file names its cause, and no file grants Premium or free games", async ({
  phone,
  otherPhone,
}) => {
  await seedGames(phone.page, manyGames(21));
  await toBackup(phone);
  const { text } = await phone.download("backup-save");

  const other = await otherPhone();
  await toBackup(other);
  for (const [file, cause] of [
    [text.slice(0, text.length / 2), "cut short"],
    ["1. e4 e5 *", "not a backup"],
    [text.replace('"version":1', '"version":2'), "newer version"],
    [text.replace('"1-0"', '"0-1"'), "damaged"],
  ] as const) {
    await restore(other, file);
    await expect(other.id("backup-outcome")).toContainText(cause);
  }
  const subscription = { premium: true, expiresAt: null };
  const claims = { ...subscription, subscription, finishedGames: 0 };
  await restore(other, JSON.stringify({ ...JSON.parse(text), ...claims }));
  await expect(other.id("backup-outcome")).toContainText("21 games added");
  await other.tap("back", "back", "home-menu", "menu-statistics");
  await expect(other.id("paywall")).toBeVisible();
});

test("a failed backup says so and keeps the date", async ({ phone }) => {
  await phone.page.evaluate(
    "URL.createObjectURL = () => { throw new Error('No room') }; 0",
  );
  await toBackup(phone);
  await phone.tap("backup-save");
  await expect(phone.id("backup-outcome")).toContainText("could not be saved");
  await expect(phone.id("backup-date")).toHaveText("No backup yet");
});
