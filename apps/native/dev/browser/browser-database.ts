import { drizzle } from "drizzle-orm/sql-js";
import initSqlJs from "sql.js";

import type { Database } from "@/db/database";

const FILE_URL = "/wane.db";

/** SQLite as WebAssembly. The file is copied to the browser's cache storage after each write. */
export async function openBrowserDatabase(): Promise<Database> {
  const sqlite = await initSqlJs({ locateFile: () => "/sql-wasm.wasm" });
  const cache = await caches.open("wane");
  const savedFile = await (await cache.match(FILE_URL))?.arrayBuffer();
  const connection = new sqlite.Database(savedFile && new Uint8Array(savedFile));
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function saveFile() {
    // A write-ahead log would not be part of the exported file.
    connection.run("PRAGMA journal_mode = DELETE");
    const file = new Uint8Array(connection.export());
    // `export` reopens the connection with its default settings.
    connection.run("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON");
    void cache.put(FILE_URL, new Response(file));
  }

  function logQuery(query: string) {
    if (!/^\s*(insert|update|delete|vacuum)\b/i.test(query)) return;
    clearTimeout(saveTimer);
    saveTimer = setTimeout(saveFile);
  }

  return drizzle(connection, { logger: { logQuery } });
}
