import { expect, test } from "./support/fixtures";

const LONG = "Maximiliane Wolfeschlegelsteinhausen-Bergerdorff";
const SIZES = [
  [320, 568],
  [360, 640],
  [390, 844],
  [820, 1180],
  [1180, 820],
];

const inside = (inner, outer) =>
  inner.x >= outer.x &&
  inner.y >= outer.y &&
  inner.x + inner.width <= outer.x + outer.width &&
  inner.y + inner.height <= outer.y + outer.height;

for (const [width, height] of SIZES) {
  test(`at ${width}x${height}, 10:00:00 fits its face and nothing moves when the turn changes`, async ({
    phone,
  }) => {
    await phone.page.setViewportSize({ width, height });
    await phone.startGame({
      control: "preset-custom",
      white: LONG,
      black: LONG,
      fill: { "custom-minutes": "600" },
    });
    await expect(phone.id("time-black")).toHaveText("10:00:00");
    const boxes = (...ids) =>
      Promise.all(ids.map((id) => phone.id(id).boundingBox()));
    for (const side of ["white", "black"]) {
      const [digits, face] = await boxes(`time-${side}`, `clock-${side}`);
      expect([
        inside(digits, face),
        inside(face, { x: 0, y: 0, width, height }),
      ]).toEqual([true, true]);
    }

    if (width >= 600) await phone.tap("game-board-white", "game-board-black");
    const fixed = [
      "clock-white",
      "clock-black",
      "square-white-a1",
      "square-black-h8",
      "game-pause",
    ];
    const before = await boxes(...fixed);
    await phone.play("e4");
    await expect(phone.id("moves-black")).toHaveText("1. e4");
    expect(await boxes(...fixed)).toEqual(before);

    // Each player has their own colour at their own edge of the table.
    const [, , a1, h8] = before;
    expect([a1.y > height * 0.7, h8.y < height * 0.3]).toEqual([true, true]);
    expect(a1.width).toBeGreaterThanOrEqual(width >= 360 ? 32 : 28);
  });
}
