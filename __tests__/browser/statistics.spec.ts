import { finishedGame } from "../support/games";
import { season } from "../support/season";
import { expect, test } from "./support/fixtures";
import { seedGames } from "./support/seed";

const TILES = ["results", "form", "months", "openings", "phases", "opponents"];

test("each tile starts empty, and a game played as Black fills them", async ({
  phone,
}) => {
  await phone.tap("home-menu", "menu-statistics");
  for (const tile of TILES) {
    await expect(phone.id(`stats-${tile}-empty`)).toBeVisible();
  }

  await phone.tap("back");
  await phone.startGame({ taps: ["mine-black"] });
  await phone.play("f3 e5 g4 Qh4#", (index) => 1000 * (index + 1));
  await phone.tap("end-home", "home-menu", "menu-statistics");
  await expect(phone.id("stats-black")).toContainText(
    "1 win · 0 draws · 0 losses",
  );
  await expect(phone.id("stats-white")).toHaveText("No games as White");
  await expect(phone.id("stats-opening-other")).toContainText(
    "Barnes Opening, as Black",
  );
  await expect(phone.id("stats-phase-opening")).toContainText("3 s a move");
});

test("a fixed season shows the figures worked out for it", async ({
  phone,
}) => {
  await seedGames(phone.page, season(Date.now()));
  await phone.tap("home-menu", "menu-statistics");
  const figures = {
    total: "Overall 63% 6 wins · 3 draws · 3 losses",
    white: "As White 79% 5 wins · 1 draw · 1 loss",
    black: "As Black 40% 1 win · 2 draws · 2 losses",
    "form-marks": "1 ½ ½ 0 1 1 0 1 ½ 1",
    "opening-strong": "Sicilian Defense, as White 70% 3 wins · 1 draw · 1 loss",
    "opening-weak": "French Defense, as Black 17% 0 wins · 1 draw · 2 losses",
    "phase-opening":
      "Opening 3.4 s a move 38% of your time · 21 moves, 0 in time trouble",
    "phase-middlegame":
      "Middlegame 1:20 a move 42% of your time · 1 move, 0 in time trouble",
    "phase-endgame":
      "Endgame 10 s a move 21% of your time · 4 moves, 3 in time trouble",
  };
  for (const [id, text] of Object.entries(figures)) {
    await expect(phone.id(`stats-${id}`)).toHaveText(text, {
      useInnerText: true,
    });
  }
  await expect(phone.id("stats-form")).toContainText("6½ / 10");
  await expect(phone.id("stats-opponent")).toHaveText([/^Ana50%/, /^Ben50%/]);

  await phone.tap("stats-period-12");
  await expect(phone.id("stats-results")).toContainText("10 games");
  await phone.tap("stats-period-3");
  await expect(phone.id("stats-total")).toContainText("75%");
  await phone.tap("stats-opponent");
  await expect(phone.id("head-to-head-screen")).toContainText(
    "You against Ana",
  );
  await expect(phone.id("stats-form-marks")).toHaveText("10½");
  await expect(phone.id("game-row")).toHaveText([/^½-½/, /^0-1/, /^1-0/]);
});

test("long lists and earlier months open on request", async ({ phone }) => {
  const games = Array.from({ length: 15 }, (_, index) =>
    finishedGame("e4", {
      createdAt: new Date(2024, index, 15).getTime(),
      blackName: `Player ${index % 5}`,
    }),
  );
  await seedGames(phone.page, games);
  await phone.tap("home-menu", "menu-statistics");
  await expect(phone.id("stats-months")).toContainText("Mar 2024 – Mar 2025");
  await phone.tap("stats-months-earlier");
  await expect(phone.id("stats-chart")).toHaveAccessibleName(
    /^January 2024: 100%, 1\swin .* February 2024: 100%[^.]*$/,
  );
  await expect(phone.id("stats-months-earlier")).toBeDisabled();

  await expect(phone.id("stats-opponent")).toHaveCount(4);
  await phone.tap("stats-opponents-more");
  await expect(phone.id("stats-opponent")).toHaveCount(5);
});
