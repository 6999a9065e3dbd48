import type { Habit } from "@/domain/habit";
import { getMilestoneProgress } from "@/domain/milestones";
import { useClock } from "@/hooks/use-clock";

import { ProgressBar, type ProgressBarProps } from "../ui/progress-bar";
import { ProgressRing, type RingProps } from "../ui/progress-ring";

/** In whole percents, so that most ticks render nothing. */
function useMilestoneFraction(habit: Habit): number {
  return useClock((now) => Math.floor(getMilestoneProgress(habit, now).fraction * 100) / 100);
}

export function MilestoneBar({
  habit,
  ...props
}: Omit<ProgressBarProps, "fraction"> & { habit: Habit }) {
  return <ProgressBar fraction={useMilestoneFraction(habit)} {...props} />;
}

export function MilestoneRing({ habit, ...props }: RingProps & { habit: Habit }) {
  return <ProgressRing fraction={useMilestoneFraction(habit)} {...props} />;
}
