import { View } from "react-native";

import type { Habit } from "@/domain/habit";
import { getStreakMs } from "@/domain/streak";
import { splitDuration } from "@/domain/time";
import { padTwoDigits } from "@/domain/wording";

import { LiveText } from "../ui/live-text";
import { Text, type TextTone, type TextVariant } from "../ui/text";

type Unit = keyof ReturnType<typeof splitDuration>;

type StreakCounterProps = {
  habit: Habit;
  hasDays?: boolean;
  variant?: TextVariant;
  tone?: TextTone;
  unitTone?: TextTone;
};

/** "07 h 42 m 09 s", with the days in front if asked. */
export function StreakCounter({
  habit,
  hasDays,
  variant = "figure",
  tone,
  unitTone = tone,
}: StreakCounterProps) {
  const units: Unit[] = ["hours", "minutes", "seconds"];
  if (hasDays) units.unshift("days");

  function formatUnit(unit: Unit, now: number) {
    const value = splitDuration(getStreakMs(habit, now))[unit];
    return unit === "days" ? String(value) : padTwoDigits(value);
  }

  return (
    <View className="flex-row flex-wrap gap-x-2">
      {units.map((unit) => (
        <View key={unit} className="flex-row items-baseline gap-0.5">
          <LiveText
            maxFontSizeMultiplier={1.4}
            variant={variant}
            tone={tone}
            getText={(now) => formatUnit(unit, now)}
          />
          <Text variant="small" tone={unitTone} maxFontSizeMultiplier={1.4}>
            {unit.charAt(0)}
          </Text>
        </View>
      ))}
    </View>
  );
}
