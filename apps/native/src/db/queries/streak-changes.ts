import { eq } from "drizzle-orm";

import type { Habit } from "@/domain/habit";
import { assertValid, RuleError } from "@/domain/rule-error";
import { getLengthSec, type StreakRecord } from "@/domain/streak";
import { validateNote, validateStreakEnd, validateStreakStart } from "@/domain/validation";

import type { Database } from "../database";
import { streakRecords } from "../schema";
import {
  assertBelowHabitLimit,
  assertHabitEditable,
  createStreakFields,
  getHabit,
  patchHabit,
  type WriteContext,
} from "./habits";
import { findLatestRelapse, getLastStreakEnd, listStreakRecords } from "./streak-records";

/** `id` becomes the id of the streak record. */
export type Relapse = { id: string; habitId: string; at: number; note: string };

type StreakEnding = Pick<StreakRecord, "id" | "end" | "endedBy" | "note">;

function closeStreak(database: Database, habit: Habit, ending: StreakEnding, now: number): void {
  assertValid(validateStreakEnd(ending.end, habit.streakStart, now));
  const { id: habitId, streakStart: start, dailySpend } = habit;
  const lengthSec = getLengthSec(start, ending.end);
  database
    .insert(streakRecords)
    .values({ ...ending, habitId, start, lengthSec, dailySpend })
    .run();
  patchHabit(database, habitId, { longestStreakSec: Math.max(habit.longestStreakSec, lengthSec) });
}

/** Closes the current streak and starts the next. The caller opens the transaction. */
export function restartStreak(database: Database, relapse: Relapse, now: number): void {
  const habit = getHabit(database, relapse.habitId);
  if (habit.status === "archived") throw new RuleError("This habit is archived.");
  assertValid(validateNote(relapse.note));

  const { id, at, note } = relapse;
  closeStreak(database, habit, { id, end: at, endedBy: "relapse", note: note.trim() }, now);
  patchHabit(database, habit.id, createStreakFields(at, now));
}

export function recordRelapse(
  database: Database,
  relapse: Relapse,
  { now, access }: WriteContext,
): void {
  assertHabitEditable(database, relapse.habitId, access);
  database.transaction((transaction) => restartStreak(transaction, relapse, now));
}

/**
 * Joins the streak that `relapse` ended to the streak after it, which is the current one unless
 * the habit was archived since. Does nothing unless `relapse` is the habit's latest.
 */
export function undoRelapse(
  database: Database,
  relapse: Pick<StreakRecord, "id" | "habitId">,
  now: number,
): void {
  const record = findLatestRelapse(database, relapse.habitId);
  if (record?.id !== relapse.id) return;

  database.transaction((transaction) => {
    const habit = getHabit(transaction, record.habitId);
    const records = listStreakRecords(transaction, habit.id);
    const followingRecord = records[records.findIndex(({ id }) => id === record.id) - 1];
    transaction.delete(streakRecords).where(eq(streakRecords.id, record.id)).run();

    if (followingRecord) {
      transaction
        .update(streakRecords)
        .set({ start: record.start, lengthSec: getLengthSec(record.start, followingRecord.end) })
        .where(eq(streakRecords.id, followingRecord.id))
        .run();
    } else {
      patchHabit(transaction, habit.id, createStreakFields(record.start, now));
    }

    // A restored file may hold a longest streak that has no record.
    const longestOtherSec = habit.longestStreakSec > record.lengthSec ? habit.longestStreakSec : 0;
    const longestStreakSec = listStreakRecords(transaction, habit.id).reduce(
      (longest, { lengthSec }) => Math.max(longest, lengthSec),
      longestOtherSec,
    );
    patchHabit(transaction, habit.id, { longestStreakSec });
  });
}

export function archiveHabit(
  database: Database,
  { habitId, recordId }: { habitId: string; recordId: string },
  now: number,
): void {
  const habit = getHabit(database, habitId);
  if (habit.status === "archived") return;

  database.transaction((transaction) => {
    closeStreak(transaction, habit, { id: recordId, end: now, endedBy: "archive", note: "" }, now);
    patchHabit(transaction, habitId, { status: "archived" });
  });
}

/** Starts a new streak at `now`. */
export function restoreHabit(
  database: Database,
  habitId: string,
  { now, access }: WriteContext,
): void {
  if (getHabit(database, habitId).status === "active") return;

  assertBelowHabitLimit(database, access);
  assertValid(validateStreakStart(now, getLastStreakEnd(database, habitId), now));
  patchHabit(database, habitId, createStreakFields(now, now));
}
