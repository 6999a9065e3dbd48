import { sql } from "drizzle-orm";

import { openDeviceDatabase } from "@/services/sqlite";

const mockStatement = { executeSync: () => ({}), finalizeSync: jest.fn() };

jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: async () => ({ prepareSync: () => mockStatement }),
}));

test("a statement is finalized after the task that ran it", async () => {
  const database = await openDeviceDatabase();
  database.run(sql`VACUUM`);
  expect(mockStatement.finalizeSync).not.toHaveBeenCalled();

  await new Promise((resolve) => setTimeout(resolve));
  expect(mockStatement.finalizeSync).toHaveBeenCalledTimes(1);
});
