import { HABIT_KINDS } from "@wane/api/habit-kinds";

import type { Database } from "@/db/database";
import { deleteAllRecords } from "@/db/queries/delete-data";
import type { Entitlement } from "@/domain/entitlement";
import { resetStores } from "@/stores/reset-stores";
import { updateSettings } from "@/stores/settings-store";

import { createEntitlement, type DevTier } from "./entitlements";
import { seedCravings } from "./seed-cravings";
import { type HabitSeed, seedHabit } from "./seed-habit";
import { seedPlan } from "./seed-plan";

const DAY_HOURS = 24;

const SMOKING: HabitSeed = {
  kind: "smoking",
  dailyAmount: 12,
  unit: "cigarettes",
  streakHours: 12 * DAY_HOURS + 7.7,
  earlierStreakHours: [18 * DAY_HOURS, 15 * DAY_HOURS + 5, 7 * DAY_HOURS],
  relapseNote: "Late party",
};

function seedOneHabit(database: Database, now: number): void {
  seedHabit(database, SMOKING, now);
  seedCravings(database, { habitId: "smoking", logCount: 23, dayCount: 40, isFading: true }, now);
}

function seedMultipleHabits(database: Database, now: number): void {
  seedHabit(database, SMOKING, now);
  seedHabit(database, { kind: "alcohol", dailySpend: 15, streakHours: 41 * DAY_HOURS + 3.3 }, now);
  seedHabit(
    database,
    { kind: "gambling", dailySpend: 20, streakHours: 69.1, earlierStreakHours: [200] },
    now,
  );
  seedHabit(
    database,
    {
      kind: "sugar",
      label: "Soda",
      dailySpend: 3,
      status: "archived",
      streakHours: 300,
      earlierStreakHours: [500],
    },
    now,
  );
  seedCravings(database, { habitId: "smoking", logCount: 110, dayCount: 60, isFading: true }, now);
  seedCravings(database, { habitId: "alcohol", logCount: 30, dayCount: 41, isFading: true }, now);
  seedCravings(database, { habitId: "gambling", logCount: 8, dayCount: 10 }, now);
  seedPlan(database, "smoking", now);
}

function seedFirstDays(database: Database, now: number): void {
  seedHabit(
    database,
    { kind: "alcohol", dailySpend: 15, dailyAmount: 5, unit: "drinks", streakHours: 30.2 },
    now,
  );
  seedCravings(database, { habitId: "alcohol", logCount: 3, dayCount: 1 }, now);
}

function seedLargeDataset(database: Database, now: number): void {
  for (const [kindIndex, kind] of HABIT_KINDS.entries()) {
    // 250 streaks of 350 hours on average make ten years.
    const earlierStreakHours = Array.from(
      { length: 250 },
      (_, index) => 50 + ((index * 37 + kindIndex) % 600),
    );
    seedHabit(
      database,
      { kind, streakHours: (12 + kindIndex) * DAY_HOURS + 7.7, earlierStreakHours },
      now,
    );
    seedCravings(database, { habitId: kind, logCount: 6250, dayCount: 3650 }, now);
  }
}

function seedLongestValues(database: Database, now: number): void {
  const seed: HabitSeed = {
    label: "Weekend cigarettes with Marcus",
    dailySpend: 10_000,
    dailyAmount: 10_000,
    unit: "cigarettes",
    streakHours: 3650 * DAY_HOURS,
    earlierStreakHours: [1000],
    relapseNote: "A long evening after a longer week. ".repeat(8).slice(0, 280),
  };
  seedHabit(database, seed, now);
  seedHabit(database, { ...seed, kind: "doomscrolling", label: null, unit: "minutes" }, now);
  seedCravings(database, { habitId: "smoking", logCount: 1200, dayCount: 3650 }, now);
}

const SCENARIOS = {
  empty: { tier: "free", seed: () => {} },
  "one-habit": { tier: "free", seed: seedOneHabit },
  "first-days": { tier: "free", seed: seedFirstDays },
  "multiple-habits": { tier: "premium", seed: seedMultipleHabits },
  "premium-expired": { tier: "free", seed: seedMultipleHabits },
  "large-dataset": { tier: "premium", seed: seedLargeDataset },
  "longest-values": { tier: "premium", seed: seedLongestValues },
} satisfies Record<string, { tier: DevTier; seed: (database: Database, now: number) => void }>;

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

/** Replaces all data with the scenario's, and returns the entitlement that goes with it. */
export function applyScenario(database: Database, name: ScenarioName, now: number): Entitlement {
  const { tier, seed } = SCENARIOS[name];
  database.transaction((transaction) => {
    deleteAllRecords(transaction);
    seed(transaction, now);
  });
  resetStores();
  updateSettings({ isTourDone: true });
  return createEntitlement(tier, now);
}
