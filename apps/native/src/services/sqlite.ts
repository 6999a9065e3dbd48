import { drizzle } from "drizzle-orm/expo-sqlite";
import { openDatabaseAsync } from "expo-sqlite";

import type { Database } from "@/db/database";

export async function openDeviceDatabase(): Promise<Database> {
  return drizzle(await openDatabaseAsync("wane.db"));
}
