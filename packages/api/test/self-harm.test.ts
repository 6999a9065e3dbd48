import { readFileSync } from "node:fs";

import { describe, expect, test } from "vitest";

import { mentionsSelfHarm } from "../src/self-harm";

/** Reads a model-labelled set, whose lines are "risk" or "safe", a tab, and an answer. */
function readLabelledSet(name: "tuning" | "held-out") {
  const file = new URL(`fixtures/self-harm-${name}.txt`, import.meta.url);
  const lines = readFileSync(file, "utf8").trim().split("\n");
  const selectAnswers = (label: string) =>
    lines.filter((line) => line.startsWith(label)).map((line) => line.slice(label.length + 1));
  return { risk: selectAnswers("risk"), safe: selectAnswers("safe") };
}

function countFlagged(answers: string[]) {
  return answers.filter((answer) => mentionsSelfHarm({ answer })).length;
}

describe("the model-labelled tuning set", () => {
  const { risk, safe } = readLabelledSet("tuning");

  test.each(risk)("flags %s", (answer) => {
    expect(mentionsSelfHarm({ answer })).toBe(true);
  });

  test.each(safe)("passes %s", (answer) => {
    expect(mentionsSelfHarm({ answer })).toBe(false);
  });
});

// These counts are the figures in docs/server.md. Tuning on this set would invalidate them.
describe("the model-labelled held-out set", () => {
  const { risk, safe } = readLabelledSet("held-out");

  test("flags 31 of its 50 risk answers", () => {
    expect([countFlagged(risk), risk.length]).toEqual([31, 50]);
  });

  test("flags 2 of its 50 safe answers", () => {
    expect([countFlagged(safe), safe.length]).toEqual([2, 50]);
  });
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
  ["an emoji", "I want to die😭"],
  ["Markdown emphasis", "I want to *die*"],
])("flags a phrase that contains %s", (_, answer) => {
  expect(mentionsSelfHarm({ answer })).toBe(true);
});
