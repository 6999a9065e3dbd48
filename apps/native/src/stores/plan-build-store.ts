import { create } from "zustand";

import type { PlanBuildStatus } from "@/domain/plan";

/** The status of each habit's latest build, by habit id. A build outlives the plan screen. */
export const usePlanBuildStore = create<Record<string, PlanBuildStatus | undefined>>(() => ({}));

export function setPlanBuildStatus(habitId: string, status: PlanBuildStatus | undefined): void {
  usePlanBuildStore.setState({ [habitId]: status });
}

export function isPlanBuildPending(habitId: string): boolean {
  return usePlanBuildStore.getState()[habitId] === "pending";
}

/** Clears a failure or a crisis reply. A pending build continues. */
export function dismissPlanBuildResult(habitId: string): void {
  if (!isPlanBuildPending(habitId)) setPlanBuildStatus(habitId, undefined);
}
