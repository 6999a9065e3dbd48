import { cn } from "heroui-native/utils";
import { View } from "react-native";

import { getHabitName, type Habit } from "@/domain/habit";
import { describeNextMilestone } from "@/domain/streak-summary";
import { useIsReadOnly } from "@/hooks/use-habits";
import { useKindColor } from "@/hooks/use-theme";

import { Badge } from "../ui/badge";
import { CARD_CLASS_NAME } from "../ui/card";
import { LiveText } from "../ui/live-text";
import { Text } from "../ui/text";
import { KindTile } from "./kind-tile";
import { LiveGain, useGainCount } from "./live-gain";
import { MilestoneBar } from "./milestone-progress";
import { StreakCounter } from "./streak-counter";
import { StreakLink } from "./streak-link";

export function CompactStreakCard({ habit }: { habit: Habit }) {
  const color = useKindColor(habit.kind);
  const isReadOnly = useIsReadOnly(habit.id);
  const gainIndexes = Array.from({ length: useGainCount(habit) }, (_, index) => index);

  return (
    <StreakLink habit={habit} className={cn(CARD_CLASS_NAME, "gap-2 px-[18px] py-4")}>
      <View className="flex-row items-center gap-3">
        <KindTile kind={habit.kind} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="strong" className="shrink">
              {getHabitName(habit)}
            </Text>
            {isReadOnly && <Badge tone="muted" label="Read-only" />}
          </View>
          <StreakCounter habit={habit} hasDays unitTone="muted" />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-4">
        {gainIndexes.map((index) => (
          <View key={index} className="max-w-full flex-row flex-wrap items-baseline gap-x-1">
            <LiveGain
              habit={habit}
              index={index}
              part="figure"
              variant="figureMedium"
              tone={index === 0 ? "success" : "default"}
            />
            <LiveGain habit={habit} index={index} part="caption" variant="small" tone="muted" />
          </View>
        ))}
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <MilestoneBar habit={habit} color={color} />
        </View>
        <LiveText
          variant="small"
          tone="muted"
          getText={(now) => describeNextMilestone(habit, now)}
        />
      </View>
    </StreakLink>
  );
}
