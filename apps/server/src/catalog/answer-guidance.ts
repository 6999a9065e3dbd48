import type { PlanAnswers } from "@wane/api/plan-answers";

type PeriodGuidance = { formatHeadline: (adjective: string) => string; tactic: string };

export const PERIOD_GUIDANCE: Record<PlanAnswers["peakCravingPeriod"], PeriodGuidance> = {
  morning: {
    formatHeadline: (adjective) =>
      `Mornings are hardest for you, so set up your ${adjective} start the night before.`,
    tactic:
      "If a craving comes in the morning, then change rooms and start the next part of your day.",
  },
  afternoon: {
    formatHeadline: (adjective) =>
      `Afternoons are hardest for you, so choose your ${adjective} break before lunch ends.`,
    tactic: "If a craving comes in the afternoon, then stand up and take a brisk walk.",
  },
  evening: {
    formatHeadline: (adjective) =>
      `Evenings are hardest for you, so plan your ${adjective} evening before it begins.`,
    tactic:
      "If a craving comes in the evening, then change rooms and give your hands something to do.",
  },
  night: {
    formatHeadline: (adjective) =>
      `Nights are hardest for you, so begin your ${adjective} wind-down before you’re tired.`,
    tactic:
      "If a craving comes at night, then dim the lights and make each breath out long and slow.",
  },
};

export const ATTEMPT_GUIDANCE: Record<PlanAnswers["previousAttempts"], string> = {
  none: "This is your first try, so get curious about what sets you off.",
  one: "You’ve tried once, so you already know where it gets hard.",
  two_to_four: "You’ve tried a few times, and each try showed you something you can use.",
  five_or_more: "You keep coming back to this, and that persistence is on your side.",
};

export const DURATION_GUIDANCE: Record<PlanAnswers["longestQuitDuration"], string> = {
  under_day: "Take it an hour at a time, and make one full day your first goal.",
  days: "You’ve managed days before, so make one full week your first goal.",
  weeks: "You’ve managed weeks before, so aim for a month and keep this plan close.",
  months: "You’ve managed months before, so bring back the routines that worked then.",
  year_or_more: "You’ve lived a year or more without it, so you know that you can.",
};

/** Someone who has not gone a day without alcohol may be dependent, so no day count is set. */
export const DAILY_DRINKER_GUIDANCE =
  "You haven’t had a full day without it, so make seeing a doctor your first goal.";

export const SUPPORT_GUIDANCE: Record<
  PlanAnswers["hasSupport"],
  { step: string; fallback: string }
> = {
  yes: {
    step: "Tell someone you trust about this plan, and how they can help.",
    fallback: "After a slip, tell someone who’s on your side. You don’t have to carry it alone.",
  },
  no: {
    step: "Save a helpline from Resources, or find a support group, before you need one.",
    fallback:
      "After a slip, talk it over with a helpline or a group. You don’t have to carry it alone.",
  },
};
