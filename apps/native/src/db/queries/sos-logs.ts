import { eq } from "drizzle-orm";

import type { CravingOutcome } from "@/domain/craving";
import { createSosLog, type SosSession } from "@/domain/sos";

import type { Database } from "../database";
import { cravingLogs } from "../schema";
import { listHabits } from "./habits";
import { type Relapse, restartStreak } from "./streak-changes";

export function hasSosLog(database: Database, session: SosSession): boolean {
  return (
    database.select().from(cravingLogs).where(eq(cravingLogs.id, session.id)).get() !== undefined
  );
}

/** Does nothing when the session already has its log, or its habit no longer exists. */
export function saveSosLog(database: Database, session: SosSession, outcome: CravingOutcome): void {
  const log = createSosLog(session, outcome);
  if (!log || !listHabits(database).some(({ id }) => id === log.habitId)) return;
  database.insert(cravingLogs).values(log).onConflictDoNothing().run();
}

/** Saves the "slipped" log and the relapse together. A read-only habit allows it. */
export function saveSosSlip(
  database: Database,
  session: SosSession,
  relapse: Relapse,
  now: number,
): void {
  if (hasSosLog(database, session)) return;

  database.transaction((transaction) => {
    saveSosLog(transaction, session, "slipped");
    restartStreak(transaction, relapse, now);
  });
}
