import { expect, test } from "vitest";

import { MAX_ANSWER_LENGTH, parseTriggers, planAnswersSchema } from "../src/plan-answers";

const ANSWERS = {
  triggers: "stress",
  previousAttempts: "none",
  longestQuitDuration: "days",
  lastRelapseCause: "",
  reasons: "My health",
  hasSupport: "no",
  peakCravingPeriod: "night",
  alternativeActivities: "",
};

test("accepts empty optional answers", () => {
  expect(planAnswersSchema.parse(ANSWERS)).toEqual(ANSWERS);
});

test("accepts text of the maximum length", () => {
  const reasons = "a".repeat(MAX_ANSWER_LENGTH);
  expect(planAnswersSchema.parse({ ...ANSWERS, reasons }).reasons).toBe(reasons);
});

test.each([
  ["no trigger", { triggers: "" }],
  ["an unknown trigger", { triggers: "stress,weather" }],
  ["an unknown option", { previousAttempts: "many" }],
  ["blank reasons", { reasons: "  \n" }],
  ["text over the maximum length", { lastRelapseCause: "a".repeat(MAX_ANSWER_LENGTH + 1) }],
  ["a value that is not a string", { hasSupport: true }],
  ["a missing answer", { alternativeActivities: undefined }],
  ["an unknown field", { email: "a@example.com" }],
])("rejects %s", (_, overrides) => {
  expect(planAnswersSchema.safeParse({ ...ANSWERS, ...overrides }).success).toBe(false);
});

test("parseTriggers ignores spaces, order and duplicates", () => {
  expect(parseTriggers("tired, stress ,tired")).toEqual(["stress", "tired"]);
});
