import { normalizeText } from "@wane/api/normalize-text";
import { getSelfHarmRules } from "@wane/api/self-harm-rules";
import { readAnswers } from "@wane/api/test/labelled-answers";
import { expect, test } from "vitest";

import { createRuleSelector } from "../src/rule-index/rule-selector";

function isSelected(pattern: RegExp, text: string) {
  return createRuleSelector([{ pattern }])(text).length === 1;
}

test.each([
  ["a literal inside a word", /lock/, "unlocked"],
  ["a literal at the end of the text", /lock/, "the lock"],
  ["the second alternative", /tea|coffee/, "coffee"],
  ["an absent optional letter", /colou?r/, "color"],
  ["an absent optional group", /walk(?:ing)? home/, "walk home"],
  ["a repeated letter", /stoo+pped/, "stoooopped"],
  ["a repeated group", /so(?: very){1,3} good/, "so very very good"],
  ["an empty alternative", /run(?:ning|) late/, "run late"],
  ["an alternative without literals", /(?:two|\d+) days/, "10 days"],
  ["a character class", /gr[ae]y/, "grey"],
  ["a negative lookahead", /cut(?! down)/, "cut it"],
  ["an escaped character", /etc\. and/, "etc. and"],
  ["overlapping literals", /theme\d|hem/, "theme"],
  ["a literal that starts another", /tea\b.*team/, "tea team"],
  ["the same literal twice", /now\W+now/, "now, now"],
  ["ignored case", /tea/i, "TEA"],
  ["no literal", /\d/, "7"],
])("selects a matching rule with %s", (_, pattern, text) => {
  expect(text).toMatch(pattern);
  expect(isSelected(pattern, text)).toBe(true);
});

test.each([
  ["its only literal", /coffee/, "tea"],
  ["every alternative", /tea|coffee/, "water"],
  ["one of two literals", /green\W+tea/, "green beans"],
  ["one of two literals and repeats the other", /green\W+tea/, "green green"],
  ["one of two groups and has the other twice", /(?:red|green) (?:tea|wine)/, "red green"],
])("leaves out a rule when the text lacks %s", (_, pattern, text) => {
  expect(isSelected(pattern, text)).toBe(false);
});

test("does not carry literals over from an earlier text", () => {
  const selectRules = createRuleSelector([{ pattern: /green\W+tea/ }]);
  selectRules("green");
  expect(selectRules("tea")).toEqual([]);
});

test("selects every self-harm rule that matches a labelled answer", () => {
  const rules = getSelfHarmRules();
  const selectRules = createRuleSelector(rules);
  const texts = [...readAnswers("tuning", "risk"), ...readAnswers("tuning", "safe")].map(
    normalizeText,
  );

  const textsWithMissedRule = texts.filter((text) => {
    const selectedRules = selectRules(text);
    return rules.some((rule) => rule.pattern.test(text) && !selectedRules.includes(rule));
  });

  expect(texts).not.toHaveLength(0);
  expect(textsWithMissedRule).toEqual([]);
});
