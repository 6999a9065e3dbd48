import { HABIT_KINDS } from "@wane/api/habit-kinds";
import fc from "fast-check";

import { getAccess } from "@/domain/access";
import { KIND_DETAILS } from "@/domain/habit";
import { getMilestoneProgress } from "@/domain/milestones";
import { getStreakDays } from "@/domain/streak";
import { DAY_MS, HOUR_MS } from "@/domain/time";
import { getWidgetContent } from "@/domain/widget-content";
import { parseWidgetSnapshot } from "@/domain/widget-snapshot";
import { PALETTES } from "@/theme/palettes";

import { createEntitlement } from "../../dev/scenarios/entitlements";
import { buildFormatter, buildHabit, NOW } from "../support/fixtures";
import { buildSnapshot, type SnapshotOptions } from "../support/widget";

const FIRST = buildHabit({ id: "first", streakHours: 48 });
const SECOND = buildHabit({ id: "second", kind: "alcohol", streakHours: 240 });

/** Writes a snapshot at `NOW`, stores it as JSON, and draws it `elapsedMs` later. */
function drawContent(options: SnapshotOptions = {}, elapsedMs = 0) {
  const snapshot = parseWidgetSnapshot(JSON.stringify(buildSnapshot(options)));
  return getWidgetContent(snapshot, NOW + elapsedMs);
}

function drawStreak(options: SnapshotOptions = {}, elapsedMs = 0) {
  const content = drawContent(options, elapsedMs);
  if (content.state !== "streak") throw new Error(`Expected a streak; received ${content.state}`);
  return content.streak;
}

describe("while the app is closed", () => {
  test("a snapshot written at 2 days shows 5 days and their money 72 hours later", () => {
    expect(drawStreak({}, 72 * HOUR_MS)).toMatchObject({ days: 5, hours: 0, money: "$40" });
  });

  test("the day count and the milestone bar equal the app's for a year", () => {
    const kinds = fc.constantFrom(...HABIT_KINDS);
    const streakHours = fc.integer({ min: 0, max: 20 * 8760 });
    const elapsedMs = fc.integer({ min: 0, max: 365 * DAY_MS });

    fc.assert(
      fc.property(kinds, streakHours, elapsedMs, (kind, hours, elapsed) => {
        const habit = buildHabit({ kind, streakHours: hours });
        const streak = drawStreak({ habits: [habit], tier: "lifetime" }, elapsed);

        expect(streak.days).toBe(getStreakDays(habit, NOW + elapsed));
        expect(streak.milestoneFraction).toBe(getMilestoneProgress(habit, NOW + elapsed).fraction);
      }),
    );
  });

  test("premium ends at the same instant as in the app", () => {
    const lastPremiumMs = 8 * DAY_MS;
    const entitlement = createEntitlement("trial", NOW);

    expect(getAccess(entitlement, NOW + lastPremiumMs).isPremium).toBe(true);
    expect(drawContent({ tier: "trial" }, lastPremiumMs).state).toBe("streak");
    expect(getAccess(entitlement, NOW + lastPremiumMs + 1).isPremium).toBe(false);
    expect(drawContent({ tier: "trial" }, lastPremiumMs + 1).state).toBe("premiumNeeded");
  });

  test("past the last stored milestone, the bar is full", () => {
    expect(drawStreak({ tier: "lifetime" }, 30 * 365 * DAY_MS).milestoneFraction).toBe(1);
  });

  test("a clock set back shows 0", () => {
    expect(drawStreak({}, -5 * DAY_MS)).toMatchObject({
      days: 0,
      hours: 0,
      money: "$0",
      milestoneFraction: 0,
    });
  });
});

describe("the snapshot", () => {
  test("does not change as time passes", () => {
    expect(buildSnapshot({ now: NOW + 40 * DAY_MS })).toEqual(buildSnapshot());
  });

  test.each(HABIT_KINDS)("holds no text that reveals %s by default", (kind) => {
    const habit = buildHabit({ id: "first", kind, label: "Secret", unit: "joints" });

    expect(JSON.stringify(buildSnapshot({ habits: [habit] }))).not.toMatch(
      new RegExp(`${kind}|${KIND_DETAILS[kind].streakCaption}|Secret|joints`, "i"),
    );
  });

  test("holds the label and kind once the name is switched on", () => {
    const habits = [buildHabit({ kind: "sugar", label: "Soda" })];

    expect(drawStreak({ habits, settings: { isWidgetNameVisible: true } }).identity).toEqual({
      name: "Soda",
      kind: "sugar",
    });
  });

  test("holds no habit on the free tier", () => {
    expect(buildSnapshot({ tier: "free" }).habit).toBeNull();
  });

  test("holds the colours of the chosen theme", () => {
    const { colors } = buildSnapshot({ settings: { theme: "ocean" } });

    expect(colors.heroGradientStart).toBe(PALETTES.ocean.heroGradientStart);
  });

  test("is ignored when another version wrote it", () => {
    expect(parseWidgetSnapshot(JSON.stringify({ ...buildSnapshot(), version: 2 }))).toBeNull();
  });
});

describe("money", () => {
  test("is hidden with a spend of 0", () => {
    expect(drawStreak({ habits: [{ ...FIRST, dailySpend: 0 }] }).money).toBeNull();
  });

  test("is rounded down to whole units", () => {
    expect(drawStreak({ habits: [{ ...FIRST, dailySpend: 4.95 }] }).money).toBe("$9");
  });

  test("follows the currency and the language", () => {
    const format = buildFormatter("EUR", { languageTag: "de-DE" });

    expect(drawStreak({ format }).money).toBe("16\u00A0€");
  });
});

describe("the habit", () => {
  test("is Home's lead habit until one is chosen", () => {
    const settings = { leadHabitId: "second" };

    expect(buildSnapshot({ habits: [FIRST, SECOND], settings }).habit?.id).toBe("second");
  });

  test("is the chosen one, whichever leads on Home", () => {
    const settings = { leadHabitId: "first", widgetHabitId: "second" };

    expect(buildSnapshot({ habits: [FIRST, SECOND], settings }).habit?.id).toBe("second");
  });

  test.each([
    ["archived", [FIRST, { ...SECOND, status: "archived" as const }]],
    ["deleted", [FIRST]],
  ])("is not replaced by another once it is %s", (_name, habits) => {
    const settings = { widgetHabitId: "second" };

    expect(drawContent({ habits, settings }).state).toBe("habitRemoved");
  });

  test("is asked for when none is active", () => {
    expect(drawContent({ habits: [], settings: { widgetHabitId: "first" } }).state).toBe("noHabit");
  });
});
