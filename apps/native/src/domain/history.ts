import type { Habit } from "./habit";
import { accrue, type StreakRecord } from "./streak";
import { getLocalDayIndex, SECOND_MS } from "./time";

/** An inclusive range of local day indexes. */
type DayRange = { first: number; last: number };

export type DayStatus = "free" | "relapse" | "untracked";

export type ClosedStreak = Pick<
  StreakRecord,
  "start" | "end" | "lengthSec" | "endedBy" | "dailySpend"
>;

export type HabitHistory = {
  /** Disjoint, ascending ranges of the days on which the habit was active. */
  activeRanges: DayRange[];
  relapseDays: Set<number>;
  /** Finished days on which the habit was active. */
  trackedDayCount: number;
  /** Tracked days without a relapse. */
  freeDayCount: number;
  closedMoneySaved: number;
};

function appendRange(ranges: DayRange[], range: DayRange): void {
  const previous = ranges.at(-1);
  if (previous && range.first <= previous.last) previous.last = Math.max(previous.last, range.last);
  else ranges.push(range);
}

/** `closedStreaks` are in ascending order. `today` is a local day index. */
export function summarizeHistory(
  habit: Habit,
  closedStreaks: ClosedStreak[],
  today: number,
): HabitHistory {
  const activeRanges: DayRange[] = [];
  const relapseDays = new Set<number>();
  let closedMoneySaved = 0;

  for (const streak of closedStreaks) {
    const last = getLocalDayIndex(streak.end);
    appendRange(activeRanges, { first: getLocalDayIndex(streak.start), last });
    if (streak.endedBy === "relapse") relapseDays.add(last);
    closedMoneySaved += accrue(streak.dailySpend, streak.lengthSec * SECOND_MS);
  }
  if (habit.status === "active") {
    appendRange(activeRanges, { first: getLocalDayIndex(habit.streakStart), last: today });
  }

  const trackedDayCount = activeRanges.reduce(
    (count, { first, last }) => count + Math.max(0, Math.min(last + 1, today) - first),
    0,
  );
  const relapseDayCount = [...relapseDays].filter((day) => day < today).length;
  const freeDayCount = trackedDayCount - relapseDayCount;
  return { activeRanges, relapseDays, trackedDayCount, freeDayCount, closedMoneySaved };
}

export function getDayStatus(history: HabitHistory, day: number): DayStatus {
  if (history.relapseDays.has(day)) return "relapse";
  const isActive = history.activeRanges.some(({ first, last }) => first <= day && day <= last);
  return isActive ? "free" : "untracked";
}
