import { parseExport, validateExportSize } from "@/domain/export/parse-export";

import { editExport, EXPORT_V1 } from "../support/export-files";

function reverseKeys(_key, value) {
  const isObject = value !== null && typeof value === "object" && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function shiftToOffset(offset: string, offsetMinutes: number) {
  return EXPORT_V1.replace(/\d{4}-[\d-]+T[\d:.]+Z/g, (time) =>
    new Date(Date.parse(time) + offsetMinutes * 60_000).toISOString().replace("Z", offset),
  );
}

test.each([
  ["a byte-order mark", `\uFEFF${EXPORT_V1}`],
  ["CRLF line endings", EXPORT_V1.replaceAll("\n", "\r\n")],
  ["another key order", JSON.stringify(JSON.parse(EXPORT_V1), reverseKeys)],
  ["the offset +05:30", shiftToOffset("+05:30", 330)],
  ["the offset -0800", shiftToOffset("-0800", -480)],
  ["no zero milliseconds", EXPORT_V1.replaceAll(".000Z", "Z")],
  ["null for an empty note", EXPORT_V1.replaceAll('"note": ""', '"note": null')],
  ["unknown fields", editExport((file) => (file.habits[0].category = "substance"))],
  ["an entitlement", editExport((file) => (file.entitlement = { tier: "premium" }))],
  ["an app lock", editExport((file) => (file.settings.isAppLockEnabled = true))],
])("a file with %s gives the same contents", (_variation, text) => {
  expect(parseExport(text)).toEqual(parseExport(EXPORT_V1));
});

test("a file without the optional fields gets their defaults", () => {
  const contents = parseExport(
    editExport((file) => {
      file.settings = { theme: "light", currency: "USD", reminderTime: null };
      delete file.habits[1].label;
      delete file.plans[0].completedSteps;
      delete file.planQuotas;
    }),
  );

  expect(contents.settings.isMilestoneReminderEnabled).toBe(true);
  expect(contents.habits[1].label).toBeNull();
  expect(contents.plans[0].completedSteps).toEqual([]);
  expect(contents.planQuotas).toEqual([]);
});

test("a spend entered in a currency with a higher limit is accepted", () => {
  const text = editExport((file) => (file.habits[0].dailySpend = 10_000_000));

  expect(parseExport(text).habits[0].dailySpend).toBe(10_000_000);
});

test("a file cut short at any point is refused as cut short", () => {
  for (let length = 1; length < EXPORT_V1.trim().length; length += 37) {
    expect(() => parseExport(EXPORT_V1.slice(0, length))).toThrow("cut short");
  }
});

test.each([
  ["an empty file", " \n", "is empty"],
  ["plain text", "date,habit\n", "isn’t a Wane export"],
  ["a JSON array", "[]", "isn’t a Wane export"],
  ["another app’s JSON", '{"version":1,"habits":[]}', "isn’t a Wane export"],
  ["a newer version", '{"format":"wane-export","version":2}', "newer version of Wane"],
  ["undecodable text", EXPORT_V1.replace("ë", "\uFFFD"), "Save it as UTF-8"],
])("%s is refused with its cause", (_name, text, expectedMessage) => {
  expect(() => parseExport(text)).toThrow(expectedMessage);
});

test.each([
  ["habits", "kind", "coffee"],
  ["habits", "id", ""],
  ["habits", "dailySpend", -1],
  ["habits", "streakStart", "2026-12-20T22:00:00"],
  ["streakRecords", "lengthSec", -5],
  ["cravingLogs", "id", 7],
  ["cravingLogs", "habitId", null],
  ["cravingLogs", "at", "2027-02-30T10:00:00.000Z"],
  ["cravingLogs", "intensity", 6],
  ["cravingLogs", "trigger", "weather"],
  ["cravingLogs", "note", "x".repeat(281)],
  ["cravingLogs", "outcome", undefined],
  ["cravingLogs", "viaSos", "true"],
])("an invalid %s.%s is refused by name and position", (table, field, value) => {
  const text = editExport((file) => (file[table][1][field] = value));

  expect(() => parseExport(text)).toThrow(new RegExp(`“${field}” .* 2 of this file`));
});

test.each([
  ["a missing table", (file) => delete file.cravingLogs, "“cravingLogs” is missing"],
  ["a version in quotes", (file) => (file.version = "1"), "“version”"],
  ["a null log", (file) => file.cravingLogs.push(null), "craving 4"],
  ["a null habit", (file) => file.habits.push(null), "can’t read habit 4"],
  ["a currency symbol", (file) => (file.settings.currency = "€"), "“settings.currency”"],
  ["a duplicate habit id", (file) => file.habits.push(file.habits[0]), "same habit"],
  ["a duplicate streak id", (file) => (file.streakRecords[1].id = "streak-a"), "same past streak"],
  ["a duplicate log id", (file) => (file.cravingLogs[0].id = "log-a"), "same craving"],
  ["two plans of a habit", (file) => file.plans.push({ ...file.plans[0], id: "b" }), "same plan"],
  ["an unknown habit id", (file) => (file.cravingLogs[0].habitId = "x"), "isn’t in this file"],
  [
    "a negative streak",
    (file) => (file.streakRecords[3].end = "2026-11-09T00:00:00Z"),
    "ends before it starts",
  ],
  ["a wrong streak length", (file) => (file.streakRecords[3].lengthSec = 60), "doesn’t match"],
  ["overlapping streaks", (file) => (file.streakRecords[3].habitId = "vaping"), "overlap"],
  [
    "a current streak inside a closed one",
    (file) => (file.habits[0].streakStart = "2026-12-01T00:00:00Z"),
    "starts before the last one ended",
  ],
  ["a plan with three sections", (file) => file.plans[0].sections.pop(), "A plan in this file"],
  ["an unknown plan step", (file) => (file.plans[0].completedSteps = [2]), "A plan in this file"],
])("a file with %s is refused with its cause", (_name, edit, expectedMessage) => {
  expect(() => parseExport(editExport(edit))).toThrow(expectedMessage);
});

test("the size limit is 50 MB", () => {
  expect(validateExportSize(50 * 1024 * 1024)).toBeUndefined();
  expect(validateExportSize(50 * 1024 * 1024 + 1)).toContain("over 50 MB");
});
