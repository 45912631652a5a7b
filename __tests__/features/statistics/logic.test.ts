import * as fc from "fast-check";

import {
  CHART_MONTHS,
  chartPage,
} from "../../../src/features/statistics/logic/months";
import { verdictOf } from "../../../src/features/statistics/logic/openings";
import { periodStart } from "../../../src/features/statistics/logic/periods";
import {
  gamesIn,
  pointsOf,
  scoreOf,
} from "../../../src/features/statistics/logic/tally";

test.each([
  [0, 0, 0, 0, "0", "other"],
  [0, 1, 0, 50, "½", "other"],
  [2, 0, 0, 100, "2", "other"],
  [0, 0, 2, 0, "0", "other"],
  [2, 0, 1, 67, "2", "strong"],
  [3, 0, 2, 60, "3", "strong"],
  [3, 1, 2, 58, "3½", "other"],
  [2, 1, 3, 42, "2½", "other"],
  [1, 2, 2, 40, "2", "weak"],
  [0, 0, 3, 0, "0", "weak"],
])(
  "+%i =%i -%i scores %i%%, %s points, and is %s as an opening",
  (win, draw, loss, score, points, verdict) => {
    const tally = { win, draw, loss };
    expect([
      scoreOf(tally),
      pointsOf(tally),
      verdictOf({ ...tally, side: "white", family: "" }),
    ]).toEqual([score, points, verdict]);
  },
);

test.each([
  ["3", new Date(2027, 0, 6, 18), new Date(2026, 9, 6)],
  ["3", new Date(2027, 4, 31, 9), new Date(2027, 1, 28)],
  ["12", new Date(2028, 1, 29, 9), new Date(2027, 1, 28)],
  ["all", new Date(2027, 0, 6), new Date(0)],
] as const)("the period %s, on %s", (period, today, start) => {
  expect(new Date(periodStart(period, today.getTime()))).toEqual(start);
});

test("the chart's pages hold every month from the first played to the last, once", () => {
  const gaps = fc.array(fc.integer({ min: 1, max: 20 }), { minLength: 1 });
  fc.assert(
    fc.property(gaps, (steps) => {
      let month = 24_000;
      const played = steps.map((step) => ({
        month: (month += step),
        win: step,
        draw: 0,
        loss: 0,
      }));
      const { lastPage } = chartPage(played, 0);
      const pages = Array.from(
        { length: lastPage + 1 },
        (_, page) => chartPage(played, lastPage - page).months,
      );
      const shown = pages.flat();
      expect(shown.filter(gamesIn)).toEqual(played);
      expect(shown.map((row) => month - row.month)).toEqual(
        Array.from(shown.keys()).reverse(),
      );
      expect(Math.max(...pages.map((page) => page.length))).toBeLessThanOrEqual(
        CHART_MONTHS,
      );
      // A shorter period can take away the page that was showing.
      expect(chartPage(played, lastPage + 3).months).toEqual(pages[0]);
    }),
    { seed: 5 },
  );
});
