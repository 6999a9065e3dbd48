import { sql } from "drizzle-orm";
import type { ExpoSQLiteDatabase } from "drizzle-orm/expo-sqlite";
import { migrate } from "drizzle-orm/expo-sqlite/migrator";
import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";

import migrations from "./migrations/migrations";

/** Every query is synchronous. An async transaction callback would never roll back. */
export type Database = BaseSQLiteDatabase<"sync", unknown>;

/** Applies the connection settings and any pending migration. Deletes nothing on failure. */
export async function prepareDatabase(database: Database): Promise<Database> {
  // `run` would leave a PRAGMA that returns a row unfinished, which blocks COMMIT and VACUUM.
  database.all(sql`PRAGMA journal_mode = WAL`);
  database.all(sql`PRAGMA secure_delete = ON`);
  // In KiB, used only as needed. A restore of 50,000 logs spills the default 2 MB cache.
  database.all(sql`PRAGMA cache_size = -32000`);
  // Foreign keys stay off during migration, so a table rebuild cascades no delete.
  database.all(sql`PRAGMA foreign_keys = OFF`);
  await migrate(database as ExpoSQLiteDatabase, migrations);
  database.all(sql`PRAGMA foreign_keys = ON`);
  return database;
}
