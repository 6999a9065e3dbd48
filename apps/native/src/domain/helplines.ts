import type { HabitKind } from "@wane/api/habit-kinds";

import helplinesByRegion from "@/content/helplines.json";

export type Helpline = {
  topic: string;
  name: string;
  number: string;
  /** Local time. Null means unknown, never "always open". */
  hours: string | null;
};

type Region = { code: string; name: string; helplines: Helpline[] };

export const REGIONS: Region[] = Object.entries(helplinesByRegion).map(([code, region]) => ({
  code,
  ...region,
}));

export const URGENT_TOPICS = ["emergency", "crisis"];
const TOPIC_BY_KIND: Partial<Record<HabitKind, string>> = {
  smoking: "smoking",
  vaping: "smoking",
  alcohol: "alcohol_drugs",
  weed: "alcohol_drugs",
  gambling: "gambling",
};

export function findRegion(code: string | null): Region | undefined {
  return REGIONS.find((region) => region.code === code);
}

/** Emergency and crisis lines first, then the lines for `kinds`, then the rest. */
export function sortHelplines(helplines: Helpline[], kinds: HabitKind[]): Helpline[] {
  const topicOrder = [...URGENT_TOPICS, ...kinds.map((kind) => TOPIC_BY_KIND[kind])];
  const getRank = ({ topic }: Helpline) =>
    topicOrder.includes(topic) ? topicOrder.indexOf(topic) : topicOrder.length;
  return [...helplines].sort((first, second) => getRank(first) - getRank(second));
}

/** Keeps "*", which is part of some short codes. */
export function getDialUrl(number: string): string {
  return `tel:${number.replace(/[^\d*+]/g, "")}`;
}
