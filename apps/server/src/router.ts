import { implement } from "@orpc/server";
import { contract } from "@wane/api/contract";
import type { HabitKind } from "@wane/api/habit-kinds";
import {
  ALCOHOL_WITHDRAWAL_WARNING,
  CRISIS_RESPONSE,
  PLAN_HEADINGS,
  type PlanSection,
} from "@wane/api/plan";
import { mentionsSelfHarm } from "@wane/api/self-harm";
import { getSelfHarmRules } from "@wane/api/self-harm-rules";

import type { PlanContent, PlanGenerator } from "./plan-generator";
import { createRuleSelector } from "./rule-index/rule-selector";

const selectSelfHarmRules = createRuleSelector(getSelfHarmRules());

function buildSections(kind: HabitKind, content: PlanContent): PlanSection[] {
  const warnings = kind === "alcohol" ? [ALCOHOL_WITHDRAWAL_WARNING] : [];
  const itemsByHeading = {
    Strategy: [...warnings, ...content.strategy],
    "Trigger tactics": content.triggerTactics,
    "First-week steps": content.firstWeekSteps,
    Fallback: content.fallback,
  };
  return PLAN_HEADINGS.map((heading) => ({ heading, items: itemsByHeading[heading] }));
}

/** The safety rules live here, so that they hold for every generator. */
export function createRouter(generatePlan: PlanGenerator) {
  // NaN is oRPC's setting to skip output validation: a model's reply is validated on arrival.
  const implementer = implement(contract, { initialOutputValidationIndex: Number.NaN });

  return implementer.router({
    plan: implementer.plan.handler(async ({ input, signal }) => {
      const { lastRelapseCause, reasons, alternativeActivities } = input.answers;
      const typedAnswers = { lastRelapseCause, reasons, alternativeActivities };
      if (mentionsSelfHarm(typedAnswers, selectSelfHarmRules)) return CRISIS_RESPONSE;

      const plan = await generatePlan(input, signal);
      if (plan === "crisis") return CRISIS_RESPONSE;
      return { sections: buildSections(input.kind, plan.content), modelVersion: plan.modelVersion };
    }),
  });
}
