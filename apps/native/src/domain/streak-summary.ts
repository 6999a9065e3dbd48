import { getAmountAvoided } from "./amount-avoided";
import type { Formatter } from "./formatter";
import { getHabitName, type Habit } from "./habit";
import { formatMilestoneSpan, getMilestoneProgress } from "./milestones";
import { getMoneySaved, getStreakMs } from "./streak";
import { MINUTE_MS } from "./time";
import { formatDuration, formatShortDuration } from "./wording";

export type Gain = { figure: string; caption: string };

/** Money saved and the amount avoided. With a spend of 0, the amount stands alone. */
export function getGains(habit: Habit, format: Formatter, now: number): Gain[] {
  const money = { figure: format.formatMoney(getMoneySaved(habit, now)), caption: "saved" };
  const amount = getAmountAvoided(habit, now);
  if (!amount) return [money];

  const avoided = { figure: format.formatNumber(amount.count), caption: amount.caption };
  return habit.dailySpend === 0 ? [avoided] : [money, avoided];
}

export function describeNextMilestone(habit: Habit, now: number): string {
  return `Next: ${formatMilestoneSpan(getMilestoneProgress(habit, now).next)}`;
}

export function describeTimeToMilestone(habit: Habit, now: number): string {
  const { remainingMs } = getMilestoneProgress(habit, now);
  return `${formatShortDuration(Math.ceil(remainingMs / MINUTE_MS) * MINUTE_MS)} to go`;
}

/** One sentence for a screen reader. It changes once a minute, not each second. */
export function describeStreak(habit: Habit, format: Formatter, now: number): string {
  const streakMs = getStreakMs(habit, now);
  const minuteStart = now - (streakMs % MINUTE_MS);
  const gains = getGains(habit, format, minuteStart).map(
    ({ figure, caption }) => `${figure} ${caption}`,
  );
  return `${[getHabitName(habit), formatDuration(streakMs), ...gains].join(", ")}. ${describeNextMilestone(habit, now)}.`;
}
