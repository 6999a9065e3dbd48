import { asc, eq, sql } from "drizzle-orm";

import { type Access, canAddHabit, isHabitReadOnly } from "@/domain/access";
import type { Habit, HabitInput } from "@/domain/habit";
import { assertValid, RuleError } from "@/domain/rule-error";
import { getStreakHours } from "@/domain/streak";
import { validateLabel, validateStreakStart } from "@/domain/validation";

import type { Database } from "../database";
import { habits, plans } from "../schema";
import { getLastStreakEnd } from "./streak-records";

/** The circumstances of a write, read at the moment of saving. */
export type WriteContext = { now: number; access: Access };

/** Active and archived habits, in creation order. */
export function listHabits(database: Database): Habit[] {
  return database
    .select()
    .from(habits)
    .orderBy(asc(habits.createdAt), sql`rowid`)
    .all();
}

export function getHabit(database: Database, habitId: string): Habit {
  const habit = database.select().from(habits).where(eq(habits.id, habitId)).get();
  if (!habit) throw new RuleError("This habit has been deleted.");
  return habit;
}

export function patchHabit(database: Database, habitId: string, fields: Partial<Habit>): void {
  database.update(habits).set(fields).where(eq(habits.id, habitId)).run();
}

/** The fields that start a streak at `streakStart`, with no celebration for time already past. */
export function createStreakFields(streakStart: number, now: number) {
  const streak = { streakStart, status: "active" } as const;
  return { ...streak, celebratedHours: getStreakHours(streak, now) };
}

export function assertBelowHabitLimit(database: Database, access: Access): void {
  if (!canAddHabit(listHabits(database), access)) {
    throw new RuleError("The free tier tracks one habit at a time. Archive one, or get Premium.");
  }
}

export function assertHabitEditable(database: Database, habitId: string, access: Access): void {
  if (isHabitReadOnly(habitId, listHabits(database), access)) {
    throw new RuleError("This habit is read-only without Premium.");
  }
}

export function addHabit(
  database: Database,
  input: HabitInput & { id: string },
  { now, access }: WriteContext,
): void {
  assertBelowHabitLimit(database, access);
  assertValid(validateLabel(input.label ?? ""));
  assertValid(validateStreakStart(input.streakStart, null, now));
  database
    .insert(habits)
    .values({
      ...input,
      ...createStreakFields(input.streakStart, now),
      createdAt: now,
      longestStreakSec: 0,
    })
    .run();
}

/** Changes the current streak only, and records no relapse. */
export function editHabit(
  database: Database,
  input: HabitInput & { id: string },
  { now, access }: WriteContext,
): void {
  const habit = getHabit(database, input.id);
  if (habit.status === "archived") throw new RuleError("Restore this habit to edit it.");
  assertHabitEditable(database, habit.id, access);
  assertValid(validateLabel(input.label ?? ""));
  assertValid(validateStreakStart(input.streakStart, getLastStreakEnd(database, habit.id), now));

  const hasNewStart = input.streakStart !== habit.streakStart;
  const streakFields = hasNewStart ? createStreakFields(input.streakStart, now) : {};
  database.transaction((transaction) => {
    patchHabit(transaction, habit.id, { ...input, ...streakFields });
    // A plan is written for one kind. Another's could lack a safety warning.
    if (input.kind !== habit.kind)
      transaction.delete(plans).where(eq(plans.habitId, habit.id)).run();
  });
}

/** Foreign keys cascade to the habit's streaks, cravings and plan. */
export function deleteHabit(database: Database, habitId: string): void {
  database.delete(habits).where(eq(habits.id, habitId)).run();
}

export function markCelebrated(database: Database, habit: Habit, now: number): void {
  patchHabit(database, habit.id, { celebratedHours: getStreakHours(habit, now) });
}
