import { HABIT_KINDS } from "@wane/api/habit-kinds";

import { isMilestoneLocked } from "@/domain/access";
import {
  formatMilestoneSpan,
  getMilestoneInstant,
  getMilestoneProgress,
  getMilestones,
  getPendingCelebration,
} from "@/domain/milestones";

import { buildHabit, FREE_CONTEXT, NOW } from "../support/fixtures";

describe.each(HABIT_KINDS)("the %s milestones", (kind) => {
  const milestones = getMilestones(kind);
  const offsets = milestones.map(({ offsetHours }) => offsetHours);

  test("number 14 or more, with 4 or more within 72 hours, and reach 5 years", () => {
    expect(offsets.length).toBeGreaterThanOrEqual(14);
    expect(offsets.filter((hours) => hours <= 72).length).toBeGreaterThanOrEqual(4);
    expect(offsets.at(-1)).toBeGreaterThanOrEqual(5 * 8760);
  });

  test("ascend, each with its own whole-number label", () => {
    const labels = milestones.map(formatMilestoneSpan);
    expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
    expect(new Set(labels).size).toBe(labels.length);
    expect(labels.filter((label) => !/^\d+ [a-z]+$/.test(label))).toEqual([]);
  });

  test("hold no link and no exclamation mark", () => {
    expect(JSON.stringify(milestones)).not.toMatch(/https?:|www\.|!/);
  });

  test("are safety notices only for alcohol's first 72 hours", () => {
    const expected = offsets.map((hours) => kind === "alcohol" && hours <= 72);
    expect(milestones.map(({ isSafetyNotice }) => isSafetyNotice)).toEqual(expected);
  });

  test("are locked on the free tier after 72 hours", () => {
    const expected = offsets.map((hours) => hours > 72);
    expect(
      milestones.map((milestone) => isMilestoneLocked(milestone, FREE_CONTEXT.access)),
    ).toEqual(expected);
  });
});

test("a milestone is reached exactly at its offset", () => {
  const habit = buildHabit({ streakHours: 72 });

  expect(getMilestoneProgress(habit, NOW - 1).next.offsetHours).toBe(72);
  expect(getMilestoneProgress(habit, NOW).previous?.offsetHours).toBe(72);
});

test("progress runs from the previous milestone to the next", () => {
  expect(getMilestoneProgress(buildHabit({ streakHours: 60 }), NOW).fraction).toBe(0.5);
});

test("after the last milestone, the next is the coming anniversary", () => {
  const habit = buildHabit({ kind: "weed", streakStart: Date.parse("2019-06-01T08:00Z") });
  const { next } = getMilestoneProgress(habit, NOW);

  expect(formatMilestoneSpan(next)).toBe("8 years");
  expect(getMilestoneInstant(habit, next)).toBe(Date.parse("2027-06-01T08:00Z"));
});

test("of several milestones reached at once, only the latest is celebrated", () => {
  expect(getPendingCelebration(buildHabit({ streakHours: 170 }), NOW)?.offsetHours).toBe(168);
});

test("a celebrated milestone is not pending again", () => {
  expect(
    getPendingCelebration(buildHabit({ streakHours: 170, celebratedHours: 168 }), NOW),
  ).toBeUndefined();
});

test("an alcohol safety notice is never celebrated", () => {
  expect(
    getPendingCelebration(buildHabit({ kind: "alcohol", streakHours: 73 }), NOW),
  ).toBeUndefined();
});
