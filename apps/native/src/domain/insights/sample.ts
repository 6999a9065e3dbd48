import type { Trigger } from "@wane/api/triggers";

import { HOURS_PER_DAY } from "./hours";
import { getDayStart } from "./period";
import { type Insights, summarizeCravings } from "./summary";
import { listBuckets } from "./trend";

// Each table adds up to 54 logs.
const HOURS_BY_WEEKDAY = [
  [9, 13, 18, 19, 20],
  [6, 7, 8, 13, 17, 18, 19, 20],
  [7, 8, 12, 14, 18, 19, 21],
  [7, 8, 13, 16, 18, 19, 20],
  [8, 9, 12, 17, 19, 20, 21],
  [8, 13, 14, 17, 18, 18, 19, 19, 20, 20, 21, 22],
  [10, 11, 15, 18, 19, 20, 21, 22],
];
const TRIGGER_COUNTS: [Trigger, logCount: number, resistedCount: number, slippedCount: number][] = [
  ["stress", 20, 6, 2],
  ["after_meal", 13, 4, 0],
  ["boredom", 9, 3, 0],
  ["social", 7, 2, 1],
  ["tired", 5, 1, 0],
];
const WEEKLY_LOG_COUNTS = [20, 15, 12, 7];
const WEEKLY_INTENSITIES = [4.1, 3.6, 2.9, 2.3];

/** Invented data for the locked preview. */
export function createSampleInsights(now: number): Insights {
  return summarizeCravings({
    hoursOfWeek: HOURS_BY_WEEKDAY.flatMap((hours, weekday) =>
      hours.map((hour) => ({ hourOfWeek: weekday * HOURS_PER_DAY + hour, logCount: 1 })),
    ),
    triggerGroups: TRIGGER_COUNTS.map(([trigger, logCount, resistedCount, slippedCount]) => ({
      kind: "vaping",
      trigger,
      logCount,
      resistedCount,
      slippedCount,
    })),
    buckets: listBuckets("month", getDayStart(now, -30), now).map((bucket, index) => ({
      ...bucket,
      logCount: WEEKLY_LOG_COUNTS[index] ?? 0,
      averageIntensity: WEEKLY_INTENSITIES[index] ?? null,
    })),
  });
}
