import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon";
import { View } from "react-native";

import { getHabitName, type Habit } from "@/domain/habit";
import { getStreakDays } from "@/domain/streak";
import { describeNextMilestone, describeTimeToMilestone } from "@/domain/streak-summary";
import { pluralize } from "@/domain/wording";
import { useHabitHistory } from "@/hooks/use-habit-history";
import { useIsReadOnly } from "@/hooks/use-habits";
import { KIND_STYLES } from "@/theme/kind-styles";
import { applyOpacity, WHITE } from "@/theme/palettes";

import { Crescent } from "../art/crescent";
import { Stars } from "../art/stars";
import { Badge } from "../ui/badge";
import { HeroCard } from "../ui/hero-card";
import { LiveText } from "../ui/live-text";
import { LiveGain, useGainCount } from "./live-gain";
import { MilestoneBar } from "./milestone-progress";
import { StreakCounter } from "./streak-counter";
import { StreakLink } from "./streak-link";

const MAX_STAR_COUNT = 150;

function GainColumn({ habit, index }: { habit: Habit; index: number }) {
  return (
    <View className="max-w-full">
      <LiveGain habit={habit} index={index} part="figure" variant="figure" tone="white" />
      <LiveGain habit={habit} index={index} part="caption" variant="small" tone="white" />
    </View>
  );
}

export function LeadStreakCard({ habit }: { habit: Habit }) {
  const { freeDayCount } = useHabitHistory(habit);
  const isReadOnly = useIsReadOnly(habit.id);
  const gainCount = useGainCount(habit);

  return (
    <StreakLink habit={habit}>
      <HeroCard className="gap-3.5">
        <View className="flex-row">
          <View className="shrink">
            <View className="flex-row flex-wrap gap-1.5 pb-2">
              <Badge tone="white" icon={KIND_STYLES[habit.kind].icon} label={getHabitName(habit)} />
              {isReadOnly && <Badge tone="white" icon={SquareLock02Icon} label="Read-only" />}
            </View>
            <View className="flex-row flex-wrap items-baseline gap-x-1">
              <LiveText
                variant="figureHero"
                tone="white"
                getText={(now) => String(getStreakDays(habit, now))}
              />
              <LiveText
                variant="heading"
                tone="whiteMuted"
                maxFontSizeMultiplier={1.3}
                className="font-medium"
                getText={(now) => pluralize(getStreakDays(habit, now), "day")}
              />
            </View>
            <StreakCounter habit={habit} tone="white" />
          </View>
          {/* The sky takes the room that the text leaves, so no star is ever behind text. */}
          <View className="-mt-3 -mr-3 ml-2 min-w-16 flex-1 items-end p-3">
            <Stars count={Math.min(freeDayCount, MAX_STAR_COUNT)} />
            <Crescent size={46} />
          </View>
        </View>

        <View className="flex-row flex-wrap gap-x-8 gap-y-1">
          <GainColumn habit={habit} index={0} />
          {gainCount > 1 && <GainColumn habit={habit} index={1} />}
        </View>

        <View className="gap-2">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <LiveText
              variant="smallStrong"
              tone="white"
              getText={(now) => describeNextMilestone(habit, now)}
            />
            <LiveText
              variant="smallStrong"
              tone="white"
              getText={(now) => describeTimeToMilestone(habit, now)}
            />
          </View>
          <MilestoneBar habit={habit} color={WHITE} trackColor={applyOpacity(WHITE, 0.25)} />
        </View>
      </HeroCard>
    </StreakLink>
  );
}
