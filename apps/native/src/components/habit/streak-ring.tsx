import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { type Habit, KIND_DETAILS } from "@/domain/habit";
import { getStreakDays } from "@/domain/streak";
import { describeStreak } from "@/domain/streak-summary";
import { pluralize } from "@/domain/wording";
import { useClock } from "@/hooks/use-clock";
import { useFormat } from "@/hooks/use-format";

import { LiveText } from "../ui/live-text";
import { MilestoneRing } from "./milestone-progress";
import { StreakCounter } from "./streak-counter";

function SpokenStreak({ habit, children }: PropsWithChildren<{ habit: Habit }>) {
  const format = useFormat();
  const summary = useClock((now) => describeStreak(habit, format, now));
  return (
    <View accessible role="img" aria-label={summary} className="items-center">
      {children}
    </View>
  );
}

export function StreakRing({ habit }: { habit: Habit }) {
  const hasFourDigits = useClock((now) => getStreakDays(habit, now) >= 1000);
  return (
    <SpokenStreak habit={habit}>
      <MilestoneRing habit={habit} size={226} strokeWidth={14}>
        <LiveText
          variant="figureHero"
          className={hasFourDigits ? "text-[56px] leading-[64px]" : "leading-[76px]"}
          getText={(now) => String(getStreakDays(habit, now))}
        />
        <LiveText
          variant="strong"
          maxFontSizeMultiplier={1.2}
          className="pb-0.5"
          getText={(now) =>
            `${pluralize(getStreakDays(habit, now), "day")} ${KIND_DETAILS[habit.kind].streakCaption}`
          }
        />
        <StreakCounter habit={habit} variant="figureMedium" tone="muted" />
      </MilestoneRing>
    </SpokenStreak>
  );
}
