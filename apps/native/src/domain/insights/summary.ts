import {
  countByDayPart,
  countByHour,
  findPeakHours,
  type HourOfWeekCount,
  sumValues,
} from "./hours";
import { type BucketStats, findTrend } from "./trend";
import { rankTriggers, type TriggerGroup } from "./triggers";

export const MIN_LOG_COUNT = 5;

type Aggregates = {
  hoursOfWeek: HourOfWeekCount[];
  triggerGroups: TriggerGroup[];
  buckets: BucketStats[];
};

export type Insights = ReturnType<typeof summarizeCravings>;

export function summarizeCravings({ hoursOfWeek, triggerGroups, buckets }: Aggregates) {
  const hourCounts = countByHour(hoursOfWeek);
  const resistedCount = sumValues(triggerGroups.map((group) => group.resistedCount));
  const decidedCount = resistedCount + sumValues(triggerGroups.map((group) => group.slippedCount));

  return {
    logCount: sumValues(hourCounts),
    resistedCount,
    /** Resisted plus slipped. */
    decidedCount,
    resistedRate: decidedCount === 0 ? null : resistedCount / decidedCount,
    hourCounts,
    peakHours: findPeakHours(hourCounts),
    dayPartCounts: countByDayPart(hoursOfWeek),
    triggerShares: rankTriggers(triggerGroups),
    buckets,
    trend: findTrend(buckets),
  };
}
