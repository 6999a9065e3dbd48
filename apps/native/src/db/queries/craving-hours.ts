import { and, count, gte, lt, type SQL, sql } from "drizzle-orm";

import { type HourOfWeekCount, HOURS_PER_DAY, HOURS_PER_WEEK } from "@/domain/insights/hours";
import type { TimeRange } from "@/domain/insights/period";
import { listOffsetSpans } from "@/domain/insights/utc-offsets";
import { HOUR_MS } from "@/domain/time";

import type { Database } from "../database";
import { cravingLogs } from "../schema";

// 1970-01-01 was a Thursday.
const EPOCH_HOUR_OF_WEEK = 4 * HOURS_PER_DAY;

export function matchRange({ start, end }: TimeRange): SQL | undefined {
  return and(gte(cravingLogs.at, start), lt(cravingLogs.at, end));
}

/** SQLite's 'localtime' can use another zone than JavaScript does, so offsets are parameters. */
function buildHourOfWeek(range: TimeRange): SQL<number> {
  const branches = listOffsetSpans(range)
    .reverse()
    .map(({ start, offsetMs }) => sql`when ${cravingLogs.at} >= ${start} then ${offsetMs}`);
  const localTime = sql`${cravingLogs.at} + case ${sql.join(branches, sql` `)} end`;
  const localHour = sql`cast((${localTime}) / ${HOUR_MS} as integer)`;
  return sql`(${localHour} + ${EPOCH_HOUR_OF_WEEK}) % ${HOURS_PER_WEEK}`.mapWith(Number);
}

/** Returns at most 168 rows, however many logs match. */
export function countByHourOfWeek(
  database: Database,
  range: TimeRange,
  habitCondition: SQL | undefined,
): HourOfWeekCount[] {
  return database
    .select({ hourOfWeek: buildHourOfWeek(range).as("hour_of_week"), logCount: count() })
    .from(cravingLogs)
    .where(and(matchRange(range), habitCondition))
    .groupBy(({ hourOfWeek }) => hourOfWeek)
    .all();
}
