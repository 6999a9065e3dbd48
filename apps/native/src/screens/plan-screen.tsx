import { useState } from "react";
import { ScrollView } from "react-native";

import { HabitChips } from "@/components/habit/habit-chips";
import { HabitPlan } from "@/components/plan/habit-plan";
import { PlanLocked, PlanWithoutHabit } from "@/components/plan/plan-empty-states";
import { MissingHabit } from "@/components/shell/missing-habit";
import { getActiveHabits } from "@/domain/habit";
import { useAccess } from "@/hooks/use-access";
import { useHabit, useHabits, useLeadHabit } from "@/hooks/use-habits";
import type { ScreenProps } from "@/navigation/routes";

export function PlanScreen({ route }: ScreenProps<"Plan">) {
  const routeHabitId = route.params?.habitId;
  const { isPremium } = useAccess();
  const activeHabits = getActiveHabits(useHabits());
  const leadHabit = useLeadHabit();
  const [selectedId, setSelectedId] = useState(routeHabitId);
  const habit = useHabit(selectedId ?? leadHabit?.id);

  if (!isPremium) return <PlanLocked />;
  if (!habit) return selectedId === undefined ? <PlanWithoutHabit /> : <MissingHabit />;

  const canSwitchHabit = routeHabitId === undefined && activeHabits.length > 1;
  return (
    <HabitPlan
      habit={habit}
      habitPicker={
        canSwitchHabit && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            className="-mx-5 grow-0"
            contentContainerClassName="px-5"
          >
            <HabitChips habits={activeHabits} selectedId={habit.id} onSelect={setSelectedId} />
          </ScrollView>
        )
      }
    />
  );
}
