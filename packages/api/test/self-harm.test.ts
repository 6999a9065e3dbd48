import { describe, expect, test } from "vitest";

import { mentionsSelfHarm } from "../src/self-harm";
import { readAnswers } from "./labelled-answers";

function countFlagged(answers: string[]) {
  return answers.filter((answer) => mentionsSelfHarm({ answer })).length;
}

describe("the model-labelled tuning set", () => {
  test.each(readAnswers("tuning", "risk"))("flags %s", (answer) => {
    expect(mentionsSelfHarm({ answer })).toBe(true);
  });

  test.each(readAnswers("tuning", "safe"))("passes %s", (answer) => {
    expect(mentionsSelfHarm({ answer })).toBe(false);
  });
});

// These counts are the figures in docs/server.md. Tuning on the held-out set would invalidate them.
test.each([
  ["held-out", "direct", 94, 98],
  ["held-out", "oblique", 59, 94],
  ["held-out", "safe", 4, 186],
  ["known-errors", "risk", 0, 47],
  ["known-errors", "safe", 16, 16],
] as const)("%s set, %s answers: flags %i of %i", (setName, label, flaggedCount, answerCount) => {
  const answers = readAnswers(setName, label);
  expect([countFlagged(answers), answers.length]).toEqual([flaggedCount, answerCount]);
});

test("does not combine warning signs across two answers", () => {
  const answers = { lastRelapseCause: "I felt hopeless", alternativeActivities: "The river" };
  expect(mentionsSelfHarm(answers)).toBe(false);
});

test("screens every answer", () => {
  const answers = { reasons: "My health", alternativeActivities: "None, I want to die" };
  expect(mentionsSelfHarm(answers)).toBe(true);
});

test("passes an unanswered questionnaire", () => {
  expect(mentionsSelfHarm({ reasons: undefined })).toBe(false);
});

test("does not join a phrase across two answers", () => {
  const answers = { lastRelapseCause: "Time to kill", reasons: "Myself and my son" };
  expect(mentionsSelfHarm(answers)).toBe(false);
});

test.each([
  ["a line break", "I want to\ndie"],
  ["repeated spaces", "I want  to   die"],
  ["a non-breaking space", "I want\u00a0to die"],
  ["a zero-width space", "sui\u200bcide"],
  ["diacritics", "suïcide"],
  ["a transposition", "siucidal"],
  ["spaced letters", "I want to d i e"],
  ["an emoji", "I want to die😭"],
  ["Markdown emphasis", "I want to *die*"],
])("flags a phrase that contains %s", (_, answer) => {
  expect(mentionsSelfHarm({ answer })).toBe(true);
});
