import { drizzle } from "drizzle-orm/expo-sqlite";
import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";

import type { Database } from "@/db/database";

function finalizeStatement(statement: SQLiteStatement): void {
  try {
    statement.finalizeSync();
  } catch {
    // SQLite frees the statement and repeats its last error, which its caller has already had.
  }
}

export async function openDeviceDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync("wane.db");
  const prepareSync = connection.prepareSync.bind(connection);

  // Drizzle finalizes no statement, so each would keep its memory and bound text until exit.
  // Every query here runs in the task that prepares it: do not keep a `prepare()` result.
  connection.prepareSync = (source) => {
    const statement = prepareSync(source);
    queueMicrotask(() => finalizeStatement(statement));
    return statement;
  };
  return drizzle(connection);
}
