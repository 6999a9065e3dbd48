import { HABIT_KINDS } from "@wane/api/habit-kinds";
import {
  CRAVING_PERIOD_OPTIONS,
  MAX_ANSWER_LENGTH,
  PREVIOUS_ATTEMPT_OPTIONS,
  QUIT_DURATION_OPTIONS,
  SUPPORT_OPTIONS,
} from "@wane/api/plan-answers";
import { TRIGGERS } from "@wane/api/triggers";
import { describe, expect, test } from "vitest";

import { composeCatalogContent } from "../src/catalog/generator";
import { mentionsDosing } from "../src/dosing";
import { fetchPlan, startApp } from "./http";
import { buildRequest } from "./sample-request";

const ANSWER_VALUES = Object.entries({
  triggers: TRIGGERS,
  previousAttempts: PREVIOUS_ATTEMPT_OPTIONS,
  longestQuitDuration: QUIT_DURATION_OPTIONS,
  lastRelapseCause: ["", "A party", "An argument"],
  reasons: ["My health", "Money"],
  hasSupport: SUPPORT_OPTIONS,
  peakCravingPeriod: CRAVING_PERIOD_OPTIONS,
  alternativeActivities: ["", "Running", "Chess"],
});

function composeContent(...parameters: Parameters<typeof buildRequest>) {
  return composeCatalogContent(buildRequest(...parameters));
}

describe.each(HABIT_KINDS)("%s", (kind) => {
  const contents = ANSWER_VALUES.flatMap(([questionId, values]) =>
    values.map((value) => composeContent({ [questionId]: value }, kind)),
  );
  const items = contents.flatMap((content) => Object.values(content).flat());

  test.each(ANSWER_VALUES)("each value of %s gives a different plan", (questionId, values) => {
    const plans = values.map((value) =>
      JSON.stringify(composeContent({ [questionId]: value }, kind)),
    );
    expect(new Set(plans).size).toBe(values.length);
  });

  test("every tactic is an if-then sentence", () => {
    const tactics = contents.flatMap((content) => content.triggerTactics);
    expect(tactics.filter((tactic) => !/^If .+, then .+/.test(tactic))).toEqual([]);
  });

  test("the headline has at most 100 characters", () => {
    expect(contents.filter(({ strategy: [headline = ""] }) => headline.length > 100)).toEqual([]);
  });

  test("no item gives a dose or a taper schedule", () => {
    expect(items.filter(mentionsDosing)).toEqual([]);
  });

  test("no item has an exclamation mark", () => {
    expect(items.filter((item) => item.includes("!"))).toEqual([]);
  });

  test("the largest request gives a plan that satisfies the contract", async () => {
    const text = "a".repeat(MAX_ANSWER_LENGTH);
    const answers = { lastRelapseCause: text, reasons: text, alternativeActivities: text };
    const request = buildRequest({ ...answers, triggers: TRIGGERS.join(",") }, kind);
    expect((await fetchPlan(await startApp(), request)).sections).toHaveLength(4);
  });
});

test("every kind and trigger has its own tactic", () => {
  const tactics = HABIT_KINDS.flatMap((kind) =>
    TRIGGERS.map((trigger) => composeContent({ triggers: trigger }, kind).triggerTactics[0]),
  );
  expect(new Set(tactics).size).toBe(HABIT_KINDS.length * TRIGGERS.length);
});

describe("typed answers", () => {
  test("are quoted on one line", () => {
    expect(composeContent({ reasons: "My son\n\nMy lungs" }).strategy.at(-1)).toContain(
      "“My son My lungs”",
    );
  });

  test("are truncated at a word boundary in a tactic", () => {
    const content = composeContent({ alternativeActivities: "swimming, ".repeat(40) });
    expect(content.triggerTactics.at(-1)).toMatch(/“(swimming, ){9}swimming…”$/);
  });

  test("are never truncated inside an emoji", () => {
    const content = composeContent({ alternativeActivities: `a${"🎸".repeat(100)}` });
    expect(content.triggerTactics.at(-1)).toMatch(/🎸…”$/u);
  });

  test.each(["N/A", "nothing.", "I don’t know", "-", "Take 10 mg of diazepam"])(
    "are not quoted when they read %s",
    (alternativeActivities) => {
      expect(composeContent({ alternativeActivities })).toEqual(
        composeContent({ alternativeActivities: "" }),
      );
    },
  );
});

test("someone who has never gone a day without alcohol is sent to a doctor, with no day count", () => {
  const strategy = composeContent({ longestQuitDuration: "under_day" }, "alcohol").strategy.join(
    " ",
  );

  expect(strategy).toContain("make seeing a doctor your first goal");
  expect(strategy).not.toContain("an hour at a time");
});
