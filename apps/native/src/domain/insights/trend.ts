import { getLocalDayIndex } from "../time";
import { sumValues } from "./hours";
import { getDayStart, type Period, PERIOD_DAY_COUNTS, type TimeRange } from "./period";

const MIN_BUCKET_COUNT = 4;
const MAX_BUCKET_COUNT = 12;
const WEEKS_PER_YEAR = 52;
const BUCKET_WEEK_COUNTS = [1, 2, 4, 13, 26];
const MIN_TREND_LOG_COUNT = 10;
const MIN_TREND_CHANGE = 0.2;

/** `trackedDayCount` excludes the days before the first log. */
export type Bucket = TimeRange & { dayCount: number; trackedDayCount: number };

export type BucketStats = Bucket & { logCount: number; averageIntensity: number | null };

/** Compares the last `weekCount` weeks with as many before them. */
export type Trend = { weekCount: number } & (
  | { direction: "falling"; decrease: number }
  | { direction: "rising" | "steady" }
);

function getBucketLayout(period: Period, trackedDayCount: number) {
  if (period === "week") return { dayCount: 1, bucketCount: PERIOD_DAY_COUNTS.week };
  if (period === "month") return { dayCount: 7, bucketCount: MIN_BUCKET_COUNT };

  const minWeekCount = trackedDayCount / 7 / MAX_BUCKET_COUNT;
  const weekCount =
    BUCKET_WEEK_COUNTS.find((count) => count >= minWeekCount) ??
    Math.ceil(minWeekCount / WEEKS_PER_YEAR) * WEEKS_PER_YEAR;
  const dayCount = weekCount * 7;
  return {
    dayCount,
    bucketCount: Math.max(MIN_BUCKET_COUNT, Math.ceil(trackedDayCount / dayCount)),
  };
}

/** Equal ranges, oldest first. They count back from today, so the newest is never a partial one. */
export function listBuckets(period: Period, firstLogAt: number, now: number): Bucket[] {
  const trackedDayCount = getLocalDayIndex(now) - getLocalDayIndex(firstLogAt) + 1;
  const { dayCount, bucketCount } = getBucketLayout(period, trackedDayCount);

  return Array.from({ length: bucketCount }, (_, index) => {
    const newerDayCount = (bucketCount - 1 - index) * dayCount;
    const start = getDayStart(now, 1 - newerDayCount - dayCount);
    return {
      // A long bucket would otherwise be labelled from months before the first log.
      start: dayCount > 7 ? Math.max(start, getDayStart(firstLogAt, 0)) : start,
      end: getDayStart(now, 1 - newerDayCount),
      dayCount,
      trackedDayCount: Math.min(dayCount, Math.max(0, trackedDayCount - newerDayCount)),
    };
  });
}

/** The count for a bucket of up to a week, and the weekly average for a longer one. */
export function getBucketRate({ logCount, trackedDayCount }: BucketStats): number {
  return logCount / Math.max(1, trackedDayCount / 7);
}

/** Null with fewer than two fully tracked weeks, or too few logs in them. */
export function findTrend(buckets: BucketStats[]): Trend | null {
  const tracked = buckets.filter(
    ({ dayCount, trackedDayCount }) => dayCount >= 7 && trackedDayCount === dayCount,
  );
  const halfLength = Math.floor(tracked.length / 2);
  if (halfLength === 0) return null;

  const recent = tracked.slice(-halfLength);
  const earlier = tracked.slice(-2 * halfLength, -halfLength);
  const recentCount = sumValues(recent.map((bucket) => bucket.logCount));
  const earlierCount = sumValues(earlier.map((bucket) => bucket.logCount));
  if (recentCount + earlierCount < MIN_TREND_LOG_COUNT) return null;

  const weekCount = sumValues(recent.map((bucket) => bucket.dayCount)) / 7;
  const change = (recentCount - earlierCount) / earlierCount;
  if (change <= -MIN_TREND_CHANGE) return { direction: "falling", decrease: -change, weekCount };
  return { direction: change >= MIN_TREND_CHANGE ? "rising" : "steady", weekCount };
}
