import * as fc from "fast-check";

import {
  boardLayout,
  digitsLayout,
} from "../../../src/features/game/logic/halfLayout";

const overlap = (a, b) =>
  a.left < b.left + b.width &&
  b.left < a.left + a.width &&
  a.top < b.top + b.height &&
  b.top < a.top + a.height;

test.each([
  [320, 260, 28, "beside"],
  [360, 296, 33, "beside"],
  [390, 398, 37, "above"],
  [820, 566, 59, "beside"],
])(
  "a half of %i by %i has %i dp squares %s the clock",
  (width, height, square, place) => {
    const { board, clock } = boardLayout(width, height);
    expect([
      board.width / 8,
      clock.left > board.width ? "beside" : "above",
    ]).toEqual([square, place]);
  },
);

test("every part stays inside its half, and nothing covers the clock", () => {
  const property = fc.property(
    fc.integer({ min: 320, max: 1400 }),
    fc.integer({ min: 240, max: 700 }),
    (width, height) => {
      const compact = boardLayout(width, height);
      expect(overlap(compact.panel, compact.clock)).toBe(false);
      for (const { board, clock, notes, prompt } of [
        compact,
        digitsLayout(width, height, true),
      ]) {
        const parts = [board, clock, notes, prompt].filter(Boolean);
        for (const [index, part] of parts.entries()) {
          expect(
            Math.min(
              part.left,
              part.top,
              width - part.left - part.width,
              height - part.top - part.height,
            ),
          ).toBeGreaterThanOrEqual(0);
          expect(
            parts.slice(index + 1).some((other) => overlap(part, other)),
          ).toBe(false);
        }
        expect(Math.min(clock.width, clock.height)).toBeGreaterThanOrEqual(84);
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});
