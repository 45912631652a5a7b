// Draws the app's icon for Android, iOS and the browser. Run with `pnpm icons`.
import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { chromium } from "@playwright/test";

import { launchOptions } from "../../__tests__/browser/support/chromium";

interface Shape {
  fill: string;
  path: string;
}

const CARBON = "#1F4FA8";
const PAPER = "#FBFAF6";
const AMBER = "#FFB82E";

// Android's adaptive canvas: 108 wide, of which a launcher shows the middle 72 and never cuts the middle circle of 66.
const CANVAS = 108;
const SHOWN = 72;
const MARGIN = (CANVAS - SHOWN) / 2;

const box = (x: number, y: number, width: number, height: number, r = 0) => {
  const turn = (dx: number, dy: number) =>
    r ? `a${r},${r} 0 0 1 ${dx * r},${dy * r}` : "";
  const [across, down] = [width - 2 * r, height - 2 * r];
  return `M${x + r},${y}h${across}${turn(1, 1)}v${down}${turn(-1, 1)}h${-across}${turn(-1, -1)}v${-down}${turn(1, -1)}z`;
};

const disc = (x: number, y: number, r: number) =>
  box(x - r, y - r, 2 * r, 2 * r, r);

function hand(x: number, y: number, hour: number, length: number) {
  const angle = (hour * Math.PI) / 6;
  const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
  const at = (along: number, aside: number) =>
    [x + along * sin + aside * cos, y - along * cos + aside * sin]
      .map((value) => +value.toFixed(2))
      .join();
  return `M${at(0, -1)}L${at(length, -1)}A1,1 0 0 1 ${at(length, 1)}L${at(0, 1)}A1,1 0 0 1 ${at(0, -1)}z`;
}

const painted = (fill: string, ...paths: string[]): Shape[] =>
  paths.map((path) => ({ fill, path }));

const background = painted(CARBON, box(0, 0, CANVAS, CANVAS));

// The dials are holes in the case, so that the shape survives as a one-colour themed icon.
const clock = [
  ...painted(AMBER, box(60, 33, 12, 8, 2)),
  ...painted(
    PAPER,
    box(36, 38, 12, 3, 1.5),
    box(27, 42.5, 54, 30, 5) + disc(41.5, 57.5, 10.5) + disc(66.5, 57.5, 10.5),
    hand(41.5, 57.5, 0, 7),
    hand(41.5, 57.5, 4, 5),
    hand(66.5, 57.5, 10.5, 7),
    hand(66.5, 57.5, 2, 5),
  ),
];

const tile = [
  ...painted(CARBON, box(MARGIN, MARGIN, SHOWN, SHOWN, 16)),
  ...clock,
];

const svg = (shapes: Shape[]) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${MARGIN} ${MARGIN} ${SHOWN} ${SHOWN}" fill-rule="evenodd">
${shapes.map(({ fill, path }) => `  <path fill="${fill}" d="${path}"/>`).join("\n")}
</svg>
`;

const drawable = (shapes: Shape[], size = CANVAS) => {
  const shift = (size - CANVAS) / 2;
  return `<!-- Drawn by scripts/assets/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${size}dp" android:height="${size}dp" android:viewportWidth="${size}" android:viewportHeight="${size}">
    <group android:translateX="${shift}" android:translateY="${shift}">
${shapes.map(({ fill, path }) => `        <path android:fillColor="${fill}" android:fillType="evenOdd" android:pathData="${path}" />`).join("\n")}
    </group>
</vector>
`;
};

async function png(shapes: Shape[], size: number) {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({
    viewport: { width: size, height: size },
  });
  await page.goto(`data:image/svg+xml,${encodeURIComponent(svg(shapes))}`);
  const bytes = await page.screenshot();
  await browser.close();
  return bytes;
}

async function main() {
  const res = "android/app/src/main/res";
  const files = {
    "assets/icon/icon.svg": svg(tile),
    [`${res}/drawable/icon_background.xml`]: drawable(background),
    [`${res}/drawable/icon_foreground.xml`]: drawable(clock),
    // Android 7 has no adaptive icons.
    [`${res}/mipmap-anydpi/ic_launcher.xml`]: drawable(tile, SHOWN),
    "ios/ChessClockScoresheet/Images.xcassets/AppIcon.appiconset/icon.png":
      await png([...background, ...clock], 1024),
  };
  for (const [path, content] of Object.entries(files)) {
    writeFileSync(join(__dirname, "../..", path), content);
  }
}

void main();
