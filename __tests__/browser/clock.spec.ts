import { expect, test } from "./support/fixtures";

test("100 presses each, 30 ms apart, cost each side exactly 3 s", async ({
  phone,
}) => {
  await phone.startGame({
    control: "preset-custom",
    taps: ["mode-clock-only"],
    fill: { "custom-minutes": "0", "custom-seconds": "9" },
  });
  const faces = [
    await phone.pointOf("clock-white"),
    await phone.pointOf("clock-black"),
  ];
  for (let press = 0; press < 200; press++) {
    await phone.wait(30);
    await phone.touch(faces[press % 2]);
  }
  await expect(phone.id("clock-black")).toContainText("Move 101");
  await expect(phone.id("time-white")).toHaveText("6.0");
  await expect(phone.id("time-black")).toHaveText("6.0");
});

test("a resting finger switched the clock at touch-down, and blocks no later press", async ({
  phone,
}) => {
  await phone.startGame({ control: "preset-3+0" });
  await phone.finger(1, await phone.pointOf("clock-white"));
  await expect(phone.id("clock-black")).toHaveAttribute(
    "aria-selected",
    "true",
  );
  await phone.wait(2000);
  await expect(phone.id("time-black")).toHaveText("2:58");

  await phone.finger(2, await phone.pointOf("clock-black"));
  await expect(phone.id("clock-white")).toHaveAttribute(
    "aria-selected",
    "true",
  );
  await phone.finger(3, await phone.pointOf("clock-white", 0.3, 0.2));
  await expect(phone.id("clock-black")).toHaveAttribute(
    "aria-selected",
    "true",
  );
  for (const finger of [1, 2, 3]) await phone.lift(finger);
  await expect(phone.id("clock-black")).toContainText("Move 2");
  await expect(phone.id("time-white")).toHaveText("3:00");
});

test("the digits, the name and each corner of the face all press", async ({
  phone,
}) => {
  await phone.startGame();
  const spots = [
    [0.5, 0.5],
    [0.4, 0.08],
    [0.01, 0.01],
    [0.99, 0.01],
    [0.01, 0.99],
    [0.99, 0.99],
  ];
  for (const [index, [across, down]] of spots.entries()) {
    for (const side of ["white", "black"]) {
      await phone.touch(await phone.pointOf(`clock-${side}`, across, down));
      await expect(phone.id(`clock-${side}`)).toContainText(
        `Move ${index + 2}`,
      );
    }
  }
});

test("one player holds a square while the other presses, and both act", async ({
  phone,
}) => {
  await phone.startGame();
  await phone.press("white");
  await phone.finger(1, await phone.pointOf("square-white-e2"));
  await phone.finger(2, await phone.pointOf("clock-black"));
  await phone.lift(2);
  await expect(phone.id("clock-white")).toHaveAttribute(
    "aria-selected",
    "true",
  );
  await phone.finger(1, await phone.pointOf("square-white-e4"));
  await phone.lift(1);
  await expect(phone.id("moves-white")).toHaveText("1. e4");
});

test("pause works under a finger that rests on a clock", async ({ phone }) => {
  await phone.startGame();
  await phone.finger(1, await phone.pointOf("clock-black"));
  await phone.finger(2, await phone.pointOf("game-pause"));
  await phone.lift(2);
  await expect(phone.id("hint-white")).toHaveText("Paused");
});

test("a press 1 ms after zero is a flag, despite the increment", async ({
  phone,
}) => {
  await phone.startGame({ control: "preset-1+1" });
  await phone.wait(59_999);
  await expect(phone.id("time-white")).toHaveText("0.1");
  const face = await phone.pointOf("clock-white");
  await phone.page.evaluate(
    `addEventListener("pointerdown", () => (window.testNow += 2), { capture: true, once: true })`,
  );
  await phone.touch(face);
  await expect(phone.id("end-cause")).toHaveText("Black wins on time");
});

test("Black can start the clock, and the switch is remembered", async ({
  phone,
}) => {
  await phone.startGame({ taps: ["setup-black-starts"] });
  await phone.wait(9000);
  await expect(phone.id("hint-black")).toHaveText("Tap to start");
  await phone.press("black");
  await phone.wait(1000);
  await expect(phone.id("time-white")).toHaveText("2:59");
  await expect(phone.id("time-black")).toHaveText("3:00");
  await phone.resign("white");
  await phone.tap("end-home", "home-new-game", "setup-start");
  await expect(phone.id("hint-black")).toHaveText("Tap to start");
});

test("a simple delay shows its wait", async ({ phone }) => {
  await phone.startGame({ control: "official-us-chess-25" });
  await phone.wait(2000);
  await expect(phone.id("hint-white")).toHaveText("Delay 3");
  await expect(phone.id("time-white")).toHaveText("25:00");
  await phone.wait(4000);
  await expect(phone.id("time-white")).toHaveText("24:59");
});

test("a stage is added at the player's own press and announced on their half", async ({
  phone,
}) => {
  await phone.startGame({
    control: "preset-custom",
    taps: ["custom-stage-toggle"],
    fill: { "custom-minutes": "90", "custom-stage-move": "1" },
  });
  await phone.press("white");
  await expect(phone.id("time-white")).toHaveText("2:00:00");
  await expect(phone.id("hint-white")).toHaveText("+30:00 added");
  await expect(phone.id("time-black")).toHaveText("1:30:00");
});

test("time is added while running, and taken off only in a pause", async ({
  phone,
}) => {
  await phone.startGame();
  await phone.act("black");
  await expect(phone.id("remove-minute-white")).toHaveCount(0);
  await phone.tap("add-seconds-white", "game-pause");
  await phone.act("white", "remove-minute-white", "remove-seconds-black");
  await expect(phone.id("time-white")).toHaveText("2:10");
  await expect(phone.id("time-black")).toHaveText("2:50");
});

test("switching sides moves White's name, time and board to the other half", async ({
  phone,
}) => {
  await phone.startGame({ white: "Ada" });
  await phone.play("e4", () => 9000);
  expect((await phone.pointOf("clock-white")).y).toBeGreaterThan(320);
  await phone.act("white", "game-switch-sides");
  await expect
    .poll(async () => (await phone.pointOf("clock-white")).y)
    .toBeLessThan(320);
  await expect(phone.id("clock-white")).toContainText("Ada");
  await expect(phone.id("time-white")).toHaveText("2:53");
  await phone.play("e5 Nf3");
  await expect(phone.id("moves-black")).toContainText("2. Nf3");
});

test("low time changes the face, and a tick changes nothing but the running time", async ({
  phone,
}) => {
  await phone.startGame({ control: "preset-1+0" });
  await phone.play("e4 e5");
  const colour = () =>
    phone
      .id("clock-white")
      .evaluate(
        (face) => getComputedStyle(face.firstElementChild).backgroundColor,
      );
  const normal = await colour();
  await phone.wait(51_000);
  await expect(phone.id("time-white")).toHaveText("9.0");
  expect(await colour()).not.toBe(normal);

  await phone.page.evaluate(`window.changes = [];
    new MutationObserver((list) => changes.push(...list.map(({ target }) => target.textContent)))
      .observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true })`);
  await phone.wait(50);
  await phone.wait(50);
  await expect(phone.id("time-white")).toHaveText("8.9");
  // White's own digits, and the small copy on Black's face.
  expect(await phone.page.evaluate("changes")).toEqual(["8.9", "8.9"]);
});

test("a keyboard or a screen reader can press and record", async ({
  phone,
}) => {
  await phone.startGame({ white: "Ada" });
  const half = phone.id("half-white");
  for (const name of [/^Ada: clock running/, "g1, white knight", "f3"]) {
    await half.getByRole("button", { name }).press("Enter");
  }
  await expect(phone.id("moves-white")).toHaveText("1. Nf3");
  await expect(phone.id("clock-black")).toHaveAttribute(
    "aria-selected",
    "true",
  );
});
