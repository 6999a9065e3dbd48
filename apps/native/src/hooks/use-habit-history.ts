import { countCravings } from "@/db/queries/cravings";
import { listClosedStreaks } from "@/db/queries/streak-records";
import type { Habit } from "@/domain/habit";
import { type HabitHistory, summarizeHistory } from "@/domain/history";
import { getLocalDayIndex } from "@/domain/time";

import { useClock } from "./use-clock";
import { useDatabaseQuery } from "./use-database";

export function useHabitHistory(habit: Habit): HabitHistory {
  const today = useClock(getLocalDayIndex);
  const closedStreaks = useDatabaseQuery(["closedStreaks", habit.id], (database) =>
    listClosedStreaks(database, habit.id),
  );
  return summarizeHistory(habit, closedStreaks, today);
}

export function useCravingCount(filter: Parameters<typeof countCravings>[1]): number {
  return useDatabaseQuery(["cravingCount", filter], (database) => countCravings(database, filter));
}
