import type { PlanRequest } from "@wane/api/plan-answers";

export function buildRequest(
  answers: Partial<PlanRequest["answers"]> = {},
  kind: PlanRequest["kind"] = "smoking",
): PlanRequest {
  return {
    kind,
    answers: {
      triggers: "stress,after_meal",
      previousAttempts: "two_to_four",
      longestQuitDuration: "weeks",
      lastRelapseCause: "A hard week at work",
      reasons: "I want to play football with my son and not run out of breath",
      hasSupport: "yes",
      peakCravingPeriod: "evening",
      alternativeActivities: "Cycling, piano",
      ...answers,
    },
  };
}
