import type { HabitKind } from "@wane/api/habit-kinds";

export const MAX_LABEL_LENGTH = 30;
export const MAX_DAILY_AMOUNT = 10_000;

type HabitCategory = "substance" | "behavioural";

export type Habit = {
  id: string;
  kind: HabitKind;
  label: string | null;
  streakStart: number;
  createdAt: number;
  dailySpend: number;
  dailyAmount: number | null;
  unit: string | null;
  status: "active" | "archived";
  /** The longest closed streak. */
  longestStreakSec: number;
  /** Milestones of the current streak up to this offset need no celebration. */
  celebratedHours: number;
};

/** The fields that the user sets. */
export type HabitInput = Pick<
  Habit,
  "kind" | "label" | "streakStart" | "dailySpend" | "dailyAmount" | "unit"
>;

type KindDetails = {
  name: string;
  category: HabitCategory;
  /** Follows a day count: "12 days smoke-free". */
  streakCaption: string;
  /** The first is the default. */
  units: readonly [string, ...string[]];
};

export const KIND_DETAILS: Record<HabitKind, KindDetails> = {
  vaping: {
    name: "Vaping",
    category: "substance",
    streakCaption: "vape-free",
    units: ["puffs", "pods"],
  },
  smoking: {
    name: "Smoking",
    category: "substance",
    streakCaption: "smoke-free",
    units: ["cigarettes", "packs"],
  },
  alcohol: {
    name: "Alcohol",
    category: "substance",
    streakCaption: "alcohol-free",
    units: ["drinks", "units"],
  },
  porn: {
    name: "Porn",
    category: "behavioural",
    streakCaption: "porn-free",
    units: ["hours", "minutes"],
  },
  sugar: {
    name: "Sugar",
    category: "substance",
    streakCaption: "sugar-free",
    units: ["treats", "drinks", "grams"],
  },
  doomscrolling: {
    name: "Doomscrolling",
    category: "behavioural",
    streakCaption: "scroll-free",
    units: ["hours", "minutes"],
  },
  weed: {
    name: "Weed",
    category: "substance",
    streakCaption: "weed-free",
    units: ["joints", "grams"],
  },
  gambling: {
    name: "Gambling",
    category: "behavioural",
    streakCaption: "bet-free",
    units: ["bets", "hours"],
  },
};

export function getHabitName({ kind, label }: Pick<Habit, "kind" | "label">): string {
  return label ?? KIND_DETAILS[kind].name;
}

export function getActiveHabits(habits: Habit[]): Habit[] {
  return habits.filter((habit) => habit.status === "active");
}

/** The habit on Home's large card: the user's choice while it is active, else the first. */
export function getLeadHabit(habits: Habit[], leadHabitId: string | null): Habit | undefined {
  const activeHabits = getActiveHabits(habits);
  return activeHabits.find((habit) => habit.id === leadHabitId) ?? activeHabits[0];
}
