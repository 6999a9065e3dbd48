import { cn } from "heroui-native/utils";
import { View } from "react-native";

import { getHabitName, type Habit } from "@/domain/habit";
import { describeNextMilestone } from "@/domain/streak-summary";
import { useIsReadOnly } from "@/hooks/use-habits";
import { useKindColor } from "@/hooks/use-theme";

import { Badge } from "../ui/badge";
import { CARD_CLASS_NAME } from "../ui/card";
import { LiveText } from "../ui/live-text";
import { Text, type TextTone } from "../ui/text";
import { KindTile } from "./kind-tile";
import { LiveGain, useGainCount } from "./live-gain";
import { MilestoneBar } from "./milestone-progress";
import { StreakCounter } from "./streak-counter";
import { StreakLink } from "./streak-link";

function GainLine({ habit, index, tone }: { habit: Habit; index: number; tone?: TextTone }) {
  return (
    <View className="max-w-full flex-row flex-wrap items-baseline gap-x-1">
      <LiveGain habit={habit} index={index} part="figure" variant="figureMedium" tone={tone} />
      <LiveGain habit={habit} index={index} part="caption" variant="small" tone="muted" />
    </View>
  );
}

export function CompactStreakCard({ habit }: { habit: Habit }) {
  const color = useKindColor(habit.kind);
  const isReadOnly = useIsReadOnly(habit.id);
  const gainCount = useGainCount(habit);

  return (
    <StreakLink habit={habit} className={cn(CARD_CLASS_NAME, "gap-1.5 px-[18px] py-3.5")}>
      <View className="flex-row items-center gap-3">
        <KindTile kind={habit.kind} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <Text variant="strong" className="shrink">
              {getHabitName(habit)}
            </Text>
            <GainLine habit={habit} index={0} tone="success" />
          </View>
          <StreakCounter habit={habit} hasDays unitTone="muted" />
        </View>
      </View>
      {gainCount > 1 && <GainLine habit={habit} index={1} />}
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        {isReadOnly && <Badge tone="muted" label="Read-only" />}
        <View className="min-w-16 flex-1">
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
