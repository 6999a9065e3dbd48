import { useNavigation } from "@react-navigation/native";
import { cn } from "heroui-native/utils";
import { type PropsWithChildren, useState } from "react";
import { View } from "react-native";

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
  const [isPressed, setIsPressed] = useState(false);

  // The control covers the card and holds no text, so the ticking figures are not part of it.
  return (
    <View className={cn(isPressed && "scale-[0.98] opacity-80")}>
      <View aria-hidden className={className}>
        {children}
      </View>
      <Touchable
        label={isReadOnly ? `${summary} Read-only.` : summary}
        className="absolute inset-0"
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        onPress={() => navigation.navigate("HabitDetail", { habitId: habit.id })}
      />
    </View>
  );
}
