// Each function returns the message for the first contradiction, or undefined when there is none.
import { CRISIS_MODEL_VERSION, planResponseSchema } from "@wane/api/plan";

import { getSectionItems } from "../plan";
import { getLengthSec } from "../streak";
import type { UserRecords } from "./schemas";

/** The user's word for one record of each table. */
export const RECORD_NAMES = {
  habits: "habit",
  streakRecords: "past streak",
  cravingLogs: "craving",
  planAnswers: "questionnaire",
  plans: "plan",
  planQuotas: "plan count",
} satisfies Record<keyof UserRecords, string>;

function validateUnique(table: keyof UserRecords, keys: string[]): string | undefined {
  if (new Set(keys).size === keys.length) return undefined;
  return `The same ${RECORD_NAMES[table]} is in this file twice.`;
}

function validateKeys(records: UserRecords): string | undefined {
  const getId = ({ id }: { id: string }) => id;
  const getHabitId = ({ habitId }: { habitId: string }) => habitId;
  const quotaKeys = records.planQuotas.map(({ habitId, date }) => date + habitId);
  return (
    validateUnique("habits", records.habits.map(getId)) ??
    validateUnique("streakRecords", records.streakRecords.map(getId)) ??
    validateUnique("cravingLogs", records.cravingLogs.map(getId)) ??
    validateUnique("planAnswers", records.planAnswers.map(getHabitId)) ??
    validateUnique("plans", records.plans.map(getId)) ??
    validateUnique("plans", records.plans.map(getHabitId)) ??
    validateUnique("planQuotas", quotaKeys)
  );
}

function validateHabitIds(records: UserRecords): string | undefined {
  const habitIds = new Set(records.habits.map(({ id }) => id));
  const tables = ["streakRecords", "cravingLogs", "planAnswers", "plans", "planQuotas"] as const;
  const table = tables.find((name) => records[name].some(({ habitId }) => !habitIds.has(habitId)));
  return table && `A ${RECORD_NAMES[table]} belongs to a habit that isn’t in this file.`;
}

function validateStreaks({ habits, streakRecords }: UserRecords): string | undefined {
  const lastEnds = new Map<string, number>();
  const oldestFirst = [...streakRecords].sort(
    (first, second) => first.end - second.end || first.start - second.start,
  );

  for (const { habitId, start, end, lengthSec } of oldestFirst) {
    if (end < start) return "A past streak in this file ends before it starts.";
    // A tool that drops the milliseconds changes a length by up to one second.
    if (Math.abs(lengthSec - getLengthSec(start, end)) > 1) {
      return "A past streak’s length in this file doesn’t match its dates.";
    }
    if (start < (lastEnds.get(habitId) ?? start)) {
      return "Two past streaks of one habit overlap in this file.";
    }
    lastEnds.set(habitId, end);
  }

  // An archived habit has no current streak: it keeps the start of its last one.
  const hasEarlyStart = habits.some(
    ({ id, status, streakStart }) =>
      status === "active" && streakStart < (lastEnds.get(id) ?? streakStart),
  );
  return hasEarlyStart ? "A streak in this file starts before the last one ended." : undefined;
}

function validatePlans({ plans }: UserRecords): string | undefined {
  const canShowAll = plans.every((plan) => {
    const stepCount = getSectionItems(plan, "First-week steps").length;
    return (
      plan.modelVersion !== CRISIS_MODEL_VERSION &&
      planResponseSchema.safeParse(plan).success &&
      plan.completedSteps.every((index) => index < stepCount) &&
      new Set(plan.completedSteps).size === plan.completedSteps.length
    );
  });
  return canShowAll ? undefined : "A plan in this file is missing some of its sections or steps.";
}

/** Compares no time with the clock, which may have been ahead when the file was written. */
export function validateConsistency(records: UserRecords): string | undefined {
  return (
    validateKeys(records) ??
    validateHabitIds(records) ??
    validateStreaks(records) ??
    validatePlans(records)
  );
}
