import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren } from "react";

import type { Habit } from "@/domain/habit";
import { describeStreak } from "@/domain/streak-summary";
import { useClock } from "@/hooks/use-clock";
import { useFormat } from "@/hooks/use-format";
import { useIsReadOnly } from "@/hooks/use-habits";

import { Touchable } from "../ui/touchable";

/** Opens the habit. A screen reader hears the whole card as one sentence. */
export function StreakLink({
  habit,
  className,
  children,
}: PropsWithChildren<{ habit: Habit; className?: string }>) {
  const navigation = useNavigation();
  const format = useFormat();
  const isReadOnly = useIsReadOnly(habit.id);
  const summary = useClock((now) => describeStreak(habit, format, now));

  return (
    <Touchable
      label={isReadOnly ? `${summary} Read-only.` : summary}
      className={className}
      onPress={() => navigation.navigate("HabitDetail", { habitId: habit.id })}
    >
      {children}
    </Touchable>
  );
}
