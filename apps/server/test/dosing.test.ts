import { expect, test } from "vitest";

import { mentionsDosing } from "../src/dosing";

test.each([
  "Start with a 21mg patch.",
  "Try ten milligrams at night.",
  "Take two sleeping pills.",
  "Taper over a week.",
  "Cut down by two drinks each day.",
  "Have 6 beers on day 1 and 4 on day 2.",
])("flags %s", (text) => {
  expect(mentionsDosing(text)).toBe(true);
});

test.each([
  "Ask a pharmacist about patches.",
  "Walk for 10 minutes each day.",
  "Get medical advice before you cut down.",
])("passes %s", (text) => {
  expect(mentionsDosing(text)).toBe(false);
});
