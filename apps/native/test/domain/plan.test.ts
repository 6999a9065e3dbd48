import { ALCOHOL_WITHDRAWAL_WARNING, CRISIS_MODEL_VERSION } from "@wane/api/plan";

import { parsePlanReply, selectSosTactic, splitStrategy } from "@/domain/plan";
import {
  findIncompleteQuestion,
  parseAnswers,
  suggestTriggers,
  validateAnswer,
} from "@/domain/plan-questions";

import { SMOKING_ANSWERS, SMOKING_PLAN } from "../../dev/scenarios/seed-plan";
import { NOW } from "../support/fixtures";

const { sections } = SMOKING_PLAN;

test.each([
  ["a missing section", { ...SMOKING_PLAN, sections: sections.slice(1) }],
  ["reordered sections", { ...SMOKING_PLAN, sections: sections.toReversed() }],
  ["empty sections", { ...SMOKING_PLAN, sections: sections.map((row) => ({ ...row, items: [] })) }],
  ["no modelVersion", { sections }],
  ["HTML", "<html>Sign in to the Wi-Fi</html>"],
  ["no body", undefined],
])("a reply with %s is malformed", (_, reply) => {
  expect(parsePlanReply(reply)).toBe("malformed");
});

test("a crisis reply is recognised whatever its sections", () => {
  expect(parsePlanReply({ modelVersion: CRISIS_MODEL_VERSION, sections: [] })).toBe("crisis");
});

test("the headline of an alcohol plan is the item after the warning", () => {
  const items = [ALCOHOL_WITHDRAWAL_WARNING, "Headline", "Detail"];

  expect(splitStrategy({ ...SMOKING_PLAN, sections: [{ heading: "Strategy", items }] })).toEqual({
    hasWithdrawalWarning: true,
    headline: "Headline",
    details: ["Detail"],
  });
});

test("consecutive waves go through every tactic", () => {
  const tactics = [1, 2, 3].map((waveCount) =>
    selectSosTactic(SMOKING_PLAN, { startedAt: NOW, waveCount }),
  );

  expect(new Set(tactics)).toEqual(new Set(sections[1].items));
});

test("the three most frequent triggers are suggested", () => {
  const triggers = ["stress", "tired", "tired", "tired", "social", "social", "other", "other"];

  expect(suggestTriggers(triggers.map((trigger) => ({ trigger })))).toBe("tired,social,other");
});

test("cravings without a trigger suggest nothing", () => {
  expect(suggestTriggers([{ trigger: null }])).toBe("");
});

test.each([
  ["reasons", "a".repeat(500), undefined],
  ["reasons", "a".repeat(501), "Keep it to 500 characters or fewer."],
  ["reasons", " \n", "Write a few words to continue."],
  ["lastRelapseCause", "", undefined],
  ["triggers", "", "Pick at least one to continue."],
  ["hasSupport", "maybe", "Pick one to continue."],
])("validateAnswer checks %s (case %#)", (questionId, answer, expectedMessage) => {
  expect(validateAnswer(questionId, answer)).toBe(expectedMessage);
});

test("an optional question is incomplete until it is answered or skipped", () => {
  expect(findIncompleteQuestion({ ...SMOKING_ANSWERS, lastRelapseCause: undefined })).toBe(
    "lastRelapseCause",
  );
});

test("unknown stored keys never reach a request", () => {
  expect(parseAnswers({ ...SMOKING_ANSWERS, name: "Sam" })).toEqual(SMOKING_ANSWERS);
});
