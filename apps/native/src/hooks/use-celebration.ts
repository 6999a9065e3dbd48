import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { markCelebrated } from "@/db/queries/habits";
import { getPendingCelebration } from "@/domain/milestones";
import { useIsAppLocked } from "@/stores/app-lock-store";
import { useCravingSheetStore } from "@/stores/craving-sheet-store";

import { useClock } from "./use-clock";
import { useHabits } from "./use-habits";
import { useWriteWithHandler } from "./use-write";

/** Opens one celebration for all the milestones reached since the last, once the screen is clear. */
export function useCelebration(): void {
  const navigation = useNavigation();
  const habits = useHabits();
  // A failed write leaves the celebration pending for the next visit.
  const write = useWriteWithHandler(() => {});
  const isFocused = useIsFocused();
  const isLocked = useIsAppLocked();
  const isSheetOpen = useCravingSheetStore(({ request }) => request !== null);
  const hasPending = useClock((now) => habits.some((habit) => getPendingCelebration(habit, now)));

  const celebrate = useEffectEvent(() => {
    const now = Date.now();
    const pending = habits.flatMap((habit) => {
      const milestone = getPendingCelebration(habit, now);
      return milestone ? [{ habit, milestone }] : [];
    });
    const [largest] = pending.sort(
      (first, second) => second.milestone.offsetHours - first.milestone.offsetHours,
    );
    const isSaved = write((database) =>
      database.transaction((transaction) => {
        for (const { habit } of pending) markCelebrated(transaction, habit, now);
      }),
    );
    if (largest && isSaved) {
      navigation.navigate("Celebration", {
        habitId: largest.habit.id,
        milestone: largest.milestone,
      });
    }
  });

  const isDue = hasPending && isFocused && !isLocked && !isSheetOpen;
  useEffect(() => {
    if (isDue) celebrate();
  }, [isDue]);
}
