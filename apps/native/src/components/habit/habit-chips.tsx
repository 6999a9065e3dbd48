import { getHabitName, type Habit } from "@/domain/habit";
import { KIND_STYLES } from "@/theme/kind-styles";

import { Chip, RadioGroup } from "../ui/chip";

type HabitChipsProps = {
  habits: Habit[];
  selectedId: string | undefined;
  onSelect: (habitId: string) => void;
};

export function HabitChips({ habits, selectedId, onSelect }: HabitChipsProps) {
  return (
    <RadioGroup label="Habit">
      {habits.map((habit) => (
        <Chip
          key={habit.id}
          label={getHabitName(habit)}
          icon={KIND_STYLES[habit.kind].icon}
          isSelected={habit.id === selectedId}
          onPress={() => onSelect(habit.id)}
        />
      ))}
    </RadioGroup>
  );
}
