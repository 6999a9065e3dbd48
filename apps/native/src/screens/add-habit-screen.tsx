import { HabitForm } from "@/components/habit-form/habit-form";

export function AddHabitScreen() {
  return <HabitForm />;
}
