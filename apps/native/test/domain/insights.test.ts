import { HABIT_KINDS } from "@wane/api/habit-kinds";
import { TRIGGERS } from "@wane/api/triggers";

import { findHardestDayPart, findPeakHours, sumValues } from "@/domain/insights/hours";
import { createSampleInsights } from "@/domain/insights/sample";
import { getSuggestion } from "@/domain/insights/suggestions";
import { findTrend, getBucketRate, listBuckets } from "@/domain/insights/trend";
import { describeTrend, formatHourRange } from "@/domain/insights/wording";
import { DAY_MS } from "@/domain/time";

import { buildFormatter, NOW } from "../support/fixtures";

function buildWeeks(logCounts: number[], firstLogAgeDays = 60) {
  return listBuckets("month", NOW - firstLogAgeDays * DAY_MS, NOW).map((bucket, index) => ({
    ...bucket,
    logCount: logCounts[index],
    averageIntensity: null,
  }));
}

test.each([
  ["is the three hours with the most logs", { 8: 4, 18: 2, 19: 2, 20: 2 }, [18, 19, 20]],
  ["can cross midnight", { 23: 2, 0: 2, 1: 2 }, [23, 0, 1]],
  ["drops empty hours at its ends", { 19: 5 }, [19]],
  ["is the earliest of a tie", { 8: 3, 20: 3 }, [8]],
])("the peak window %s", (_name, countsByHour, expectedHours) => {
  const hourCounts = Array.from({ length: 24 }, (_, hour) => countsByHour[hour] ?? 0);
  expect(findPeakHours(hourCounts)).toEqual(expectedHours);
});

test.each([
  [[18, 19, 20], {}, "6–9 PM"],
  [[23, 0, 1], {}, "11 PM–2 AM"],
  [[18, 19, 20], { uses24HourClock: true }, "18–21"],
])("hours %j with locale %j read as %s", (hours, locale, expectedText) => {
  expect(formatHourRange(hours, buildFormatter("USD", locale)).replace(/\s/g, " ")).toBe(
    expectedText,
  );
});

test.each([
  ["a clear lead", [1, 4], { weekday: 1, dayPart: "Evening" }],
  ["a tie", [4, 4], null],
  ["a lead of too few logs", [1, 2], null],
])("the hardest part of the week with %s", (_name, eveningCounts, expected) => {
  expect(findHardestDayPart(eveningCounts.map((count) => [0, 0, 0, count]))).toEqual(expected);
});

describe("the trend", () => {
  test.each([
    [
      [10, 10, 6, 4],
      "You logged 50% fewer cravings in the last 2 weeks than in the 2 weeks before.",
    ],
    [
      [5, 5, 5, 6],
      "You logged about as many cravings in the last 2 weeks as in the 2 weeks before.",
    ],
    [
      [0, 0, 5, 6],
      "You logged more cravings in the last 2 weeks than in the 2 weeks before. Noticing them is part of the work.",
    ],
  ])("of %j reads: %s", (logCounts, expectedText) => {
    expect(describeTrend(findTrend(buildWeeks(logCounts)))).toBe(expectedText);
  });

  test("needs ten logs", () => {
    expect(findTrend(buildWeeks([4, 3, 1, 1]))).toBeNull();
  });

  test("needs two full weeks since the first log", () => {
    expect(findTrend(buildWeeks([0, 0, 20, 10], 12))).toBeNull();
  });

  test("ignores the weeks before the first log", () => {
    expect(findTrend(buildWeeks([0, 0, 20, 10], 13))).toEqual({
      direction: "falling",
      decrease: 0.5,
      weekCount: 1,
    });
  });
});

test.each([0, 83, 84, 365, 3650, 20_000])(
  "all time over %i days has 4 to 12 buckets",
  (dayCount) => {
    const { length } = listBuckets("all", NOW - dayCount * DAY_MS, NOW);
    expect(length).toBeGreaterThanOrEqual(4);
    expect(length).toBeLessThanOrEqual(12);
  },
);

test("a long bucket averages over its tracked weeks only", () => {
  const bucket = { start: 0, end: 0, dayCount: 364, trackedDayCount: 14, averageIntensity: null };
  expect(getBucketRate({ ...bucket, logCount: 10 })).toBe(5);
});

test.each(HABIT_KINDS)(
  "the alcohol trigger of %s never tells the user to skip drinking",
  (kind) => {
    expect(getSuggestion("alcohol", kind)).not.toMatch(/skip|avoid|limit|water|juice/i);
  },
);

test.each(TRIGGERS)("an alcohol habit is never told to clear supplies for %s", (trigger) => {
  expect(getSuggestion(trigger, "alcohol")).not.toMatch(/clear|discard|throw|pour/i);
});

test("the sample's charts show the same total", () => {
  const { logCount, triggerShares, buckets } = createSampleInsights(NOW);
  expect(sumValues(triggerShares.map((share) => share.logCount))).toBe(logCount);
  expect(sumValues(buckets.map((bucket) => bucket.logCount))).toBe(logCount);
});

test("the oldest long bucket starts on the day of the first log", () => {
  const [oldest] = listBuckets("all", Date.parse("2017-01-12T09:00:00Z"), NOW);
  expect(oldest.start).toBe(Date.parse("2017-01-12T00:00:00Z"));
});
