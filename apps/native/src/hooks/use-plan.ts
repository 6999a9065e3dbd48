import { listCravings } from "@/db/queries/cravings";
import { countRemainingRegenerations, findPlan, getPlanAnswers } from "@/db/queries/plans";
import type { Plan } from "@/domain/plan";
import { type DraftAnswers, suggestTriggers } from "@/domain/plan-questions";

import { useStartOfToday } from "./use-clock";
import { useDatabaseQuery } from "./use-database";

const SUGGESTION_SAMPLE_SIZE = 100;

export function usePlan(habitId: string): Plan | null {
  return useDatabaseQuery(["plan", habitId], (database) => findPlan(database, habitId));
}

export function useSavedAnswers(habitId: string): DraftAnswers {
  return useDatabaseQuery(["plan-answers", habitId], (database) =>
    getPlanAnswers(database, habitId),
  );
}

export function useRemainingRegenerations(habitId: string): number {
  const startOfToday = useStartOfToday();
  return useDatabaseQuery(["plan-quota", habitId, startOfToday], (database) =>
    countRemainingRegenerations(database, habitId, startOfToday),
  );
}

/** The default `triggers` answer, from the habit's latest cravings. Empty without any. */
export function useSuggestedTriggers(habitId: string): string {
  return useDatabaseQuery(["suggested-triggers", habitId], (database) =>
    suggestTriggers(listCravings(database, habitId, SUGGESTION_SAMPLE_SIZE)),
  );
}
