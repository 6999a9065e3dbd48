import { type Habit, KIND_DETAILS } from "@/domain/habit";
import { getMilestoneProgress } from "@/domain/milestones";
import { getStreakHours } from "@/domain/streak";
import { HOUR_MS } from "@/domain/time";
import { useClock } from "@/hooks/use-clock";

import type { MilestoneState } from "./milestone-row";

/** Milestones fall on whole streak hours, so this renders at most once an hour. */
export function useTimeline(habit: Habit) {
  const streakHours = useClock((now) => getStreakHours(habit, now));
  const { timeline, reachedCount } = getMilestoneProgress(
    habit,
    habit.streakStart + streakHours * HOUR_MS,
  );

  function getState(index: number): MilestoneState {
    if (index === reachedCount) return "next";
    return index < reachedCount ? "reached" : "future";
  }

  return {
    rows: timeline.map((milestone, index) => ({ milestone, state: getState(index) })),
    reachedCount,
    setName:
      KIND_DETAILS[habit.kind].category === "behavioural" ? "Mental clarity" : "Recovery timeline",
  };
}
