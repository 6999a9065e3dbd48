import { randomUUID } from "node:crypto";

import type { Database } from "@/db/database";
import { cravingLogs } from "@/db/schema";
import type { CravingLog } from "@/domain/craving";
import { HOUR_MS } from "@/domain/time";

import { NOW } from "./fixtures";

/** Inserts `logCount` equal logs. By default they belong to "smoking", an hour before `NOW`. */
export function insertCravings(
  database: Database,
  logCount: number,
  fields: Partial<CravingLog> = {},
) {
  const logs = Array.from({ length: logCount }, (): CravingLog => ({
    id: randomUUID(),
    habitId: "smoking",
    at: NOW - HOUR_MS,
    intensity: null,
    trigger: null,
    note: "",
    outcome: "logged",
    viaSos: false,
    ...fields,
  }));
  database.insert(cravingLogs).values(logs).run();
}
