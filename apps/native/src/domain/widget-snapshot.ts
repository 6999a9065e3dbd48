import type { HabitKind } from "@wane/api/habit-kinds";

import { type Palette, PALETTES } from "@/theme/palettes";

import { type Entitlement, getPremiumDeadline } from "./entitlement";
import type { Formatter } from "./formatter";
import { getActiveHabits, getHabitName, getLeadHabit, type Habit } from "./habit";
import { getMilestoneInstant, getTimeline } from "./milestones";
import type { Settings } from "./settings";
import { DAY_MS } from "./time";

/** Increase it with any change of fields, here and in targets/widget/Snapshot.swift. */
export const WIDGET_SNAPSHOT_VERSION = 1;

// JSON has no Infinity, so a lifetime purchase ends at the largest valid Date.
const MAX_INSTANT = 8.64e15;
// The milestone bar stays correct for this long without the app being opened.
const MILESTONE_HORIZON_MS = 365 * DAY_MS;

export type HabitSnapshot = {
  id: string;
  /** Null unless the user has switched the name on. */
  identity: { name: string; kind: HabitKind } | null;
  streakStart: number;
  dailySpend: number;
  /** Ascending. */
  milestoneInstants: number[];
};

/** Instants and rates rather than text, so that a widget can draw any later instant from it. */
export type WidgetSnapshot = {
  version: number;
  /** The last instant with premium. 0 on the free tier. */
  premiumUntil: number;
  /** The URL scheme of this build variant. */
  scheme: string;
  languageTag: string;
  currency: string;
  colors: Pick<Palette, "heroGradientStart" | "heroGradientEnd" | "sos" | "sosForeground">;
  hasActiveHabits: boolean;
  /** Null without premium, and when `getWidgetHabit` finds none. */
  habit: HabitSnapshot | null;
};

type SnapshotSource = {
  habits: Habit[];
  settings: Settings;
  entitlement: Entitlement;
  format: Formatter;
  scheme: string;
};

/**
 * Follows Home's lead habit until the user chooses one. A chosen habit that was archived or
 * deleted has no fallback: another habit must not appear on the home screen unasked.
 */
export function getWidgetHabit(
  habits: Habit[],
  { widgetHabitId, leadHabitId }: Pick<Settings, "widgetHabitId" | "leadHabitId">,
): Habit | undefined {
  if (widgetHabitId === null) return getLeadHabit(habits, leadHabitId);
  return getActiveHabits(habits).find((habit) => habit.id === widgetHabitId);
}

export function createHabitSnapshot(
  habit: Habit,
  isNameVisible: boolean,
  now: number,
): HabitSnapshot {
  return {
    id: habit.id,
    identity: isNameVisible ? { name: getHabitName(habit), kind: habit.kind } : null,
    streakStart: habit.streakStart,
    dailySpend: habit.dailySpend,
    milestoneInstants: getTimeline(habit, now + MILESTONE_HORIZON_MS).map((milestone) =>
      getMilestoneInstant(habit, milestone),
    ),
  };
}

export function createWidgetSnapshot(
  { habits, settings, entitlement, format, scheme }: SnapshotSource,
  now: number,
): WidgetSnapshot {
  const premiumUntil = Math.min(Math.max(getPremiumDeadline(entitlement), 0), MAX_INSTANT);
  const habit = now <= premiumUntil ? getWidgetHabit(habits, settings) : undefined;
  const { heroGradientStart, heroGradientEnd, sos, sosForeground } = PALETTES[settings.theme];

  return {
    version: WIDGET_SNAPSHOT_VERSION,
    premiumUntil,
    scheme,
    languageTag: format.locale.languageTag,
    currency: format.currency,
    colors: { heroGradientStart, heroGradientEnd, sos, sosForeground },
    hasActiveHabits: getActiveHabits(habits).length > 0,
    habit: habit ? createHabitSnapshot(habit, settings.isWidgetNameVisible, now) : null,
  };
}

/** Returns null when nothing is stored, or when another version of the app wrote `json`. */
export function parseWidgetSnapshot(json: string | undefined): WidgetSnapshot | null {
  if (json === undefined) return null;
  const snapshot = JSON.parse(json) as WidgetSnapshot;
  return snapshot.version === WIDGET_SNAPSHOT_VERSION ? snapshot : null;
}
