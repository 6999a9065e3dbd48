import { z } from "zod/v3";

import { HABIT_KINDS } from "./habit-kinds";
import { TRIGGERS, type Trigger } from "./triggers";

export const QUESTION_IDS = [
  "triggers",
  "previousAttempts",
  "longestQuitDuration",
  "lastRelapseCause",
  "reasons",
  "hasSupport",
  "peakCravingPeriod",
  "alternativeActivities",
] as const;

export type QuestionId = (typeof QUESTION_IDS)[number];

export const PREVIOUS_ATTEMPT_OPTIONS = ["none", "one", "two_to_four", "five_or_more"] as const;
export const QUIT_DURATION_OPTIONS = [
  "under_day",
  "days",
  "weeks",
  "months",
  "year_or_more",
] as const;
export const SUPPORT_OPTIONS = ["yes", "no"] as const;
export const CRAVING_PERIOD_OPTIONS = ["morning", "afternoon", "evening", "night"] as const;

export const MAX_ANSWER_LENGTH = 500;

function splitList(list: string): string[] {
  return list.split(",").map((item) => item.trim());
}

/** Returns the known triggers of a comma-separated list, once each, in the order of `TRIGGERS`. */
export function parseTriggers(list: string): Trigger[] {
  const ids = splitList(list);
  return TRIGGERS.filter((trigger) => ids.includes(trigger));
}

/** Zod's default message quotes the rejected value, and errors must not contain answers. */
function createOptionSchema<Option extends string>(options: readonly [Option, ...Option[]]) {
  return z.enum(options, { message: `Expected one of: ${options.join(", ")}` });
}

const textSchema = z.string().trim().max(MAX_ANSWER_LENGTH);

export const planAnswersSchema = z.strictObject({
  triggers: textSchema.refine(
    (list) => splitList(list).every((id) => TRIGGERS.some((trigger) => trigger === id)),
    `Expected one or more comma-separated ids of: ${TRIGGERS.join(", ")}`,
  ),
  previousAttempts: createOptionSchema(PREVIOUS_ATTEMPT_OPTIONS),
  longestQuitDuration: createOptionSchema(QUIT_DURATION_OPTIONS),
  lastRelapseCause: textSchema,
  reasons: textSchema.min(1),
  hasSupport: createOptionSchema(SUPPORT_OPTIONS),
  peakCravingPeriod: createOptionSchema(CRAVING_PERIOD_OPTIONS),
  alternativeActivities: textSchema,
} satisfies Record<QuestionId, z.ZodType<string>>);

export type PlanAnswers = z.infer<typeof planAnswersSchema>;

/** Strict, so that a request cannot carry an identifier. */
export const planRequestSchema = z.strictObject({
  kind: createOptionSchema(HABIT_KINDS),
  answers: planAnswersSchema,
});

export type PlanRequest = z.infer<typeof planRequestSchema>;
