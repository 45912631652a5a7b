import type { Outcome, Tally } from "../../../core/storage/statisticsReads";

export const OUTCOMES = ["win", "draw", "loss"] as const;
export const NO_GAMES: Tally = { win: 0, draw: 0, loss: 0 };

export const gamesIn = ({ win, draw, loss }: Tally): number =>
  win + draw + loss;

/** The share of the points that the user took, as a whole percentage. A draw is half a point. */
export const scoreOf = (tally: Tally): number =>
  Math.round((100 * tally.win + 50 * tally.draw) / (gamesIn(tally) || 1));

export const sumOf = (tallies: readonly Tally[]): Tally =>
  tallies.reduce(
    (sum, { win, draw, loss }) => ({
      win: sum.win + win,
      draw: sum.draw + draw,
      loss: sum.loss + loss,
    }),
    NO_GAMES,
  );

export const tallyOf = (outcomes: readonly Outcome[]): Tally =>
  sumOf(outcomes.map((outcome) => ({ ...NO_GAMES, [outcome]: 1 })));

/** As on a crosstable: `0`, `½`, `6½`. */
export function pointsOf({ win, draw }: Tally): string {
  const whole = win + Math.floor(draw / 2);
  return draw % 2 === 0 ? String(whole) : `${whole || ""}½`;
}
