import { readFileSync } from "node:fs";

import { prepareZXingModule, writeBarcode } from "zxing-wasm/writer";

import { makeGameCode } from "../../src/core/codes/gameCode";
import { finishedGame } from "../support/games";
import { longGame } from "../support/longGame";
import { chooseFile } from "./support/files";
import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/Phone";
import { seedGames } from "./support/seed";

prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      require.resolve("zxing-wasm/writer/zxing_writer.wasm"),
    ),
  },
});

async function pictureOf(text: string) {
  const { image } = await writeBarcode(text, { format: "QRCode", scale: 4 });
  return Buffer.from(await image!.arrayBuffer());
}

const scan = (phone: Phone, picture: Buffer) =>
  chooseFile(phone, "scan-picture", picture);

const game = finishedGame("e4 c5", { whiteName: "Ana", blackName: "Ben" });

test("10: a second device scans the end code and has the game from the other side", async ({
  phone,
  otherPhone,
}) => {
  await phone.startGame({ white: "Zoé", black: "Max" });
  await phone.play("e4 c5 Nf3", (index) => 4000 + 1300 * index);
  await phone.resign("black");
  await expect(phone.id("end-qr")).toBeInViewport({ ratio: 1 });
  const screenshot = await phone.page.screenshot();

  const other = await otherPhone();
  await other.tap("home-menu", "menu-scan");
  await scan(other, screenshot);
  await expect(other.id("scan-message")).toHaveText("Added to your games.");
  await scan(other, screenshot);
  await expect(other.id("scan-message")).toContainText("already have");

  await other.tap("back");
  await expect(other.id("game-row")).toHaveText([/1-0.*Zoé – Max/]);
  await expect(other.id("home-free-games")).toHaveText("19 free games left");
  await other.tap("home-menu", "menu-statistics");
  await expect(other.id("stats-black")).toContainText(
    "0 wins · 0 draws · 1 loss",
  );
  await expect(other.id("stats-white")).toContainText("No games as White");

  await phone.tap("end-home", "home-menu", "menu-scan");
  await scan(phone, screenshot);
  await expect(phone.id("scan-message")).toContainText("already have");
  await phone.tap("back", "home-menu", "menu-statistics");
  await expect(phone.id("stats-white")).toContainText(
    "1 win · 0 draws · 0 losses",
  );
});

test("a 600-ply game decodes from a screenshot, in the dark theme, with every clock reading", async ({
  phone,
  otherPhone,
}) => {
  const long = longGame(600).send({ type: "resign", side: "white" }).game;
  await seedGames(phone.page, [long]);
  await phone.page.emulateMedia({ colorScheme: "dark" });
  await phone.tap("game-row");
  const sent = await phone.download("review-export");
  expect(sent.text.match(/%clk/g)).toHaveLength(600);
  await phone.tap("review-code");
  await expect(phone.id("review-qr")).toBeInViewport({ ratio: 1 });
  await expect(phone.id("modal-surface")).toHaveCSS("opacity", "1");

  const other = await otherPhone();
  await other.tap("home-menu", "menu-scan");
  await scan(other, await phone.page.screenshot());
  await other.tap("game-row");
  expect((await other.download("review-export")).text).toBe(sent.text);
});

test("a code from a device without a side asks for one", async ({ phone }) => {
  const code = makeGameCode({ ...game, userColor: "none" }).text;
  await phone.tap("home-menu", "menu-scan");
  await scan(phone, await pictureOf(code));
  await phone.tap("cancel");
  await expect(phone.id("game-row")).toHaveCount(0);
  await scan(phone, await pictureOf(code));
  await expect(phone.id("scan-side-white")).toHaveText("White · Ana");
  await phone.tap("scan-side-white");
  await expect(phone.id("scan-message")).toHaveText("Added to your games.");
  await phone.tap("back", "home-menu", "menu-statistics");
  await expect(phone.id("stats-white")).toContainText(
    "1 win · 0 draws · 0 losses",
  );
});

test("other codes and pictures get a message and add nothing", async ({
  phone,
}) => {
  await phone.tap("home-menu", "menu-scan");
  for (const [text, message] of [
    ["https://example.org/menu", "not a game code"],
    ["CCS-CLUB:ABCD2345", "club invitation"],
    [makeGameCode(game).text.slice(0, -20), "damaged"],
    ["CCS-GAME:2:AAAA", "newer version"],
  ] as const) {
    await scan(phone, await pictureOf(text));
    await expect(phone.id("scan-message")).toContainText(message);
  }
  for (const file of [await phone.page.screenshot(), Buffer.from("1. e4")]) {
    await scan(phone, file);
    await expect(phone.page.getByText("No code could be read")).toBeVisible();
  }
  await phone.tap("back");
  await expect(phone.id("home-empty")).toBeVisible();
});

test("scanning needs no connection once the app has loaded", async ({
  phone,
}) => {
  await phone.page.waitForLoadState("networkidle");
  await phone.page.context().setOffline(true);
  await phone.tap("home-menu", "menu-scan");
  await scan(phone, await pictureOf(makeGameCode(game).text));
  await expect(phone.id("scan-message")).toHaveText("Added to your games.");
});

test("a blocked camera says so; once allowed it reads a code, and stops on leaving", async ({
  phone,
}) => {
  const picture = await pictureOf(makeGameCode(game).text);
  await phone.page.evaluate(`navigator.mediaDevices.getUserMedia = async () => {
    if (!window.allowed) throw new DOMException("", "NotAllowedError");
    const image = new Image();
    image.src = "data:image/png;base64,${picture.toString("base64")}";
    await image.decode();
    const canvas = document.createElement("canvas");
    canvas.width = canvas.height = 480;
    setInterval(() => canvas.getContext("2d").drawImage(image, 0, 0, 480, 480), 50);
    return (window.stream = canvas.captureStream());
  }; 0`);
  await phone.tap("home-menu", "menu-scan");
  await expect(phone.id("camera-denied")).toContainText("blocks the camera");
  await phone.page.evaluate("window.allowed = true");
  await phone.page.getByRole("button", { name: "Retry" }).tap();
  await expect(phone.id("game-row")).toContainText("Ana – Ben");
  await phone.tap("back");
  await expect.poll(() => phone.page.evaluate("stream.active")).toBe(false);
});
