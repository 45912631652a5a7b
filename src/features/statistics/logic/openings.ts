import type { OpeningTally } from "../../../core/storage/statisticsReads";
import { gamesIn, scoreOf } from "./tally";

/** Fewer games than this say nothing about an opening. */
export const VERDICT_GAMES = 3;
const STRONG_SCORE = 60;
const WEAK_SCORE = 40;

export const VERDICTS = ["strong", "weak", "other"] as const;
export type Verdict = (typeof VERDICTS)[number];

export function verdictOf(opening: OpeningTally): Verdict {
  if (gamesIn(opening) < VERDICT_GAMES) return "other";
  const score = scoreOf(opening);
  if (score >= STRONG_SCORE) return "strong";
  return score <= WEAK_SCORE ? "weak" : "other";
}
