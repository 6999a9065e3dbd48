import { sql } from "drizzle-orm";

import { deleteCraving, editCraving, logCraving } from "@/db/queries/cravings";
import { deleteAllRecords } from "@/db/queries/delete-data";
import { exportData, readUserRecords } from "@/db/queries/export-data";
import { addHabit, deleteHabit, editHabit, getHabit } from "@/db/queries/habits";
import { findPlan, savePlan, savePlanAnswers, togglePlanStep } from "@/db/queries/plans";
import { restoreData } from "@/db/queries/restore-data";
import { saveSosLog, saveSosSlip } from "@/db/queries/sos-logs";
import {
  archiveHabit,
  recordRelapse,
  restoreHabit,
  undoRelapse,
} from "@/db/queries/streak-changes";
import { getVoiceReason, replaceVoiceReason } from "@/db/queries/voice-reasons";
import { parseExport } from "@/domain/export/parse-export";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { createSosSession } from "@/domain/sos";

import { applyScenario } from "../../dev/scenarios/scenarios";
import { openTestDatabase } from "../support/database";
import { buildHabit, NOW, PREMIUM_CONTEXT } from "../support/fixtures";

const DISK_FULL = "database or disk is full";
const RELAPSE = { id: "relapse", habitId: "smoking", at: NOW, note: "" };
const SESSION = createSosSession({ id: "session", habitId: "smoking", voiceSeconds: 0 }, NOW);
const DETAILS = { at: NOW, intensity: 1, trigger: null, note: "Changed" };
const VOICE_REASON = { fileName: "old.m4a", durationSec: 5, recordedAt: NOW, levels: [] };

const WRITES = {
  addHabit: (database) => addHabit(database, buildHabit({ id: "new" }), PREMIUM_CONTEXT),
  editHabit: (database) =>
    editHabit(database, { ...getHabit(database, "smoking"), dailySpend: 1 }, PREMIUM_CONTEXT),
  deleteHabit: (database) => deleteHabit(database, "smoking"),
  archiveHabit: (database) =>
    archiveHabit(database, { habitId: "smoking", recordId: "archive" }, NOW),
  restoreHabit: (database) => restoreHabit(database, "sugar", PREMIUM_CONTEXT),
  recordRelapse: (database) => recordRelapse(database, RELAPSE, PREMIUM_CONTEXT),
  undoRelapse: (database) =>
    undoRelapse(database, { id: "smoking-streak-0", habitId: "smoking" }, NOW),
  logCraving: (database) =>
    logCraving(database, { ...DETAILS, id: "log", habitId: "smoking" }, PREMIUM_CONTEXT),
  editCraving: (database) => editCraving(database, { ...DETAILS, id: "smoking-craving-0" }, NOW),
  deleteCraving: (database) => deleteCraving(database, "smoking-craving-0"),
  saveSosLog: (database) => saveSosLog(database, SESSION, "resisted"),
  saveSosSlip: (database) => saveSosSlip(database, SESSION, RELAPSE, NOW),
  savePlanAnswers: (database) =>
    savePlanAnswers(database, { habitId: "smoking", answers: {} }, NOW),
  savePlan: (database) =>
    savePlan(
      database,
      {
        id: "plan",
        habitId: "smoking",
        modelVersion: "model:other",
        sections: findPlan(database, "smoking")?.sections ?? [],
      },
      NOW,
    ),
  togglePlanStep: (database) => togglePlanStep(database, "smoking", 0),
  replaceVoiceReason: (database) =>
    replaceVoiceReason(database, { ...VOICE_REASON, fileName: "new.m4a" }),
  restoreData: (database) =>
    restoreData(
      database,
      { ...parseExport(exportData(database, DEFAULT_SETTINGS, NOW)), plans: [] },
      NOW,
    ),
  deleteAllRecords,
};

const readAll = (database) => ({
  ...readUserRecords(database),
  voiceReason: getVoiceReason(database),
});

/** Calls `onWrite` before each statement that changes or commits data. */
function interceptWrites(connection, onWrite) {
  const prepare = connection.prepare.bind(connection);
  return jest.spyOn(connection, "prepare").mockImplementation((statement) => {
    if (/^\s*(insert|update|delete|commit)/i.test(String(statement))) onWrite();
    return prepare(statement);
  });
}

async function openSeededDatabase() {
  const { database, connection } = await openTestDatabase();
  applyScenario(database, "multiple-habits", NOW);
  replaceVoiceReason(database, VOICE_REASON);
  return { database, connection, initialRecords: readAll(database) };
}

test.each(Object.entries(WRITES))(
  "%s changes nothing when any one of its statements fails",
  async (_name, write) => {
    const counted = await openSeededDatabase();
    let statementCount = 0;
    interceptWrites(counted.connection, () => statementCount++);
    write(counted.database);
    expect(readAll(counted.database)).not.toEqual(counted.initialRecords);

    const { database, connection, initialRecords } = await openSeededDatabase();
    for (let failingIndex = 0; failingIndex < statementCount; failingIndex++) {
      let index = 0;
      const spy = interceptWrites(connection, () => {
        if (index++ === failingIndex) throw new Error(DISK_FULL);
      });
      expect(() => write(database)).toThrow();
      spy.mockRestore();
      expect(readAll(database)).toEqual(initialRecords);
    }
  },
);

test("a restore that outgrows the disk changes nothing", async () => {
  const { database, initialRecords } = await openSeededDatabase();
  const contents = parseExport(exportData(database, DEFAULT_SETTINGS, NOW));
  const cravingLogs = contents.cravingLogs.map((log) => ({ ...log, note: "a".repeat(280) }));
  // A limit below the current size stops the file at that size.
  database.all(sql`PRAGMA max_page_count = 1`);

  expect(() => restoreData(database, { ...contents, cravingLogs }, NOW)).toThrow();
  expect(readAll(database)).toEqual(initialRecords);
});

// SQLite discards an uncommitted transaction when the process ends.
test("a restore runs wholly inside one transaction", async () => {
  const { database, connection } = await openSeededDatabase();
  const contents = parseExport(exportData(database, DEFAULT_SETTINGS, NOW));
  const prepare = jest.spyOn(connection, "prepare");
  restoreData(database, contents, NOW);
  const statements = prepare.mock.calls.map(([statement]) => statement);

  expect([statements.lastIndexOf("begin"), statements.indexOf("commit")]).toEqual([
    0,
    statements.length - 1,
  ]);
});
