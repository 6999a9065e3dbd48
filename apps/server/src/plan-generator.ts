import type { PlanRequest } from "@wane/api/plan-answers";

/** The items of the four sections. */
export type PlanContent = {
  strategy: string[];
  triggerTactics: string[];
  firstWeekSteps: string[];
  fallback: string[];
};

export type GeneratedPlan = { content: PlanContent; modelVersion: string };

/** Gives "crisis" when the generator finds a risk of self-harm in the answers. */
export type PlanGenerator = (
  request: PlanRequest,
  signal?: AbortSignal,
) => GeneratedPlan | Promise<GeneratedPlan | "crisis">;
