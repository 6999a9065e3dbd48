import { count, sql } from "drizzle-orm";

import type { CravingLog } from "@/domain/craving";
import type { UserRecords } from "@/domain/export/schemas";
import { serializeExport } from "@/domain/export/serialize-export";
import type { Settings } from "@/domain/settings";

import type { Database } from "../database";
import { cravingLogs, habits, planAnswers, planQuotas, plans, streakRecords } from "../schema";

// Other queries break ties by rowid, so a file keeps the insertion order.
const INSERTION_ORDER = sql`rowid`;

/** SQLite returns one JSON text, since converting each value of each row is slow on a phone. */
function readCravingLogs(database: Database): CravingLog[] {
  const log = sql`json_object(
    'id', ${cravingLogs.id},
    'habitId', ${cravingLogs.habitId},
    'at', ${cravingLogs.at},
    'intensity', ${cravingLogs.intensity},
    'trigger', ${cravingLogs.trigger},
    'note', ${cravingLogs.note},
    'outcome', ${cravingLogs.outcome},
    'viaSos', json(iif(${cravingLogs.viaSos}, 'true', 'false'))
  )`;
  const row = database
    .select({ json: sql<string>`json_group_array(${log} ORDER BY ${INSERTION_ORDER})` })
    .from(cravingLogs)
    .get();
  return JSON.parse(row?.json ?? "[]");
}

export function readUserRecords(database: Database): UserRecords {
  return {
    habits: database.select().from(habits).orderBy(INSERTION_ORDER).all(),
    streakRecords: database.select().from(streakRecords).orderBy(INSERTION_ORDER).all(),
    cravingLogs: readCravingLogs(database),
    planAnswers: database.select().from(planAnswers).orderBy(INSERTION_ORDER).all(),
    plans: database.select().from(plans).orderBy(INSERTION_ORDER).all(),
    planQuotas: database.select().from(planQuotas).orderBy(INSERTION_ORDER).all(),
  };
}

/** The text of an export file. */
export function exportData(database: Database, settings: Settings, now: number): string {
  return serializeExport(readUserRecords(database), settings, now);
}

export function countRecords(database: Database) {
  const countRows = (table: typeof streakRecords | typeof cravingLogs) =>
    database.select({ rowCount: count() }).from(table).get()?.rowCount ?? 0;
  return {
    closedStreakCount: countRows(streakRecords),
    cravingCount: countRows(cravingLogs),
  };
}
