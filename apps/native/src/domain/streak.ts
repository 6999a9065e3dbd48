import type { Habit } from "./habit";
import { DAY_MS, HOUR_MS, SECOND_MS } from "./time";

const WITHDRAWAL_WARNING_MS = 7 * DAY_MS;

export type StreakRecord = {
  id: string;
  habitId: string;
  start: number;
  end: number;
  lengthSec: number;
  endedBy: "relapse" | "archive";
  dailySpend: number;
  note: string;
};

type Streak = Pick<Habit, "streakStart" | "status">;

/** Elapsed time of the current streak. 0 for an archived habit, and for a clock set back. */
export function getStreakMs(habit: Streak, now: number): number {
  return habit.status === "active" ? Math.max(0, now - habit.streakStart) : 0;
}

export function getStreakHours(habit: Streak, now: number): number {
  return Math.floor(getStreakMs(habit, now) / HOUR_MS);
}

export function getStreakDays(habit: Streak, now: number): number {
  return Math.floor(getStreakMs(habit, now) / DAY_MS);
}

export function getLengthSec(start: number, end: number): number {
  return Math.floor((end - start) / SECOND_MS);
}

export function getLongestStreakMs(habit: Habit, now: number): number {
  return Math.max(habit.longestStreakSec * SECOND_MS, getStreakMs(habit, now));
}

/** What a daily rate adds up to over `durationMs`. Rounding is left to the formatter. */
export function accrue(dailyRate: number, durationMs: number): number {
  return (dailyRate * durationMs) / DAY_MS;
}

export function getMoneySaved(habit: Streak & Pick<Habit, "dailySpend">, now: number): number {
  return accrue(habit.dailySpend, getStreakMs(habit, now));
}

export function needsWithdrawalWarning(habit: Habit, now: number): boolean {
  return (
    habit.kind === "alcohol" &&
    habit.status === "active" &&
    getStreakMs(habit, now) < WITHDRAWAL_WARNING_MS
  );
}
