import { readFile } from "node:fs/promises";

import type { CDPSession, Page } from "@playwright/test";

import { playLine, playSan } from "../../../src/core/scoresheet/legalMoves";
import { type Side, sideToMove } from "../../../src/models/Side";

export interface Point {
  x: number;
  y: number;
}

export interface Setup {
  /** A test id such as `preset-3+2`. */
  control?: string;
  white?: string;
  black?: string;
  /** More test ids to tap before Start. */
  taps?: string[];
  /** Text to type, by the field's test id. */
  fill?: Record<string, string>;
}

/** Drives the browser build by touch, as a player would. */
export class Phone {
  private fingers = new Map<number, Point>();
  private cdp: Promise<CDPSession> | undefined;
  /** The moves entered so far with `play` or `record`. */
  line: string[] = [];

  constructor(readonly page: Page) {}

  /** Opens Home. `performance.now()` then moves only through `wait`, unless `realTime`. */
  async open({ realTime = false } = {}) {
    if (!realTime) {
      await this.page.addInitScript(`
        window.testNow = 1000;
        performance.now = () => window.testNow;`);
    }
    await this.page.goto("/");
    await this.id("home-new-game").waitFor();
  }

  /** Screens under the current one stay in the page, hidden. */
  id(testId: string) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  async tap(...testIds: string[]) {
    for (const testId of testIds) await this.id(testId).tap();
  }

  async wait(ms: number) {
    await this.page.evaluate(`window.testNow += ${ms}`);
  }

  /** The point at `across` and `down` of an element's box, as fractions. */
  async pointOf(testId: string, across = 0.5, down = 0.5): Promise<Point> {
    const box = await this.id(testId).boundingBox();
    if (!box) throw new Error(`${testId} has no box`);
    return { x: box.x + box.width * across, y: box.y + box.height * down };
  }

  /** A bare touch, without Playwright's wait for the element to settle. */
  async touch(target: string | Point) {
    const { x, y } =
      typeof target === "string" ? await this.pointOf(target) : target;
    await this.page.touchscreen.tap(x, y);
  }

  /** Puts finger `id` down at a point, or moves it there. */
  async finger(id: number, point: Point) {
    const type = this.fingers.has(id) ? "touchMove" : "touchStart";
    this.fingers.set(id, point);
    await this.send(type, Array.from(this.fingers));
  }

  async lift(id: number) {
    const lifted = Array.from(this.fingers).filter(([key]) => key === id);
    this.fingers.delete(id);
    await this.send("touchEnd", lifted);
  }

  private async send(
    type: "touchStart" | "touchMove" | "touchEnd",
    fingers: [number, Point][],
  ) {
    this.cdp ??= this.page.context().newCDPSession(this.page);
    const touchPoints = fingers.map(([id, point]) => ({ id, ...point }));
    await (
      await this.cdp
    ).send("Input.dispatchTouchEvent", { type, touchPoints });
  }

  async startGame({
    control = "preset-3+2",
    white,
    black,
    taps = [],
    fill = {},
  }: Setup = {}) {
    await this.tap("home-new-game", control, ...taps);
    if (white !== undefined) await this.id("name-white").fill(white);
    if (black !== undefined) await this.id("name-black").fill(black);
    for (const [field, text] of Object.entries(fill)) {
      await this.id(field).fill(text);
    }
    await this.tap("setup-start");
    await this.id("clock-white").waitFor();
    this.line = [];
  }

  press(side: Side) {
    return this.touch(`clock-${side}`);
  }

  /** Two taps on a board (`white`, `black` or `sheet`), and the promotion picker if needed. */
  async enter(board: string, uci: string) {
    await this.touch(`square-${board}-${uci.slice(0, 2)}`);
    await this.touch(`square-${board}-${uci.slice(2, 4)}`);
    if (uci[4]) await this.touch(`promote-${uci[4]}`);
  }

  /** Records the next moves, given in SAN, without pressing. */
  async record(sans: string, board?: string) {
    await this.eachMove(sans, (side, uci) => this.enter(board ?? side, uci));
  }

  /** For each move: think, press, then record. */
  async play(sans: string, thinkMs: (index: number) => number = () => 0) {
    await this.eachMove(sans, async (side, uci, index) => {
      if (thinkMs(index) > 0) await this.wait(thinkMs(index));
      await this.press(side);
      await this.enter(side, uci);
    });
  }

  private async eachMove(
    sans: string,
    act: (side: Side, uci: string, index: number) => Promise<void>,
  ) {
    const first = this.line.length;
    this.line.push(...sans.split(" "));
    const moves = playLine(this.line, playSan);
    if (!moves) throw new Error(`Not a legal line: ${this.line.join(" ")}`);
    for (const [index, { uci }] of moves.entries()) {
      if (index >= first) await act(sideToMove(index), uci, index);
    }
  }

  /** Opens a player's actions and taps each of `testIds`. */
  act(side: Side, ...testIds: string[]) {
    return this.tap(`game-actions-${side}`, ...testIds);
  }

  async resign(side: Side) {
    await this.act(side, "game-resign", "confirm");
    await this.id("end-result").waitFor();
  }

  /** Taps a button and reads the file that it hands over. */
  async download(testId: string) {
    const [file] = await Promise.all([
      this.page.waitForEvent("download"),
      this.tap(testId),
    ]);
    const path = await file.path();
    return {
      name: file.suggestedFilename(),
      path,
      text: await readFile(path, "utf8"),
    };
  }
}
