import type { MonthTally } from "../../../core/storage/statisticsReads";
import { NO_GAMES } from "./tally";

/** The last twelve months touch thirteen of the calendar's. */
export const CHART_MONTHS = 13;

export const monthStart = (month: number): number =>
  new Date(Math.floor(month / 12), month % 12).getTime();

/**
 * One chart's worth of consecutive months, with those that have no game filled in.
 * Page 0 ends at the latest month played, and each further page is earlier.
 */
export function chartPage(played: readonly MonthTally[], wanted: number) {
  const first = played[0]?.month ?? 0;
  const last = played[played.length - 1]?.month ?? first;
  const lastPage = Math.floor((last - first) / CHART_MONTHS);
  const page = Math.min(wanted, lastPage);
  const end = last - page * CHART_MONTHS;
  const start = Math.max(first, end - CHART_MONTHS + 1);
  const months = Array.from({ length: end - start + 1 }, (_, index) => {
    const month = start + index;
    return played.find((row) => row.month === month) ?? { month, ...NO_GAMES };
  });
  return { months, start, end, page, lastPage };
}
