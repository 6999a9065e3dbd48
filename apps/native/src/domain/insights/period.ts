import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";

export const PERIODS = ["week", "month", "all"] as const;

export type Period = (typeof PERIODS)[number];

/** A null `habitId` selects every habit, archived ones too. */
export type InsightsFilter = { habitId: string | null; period: Period };

/** `start` is inclusive and `end` is exclusive. */
export type TimeRange = { start: number; end: number };

export const DEFAULT_FILTER: InsightsFilter = { habitId: null, period: "month" };
export const UNFILTERED: InsightsFilter = { habitId: null, period: "all" };

export const PERIOD_DAY_COUNTS = { week: 7, month: 30 };

/** Local midnight, `dayOffset` calendar days after the day of `instant`. */
export function getDayStart(instant: number, dayOffset: number): number {
  return startOfDay(addDays(instant, dayOffset)).getTime();
}

/** The last `dayCount` local calendar days, including today. */
export function getRecentRange(dayCount: number, now: number): TimeRange {
  return { start: getDayStart(now, 1 - dayCount), end: getDayStart(now, 1) };
}
