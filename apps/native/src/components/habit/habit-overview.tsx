import Archive02Icon from "@hugeicons/core-free-icons/Archive02Icon";
import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon";
import { View } from "react-native";

import type { Habit } from "@/domain/habit";
import { useHabitHistory } from "@/hooks/use-habit-history";
import { useIsReadOnly } from "@/hooks/use-habits";

import { TimelinePreview } from "../milestones/timeline-preview";
import { PlanRow } from "../plan/plan-entry";
import { HabitWithdrawalWarning } from "../resources/withdrawal-warning";
import { Notice } from "../ui/notice";
import { Section } from "../ui/section";
import { CalendarCard } from "./calendar-card";
import { HabitButtons } from "./habit-buttons";
import { HabitTotals, StreakStats } from "./habit-stats";
import { StreakRing } from "./streak-ring";

/** Everything on Habit Detail above the history. */
export function HabitOverview({ habit }: { habit: Habit }) {
  const history = useHabitHistory(habit);
  const isReadOnly = useIsReadOnly(habit.id);
  const isActive = habit.status === "active";

  return (
    <View className="gap-3.5">
      {isActive ? (
        <StreakRing habit={habit} />
      ) : (
        <Notice icon={Archive02Icon}>
          Archived. Your history is kept, and no streak is counting.
        </Notice>
      )}
      {isReadOnly && (
        <Notice icon={SquareLock02Icon}>
          Read-only without Premium. Your streak keeps counting.
        </Notice>
      )}
      <HabitWithdrawalWarning habit={habit} />
      <StreakStats habit={habit} />
      {isActive && <HabitButtons habitId={habit.id} />}
      <CalendarCard history={history} />
      {isActive && <TimelinePreview habit={habit} />}
      {isActive && <PlanRow habitId={habit.id} />}
      <Section label="All streaks together" className="pt-1">
        <HabitTotals habit={habit} />
      </Section>
    </View>
  );
}
