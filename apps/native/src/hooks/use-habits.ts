import { useNavigation } from "@react-navigation/native";

import { listHabits } from "@/db/queries/habits";
import { canAddHabit, isHabitReadOnly } from "@/domain/access";
import { getLeadHabit, type Habit } from "@/domain/habit";
import { useSettingsStore } from "@/stores/settings-store";

import { useAccess, useRequirePremium } from "./use-access";
import { useDatabaseQuery } from "./use-database";

/** Active and archived habits, in creation order. */
export function useHabits(): Habit[] {
  return useDatabaseQuery(["habits"], listHabits);
}

export function useHabit(habitId: string | null | undefined): Habit | undefined {
  return useHabits().find((habit) => habit.id === habitId);
}

export function useLeadHabit(): Habit | undefined {
  const leadHabitId = useSettingsStore((settings) => settings.leadHabitId);
  return getLeadHabit(useHabits(), leadHabitId);
}

export function useIsReadOnly(habitId: string): boolean {
  return isHabitReadOnly(habitId, useHabits(), useAccess());
}

/** Runs an action that makes one more habit active, by way of Plans at the free limit. */
export function useRequireHabitSlot(): (action: () => void) => void {
  const hasSlot = canAddHabit(useHabits(), useAccess());
  const requirePremium = useRequirePremium();
  return (action) => (hasSlot ? action() : requirePremium("habits", action));
}

export function useOpenAddHabit(): () => void {
  const navigation = useNavigation();
  const requireHabitSlot = useRequireHabitSlot();
  return () => requireHabitSlot(() => navigation.navigate("AddHabit"));
}
