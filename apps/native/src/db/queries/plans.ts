import type { PlanResponse } from "@wane/api/plan";
import { lightFormat } from "date-fns/lightFormat";
import { and, eq, sql } from "drizzle-orm";

import { MAX_DAILY_REGENERATIONS, type Plan, remapCompletedSteps } from "@/domain/plan";
import type { DraftAnswers } from "@/domain/plan-questions";

import type { Database } from "../database";
import { planAnswers, planQuotas, plans } from "../schema";

function formatQuotaDate(instant: number): string {
  return lightFormat(instant, "yyyy-MM-dd");
}

export function getPlanAnswers(database: Database, habitId: string): DraftAnswers {
  const row = database.select().from(planAnswers).where(eq(planAnswers.habitId, habitId)).get();
  return row?.answers ?? {};
}

export function savePlanAnswers(
  database: Database,
  { habitId, answers }: { habitId: string; answers: DraftAnswers },
  now: number,
): void {
  database
    .insert(planAnswers)
    .values({ habitId, answers, updatedAt: now })
    .onConflictDoUpdate({ target: planAnswers.habitId, set: { answers, updatedAt: now } })
    .run();
}

export function findPlan(database: Database, habitId: string): Plan | null {
  return database.select().from(plans).where(eq(plans.habitId, habitId)).get() ?? null;
}

/** For the local day of `now`. */
export function countRemainingRegenerations(
  database: Database,
  habitId: string,
  now: number,
): number {
  const quota = database
    .select()
    .from(planQuotas)
    .where(and(eq(planQuotas.habitId, habitId), eq(planQuotas.date, formatQuotaDate(now))))
    .get();
  return Math.max(0, MAX_DAILY_REGENERATIONS - (quota?.count ?? 0));
}

function incrementQuota(database: Database, habitId: string, now: number): void {
  database
    .insert(planQuotas)
    .values({ habitId, date: formatQuotaDate(now), count: 1 })
    .onConflictDoUpdate({
      target: [planQuotas.habitId, planQuotas.date],
      set: { count: sql`${planQuotas.count} + 1` },
    })
    .run();
}

/** Replacing an earlier plan counts as a regeneration, and keeps its unchanged completed steps. */
export function savePlan(
  database: Database,
  plan: PlanResponse & Pick<Plan, "id" | "habitId">,
  now: number,
): void {
  database.transaction((transaction) => {
    const previousPlan = findPlan(transaction, plan.habitId);
    const completedSteps = previousPlan ? remapCompletedSteps(previousPlan, plan) : [];
    const row = { ...plan, createdAt: now, completedSteps };
    transaction
      .insert(plans)
      .values(row)
      .onConflictDoUpdate({ target: plans.habitId, set: row })
      .run();
    if (previousPlan) incrementQuota(transaction, plan.habitId, now);
  });
}

export function togglePlanStep(database: Database, habitId: string, stepIndex: number): void {
  const previousSteps = findPlan(database, habitId)?.completedSteps ?? [];
  const completedSteps = previousSteps.includes(stepIndex)
    ? previousSteps.filter((index) => index !== stepIndex)
    : [...previousSteps, stepIndex];
  database.update(plans).set({ completedSteps }).where(eq(plans.habitId, habitId)).run();
}
