import { formatModelVersion, PLAN_HEADINGS, type PlanResponse } from "@wane/api/plan";
import type { PlanRequest } from "@wane/api/plan-answers";

import type { PlanCallResult } from "@/services/plan-client";

export const CANNED_PLAN: PlanResponse = {
  modelVersion: formatModelVersion("fake"),
  sections: PLAN_HEADINGS.map((heading) => ({
    heading,
    items: [`${heading}, first item`, `${heading}, second item`],
  })),
};

/** Values for `requestPlan.mockResolvedValueOnce`. */
export const PLAN_CALL_RESULTS = {
  plan: { reply: CANNED_PLAN },
  malformed: { reply: { ...CANNED_PLAN, sections: CANNED_PLAN.sections.slice(0, 3) } },
  timeout: { failure: "timeout" },
  refused: { failure: "refused" },
  busy: { failure: "busy" },
  offline: { failure: "offline" },
} satisfies Record<string, PlanCallResult>;

export function createFakePlanClient() {
  return {
    isAvailable: true,
    requestPlan: jest.fn(
      async (_request: PlanRequest): Promise<PlanCallResult> => PLAN_CALL_RESULTS.plan,
    ),
  };
}
