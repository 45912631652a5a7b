import { formatClock, formatTiming } from "../../../src/core/clock/format";
import { PRESETS } from "../../../src/core/clock/presets";
import { lowTimeMs } from "../../../src/core/clock/timing";
import { control } from "../../support/games";

test.each([
  [-5, "0.0"],
  [0, "0.0"],
  [1, "0.1"],
  [9400, "9.4"],
  [9900, "9.9"],
  [9901, "0:10"],
  [10_001, "0:11"],
  [176_001, "2:57"],
  [3_599_000, "59:59"],
  [3_599_001, "1:00:00"],
  [5_400_000, "1:30:00"],
  [36_000_000, "10:00:00"],
])("%i ms shows as %s", (ms, text) => expect(formatClock(ms)).toBe(text));

test.each([
  ["bullet", "1+0 · 1+1 · 2+1"],
  ["blitz", "3+0 · 3+2 · 5+0 · 5+3 · 5+5"],
  ["rapid", "10+0 · 10+5 · 15+10 · 20+0 · 25+10 · 30+0"],
  ["classical", "45+15 · 60+0 · 60+30 · 90+0 · 120+0"],
  [
    "official",
    "3+2 · 15+10 · 90/40, 30+30 · 90+30 · 90/40, 15+30 · 100/40, 40+30 · 25 d5 · 60 d5",
  ],
])("the %s presets are %s", (category, expected) => {
  expect(
    PRESETS.filter((preset) => preset.category === category)
      .map(formatTiming)
      .join(" · "),
  ).toBe(expected);
});

test("no two presets share an id", () => {
  expect(new Set(PRESETS.map(({ id }) => id)).size).toBe(PRESETS.length);
});

test.each([
  [0, 5, 2500],
  [1, 0, 10_000],
  [5, 0, 30_000],
  [90, 30, 300_000],
])("in %i+%i, time is low under %i ms", (minutes, seconds, ms) => {
  expect(lowTimeMs(control(minutes, seconds), "white")).toBe(ms);
});
