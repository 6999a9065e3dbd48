import { HabitForm } from "@/components/habit-form/habit-form";
import { MissingHabit } from "@/components/shell/missing-habit";
import { useHabit } from "@/hooks/use-habits";
import type { ScreenProps } from "@/navigation/routes";

export function EditHabitScreen({ route }: ScreenProps<"EditHabit">) {
  const habit = useHabit(route.params.habitId);
  return habit ? <HabitForm habit={habit} /> : <MissingHabit />;
}
