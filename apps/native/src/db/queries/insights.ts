import { and, count, eq, min, type SQL, sql } from "drizzle-orm";

import type { CravingOutcome } from "@/domain/craving";
import {
  getDayStart,
  getRecentRange,
  type InsightsFilter,
  PERIOD_DAY_COUNTS,
  type TimeRange,
} from "@/domain/insights/period";
import { type Insights, MIN_LOG_COUNT, summarizeCravings } from "@/domain/insights/summary";
import { type Bucket, type BucketStats, listBuckets } from "@/domain/insights/trend";
import type { TriggerGroup } from "@/domain/insights/triggers";

import type { Database } from "../database";
import { cravingLogs, habits } from "../schema";
import { countByHourOfWeek, matchRange } from "./craving-hours";

export type InsightsResult =
  | { status: "tooFewLogs" | "tooFewMatches"; logCount: number }
  | { status: "ready"; insights: Insights };

/** Stops at `MIN_LOG_COUNT`, so the cost does not grow with the table. */
function countUpToThreshold(database: Database): number {
  return database.select({ at: cravingLogs.at }).from(cravingLogs).limit(MIN_LOG_COUNT).all()
    .length;
}

function findFirstLogTime(database: Database, habitCondition: SQL | undefined): number | null {
  const query = database.select({ at: min(cravingLogs.at) }).from(cravingLogs);
  return query.where(habitCondition).get()?.at ?? null;
}

function countOutcome(outcome: CravingOutcome): SQL<number> {
  return sql`count(*) filter (where ${eq(cravingLogs.outcome, outcome)})`.mapWith(Number);
}

/** Ordered by the creation of the habit, which breaks a tie between habits. */
function listTriggerGroups(
  database: Database,
  range: TimeRange,
  habitCondition: SQL | undefined,
): TriggerGroup[] {
  const groups = database
    .select({
      habitId: cravingLogs.habitId,
      trigger: cravingLogs.trigger,
      logCount: count().as("log_count"),
      resistedCount: countOutcome("resisted").as("resisted_count"),
      slippedCount: countOutcome("slipped").as("slipped_count"),
    })
    .from(cravingLogs)
    .where(and(matchRange(range), habitCondition))
    .groupBy(cravingLogs.trigger, cravingLogs.habitId)
    .as("trigger_groups");
  const { trigger, logCount, resistedCount, slippedCount } = groups;

  return database
    .select({ kind: habits.kind, trigger, logCount, resistedCount, slippedCount })
    .from(groups)
    .innerJoin(habits, eq(habits.id, groups.habitId))
    .orderBy(habits.createdAt, habits.id)
    .all();
}

function readBucketStats(
  database: Database,
  bucket: Bucket,
  habitCondition: SQL | undefined,
): BucketStats {
  const row = database
    .select({
      logCount: count(),
      averageIntensity: sql<number | null>`avg(${cravingLogs.intensity})`,
    })
    .from(cravingLogs)
    .where(and(matchRange(bucket), habitCondition))
    .get();
  return { ...bucket, logCount: 0, averageIntensity: null, ...row };
}

/** Aggregates in SQL: the number of rows that reach JavaScript does not grow with the logs. */
export function readInsights(
  database: Database,
  { habitId, period }: InsightsFilter,
  now: number,
): InsightsResult {
  const logCount = countUpToThreshold(database);
  if (logCount < MIN_LOG_COUNT) return { status: "tooFewLogs", logCount };

  const habitCondition = habitId === null ? undefined : eq(cravingLogs.habitId, habitId);
  const firstLogAt = findFirstLogTime(database, habitCondition) ?? now;
  const range =
    period === "all"
      ? { start: firstLogAt, end: getDayStart(now, 1) }
      : getRecentRange(PERIOD_DAY_COUNTS[period], now);

  const insights = summarizeCravings({
    hoursOfWeek: countByHourOfWeek(database, range, habitCondition),
    triggerGroups: listTriggerGroups(database, range, habitCondition),
    buckets: listBuckets(period, firstLogAt, now).map((bucket) =>
      readBucketStats(database, bucket, habitCondition),
    ),
  });
  return insights.logCount < MIN_LOG_COUNT
    ? { status: "tooFewMatches", logCount: insights.logCount }
    : { status: "ready", insights };
}
