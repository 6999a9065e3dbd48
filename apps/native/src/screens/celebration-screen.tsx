import { useEffect } from "react";
import { View } from "react-native";

import { MilestoneMedal } from "@/components/milestones/milestone-medal";
import { MissingHabit } from "@/components/shell/missing-habit";
import { SosPill } from "@/components/sos/sos-buttons";
import { Button } from "@/components/ui/button";
import { NightContent, NightScreen } from "@/components/ui/night-screen";
import { Text } from "@/components/ui/text";
import { isMilestoneLocked } from "@/domain/access";
import { KIND_DETAILS } from "@/domain/habit";
import { formatMilestoneSpan } from "@/domain/milestones";
import { accrue } from "@/domain/streak";
import { HOUR_MS } from "@/domain/time";
import { useAccess } from "@/hooks/use-access";
import { useFormat } from "@/hooks/use-format";
import { useHabit } from "@/hooks/use-habits";
import type { ScreenProps } from "@/navigation/routes";
import { playHaptic } from "@/services/haptics";

export function CelebrationScreen({ route, navigation }: ScreenProps<"Celebration">) {
  const { habitId, milestone } = route.params;
  const habit = useHabit(habitId);
  const { formatMoney } = useFormat();
  const isLocked = isMilestoneLocked(milestone, useAccess());
  useEffect(() => playHaptic("success"), []);
  if (!habit) return <MissingHabit />;

  const moneySaved = accrue(habit.dailySpend, milestone.offsetHours * HOUR_MS);
  const streakText = `${formatMilestoneSpan(milestone)} ${KIND_DETAILS[habit.kind].streakCaption}`;
  return (
    <NightScreen hasWaves>
      {/* The app may have been opened in a craving, so SOS stays one tap away. */}
      <View className="items-end px-5 pt-1.5">
        <SosPill />
      </View>
      <NightContent
        footer={<Button label="Keep going" variant="white" onPress={() => navigation.goBack()} />}
      >
        <MilestoneMedal span={milestone.span} />
        <Text variant="overline" tone="highlight">
          Milestone reached
        </Text>
        <Text role="heading" variant="title" tone="white" className="text-center">
          {isLocked ? "Look how far you’ve come" : milestone.title}
        </Text>
        <Text variant="lead" tone="whiteMuted" className="px-4 text-center">
          {moneySaved > 0
            ? `${streakText}, and ${formatMoney(moneySaved)} still in your pocket.`
            : `${streakText}.`}
        </Text>
        <Text variant="small" tone="whiteMuted" className="px-4 pb-8 text-center">
          {!isLocked &&
            [milestone.body, milestone.source && `Source: ${milestone.source}.`].join(" ")}
        </Text>
      </NightContent>
    </NightScreen>
  );
}
