import { z } from "zod/v3";

export const PLAN_HEADINGS = [
  "Strategy",
  "Trigger tactics",
  "First-week steps",
  "Fallback",
] as const;

export const CATALOG_MODEL_VERSION = "catalog-1";
export const CRISIS_MODEL_VERSION = "crisis-response";
const CRISIS_HEADING = "Support right now";

/** The first Strategy item of every alcohol plan. The plan's headline is the item after it. */
export const ALCOHOL_WITHDRAWAL_WARNING =
  "Stopping suddenly can be fatal if your body depends on alcohol. If you drink heavily or most days, or have had withdrawal before, get medical advice before you stop or cut down sharply. Shaking, sweating, nausea or a fast pulse need medical advice right away. Call your emergency number for a seizure, hallucinations, confusion, severe shaking, repeated vomiting, or agitation with a fever or racing heart.";

const planSectionSchema = z.object({
  heading: z.string(),
  items: z.array(z.string().trim().min(1).max(1000)).min(1).max(20),
});

export type PlanSection = z.infer<typeof planSectionSchema>;

/** Accepts the four sections in order, or the crisis reply. Check `modelVersion` to tell which. */
export const planResponseSchema = z
  .object({ sections: z.array(planSectionSchema), modelVersion: z.string().min(1) })
  .refine(
    ({ sections, modelVersion }) => {
      const expected = modelVersion === CRISIS_MODEL_VERSION ? [CRISIS_HEADING] : PLAN_HEADINGS;
      return (
        sections.length === expected.length &&
        sections.every(({ heading }, index) => heading === expected[index])
      );
    },
    { path: ["sections"], message: `Expected the headings ${PLAN_HEADINGS.join(", ")} in order` },
  );

export type PlanResponse = z.infer<typeof planResponseSchema>;

export const CRISIS_RESPONSE: PlanResponse = {
  modelVersion: CRISIS_MODEL_VERSION,
  sections: [
    {
      heading: CRISIS_HEADING,
      items: [
        "It sounds like you may be going through something very painful. You matter more than any plan, and you deserve to talk to a person.",
        "If you are in danger or might hurt yourself, call your local emergency number now.",
        "Open Resources for crisis helplines in your region. If you can, ask someone you trust to stay with you.",
      ],
    },
  ],
};

/** The prefix keeps a `modelName` such as "catalog" apart from the reserved versions. */
export function formatModelVersion(modelName: string): string {
  return `model:${modelName}`;
}

export function isWrittenByModel(modelVersion: string): boolean {
  return modelVersion !== CRISIS_MODEL_VERSION && !modelVersion.startsWith("catalog");
}
