import { useState } from "react";
import { useWindowDimensions, View } from "react-native";

import type { Habit } from "@/domain/habit";
import { getStreakMs } from "@/domain/streak";
import { MINUTE_MS } from "@/domain/time";
import { getMissingHabitMessageId, getStreakContent } from "@/domain/widget-content";
import { createHabitSnapshot } from "@/domain/widget-snapshot";
import { useClock } from "@/hooks/use-clock";
import { useFormat } from "@/hooks/use-format";
import { usePalette } from "@/hooks/use-theme";
import { useSettingsStore } from "@/stores/settings-store";
import type { WidgetSize } from "@/widget/widget-layout";

import { Gradient } from "../art/gradient";
import { Chip, RadioGroup } from "../ui/chip";
import { MessagePreview } from "./message-preview";
import { StreakPreview } from "./streak-preview";

const SIZE_NAMES = ["Medium", "Small"] as const;
const WIDGET_HEIGHT = 158;
const MAX_MEDIUM_WIDTH = 338;
// The screen's padding and the wallpaper's, on both sides.
const HORIZONTAL_INSET = 2 * (20 + 14);

function LiveStreakPreview({ habit, size }: { habit: Habit; size: WidgetSize }) {
  const { formatWholeMoney } = useFormat();
  const isNameVisible = useSettingsStore((settings) => settings.isWidgetNameVisible);
  const minuteStart = useClock((now) =>
    Math.max(habit.streakStart, now - (getStreakMs(habit, now) % MINUTE_MS)),
  );
  const snapshot = createHabitSnapshot(habit, isNameVisible, minuteStart);
  const streak = getStreakContent(snapshot, formatWholeMoney, minuteStart);
  return <StreakPreview streak={streak} size={size} />;
}

type WidgetPreviewProps = { habit: Habit | undefined; hasActiveHabits: boolean };

/** The widget on a wallpaper, as it looks with premium. */
export function WidgetPreview({ habit, hasActiveHabits }: WidgetPreviewProps) {
  const { accent, sos } = usePalette();
  const [sizeName, setSizeName] = useState<(typeof SIZE_NAMES)[number]>("Medium");
  const mediumWidth = Math.min(useWindowDimensions().width - HORIZONTAL_INSET, MAX_MEDIUM_WIDTH);
  const size = { width: sizeName === "Small" ? WIDGET_HEIGHT : mediumWidth, height: WIDGET_HEIGHT };

  return (
    <View className="items-center gap-3">
      <View className="items-center self-stretch overflow-hidden rounded-[32px] py-8">
        <View className="absolute inset-0 opacity-20">
          <Gradient from={accent} to={sos} isDiagonal />
        </View>
        {habit ? (
          <LiveStreakPreview habit={habit} size={size} />
        ) : (
          <MessagePreview messageId={getMissingHabitMessageId(hasActiveHabits)} size={size} />
        )}
      </View>
      <RadioGroup label="Preview size">
        {SIZE_NAMES.map((name) => (
          <Chip
            key={name}
            label={name}
            isSelected={name === sizeName}
            onPress={() => setSizeName(name)}
          />
        ))}
      </RadioGroup>
    </View>
  );
}
