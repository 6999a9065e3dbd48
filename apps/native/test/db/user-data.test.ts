import { sql } from "drizzle-orm";

import { logCraving } from "@/db/queries/cravings";
import { deleteAllRecords, purgeDeletedRows } from "@/db/queries/delete-data";
import { exportData, readUserRecords } from "@/db/queries/export-data";
import { listHabits } from "@/db/queries/habits";
import { restoreData } from "@/db/queries/restore-data";
import { listStreakRecords } from "@/db/queries/streak-records";
import * as schema from "@/db/schema";
import { parseExport } from "@/domain/export/parse-export";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { DAY_MS } from "@/domain/time";

import { applyScenario, SCENARIO_NAMES } from "../../dev/scenarios/scenarios";
import { seedHabit } from "../../dev/scenarios/seed-habit";
import { openTestDatabase } from "../support/database";
import { editExport, EXPORT_V1, readFixture } from "../support/export-files";
import { NOW, PREMIUM_CONTEXT } from "../support/fixtures";

const { voiceReasons, ...EXPORTED_TABLES } = schema;

/** Reads every column of every exported table, by another route than the export's. */
function readTables(database) {
  return Object.values(EXPORTED_TABLES).map((table) =>
    database.all(sql`SELECT * FROM ${table} ORDER BY rowid`),
  );
}

async function openRestoredDatabase(text = EXPORT_V1) {
  const { database } = await openTestDatabase();
  restoreData(database, parseExport(text), NOW);
  return database;
}

const openV1Database = () => openTestDatabase(readFixture("database-v1.sqlite"));

async function expectRoundTrip(database) {
  const restoredDatabase = await openRestoredDatabase(exportData(database, DEFAULT_SETTINGS, NOW));
  expect(JSON.stringify(readTables(restoredDatabase))).toBe(JSON.stringify(readTables(database)));
}

describe("export and restore", () => {
  test.each(SCENARIO_NAMES)("the %s scenario comes back identical", async (name) => {
    const { database } = await openTestDatabase();
    applyScenario(database, name, NOW);

    await expectRoundTrip(database);
  });

  test.each(["'); DROP TABLE habits; --", '["a"]', "007", "null", "\\u0041 \t\u2028 \uFFFD 🌙"])(
    "the text %j comes back identical as an id and a note",
    async (text) => {
      const { database } = await openTestDatabase();
      seedHabit(database, { id: text, dailySpend: 0.1 + 0.2 }, NOW);
      const details = { at: NOW, intensity: 3, trigger: null, note: text };
      logCraving(database, { id: text, habitId: text, ...details }, PREMIUM_CONTEXT);

      await expectRoundTrip(database);
    },
  );

  test("records written while the clock was ahead come back identical", async () => {
    const { database } = await openTestDatabase();
    applyScenario(database, "one-habit", NOW + 400 * DAY_MS);

    await expectRoundTrip(database);
  });

  test("records with equal times keep their order", async () => {
    const database = await openRestoredDatabase();

    const streakIds = listStreakRecords(database, "vaping").map(({ id }) => id);
    expect(streakIds).toEqual(["streak-a", "streak-b", "streak-c"]);
    expect(listHabits(database).map(({ id }) => id)).toEqual(["vaping", "soda", "feeds"]);
  });

  test("an export holds neither the app lock nor the voice recording", async () => {
    const { database } = await openV1Database();

    const text = exportData(database, { ...DEFAULT_SETTINGS, isAppLockEnabled: true }, NOW);

    expect(text).not.toMatch(/isAppLockEnabled|voice|m4a/);
  });

  test("without celebratedHours, the hours at restore need no celebration", async () => {
    const database = await openRestoredDatabase(
      editExport((file) => delete file.habits[0].celebratedHours),
    );

    expect(listHabits(database)[0].celebratedHours).toBe(500);
  });

  test("restoring removes the records that are not in the file", async () => {
    const { database } = await openTestDatabase();
    applyScenario(database, "multiple-habits", NOW);

    restoreData(database, parseExport(EXPORT_V1), NOW);

    expect(readTables(database)).toEqual(readTables(await openRestoredDatabase()));
  });

  test("restoring keeps the voice reason", async () => {
    const { database } = await openV1Database();

    restoreData(database, parseExport(EXPORT_V1), NOW);

    expect(database.select().from(voiceReasons).all()).toHaveLength(1);
  });

  test.each([
    ["no count", []],
    ["a lower count", [{ habitId: "vaping", date: "2026-12-21", count: 1 }]],
  ])("a file with %s hands back no plan quota", async (_name, planQuotas) => {
    const database = await openRestoredDatabase();

    restoreData(database, { ...parseExport(EXPORT_V1), planQuotas }, NOW);

    expect(readUserRecords(database).planQuotas).toMatchObject([{ count: 2 }]);
  });

  test("a restore that fails part way changes nothing", async () => {
    const { database } = await openTestDatabase();
    applyScenario(database, "one-habit", NOW);
    const expectedTables = readTables(database);
    database.run(
      sql`CREATE TRIGGER refuse BEFORE INSERT ON plans BEGIN SELECT RAISE(ABORT, 'full'); END`,
    );

    expect(() => restoreData(database, parseExport(EXPORT_V1), NOW)).toThrow();
    expect(readTables(database)).toEqual(expectedTables);
  });
});

describe("version 1 fixtures", () => {
  test("the export restores and is exported again with every value", async () => {
    const { settings, exportedAt } = parseExport(EXPORT_V1);
    const database = await openRestoredDatabase();

    const text = exportData(database, { ...DEFAULT_SETTINGS, ...settings }, exportedAt);

    expect(JSON.parse(text)).toEqual(JSON.parse(EXPORT_V1));
  });

  test("the database opens with the same records as the export", async () => {
    const { database } = await openV1Database();

    expect(readTables(database)).toEqual(readTables(await openRestoredDatabase()));
  });
});

describe("delete all", () => {
  test("every table is emptied", async () => {
    const { database } = await openV1Database();
    const countRows = (table) => database.select().from(table).all().length;
    expect(Object.values(schema).map(countRows)).not.toContain(0);

    deleteAllRecords(database);

    expect(Math.max(...Object.values(schema).map(countRows))).toBe(0);
  });

  test("no deleted text is left in the file, even without secure_delete", async () => {
    const { database, connection } = await openV1Database();
    const readFile = () => Buffer.from(connection.export()).toString("latin1");
    const personalText = /office dinner|Vending machine|five-a-side|charger|Soda|vaping|m4a/;
    database.all(sql`PRAGMA secure_delete = OFF`);

    deleteAllRecords(database);
    purgeDeletedRows(database);

    expect(readFixture("database-v1.sqlite").toString("latin1")).toMatch(personalText);
    expect(readFile()).not.toMatch(personalText);
  });
});
