import type { Habit } from "@/domain/habit";
import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings";
import { createWidgetSnapshot } from "@/domain/widget-snapshot";

import { createEntitlement, type DevTier } from "../../dev/scenarios/entitlements";
import { buildFormatter, buildHabit, NOW } from "./fixtures";

export type SnapshotOptions = {
  habits?: Habit[];
  settings?: Partial<Settings>;
  tier?: DevTier;
  format?: ReturnType<typeof buildFormatter>;
  now?: number;
};

/** By default: premium, with smoking at 2 days and 8.00 a day, written at `NOW`. */
export function buildSnapshot({
  habits = [buildHabit({ id: "first", streakHours: 48 })],
  settings,
  tier = "premium",
  format = buildFormatter(),
  now = NOW,
}: SnapshotOptions = {}) {
  const source = {
    habits,
    settings: { ...DEFAULT_SETTINGS, ...settings },
    entitlement: createEntitlement(tier, NOW),
    format,
    scheme: "wane",
  };
  return createWidgetSnapshot(source, now);
}
