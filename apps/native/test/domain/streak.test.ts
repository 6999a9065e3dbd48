import fc from "fast-check";

import { getAmountAvoided } from "@/domain/amount-avoided";
import { roundToDecimals } from "@/domain/currency";
import { getMilestoneProgress } from "@/domain/milestones";
import {
  accrue,
  getLongestStreakMs,
  getMoneySaved,
  getStreakMs,
  needsWithdrawalWarning,
} from "@/domain/streak";
import { getGains } from "@/domain/streak-summary";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, splitDuration } from "@/domain/time";
import { formatDuration } from "@/domain/wording";

import { setTimeZone } from "../support/device";
import { buildFormatter, buildHabit, NOW } from "../support/fixtures";

const SEED = { seed: 20_270_110, numRuns: 1000 };
const durations = fc.integer({ min: 0, max: 3650 * DAY_MS });
const spendInCents = fc.integer({ min: 0, max: 1_000_000 });

test("a streak across a daylight-saving change is elapsed time", () => {
  setTimeZone("America/New_York");
  const habit = buildHabit({ streakStart: new Date("2027-03-13T12:00").getTime() });
  const now = new Date("2027-03-14T12:00").getTime();

  expect(splitDuration(getStreakMs(habit, now))).toMatchObject({ days: 0, hours: 23 });
  expect(buildFormatter().formatMoney(getMoneySaved(habit, now))).toBe("$7.67");
  expect(getMilestoneProgress(habit, now).next.offsetHours).toBe(24);
});

test("a clock set back gives a streak of 0", () => {
  expect(getStreakMs(buildHabit({ streakHours: 120 }), NOW - 6 * DAY_MS)).toBe(0);
});

test("money shows the currency's own decimals", () => {
  const habit = buildHabit({ dailySpend: 580, streakHours: 25 });

  expect(buildFormatter("JPY").formatMoney(getMoneySaved(habit, NOW))).toBe("¥604");
});

test("with a spend of 0, the amount avoided leads", () => {
  const habit = buildHabit({ dailySpend: 0, dailyAmount: 2, unit: "hours", streakHours: 7 * 24 });

  expect(getGains(habit, buildFormatter(), NOW)).toEqual([{ figure: "14", caption: "hours back" }]);
});

test("an amount of 1 has a singular unit", () => {
  const habit = buildHabit({ dailyAmount: 12, unit: "cigarettes", streakHours: 2 });

  expect(getAmountAvoided(habit, NOW)).toEqual({ count: 1, caption: "cigarette avoided" });
});

test.each([
  [3, 5],
  [8, 8],
])("with a current streak of %i days and a stored 5, the longest is %i days", (days, expected) => {
  const habit = buildHabit({ streakHours: days * 24, longestStreakSec: 5 * 86_400 });

  expect(getLongestStreakMs(habit, NOW)).toBe(expected * DAY_MS);
});

test.each([
  [167, true],
  [168, false],
])("at %i hours without alcohol, the withdrawal warning is needed: %s", (streakHours, expected) => {
  expect(needsWithdrawalWarning(buildHabit({ kind: "alcohol", streakHours }), NOW)).toBe(expected);
});

test.each([
  [DAY_MS, "1 day"],
  [2 * DAY_MS + HOUR_MS, "2 days 1 hour"],
  [59 * SECOND_MS, "0 minutes"],
])("%i ms reads as %s", (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

describe("properties", () => {
  test("the parts of a duration add up to it, to the second", () => {
    fc.assert(
      fc.property(durations, (durationMs) => {
        const { days, hours, minutes, seconds } = splitDuration(durationMs);
        const totalMs = days * DAY_MS + hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS;
        expect(totalMs).toBe(durationMs - (durationMs % SECOND_MS));
      }),
      SEED,
    );
  });

  test("rounded money equals exact integer arithmetic", () => {
    fc.assert(
      fc.property(spendInCents, fc.integer({ min: 0, max: 3650 * 24 }), (cents, hours) => {
        const expectedCents = (BigInt(cents) * BigInt(hours) + 12n) / 24n;
        expect(roundToDecimals(accrue(cents / 100, hours * HOUR_MS), 2)).toBe(
          Number(expectedCents) / 100,
        );
      }),
      SEED,
    );
  });

  test("money saved never falls as time passes, and is never negative", () => {
    fc.assert(
      fc.property(spendInCents, durations, durations, (cents, offsetMs, stepMs) => {
        const habit = buildHabit({ dailySpend: cents / 100, streakStart: NOW + 1000 * DAY_MS });
        const earlier = getMoneySaved(habit, NOW + offsetMs);
        expect(earlier).toBeGreaterThanOrEqual(0);
        expect(getMoneySaved(habit, NOW + offsetMs + stepMs)).toBeGreaterThanOrEqual(earlier);
      }),
      SEED,
    );
  });
});
