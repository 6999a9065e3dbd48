export const HABIT_KINDS = [
  "vaping",
  "smoking",
  "alcohol",
  "porn",
  "sugar",
  "doomscrolling",
  "weed",
  "gambling",
] as const;

export type HabitKind = (typeof HABIT_KINDS)[number];
