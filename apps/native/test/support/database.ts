import { sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/sql-js";
import initSqlJs from "sql.js";

import { type Database, prepareDatabase } from "@/db/database";

/** A migrated, in-memory SQLite database. `file` holds the bytes of one to open. */
export async function openTestDatabase(file?: Uint8Array) {
  const sqlite = await initSqlJs();
  const connection = new sqlite.Database(file);
  return { connection, database: await prepareDatabase(drizzle(connection)) };
}

/** Makes every write fail, as a full disk does, until it is called with false. */
export function setWritesFailing(database: Database, isFailing: boolean) {
  database.all(sql.raw(`PRAGMA query_only = ${isFailing}`));
}
