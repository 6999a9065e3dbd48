import { cn } from "heroui-native/utils";
import { ScrollView, View } from "react-native";

import { getActiveHabits, getHabitName, type Habit } from "@/domain/habit";
import { type InsightsFilter, PERIODS } from "@/domain/insights/period";
import { PERIOD_NAMES } from "@/domain/insights/wording";

import { Chip } from "../ui/chip";
import { Selectable } from "../ui/selectable";
import { Text } from "../ui/text";

type FilterProps = { filter: InsightsFilter; onChange: (filter: InsightsFilter) => void };

export function HabitFilter({ habits, filter, onChange }: FilterProps & { habits: Habit[] }) {
  const options = [
    { habitId: null, label: "All habits" },
    ...getActiveHabits(habits).map((habit) => ({ habitId: habit.id, label: getHabitName(habit) })),
    ...habits
      .filter((habit) => habit.status === "archived")
      .map((habit) => ({ habitId: habit.id, label: `${getHabitName(habit)} (archived)` })),
  ];

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-5 grow-0">
      <View role="radiogroup" aria-label="Habit" className="flex-row gap-2 px-5">
        {options.map(({ habitId, label }) => (
          <Chip
            key={habitId}
            label={label}
            isSelected={habitId === filter.habitId}
            onPress={() => onChange({ ...filter, habitId })}
          />
        ))}
      </View>
    </ScrollView>
  );
}

export function PeriodFilter({ filter, onChange }: FilterProps) {
  return (
    <View
      role="radiogroup"
      aria-label="Period"
      className="flex-row rounded-[22px] bg-surface-muted"
    >
      {PERIODS.map((period) => {
        const isSelected = period === filter.period;
        const { label } = PERIOD_NAMES[period];
        return (
          <Selectable
            key={period}
            label={label}
            isSelected={isSelected}
            onPress={() => onChange({ ...filter, period })}
            className={cn(
              "min-h-11 flex-1 items-center justify-center rounded-[22px] border-[3px] border-surface-muted",
              isSelected ? "bg-surface" : "bg-surface-muted",
            )}
          >
            <Text
              variant={isSelected ? "strong" : "label"}
              tone={isSelected ? "accent" : "muted"}
              maxFontSizeMultiplier={1.4}
            >
              {label}
            </Text>
          </Selectable>
        );
      })}
    </View>
  );
}
