import { logCraving } from "@/db/queries/cravings";
import { addHabit, deleteHabit, editHabit, getHabit, listHabits } from "@/db/queries/habits";
import {
  archiveHabit,
  recordRelapse,
  restoreHabit,
  undoRelapse,
} from "@/db/queries/streak-changes";
import {
  listClosedStreaks,
  listStreakRecords,
  sumClosedMoneySaved,
} from "@/db/queries/streak-records";
import { cravingLogs } from "@/db/schema";
import { summarizeHistory } from "@/domain/history";
import { getMoneySaved } from "@/domain/streak";
import { DAY_MS, getLocalDayIndex } from "@/domain/time";

import { seedHabit } from "../../dev/scenarios/seed-habit";
import { openTestDatabase } from "../support/database";
import { buildHabit, FREE_CONTEXT, NOW, PREMIUM_CONTEXT } from "../support/fixtures";

const DAY_SEC = 86_400;
let database;

beforeEach(async () => {
  ({ database } = await openTestDatabase());
});

const seedDays = (days, fields = {}) =>
  seedHabit(database, { streakHours: days * 24, dailySpend: 8, ...fields }, NOW);
const relapseDaysAgo = (days, id = "relapse") =>
  recordRelapse(
    database,
    { id, habitId: "smoking", at: NOW - days * DAY_MS, note: " Late party " },
    FREE_CONTEXT,
  );
const readHabit = () => getHabit(database, "smoking");
const readHistory = () =>
  summarizeHistory(readHabit(), listClosedStreaks(database, "smoking"), getLocalDayIndex(NOW));

describe("a relapse", () => {
  test("can be backdated", () => {
    seedDays(10);
    relapseDaysAgo(3);

    expect(readHabit()).toMatchObject({
      streakStart: NOW - 3 * DAY_MS,
      longestStreakSec: 7 * DAY_SEC,
    });
    expect(listStreakRecords(database, "smoking")).toMatchObject([
      { lengthSec: 7 * DAY_SEC, endedBy: "relapse", note: "Late party" },
    ]);
  });

  test.each([
    [11, /before this streak began/],
    [-1, /in the future/],
  ])("%i days ago on a 10-day streak is refused", (days, message) => {
    seedDays(10);

    expect(() => relapseDaysAgo(days)).toThrow(message);
    expect(listStreakRecords(database, "smoking")).toEqual([]);
  });

  test("keeps the money of earlier streaks in the total", () => {
    seedDays(31);
    relapseDaysAgo(1);

    expect(getMoneySaved(readHabit(), NOW)).toBe(8);
    expect(readHistory().closedMoneySaved).toBe(240);
    expect(sumClosedMoneySaved(database)).toBe(240);
  });

  test("costs one free day, however many fall on that day", () => {
    seedDays(52);
    [40, 30, 29.99, 10].forEach((days) => relapseDaysAgo(days, `relapse-${days}`));

    expect(readHistory()).toMatchObject({ trackedDayCount: 52, freeDayCount: 49 });
  });
});

describe("undo", () => {
  const undo = (id = "relapse") => undoRelapse(database, { id, habitId: "smoking" }, NOW);

  test("restores the start and the longest streak", () => {
    const habit = seedDays(10, { earlierStreakHours: [48] });
    relapseDaysAgo(3);
    undo();

    expect(readHabit()).toEqual(habit);
  });

  test("repeated for the same relapse leaves earlier relapses alone", () => {
    seedDays(10, { earlierStreakHours: [48] });
    relapseDaysAgo(3);
    undo();
    undo();

    expect(listStreakRecords(database, "smoking")).toHaveLength(1);
  });

  test("after archiving joins the two closed streaks", () => {
    seedDays(10);
    relapseDaysAgo(3);
    archiveHabit(database, { habitId: "smoking", recordId: "archive" }, NOW);
    undo();

    expect(listStreakRecords(database, "smoking")).toMatchObject([
      { lengthSec: 10 * DAY_SEC, endedBy: "archive" },
    ]);
    expect(readHabit().longestStreakSec).toBe(10 * DAY_SEC);
  });
});

describe("an edit", () => {
  test("of the spend leaves closed streaks as they were", () => {
    const habit = seedDays(1, { earlierStreakHours: [30 * 24] });
    editHabit(database, { ...habit, dailySpend: 20 }, FREE_CONTEXT);

    expect(getMoneySaved(readHabit(), NOW)).toBe(20);
    expect(readHistory().closedMoneySaved).toBe(240);
  });

  test("of the start records no relapse", () => {
    editHabit(database, { ...seedDays(10), streakStart: NOW - DAY_MS }, FREE_CONTEXT);

    expect(readHabit().streakStart).toBe(NOW - DAY_MS);
    expect(listStreakRecords(database, "smoking")).toEqual([]);
  });

  test("cannot move the start into the last closed streak", () => {
    const habit = seedDays(1, { earlierStreakHours: [48] });

    expect(() =>
      editHabit(database, { ...habit, streakStart: habit.streakStart - 1 }, FREE_CONTEXT),
    ).toThrow(/before your last streak ended/);
  });
});

describe("archiving", () => {
  test("closes the streak and keeps the history", () => {
    seedDays(5, { earlierStreakHours: [48] });
    archiveHabit(database, { habitId: "smoking", recordId: "archive" }, NOW);

    expect(listStreakRecords(database, "smoking").map(({ endedBy }) => endedBy)).toEqual([
      "archive",
      "relapse",
    ]);
  });

  test("with the clock set back writes nothing", () => {
    const habit = seedDays(5);

    expect(() =>
      archiveHabit(database, { habitId: "smoking", recordId: "archive" }, NOW - 6 * DAY_MS),
    ).toThrow(/clock/);
    expect(readHabit()).toEqual(habit);
  });

  test("then restoring starts a new streak, and the days between are not free days", () => {
    seedDays(20, { status: "archived", earlierStreakHours: [5 * 24] });
    restoreHabit(database, "smoking", FREE_CONTEXT);

    expect(readHabit()).toMatchObject({ status: "active", streakStart: NOW });
    expect(readHistory().freeDayCount).toBe(6);
  });
});

describe("the free limit", () => {
  const secondHabit = buildHabit({ id: "second", kind: "sugar" });

  test("refuses a second active habit", () => {
    seedDays(1);

    expect(() => addHabit(database, secondHabit, FREE_CONTEXT)).toThrow(/one habit at a time/);
  });

  test("refuses to restore a second habit", () => {
    seedDays(1);
    seedDays(1, { kind: "sugar", status: "archived" });

    expect(() => restoreHabit(database, "sugar", FREE_CONTEXT)).toThrow(/one habit at a time/);
  });

  test("does not count archived habits", () => {
    seedDays(1, { status: "archived" });
    addHabit(database, secondHabit, FREE_CONTEXT);

    expect(listHabits(database)).toHaveLength(2);
  });

  test("makes every habit but the first-created read-only", () => {
    seedDays(1, { kind: "sugar", createdAt: 1 });
    const habit = seedDays(9, { createdAt: 2 });

    expect(() => editHabit(database, habit, FREE_CONTEXT)).toThrow(/read-only/);
    expect(() => relapseDaysAgo(0)).toThrow(/read-only/);
  });
});

test("one kind can be tracked twice, with labels", () => {
  for (const label of ["Soda", "Sweets"])
    addHabit(database, buildHabit({ id: label, kind: "sugar", label }), PREMIUM_CONTEXT);

  expect(listHabits(database).map(({ label }) => label)).toEqual(["Soda", "Sweets"]);
});

test("deleting a habit deletes its streaks and cravings", () => {
  seedDays(1, { earlierStreakHours: [48] });
  logCraving(
    database,
    {
      id: "log",
      habitId: "smoking",
      at: NOW,
      intensity: 3,
      trigger: "stress",
      note: "'); DROP TABLE habits;--",
    },
    FREE_CONTEXT,
  );
  deleteHabit(database, "smoking");

  expect(listStreakRecords(database, "smoking")).toEqual([]);
  expect(database.select().from(cravingLogs).all()).toEqual([]);
});
