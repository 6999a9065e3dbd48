import { CATALOG_MODEL_VERSION, type PlanResponse } from "@wane/api/plan";
import type { PlanAnswers } from "@wane/api/plan-answers";

import type { Database } from "@/db/database";
import { savePlanAnswers } from "@/db/queries/plans";
import { plans } from "@/db/schema";
import { DAY_MS } from "@/domain/time";

export const SMOKING_ANSWERS: PlanAnswers = {
  triggers: "stress,after_meal",
  previousAttempts: "two_to_four",
  longestQuitDuration: "weeks",
  lastRelapseCause: "A late party",
  reasons: "I want to run with my son again",
  hasSupport: "yes",
  peakCravingPeriod: "evening",
  alternativeActivities: "Walking, cooking",
};

export const SMOKING_PLAN: PlanResponse = {
  modelVersion: CATALOG_MODEL_VERSION,
  sections: [
    {
      heading: "Strategy",
      items: [
        "Evenings are hardest for you, so plan your smoke-free evening before it begins.",
        "You’ve managed weeks before, so aim for a month and keep this plan close.",
        "When it gets hard, come back to your own words: “I want to run with my son again”",
      ],
    },
    {
      heading: "Trigger tactics",
      items: [
        "If stress makes you want a cigarette, then step away and take five slow breaths.",
        "If you want a cigarette after eating, then get up and brush your teeth.",
        "If the urge lingers, then turn to what you chose instead: “Walking, cooking”",
      ],
    },
    {
      heading: "First-week steps",
      items: [
        "Clear cigarettes, lighters and ashtrays from your home and car.",
        "Tell someone you trust about this plan, and how they can help.",
        "Ask a pharmacist about nicotine replacement.",
        "Practise slow breathing once a day while you’re calm.",
        "Choose one new way to end a meal, and use it every time.",
      ],
    },
    {
      heading: "Fallback",
      items: [
        "If you smoke one, throw the rest away and start again today. Your progress still counts.",
        "Decide now how you’ll handle what made it hard last time: “A late party”",
        "After a slip, tell someone who’s on your side. You don’t have to carry it alone.",
      ],
    },
  ],
};

export function seedPlan(database: Database, habitId: string, now: number): void {
  const createdAt = now - 3 * DAY_MS;
  savePlanAnswers(database, { habitId, answers: SMOKING_ANSWERS }, createdAt);
  database
    .insert(plans)
    .values({ ...SMOKING_PLAN, id: `${habitId}-plan`, habitId, createdAt, completedSteps: [0, 1] })
    .run();
}
