import type { HabitKind } from "@wane/api/habit-kinds";
import { type Trigger, TRIGGERS } from "@wane/api/triggers";

import { findMaxIndex, sumValues } from "./hours";

/** The logs of one habit that share one trigger. */
export type TriggerGroup = {
  kind: HabitKind;
  trigger: Trigger | null;
  logCount: number;
  resistedCount: number;
  slippedCount: number;
};

/** `kind` belongs to the habit with the most logs of this trigger. */
export type TriggerShare = { trigger: Trigger; logCount: number; kind: HabitKind };

/** Most frequent first. A tie follows the order of `TRIGGERS`, and for `kind` that of `groups`. */
export function rankTriggers(groups: TriggerGroup[]): TriggerShare[] {
  return TRIGGERS.flatMap((trigger) => {
    const matches = groups.filter((group) => group.trigger === trigger);
    const logCounts = matches.map((group) => group.logCount);
    const largest = matches[findMaxIndex(logCounts)];
    return largest ? [{ trigger, logCount: sumValues(logCounts), kind: largest.kind }] : [];
  }).sort(
    (first, second) =>
      second.logCount - first.logCount ||
      TRIGGERS.indexOf(first.trigger) - TRIGGERS.indexOf(second.trigger),
  );
}
