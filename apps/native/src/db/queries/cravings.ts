import { and, count, desc, eq, gte } from "drizzle-orm";

import type { CravingDetails, CravingLog, CravingOutcome } from "@/domain/craving";
import { assertValid } from "@/domain/rule-error";
import { validateNote, validatePastTime } from "@/domain/validation";

import type { Database } from "../database";
import { cravingLogs } from "../schema";
import { assertHabitEditable, type WriteContext } from "./habits";

/** Newest first. */
export function listCravings(database: Database, habitId: string, limit: number): CravingLog[] {
  return database
    .select()
    .from(cravingLogs)
    .where(eq(cravingLogs.habitId, habitId))
    .orderBy(desc(cravingLogs.at))
    .limit(limit)
    .all();
}

type CravingFilter = { habitId: string; outcome?: CravingOutcome; since?: number };

export function countCravings(
  database: Database,
  { habitId, outcome, since }: CravingFilter,
): number {
  const row = database
    .select({ logCount: count() })
    .from(cravingLogs)
    .where(
      and(
        eq(cravingLogs.habitId, habitId),
        outcome === undefined ? undefined : eq(cravingLogs.outcome, outcome),
        since === undefined ? undefined : gte(cravingLogs.at, since),
      ),
    )
    .get();
  return row?.logCount ?? 0;
}

function parseDetails(
  { at, intensity, trigger, note }: CravingDetails,
  now: number,
): CravingDetails {
  assertValid(validatePastTime(at, now));
  assertValid(validateNote(note));
  return { at, intensity, trigger, note: note.trim() };
}

export function logCraving(
  database: Database,
  craving: CravingDetails & Pick<CravingLog, "id" | "habitId">,
  { now, access }: WriteContext,
): void {
  const { id, habitId } = craving;
  assertHabitEditable(database, habitId, access);
  database
    .insert(cravingLogs)
    .values({ id, habitId, ...parseDetails(craving, now), outcome: "logged", viaSos: false })
    .run();
}

export function editCraving(
  database: Database,
  craving: CravingDetails & { id: string },
  now: number,
): void {
  database
    .update(cravingLogs)
    .set(parseDetails(craving, now))
    .where(eq(cravingLogs.id, craving.id))
    .run();
}

export function deleteCraving(database: Database, cravingId: string): void {
  database.delete(cravingLogs).where(eq(cravingLogs.id, cravingId)).run();
}
