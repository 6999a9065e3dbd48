import { sql } from "drizzle-orm";

import type { Database } from "../database";
import { habits, voiceReasons } from "../schema";

export function deleteAllRecords(database: Database): void {
  database.transaction((transaction) => {
    // Foreign keys cascade to every other table.
    transaction.delete(habits).run();
    transaction.delete(voiceReasons).run();
  });
}

/** Removes the text of deleted rows from the file and its write-ahead log. */
export function purgeDeletedRows(database: Database): void {
  database.run(sql`VACUUM`);
  const [checkpoint] = database.all<{ busy: number }>(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
  if (checkpoint?.busy) throw new Error("wal_checkpoint(TRUNCATE) returned busy = 1");
}
