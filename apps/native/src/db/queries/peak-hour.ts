import { eq, inArray } from "drizzle-orm";

import { countByHour, findMaxIndex, sumValues } from "@/domain/insights/hours";
import { getRecentRange, PERIOD_DAY_COUNTS } from "@/domain/insights/period";
import { MIN_LOG_COUNT } from "@/domain/insights/summary";

import type { Database } from "../database";
import { cravingLogs, habits } from "../schema";
import { countByHourOfWeek } from "./craving-hours";

/**
 * The local hour, from 0 to 23, with the most cravings of active habits in the last 30 days.
 * The earliest hour wins a tie. Null with fewer than `MIN_LOG_COUNT` such logs.
 */
export function readPeakHour(database: Database, now: number): number | null {
  const activeHabitIds = database
    .select({ id: habits.id })
    .from(habits)
    .where(eq(habits.status, "active"));
  const range = getRecentRange(PERIOD_DAY_COUNTS.month, now);
  const hourCounts = countByHour(
    countByHourOfWeek(database, range, inArray(cravingLogs.habitId, activeHabitIds)),
  );
  return sumValues(hourCounts) < MIN_LOG_COUNT ? null : findMaxIndex(hourCounts);
}
