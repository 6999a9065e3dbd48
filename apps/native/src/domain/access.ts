import { type Entitlement, getPremiumDeadline } from "./entitlement";
import { getActiveHabits, type Habit } from "./habit";
import type { Milestone } from "./milestones";
import type { ThemeName } from "./settings";

export type PremiumFeature =
  | "habits"
  | "timeline"
  | "insights"
  | "voice"
  | "plan"
  | "widget"
  | "themes";

export type Access = {
  /** Grants insights, the voice reason, the plan, widgets and themes. */
  isPremium: boolean;
  maxActiveHabits: number;
  maxMilestoneHours: number;
};

const FREE_ACCESS: Access = { isPremium: false, maxActiveHabits: 1, maxMilestoneHours: 72 };
const PREMIUM_ACCESS: Access = {
  isPremium: true,
  maxActiveHabits: Infinity,
  maxMilestoneHours: Infinity,
};

/** The only function that decides what a tier may do. Returns a constant, so it suits a selector. */
export function getAccess(entitlement: Entitlement, now: number): Access {
  return now <= getPremiumDeadline(entitlement) ? PREMIUM_ACCESS : FREE_ACCESS;
}

export function canAddHabit(habits: Habit[], access: Access): boolean {
  return getActiveHabits(habits).length < access.maxActiveHabits;
}

/** `habits` are in creation order: past the limit, the first-created ones stay editable. */
export function isHabitReadOnly(habitId: string, habits: Habit[], access: Access): boolean {
  return getActiveHabits(habits).findIndex(({ id }) => id === habitId) >= access.maxActiveHabits;
}

/** A safety notice is never locked. */
export function isMilestoneLocked(milestone: Milestone, access: Access): boolean {
  return !milestone.isSafetyNotice && milestone.offsetHours > access.maxMilestoneHours;
}

export function getEffectiveTheme(theme: ThemeName, access: Access): ThemeName {
  return access.isPremium ? theme : "light";
}
