import { withoutLastMove } from "../../src/core/scoresheet/amend";
import type { Game } from "../../src/models/Game";
import { finishedGame, randomLine } from "../support/games";
import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/Phone";
import { seedGames } from "./support/seed";

const SCHOLARS_MATE = "e4 e5 Bc4 Nc6 Qh5 Nf6 Qxf7#";
const ANALYSIS = { timeout: 90_000 };

async function review(phone: Phone, game: Game) {
  await seedGames(phone.page, [game]);
  await phone.tap("game-row");
  await phone.id("review-screen").waitFor();
}

async function analyse(phone: Phone) {
  await phone.tap("review-analyze");
  await phone.id("review-accuracy-white").waitFor(ANALYSIS);
}

/** The page fetches its on-demand code once it is up, and is then as self-contained as a phone. */
async function goOffline({ page }: Phone) {
  await page.waitForFunction(`Array.from(document.querySelectorAll("link[rel=modulepreload]"))
    .every(({ href }) => performance.getEntriesByName(href).length > 0)
    && !document.querySelector("meta[name=lazy-chunk]")`);
  await page.context().setOffline(true);
}

const engines = ({ page }: Phone) =>
  page.workers().filter((worker) => worker.url().startsWith("blob:"));

const percentDone = async (phone: Phone) =>
  Number(/\d+/.exec(await phone.id("review-progress").innerText()));

test("6: a blunder is marked with the better move, and time trouble is counted, offline", async ({
  phone,
}) => {
  await goOffline(phone);
  await phone.startGame();
  // Black drops under a minute at move 2, then blunders after one second.
  const thinkMs = [1000, 1000, 1000, 130_000, 1000, 1000, 1000];
  await phone.play(SCHOLARS_MATE, (index) => thinkMs[index] ?? 0);
  await phone.tap("end-review");
  await expect(phone.id("review-move-6")).toHaveText("Nf60:54");
  await analyse(phone);

  await expect(phone.id("review-move-6")).toContainText("Nf6??");
  await expect(phone.id("review-move-7")).not.toContainText("?");
  await phone.tap("review-move-6");
  await expect(phone.id("review-comment")).toHaveText(
    /^Blunder\. Better was 3… (g6|Qe7|Qf6)$/,
  );
  await expect(phone.id("board-arrows")).toBeVisible();
  for (const [row, white, black] of [
    ["blunder", "0", "1"],
    ["troubleMoves", "0", "2"],
    ["troubleErrors", "0", "1"],
    ["quickErrors", "0", "1"],
  ] as const) {
    await expect(phone.id(`review-${row}-white`)).toHaveText(white);
    await expect(phone.id(`review-${row}-black`)).toHaveText(black);
  }
  await expect(phone.id("review-clock-note")).toContainText("under 1:00");
  await expect(phone.id("review-accuracy-white")).toHaveText(/^9\d%$/);
  await expect(phone.id("review-accuracy-black")).toHaveText(/^[67]\d%$/);
  await expect.poll(() => engines(phone)).toHaveLength(0);

  await phone.id("review-graph").tap({ position: { x: 2, y: 20 } });
  await expect(phone.id("review-current")).toHaveText("White – Black");
});

test("7: 1.e4 c5 is the Sicilian, on screen and in the export, offline", async ({
  phone,
}) => {
  await goOffline(phone);
  await phone.startGame();
  await phone.play("e4 c5");
  await phone.resign("white");
  await phone.tap("end-review");
  await expect(phone.id("review-opening")).toHaveText("B20 Sicilian Defense");
  const { text } = await phone.download("review-export");
  expect(text).toContain('[ECO "B20"]\n[Opening "Sicilian Defense"]');
});

test("a game is saved even when the catalogue never arrived", async ({
  phone,
}) => {
  await phone.page.route("**/catalogue-*.js", (route) => route.abort());
  await phone.page.reload();
  await phone.startGame();
  await phone.play("e4 c5");
  await phone.resign("white");
  await phone.tap("end-home", "game-row");
  await expect(phone.id("review-move-2")).toContainText("c5");
  await expect(phone.id("review-opening")).toHaveCount(0);
});

test("steps, jumps and plays through a game", async ({ phone }) => {
  await review(phone, finishedGame(SCHOLARS_MATE));
  const current = phone.id("review-current");
  await phone.tap("review-next", "review-next", "review-next");
  await expect(current).toHaveText("2. Bc4");
  await expect(phone.id("review-clock")).toHaveText("3:02 left");
  await expect(phone.id("square-review-c4")).toHaveAccessibleName(/bishop/);
  await phone.tap("review-previous");
  await expect(current).toHaveText("1… e5");
  await phone.tap("review-last");
  await expect(phone.id("review-comment")).toHaveText(
    "White wins by checkmate",
  );
  await phone.tap("review-first");
  await expect(phone.id("review-previous")).toBeDisabled();

  await phone.id("review-pace").tap({ position: { x: 2, y: 22 } });
  await expect(phone.id("review-pace-label")).toContainText("1 s");
  await phone.tap("review-move-4", "review-autoplay");
  await expect(current).toHaveText("4. Qxf7#");
  await expect(phone.id("review-autoplay")).toHaveAccessibleName(
    "Start autoplay",
  );
});

test("an analysis survives a cancel, leaving Review and a kill", async ({
  phone,
}) => {
  await review(phone, finishedGame(randomLine(60, 4)));
  const advancePast = async (percent: number) => {
    await phone.tap("review-analyze");
    await expect
      .poll(() => percentDone(phone), { ...ANALYSIS, intervals: [50] })
      .toBeGreaterThan(percent);
  };
  const expectResumable = async () => {
    await expect(phone.id("review-analyze")).toContainText("Resume");
    await expect.poll(() => engines(phone)).toHaveLength(0);
  };

  await advancePast(2);
  expect(engines(phone)).toHaveLength(1);
  await phone.tap("review-cancel");
  await expectResumable();

  await advancePast(4);
  await phone.tap("back", "game-row");
  await expectResumable();

  await advancePast(6);
  await phone.page.reload();
  await phone.tap("game-row");
  await expectResumable();
  await advancePast(8);
});

test("a failed analysis says why, and a retry completes it", async ({
  phone,
}) => {
  await review(phone, finishedGame(SCHOLARS_MATE));
  await phone.page.evaluate(`{
    const Whole = Blob;
    window.Blob = function (parts, options) {
      window.Blob = Whole;
      return new Whole(["delete self.WebAssembly;", ...parts], options);
    };
  }`);
  await phone.tap("review-analyze");
  await expect(phone.id("review-analysis-failed")).toContainText("WebAssembly");
  await expect(phone.id("review-analyze")).toContainText("Retry");
  await analyse(phone);
});

test("a correction renames the opening and clears the analysis", async ({
  phone,
}) => {
  await review(phone, finishedGame("e4 c5"));
  await analyse(phone);
  await phone.tap("review-last", "review-scoresheet", "sheet-move-2");
  await phone.enter("sheet", "e7e6");
  await phone.tap("sheet-done");
  await expect(phone.id("review-opening")).toHaveText("C00 French Defense");
  await expect(phone.id("review-current")).toHaveText("1… e6");
  await expect(phone.id("review-analyze")).toContainText("Analyze the game");
});

test("past the free games, only a new analysis is locked", async ({
  phone,
}) => {
  await review(phone, finishedGame("e4 c5"));
  await analyse(phone);
  await seedGames(
    phone.page,
    Array.from({ length: 20 }, () => finishedGame("d4 d5", { createdAt: 1 })),
  );
  await phone.id("game-row").first().tap();
  await expect(phone.id("review-accuracy-black")).toBeVisible();
  await expect(phone.id("paywall")).toHaveCount(0);
  await phone.tap("back");
  await phone.id("game-row").nth(1).tap();
  await expect(phone.id("paywall")).toBeVisible();
  await expect(phone.id("review-analyze")).toHaveCount(0);
  await phone.tap("review-move-2");
  await expect(phone.id("review-current")).toHaveText("1… d5");
  expect((await phone.download("review-export")).text).toContain("d5");
});

test("a clock-only game is entered from Review, then analysed without times", async ({
  phone,
}) => {
  await review(phone, finishedGame("", { mode: "clockOnly" }));
  await expect(phone.id("review-no-moves")).toBeVisible();
  await expect(phone.id("review-analyze")).toHaveCount(0);
  await phone.tap("review-scoresheet");
  await phone.record("e4", "sheet");
  await phone.tap("sheet-done");
  await analyse(phone);
  await expect(phone.id("review-move-1")).toHaveText("e4");
  await expect(phone.id("review-accuracy-black")).toHaveText("–");
  await expect(phone.id("review-clock-note")).toContainText("no clock times");
  await expect(phone.id("review-troubleMoves-white")).toHaveCount(0);
});

test("an incomplete record says so, and the opponent's code can be shown again", async ({
  phone,
}) => {
  const short = withoutLastMove(finishedGame("e4 c5 Nf3"));
  await review(phone, { ...short, recordIncomplete: true });
  await expect(phone.id("review-incomplete")).toBeVisible();
  await expect(phone.id("review-scoresheet")).toContainText("Finish");
  await phone.tap("review-code");
  await expect(phone.id("review-qr")).toBeVisible();
});

test("Analyze online waits for a connection, then opens the game", async ({
  phone,
}) => {
  await review(phone, finishedGame(SCHOLARS_MATE, { userColor: "black" }));
  await phone.page.evaluate(`{
    window.links = [];
    window.open = (url) => void links.push(url);
    navigator.share = async ({ url }) => void links.push(url);
  }`);
  const links = () => phone.page.evaluate("links");
  const link = expect.stringMatching(
    /\/e4_e5_Bc4_Nc6_Qh5_Nf6_Qxf7\?color=black$/,
  );

  await phone.page.context().setOffline(true);
  await phone.tap("review-online");
  await expect(phone.id("review-offline")).toHaveText("No connection");
  expect(await links()).toEqual([]);

  await phone.page.context().setOffline(false);
  await phone.tap("review-online", "review-share-link");
  await expect(phone.id("review-offline")).toHaveCount(0);
  await expect.poll(links).toEqual([link, link]);
});

test.describe("in French", () => {
  test.use({ locale: "fr-FR" });

  test("moves are written and spoken in French until the voice is turned off", async ({
    phone,
  }) => {
    await phone.page.addInitScript(`
      window.said = [];
      speechSynthesis.getVoices = () => [{ lang: "en-GB" }, { lang: "fr-FR" }];
      speechSynthesis.speak = ({ lang, text }) => said.push(lang + " " + text);`);
    await review(phone, finishedGame(SCHOLARS_MATE));
    await phone.tap("review-move-4", "review-last", "review-speech");
    await phone.tap("review-previous");
    await expect(phone.id("review-current")).toHaveText("3… Cf6");
    expect(await phone.page.evaluate("said")).toEqual([
      "fr-FR cavalier en c6",
      "fr-FR dame prend en f7, échec et mat",
    ]);
  });
});
