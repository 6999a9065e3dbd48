import type { Trigger } from "@wane/api/triggers";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";

import type { Database } from "@/db/database";
import { cravingLogs } from "@/db/schema";
import type { CravingLog, CravingOutcome } from "@/domain/craving";
import { HOUR_MS } from "@/domain/time";

const BATCH_SIZE = 500;
// Repeats weight a value.
const HOURS = [
  6, 7, 8, 8, 9, 10, 12, 13, 13, 14, 16, 17, 18, 18, 18, 19, 19, 19, 19, 20, 20, 20, 21, 22,
];
const TRIGGERS: (Trigger | null)[] = [
  "stress",
  "stress",
  "stress",
  "stress",
  "after_meal",
  "after_meal",
  "after_meal",
  "boredom",
  "boredom",
  "social",
  "tired",
  null,
];
const OUTCOMES: CravingOutcome[] = [
  "resisted",
  "resisted",
  "resisted",
  "resisted",
  "resisted",
  "logged",
  "logged",
  "logged",
  "abandoned",
  "slipped",
];
const NOTES = ["", "", "", "", "Long meeting, wanted a break", "Walked round the block instead"];

/** The Park–Miller generator, so that a scenario is the same on every run. */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

type CravingSeed = { habitId: string; logCount: number; dayCount: number; isFading?: boolean };

/** Spreads logs over the `dayCount` days before today, with an evening peak. */
export function seedCravings(
  database: Database,
  { habitId, logCount, dayCount, isFading }: CravingSeed,
  now: number,
): void {
  const random = createRandom(logCount * 7919 + Number.parseInt(habitId.slice(0, 4), 36));
  const pick = <Value>(values: Value[]) => values[Math.floor(random() * values.length)] as Value;
  const today = startOfDay(now).getTime();

  const logs = Array.from({ length: logCount }, (_, index): CravingLog => {
    const age = random() ** (isFading ? 0.75 : 1);
    const outcome = pick(OUTCOMES);
    return {
      id: `${habitId}-craving-${index}`,
      habitId,
      at: Math.round(
        subDays(today, Math.ceil(age * dayCount)).getTime() + (pick(HOURS) + random()) * HOUR_MS,
      ),
      intensity: 1 + Math.round(age * 2.4 + random() * 1.6),
      trigger: pick(TRIGGERS),
      note: pick(NOTES),
      outcome,
      viaSos: outcome !== "logged",
    };
  });
  for (let start = 0; start < logs.length; start += BATCH_SIZE) {
    database
      .insert(cravingLogs)
      .values(logs.slice(start, start + BATCH_SIZE))
      .run();
  }
}
