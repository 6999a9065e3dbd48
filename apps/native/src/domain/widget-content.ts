// What a widget shows at an instant. targets/widget/Content.swift is the same logic for iOS.
import { roundToDecimals } from "./currency";
import { accrue, getStreakMs } from "./streak";
import { splitDuration } from "./time";
import type { HabitSnapshot, WidgetSnapshot } from "./widget-snapshot";
import { formatCount } from "./wording";

export const WIDGET_MESSAGES = {
  noSnapshot: { title: "Open Wane", detail: "Your streak will show here." },
  premiumNeeded: { title: "Premium needed", detail: "Open Wane to see the plans." },
  noHabit: { title: "No habit yet", detail: "Add one in Wane." },
  habitRemoved: { title: "Choose a habit", detail: "In Settings, under Widget." },
};

export type WidgetMessageId = keyof typeof WIDGET_MESSAGES;

export type StreakContent = {
  identity: HabitSnapshot["identity"];
  days: number;
  hours: number;
  /** Null when the daily spend is 0. */
  money: string | null;
  /** From 0 at the previous milestone to 1 at the next. */
  milestoneFraction: number;
};

export type StreakWidgetContent = {
  state: "streak";
  streak: StreakContent;
  colors: WidgetSnapshot["colors"];
  habitUrl: string;
  sosUrl: string;
};

export type WidgetContent = StreakWidgetContent | { state: WidgetMessageId };

function getMilestoneFraction(habit: HabitSnapshot, instant: number): number {
  const previous = habit.milestoneInstants.findLast((at) => at <= instant) ?? habit.streakStart;
  const next = habit.milestoneInstants.find((at) => at > instant);
  return next === undefined ? 1 : (instant - previous) / (next - previous);
}

export function getStreakContent(
  habit: HabitSnapshot,
  formatWholeMoney: (amount: number) => string,
  now: number,
): StreakContent {
  const streakMs = getStreakMs({ streakStart: habit.streakStart, status: "active" }, now);
  const { days, hours } = splitDuration(streakMs);
  // A widget redraws too rarely for cents. Rounding down never shows more than the app does.
  const wholeAmount = Math.floor(roundToDecimals(accrue(habit.dailySpend, streakMs), 2));

  return {
    identity: habit.identity,
    days,
    hours,
    money: habit.dailySpend > 0 ? formatWholeMoney(wholeAmount) : null,
    milestoneFraction: getMilestoneFraction(habit, habit.streakStart + streakMs),
  };
}

export function getMissingHabitMessageId(hasActiveHabits: boolean): WidgetMessageId {
  return hasActiveHabits ? "habitRemoved" : "noHabit";
}

export function getWidgetContent(snapshot: WidgetSnapshot | null, now: number): WidgetContent {
  if (!snapshot) return { state: "noSnapshot" };
  if (now > snapshot.premiumUntil) return { state: "premiumNeeded" };

  const { habit, colors, scheme, languageTag, currency } = snapshot;
  if (!habit) return { state: getMissingHabitMessageId(snapshot.hasActiveHabits) };

  const moneyFormat = new Intl.NumberFormat(languageTag, {
    style: "currency",
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  return {
    state: "streak",
    streak: getStreakContent(habit, (amount) => moneyFormat.format(amount), now),
    colors,
    habitUrl: `${scheme}://habit/${habit.id}`,
    sosUrl: `${scheme}://sos?habitId=${habit.id}`,
  };
}

/** For a screen reader: "Smoking, 12 days, $123 saved". */
export function describeStreakContent({ identity, days, money }: StreakContent): string {
  return [identity?.name, formatCount(days, "day"), money && `${money} saved`]
    .filter(Boolean)
    .join(", ");
}
