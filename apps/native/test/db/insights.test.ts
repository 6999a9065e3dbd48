import fc from "fast-check";

import type { Database } from "@/db/database";
import { readInsights } from "@/db/queries/insights";
import { readPeakHour } from "@/db/queries/peak-hour";
import { DEFAULT_FILTER, type InsightsFilter, UNFILTERED } from "@/domain/insights/period";
import { DAY_MS, HOUR_MS } from "@/domain/time";

import { seedHabit } from "../../dev/scenarios/seed-habit";
import { insertCravings } from "../support/cravings";
import { openTestDatabase } from "../support/database";
import { setTimeZone } from "../support/device";
import { NOW } from "../support/fixtures";

let database: Database;

beforeEach(async () => {
  ({ database } = await openTestDatabase());
  seedHabit(database, { kind: "smoking", streakHours: 300 }, NOW);
  seedHabit(database, { kind: "alcohol", streakHours: 200 }, NOW);
  seedHabit(database, { kind: "sugar", streakHours: 100, status: "archived" }, NOW);
});

function readReadyInsights(filter: InsightsFilter = DEFAULT_FILTER) {
  const result = readInsights(database, filter, NOW);
  if (result.status !== "ready") throw new Error(`Expected status "ready", got "${result.status}"`);
  return result.insights;
}

describe("the threshold", () => {
  test("four logs are too few", () => {
    insertCravings(database, 4);
    expect(readInsights(database, DEFAULT_FILTER, NOW)).toEqual({
      status: "tooFewLogs",
      logCount: 4,
    });
  });

  test("every log counts, whatever its outcome or habit", () => {
    insertCravings(database, 2, { outcome: "abandoned" });
    insertCravings(database, 3, { habitId: "sugar" });
    expect(readReadyInsights().logCount).toBe(5);
  });

  test("a filter that leaves too few reports how many it leaves", () => {
    insertCravings(database, 5);
    insertCravings(database, 2, { habitId: "alcohol" });
    expect(readInsights(database, { habitId: "alcohol", period: "all" }, NOW)).toEqual({
      status: "tooFewMatches",
      logCount: 2,
    });
  });

  test("a clock set back before every log leaves no matches", () => {
    insertCravings(database, 5);
    expect(readInsights(database, UNFILTERED, NOW - 400 * DAY_MS)).toEqual({
      status: "tooFewMatches",
      logCount: 0,
    });
  });
});

test.each([
  ["week", "2027-01-04T00:00:00-05:00"],
  ["month", "2026-12-12T00:00:00-05:00"],
] as const)("the %s period starts at local midnight, %s", (period, start) => {
  setTimeZone("America/New_York");
  insertCravings(database, 5, { at: Date.parse(start) });
  insertCravings(database, 1, { at: Date.parse(start) - 1 });
  expect(readReadyInsights({ habitId: null, period }).logCount).toBe(5);
});

describe("the resisted rate", () => {
  test("is resisted divided by resisted plus slipped", () => {
    insertCravings(database, 3, { outcome: "resisted" });
    insertCravings(database, 1, { outcome: "slipped" });
    insertCravings(database, 4, { outcome: "abandoned" });
    expect(readReadyInsights()).toMatchObject({
      resistedCount: 3,
      decidedCount: 4,
      resistedRate: 0.75,
    });
  });

  test("is null without such logs", () => {
    insertCravings(database, 5);
    expect(readReadyInsights().resistedRate).toBeNull();
  });
});

describe("triggers", () => {
  test("a log with no trigger counts by hour and not by trigger", () => {
    insertCravings(database, 3);
    insertCravings(database, 2, { trigger: "tired" });
    const { hourCounts, triggerShares } = readReadyInsights();
    expect(hourCounts[17]).toBe(5);
    expect(triggerShares).toEqual([{ trigger: "tired", logCount: 2, kind: "smoking" }]);
  });

  test("a tie follows the order of the trigger list", () => {
    insertCravings(database, 3, { trigger: "alcohol" });
    insertCravings(database, 3, { trigger: "stress" });
    expect(readReadyInsights().triggerShares.map(({ trigger }) => trigger)).toEqual([
      "stress",
      "alcohol",
    ]);
  });

  test("a trigger takes the kind of the habit with the most logs of it", () => {
    insertCravings(database, 2, { trigger: "social" });
    insertCravings(database, 3, { trigger: "social", habitId: "alcohol" });
    expect(readReadyInsights().triggerShares).toEqual([
      { trigger: "social", logCount: 5, kind: "alcohol" },
    ]);
  });

  test("a tie between habits goes to the first created", () => {
    insertCravings(database, 3, { trigger: "social", habitId: "alcohol" });
    insertCravings(database, 3, { trigger: "social" });
    expect(readReadyInsights().triggerShares[0]?.kind).toBe("smoking");
  });
});

describe("local hours", () => {
  test.each([
    ["America/New_York", "2026-03-08T06:59:59.999Z", 1],
    ["America/New_York", "2026-03-08T07:00:00.000Z", 3],
    ["America/New_York", "2026-11-01T05:59:59.999Z", 1],
    ["America/New_York", "2026-11-01T06:00:00.000Z", 1],
    ["Asia/Kolkata", "2026-06-01T12:30:00.000Z", 18],
    ["Asia/Kathmandu", "2026-06-01T12:14:59.999Z", 17],
    ["Asia/Kathmandu", "2026-06-01T12:15:00.000Z", 18],
  ])("in %s, %s is hour %i", (timeZone, instant, expectedHour) => {
    setTimeZone(timeZone);
    insertCravings(database, 1, { at: Date.parse("2025-01-01T03:00:00Z") });
    insertCravings(database, 5, { at: Date.parse(instant) });
    expect(readReadyInsights(UNFILTERED).hourCounts[expectedHour]).toBe(5);
  });

  test.each([
    "America/St_Johns",
    "Australia/Lord_Howe",
    "Pacific/Chatham",
    "Africa/Casablanca",
    "America/Santiago",
  ])("in %s, hours and weekdays agree with Date over ten years", (timeZone) => {
    setTimeZone(timeZone);
    const instant = fc.integer({ min: NOW - 3650 * DAY_MS, max: NOW });
    const instants = fc.sample(fc.noBias(instant), { numRuns: 500, seed: 1 });
    const hourCounts = Array(24).fill(0);
    const dayPartCounts = Array.from({ length: 7 }, () => Array(4).fill(0));
    for (const at of instants) {
      insertCravings(database, 1, { at });
      const date = new Date(at);
      hourCounts[date.getHours()]++;
      dayPartCounts[date.getDay()][Math.floor(date.getHours() / 6)]++;
    }
    expect(readReadyInsights(UNFILTERED)).toMatchObject({ hourCounts, dayPartCounts });
  });
});

describe("weekly buckets", () => {
  test("the average intensity ignores logs without one", () => {
    insertCravings(database, 3);
    insertCravings(database, 1, { intensity: 2 });
    insertCravings(database, 1, { intensity: 5 });
    expect(readReadyInsights().buckets.map((bucket) => bucket.averageIntensity)).toEqual([
      null,
      null,
      null,
      3.5,
    ]);
  });

  test("all time puts each log in exactly one bucket", () => {
    setTimeZone("Europe/Berlin");
    for (let day = 0; day < 400; day++) insertCravings(database, 1, { at: NOW - day * DAY_MS });
    expect(readReadyInsights(UNFILTERED).buckets.map((bucket) => bucket.logCount)).toEqual([
      36, 91, 91, 91, 91,
    ]);
  });
});

describe("readPeakHour", () => {
  test("returns the local hour with the most logs", () => {
    setTimeZone("Asia/Kolkata");
    insertCravings(database, 3, { at: Date.parse("2027-01-09T20:10:00+05:30") });
    insertCravings(database, 2, { at: Date.parse("2027-01-09T19:50:00+05:30") });
    expect(readPeakHour(database, NOW)).toBe(20);
  });

  test("returns the earliest hour of a tie", () => {
    insertCravings(database, 3);
    insertCravings(database, 3, { at: NOW - 10 * HOUR_MS });
    expect(readPeakHour(database, NOW)).toBe(8);
  });

  test.each([
    ["an archived habit", { habitId: "sugar" }],
    ["more than 30 days ago", { at: NOW - 31 * DAY_MS }],
  ])("does not count a fifth log from %s", (_name, fields) => {
    insertCravings(database, 4);
    insertCravings(database, 1, fields);
    expect(readPeakHour(database, NOW)).toBeNull();
  });
});
