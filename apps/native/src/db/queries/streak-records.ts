import { and, asc, desc, eq, max, sql, sum } from "drizzle-orm";

import type { ClosedStreak } from "@/domain/history";
import { accrue, type StreakRecord } from "@/domain/streak";
import { SECOND_MS } from "@/domain/time";

import type { Database } from "../database";
import { streakRecords } from "../schema";

// Zero-length streaks can share both instants, so insertion order breaks the tie.
const NEWEST_FIRST = [desc(streakRecords.end), desc(streakRecords.start), desc(sql`rowid`)];

/** Newest first. Without `limit`, every record of the habit. */
export function listStreakRecords(database: Database, habitId: string, limit = -1): StreakRecord[] {
  return database
    .select()
    .from(streakRecords)
    .where(eq(streakRecords.habitId, habitId))
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .all();
}

/** Oldest first, with only the columns that totals need. */
export function listClosedStreaks(database: Database, habitId: string): ClosedStreak[] {
  const { start, end, lengthSec, endedBy, dailySpend } = streakRecords;
  return database
    .select({ start, end, lengthSec, endedBy, dailySpend })
    .from(streakRecords)
    .where(eq(streakRecords.habitId, habitId))
    .orderBy(asc(end), asc(start))
    .all();
}

export function findLatestRelapse(database: Database, habitId: string): StreakRecord | null {
  const record = database
    .select()
    .from(streakRecords)
    .where(and(eq(streakRecords.habitId, habitId), eq(streakRecords.endedBy, "relapse")))
    .orderBy(...NEWEST_FIRST)
    .limit(1)
    .get();
  return record ?? null;
}

export function getLastStreakEnd(database: Database, habitId: string): number | null {
  const row = database
    .select({ end: max(streakRecords.end) })
    .from(streakRecords)
    .where(eq(streakRecords.habitId, habitId))
    .get();
  return row?.end ?? null;
}

/** Money saved in the closed streaks of every habit. */
export function sumClosedMoneySaved(database: Database): number {
  const spendSeconds = sum(sql`${streakRecords.dailySpend} * ${streakRecords.lengthSec}`);
  const row = database
    .select({ spendSeconds: spendSeconds.mapWith(Number) })
    .from(streakRecords)
    .get();
  return accrue(row?.spendSeconds ?? 0, SECOND_MS);
}
