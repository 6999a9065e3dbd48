import { z } from "zod";

import { mentionsDosing } from "../dosing";
import type { PlanContent } from "../plan-generator";

const MAX_ITEM_LENGTH = 240;
/** Contact details come only from the app's own helpline list. */
const CONTACT_DETAILS = /https?:\/\/|www\.|(?:\d[ ().-]{0,2}){7}|\b1-800\b/i;

function createItemsSchema(minCount: number, maxCount: number) {
  return z.array(z.string().trim().min(1).max(MAX_ITEM_LENGTH)).min(minCount).max(maxCount);
}

const riskSchema = z.object({ selfHarmRisk: z.boolean() });

const contentSchema = z.object({
  strategy: createItemsSchema(2, 4),
  triggerTactics: createItemsSchema(1, 10),
  firstWeekSteps: createItemsSchema(3, 6),
  fallback: createItemsSchema(2, 4),
});

/** The flag comes first, so that the model decides on it before it writes the plan. */
export const REPLY_JSON_SCHEMA = z.toJSONSchema(riskSchema.extend(contentSchema.shape));

const completionSchema = z.object({
  choices: z.tuple([
    z.object({ finish_reason: z.string(), message: z.object({ content: z.string() }) }),
  ]),
});

/** Its message never contains model output, so it is safe to log. */
export class InvalidReplyError extends Error {}

export function parseCompletion(completion: unknown): PlanContent | "crisis" {
  const [choice] = completionSchema.parse(completion).choices;
  if (choice.finish_reason !== "stop") {
    throw new InvalidReplyError('reply is truncated: finish_reason is not "stop"');
  }

  const reply: unknown = JSON.parse(choice.message.content);
  // A flagged reply counts even when the plan beside it is invalid.
  if (riskSchema.parse(reply).selfHarmRisk) return "crisis";

  const content = contentSchema.parse(reply);
  const items = Object.values(content).flat();
  if (items.some(mentionsDosing)) {
    throw new InvalidReplyError("reply contains a dose or a taper schedule");
  }
  if (items.some((item) => CONTACT_DETAILS.test(item))) {
    throw new InvalidReplyError("reply contains a link or a phone number");
  }
  return content;
}
