export const TRIGGERS = [
  "stress",
  "boredom",
  "social",
  "after_meal",
  "alcohol",
  "tired",
  "location",
  "other",
] as const;

export type Trigger = (typeof TRIGGERS)[number];
