import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { startOfDay } from "date-fns/startOfDay";
import fc from "fast-check";

import { deleteAllRecords } from "@/db/queries/delete-data";
import { listHabits } from "@/db/queries/habits";
import { listClosedStreaks, sumClosedMoneySaved } from "@/db/queries/streak-records";
import { FREE_ENTITLEMENT } from "@/domain/entitlement";
import { summarizeHistory } from "@/domain/history";
import { getMilestoneProgress } from "@/domain/milestones";
import { computeNotifications } from "@/domain/notifications";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { DAY_MS, getLocalDayIndex, HOUR_MS } from "@/domain/time";
import { getWidgetContent } from "@/domain/widget-content";
import { createWidgetSnapshot } from "@/domain/widget-snapshot";

import { openTestDatabase } from "../../support/database";
import { setTimeZone } from "../../support/device";
import { buildFormatter, NOW } from "../../support/fixtures";
import { commandArbitrary, isPremium, listActive, runCommand } from "./commands";

// A milestone at 22:00 is announced at 08:00, and a clock change can add an hour.
const MAX_DEFERRAL_MS = 11 * HOUR_MS;

const getLengthSec = ({ start, end }) => Math.floor((end - start) / 1000);
const sum = (values) => values.reduce((total, value) => total + value, 0);

/** Runs `assertInvariant` after each step of seeded random sequences of user actions. */
async function checkAfterEveryCommand(assertInvariant) {
  const { database } = await openTestDatabase();
  const property = fc.property(
    fc.array(commandArbitrary, { minLength: 20, maxLength: 50 }),
    (commands) => {
      const model = { now: NOW, entitlement: FREE_ENTITLEMENT, habits: [], idCount: 0 };
      setTimeZone("UTC");
      deleteAllRecords(database);
      for (const command of commands) {
        runCommand(model, database, command);
        assertInvariant(model, database);
      }
    },
  );
  fc.assert(property, { seed: 20_270_110, numRuns: 60 });
}

/** Counts day by day, where the app counts by ranges. */
function countFreeDays(habit, now) {
  const spans =
    habit.isActive && habit.start <= now
      ? [...habit.streaks, { start: habit.start, end: now }]
      : habit.streaks;
  const days = new Set(spans.flatMap((span) => eachDayOfInterval(span).map(Number)));
  for (const { end, endedBy } of habit.streaks) {
    if (endedBy === "relapse") days.delete(startOfDay(end).getTime());
  }
  return [...days].filter((day) => Number(day) < startOfDay(now).getTime()).length;
}

test("habits and streaks match the model, which holds the free limit", async () => {
  await checkAfterEveryCommand((model, database) => {
    expect(listHabits(database)).toMatchObject(
      model.habits.map(({ id, isActive, start, streaks }) => ({
        id,
        ...(isActive ? { status: "active", streakStart: start } : { status: "archived" }),
        longestStreakSec: Math.max(0, ...streaks.map(getLengthSec)),
      })),
    );
    for (const { id, streaks } of model.habits)
      expect(listClosedStreaks(database, id)).toMatchObject(streaks);
  });
});

test("streaks never overlap or go negative", async () => {
  await checkAfterEveryCommand((_model, database) => {
    for (const habit of listHabits(database)) {
      const instants = listClosedStreaks(database, habit.id).flatMap(({ start, end }) => [
        start,
        end,
      ]);
      if (habit.status === "active") instants.push(habit.streakStart);
      expect(instants).toEqual(instants.toSorted((first, second) => first - second));
    }
  });
});

test("money and free days add up", async () => {
  await checkAfterEveryCommand((model, database) => {
    const histories = listHabits(database).map((habit) =>
      summarizeHistory(habit, listClosedStreaks(database, habit.id), getLocalDayIndex(model.now)),
    );
    const streaks = model.habits.flatMap((habit) => habit.streaks);
    const expectedMoney = sum(
      streaks.map((streak) => (streak.dailySpend * getLengthSec(streak)) / 86_400),
    );

    expect(sumClosedMoneySaved(database)).toBeCloseTo(expectedMoney, 6);
    expect(sum(histories.map((history) => history.closedMoneySaved))).toBeCloseTo(expectedMoney, 6);
    expect(histories.map((history) => history.freeDayCount)).toEqual(
      model.habits.map((habit) => countFreeDays(habit, model.now)),
    );
  });
});

test("notifications are unique, in the future, and announce the next milestone", async () => {
  await checkAfterEveryCommand(({ now, entitlement }, database) => {
    const habits = listHabits(database);
    const notifications = computeNotifications(
      { habits, settings: DEFAULT_SETTINGS, entitlement, sosSession: null, peakHour: null },
      now,
    );
    const instants = notifications.flatMap(({ channel, trigger }) =>
      channel === "milestones" && trigger.type === "date" ? [trigger.at] : [],
    );
    const activeHabits = habits.filter(({ status }) => status === "active");

    expect(notifications.length).toBeLessThanOrEqual(60);
    expect(new Set(notifications.map(({ id }) => id)).size).toBe(notifications.length);
    expect(instants.filter((at) => at <= now)).toEqual([]);
    expect(instants.length > 0).toBe(activeHabits.length > 0);
    for (const habit of activeHabits) {
      const { next } = getMilestoneProgress(habit, now);
      const reachedAt = habit.streakStart + next.offsetHours * HOUR_MS;
      expect(instants.some((at) => at >= reachedAt && at <= reachedAt + MAX_DEFERRAL_MS)).toBe(
        true,
      );
    }
  });
});

test("the widget shows the first active habit's days, with premium only", async () => {
  await checkAfterEveryCommand((model, database) => {
    const { now, entitlement } = model;
    const source = {
      habits: listHabits(database),
      settings: DEFAULT_SETTINGS,
      entitlement,
      format: buildFormatter(),
      scheme: "wane",
    };
    const [habit] = listActive(model);
    const premiumContent = habit
      ? { streak: { days: Math.floor(Math.max(0, now - habit.start) / DAY_MS) } }
      : { state: "noHabit" };

    expect(getWidgetContent(createWidgetSnapshot(source, now), now)).toMatchObject(
      isPremium(model) ? premiumContent : { state: "premiumNeeded" },
    );
  });
});
