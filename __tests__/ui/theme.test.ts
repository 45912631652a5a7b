import { BOARD_COLORS, carbonDark, paperLight } from "../../src/ui/theme";

function luminance(hex) {
  const [r, g, b] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (light + 0.05) / (dark + 0.05);
}

describe.each([
  ["light", paperLight.colors],
  ["dark", carbonDark.colors],
])("the %s theme meets AA", (_, colors) => {
  const grounds = Object.keys(colors).filter(
    (name) => /^on[A-Z]/.test(name) && name !== "onSurfaceDisabled",
  );
  test.each(grounds)("%s", (name) => {
    expect(
      contrast(colors[name], colors[name[2].toLowerCase() + name.slice(3)]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test.each(["primary", "error", "success", "tertiary", "onSurfaceVariant"])(
    "%s text on pages, cards and dialogs",
    (name) => {
      const { background, elevation, primaryContainer } = colors;
      for (const ground of [
        background,
        elevation.level1,
        elevation.level3,
        primaryContainer,
      ]) {
        expect(contrast(colors[name], ground)).toBeGreaterThanOrEqual(4.5);
      }
    },
  );
});

test("board coordinates meet AA on both colours", () => {
  const { coordinate, light, dark } = BOARD_COLORS;
  const squares = [light, dark];
  expect(
    squares.filter((square) => contrast(coordinate, square) < 4.5),
  ).toEqual([]);
});
