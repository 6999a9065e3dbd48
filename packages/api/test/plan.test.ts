import { expect, test } from "vitest";

import {
  CATALOG_MODEL_VERSION,
  CRISIS_MODEL_VERSION,
  CRISIS_RESPONSE,
  formatModelVersion,
  isWrittenByModel,
  PLAN_HEADINGS,
  planResponseSchema,
} from "../src/plan";

const sections = PLAN_HEADINGS.map((heading) => ({ heading, items: ["Take a walk."] }));
const plan = { sections, modelVersion: CATALOG_MODEL_VERSION };

test("accepts four sections in order", () => {
  expect(planResponseSchema.parse(plan)).toEqual(plan);
});

test("accepts the crisis reply", () => {
  expect(planResponseSchema.parse(CRISIS_RESPONSE)).toEqual(CRISIS_RESPONSE);
});

test.each([
  ["a missing section", { sections: sections.slice(1) }],
  ["sections out of order", { sections: sections.toReversed() }],
  ["empty sections", { sections: sections.map((section) => ({ ...section, items: [] })) }],
  ["blank items", { sections: sections.map((section) => ({ ...section, items: [" "] })) }],
  ["the crisis section under another version", { sections: CRISIS_RESPONSE.sections }],
  ["a plan under the crisis version", { modelVersion: CRISIS_MODEL_VERSION }],
])("rejects %s", (_, overrides) => {
  expect(planResponseSchema.safeParse({ ...plan, ...overrides }).success).toBe(false);
});

test.each([CATALOG_MODEL_VERSION, CRISIS_MODEL_VERSION])(
  "%s is not a model's version",
  (version) => {
    expect(isWrittenByModel(version)).toBe(false);
  },
);

test.each(["llama3", "catalog", CRISIS_MODEL_VERSION])("a model named %s is a model", (name) => {
  expect(isWrittenByModel(formatModelVersion(name))).toBe(true);
});
