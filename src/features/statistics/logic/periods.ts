import { startOfDay } from "date-fns/startOfDay";
import { subMonths } from "date-fns/subMonths";

export const PERIODS = ["all", "3", "12"] as const;
export type Period = (typeof PERIODS)[number];

/** The start of the same day that many months ago; 0 for all time. */
export const periodStart = (period: Period, today: number): number =>
  period === "all" ? 0 : startOfDay(subMonths(today, Number(period))).getTime();
