import {
  ALCOHOL_WITHDRAWAL_WARNING,
  CRISIS_MODEL_VERSION,
  type PLAN_HEADINGS,
  type PlanResponse,
  planResponseSchema,
} from "@wane/api/plan";
import { z } from "zod/v3";

import type { SosSession } from "./sos";
import { SECOND_MS } from "./time";

/** Per habit and local day. The first plan is not a regeneration. */
export const MAX_DAILY_REGENERATIONS = 3;

export type Plan = PlanResponse & {
  id: string;
  habitId: string;
  createdAt: number;
  /** Indexes into the first-week steps. */
  completedSteps: number[];
};

/** Why a call to the plan server returned no reply. */
export type PlanCallFailure =
  | "unavailable"
  | "offline"
  | "timeout"
  | "busy"
  | "refused"
  | "malformed";

export type PlanFailure = PlanCallFailure | "quotaExceeded" | "writeFailed";

export type PlanBuildStatus = "pending" | "crisis" | PlanFailure;

const crisisReplySchema = z.object({ modelVersion: z.literal(CRISIS_MODEL_VERSION) });

/** `modelVersion` is checked first, so a crisis reply is never reported as malformed. */
export function parsePlanReply(reply: unknown): PlanResponse | "crisis" | "malformed" {
  if (crisisReplySchema.safeParse(reply).success) return "crisis";
  return planResponseSchema.safeParse(reply).data ?? "malformed";
}

export function getSectionItems(
  { sections }: PlanResponse,
  heading: (typeof PLAN_HEADINGS)[number],
): string[] {
  return sections.find((section) => section.heading === heading)?.items ?? [];
}

export function splitStrategy(plan: PlanResponse) {
  const items = getSectionItems(plan, "Strategy");
  const [headline, ...details] = items.filter((item) => item !== ALCOHOL_WITHDRAWAL_WARNING);
  return { hasWithdrawalWarning: items.includes(ALCOHOL_WITHDRAWAL_WARNING), headline, details };
}

/** The indexes in `nextPlan` of the steps whose text was completed in `previousPlan`. */
export function remapCompletedSteps(previousPlan: Plan, nextPlan: PlanResponse): number[] {
  const completedTexts = getSectionItems(previousPlan, "First-week steps").filter((_, index) =>
    previousPlan.completedSteps.includes(index),
  );
  return getSectionItems(nextPlan, "First-week steps").flatMap((text, index) =>
    completedTexts.includes(text) ? [index] : [],
  );
}

/** Varies between sessions by `startedAt`, and advances by one with each `waveCount`. */
export function selectSosTactic(
  plan: PlanResponse,
  { startedAt, waveCount }: Pick<SosSession, "startedAt" | "waveCount">,
): string | undefined {
  const tactics = getSectionItems(plan, "Trigger tactics");
  return tactics[(Math.floor(startedAt / SECOND_MS) + waveCount) % tactics.length];
}
