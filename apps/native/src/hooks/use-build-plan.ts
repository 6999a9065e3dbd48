import type { PlanAnswers } from "@wane/api/plan-answers";
import { mentionsSelfHarm } from "@wane/api/self-harm";
import { randomUUID } from "expo-crypto";

import { countRemainingRegenerations, savePlan } from "@/db/queries/plans";
import type { Habit } from "@/domain/habit";
import { parsePlanReply, type PlanBuildStatus } from "@/domain/plan";
import { isPlanBuildPending, setPlanBuildStatus } from "@/stores/plan-build-store";

import { useDatabase } from "./use-database";
import { useServices } from "./use-services";
import { useWriteWithHandler } from "./use-write";

/** The returned function reports to `usePlanBuildStore`, and completes after an unmount too. */
export function useBuildPlan({ id: habitId, kind }: Habit): (answers: PlanAnswers) => void {
  const database = useDatabase();
  const { planClient } = useServices();
  // The plan screen shows "writeFailed", so the write's own message is not needed.
  const write = useWriteWithHandler(() => {});

  /** Resolves to undefined once the plan is saved. */
  async function requestAndSavePlan(answers: PlanAnswers): Promise<PlanBuildStatus | undefined> {
    // Screening comes first, so that it works offline and over quota.
    if (mentionsSelfHarm(answers)) return "crisis";
    if (countRemainingRegenerations(database, habitId, Date.now()) === 0) return "quotaExceeded";

    const result = await planClient.requestPlan({ kind, answers });
    if ("failure" in result) return result.failure;
    const response = parsePlanReply(result.reply);
    if (response === "crisis" || response === "malformed") return response;

    const plan = { ...response, id: randomUUID(), habitId };
    return write((_, { now }) => savePlan(database, plan, now)) ? undefined : "writeFailed";
  }

  return (answers) => {
    if (isPlanBuildPending(habitId)) return;
    setPlanBuildStatus(habitId, "pending");
    void requestAndSavePlan(answers).then((status) => setPlanBuildStatus(habitId, status));
  };
}
