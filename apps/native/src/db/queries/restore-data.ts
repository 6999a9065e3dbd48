import { sql } from "drizzle-orm";
import type { SQLiteInsertValue, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { CravingLog } from "@/domain/craving";
import type { UserRecords } from "@/domain/export/schemas";

import type { Database } from "../database";
import { cravingLogs, habits, planAnswers, planQuotas, plans, streakRecords } from "../schema";
import { createStreakFields } from "./habits";

// Keeps a statement far below SQLite's limit of 32,766 parameters.
const BATCH_SIZE = 500;

function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / BATCH_SIZE) }, (_, index) =>
    rows.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
): void {
  for (const batch of splitIntoBatches(rows)) database.insert(table).values(batch).run();
}

/** Binds each batch as one JSON text, since every parameter crosses the native bridge. */
function insertCravingLogs(database: Database, logs: CravingLog[]): void {
  for (const batch of splitIntoBatches(logs)) {
    database.run(sql`
      INSERT INTO ${cravingLogs} (id, habit_id, at, intensity, "trigger", note, outcome, via_sos)
      SELECT value ->> 'id', value ->> 'habitId', value ->> 'at', value ->> 'intensity',
        value ->> 'trigger', value ->> 'note', value ->> 'outcome', value ->> 'viaSos'
      FROM json_each(${JSON.stringify(batch)}) ORDER BY key
    `);
  }
}

/** Of two counts for the same habit and date, the higher one stays. */
function mergePlanQuotas(database: Database, quotas: UserRecords["planQuotas"]): void {
  for (const batch of splitIntoBatches(quotas)) {
    database
      .insert(planQuotas)
      .values(batch)
      .onConflictDoUpdate({
        target: [planQuotas.habitId, planQuotas.date],
        set: { count: sql`max(${planQuotas.count}, excluded.count)` },
      })
      .run();
  }
}

/** Replaces everything but the voice reason with `records`, which `parseExport` has validated. */
export function restoreData(database: Database, records: UserRecords, now: number): void {
  const habitIds = new Set(records.habits.map(({ id }) => id));
  const restoredHabits = records.habits.map((habit) => ({
    ...habit,
    celebratedHours:
      habit.celebratedHours ?? createStreakFields(habit.streakStart, now).celebratedHours,
  }));

  database.transaction((transaction) => {
    const usedQuotas = transaction
      .select()
      .from(planQuotas)
      .all()
      .filter(({ habitId }) => habitIds.has(habitId));
    // Foreign keys cascade to every other table that a file carries.
    transaction.delete(habits).run();

    insertRows(transaction, habits, restoredHabits);
    insertRows(transaction, streakRecords, records.streakRecords);
    insertCravingLogs(transaction, records.cravingLogs);
    insertRows(transaction, planAnswers, records.planAnswers);
    insertRows(transaction, plans, records.plans);
    mergePlanQuotas(transaction, [...records.planQuotas, ...usedQuotas]);
  });
}
