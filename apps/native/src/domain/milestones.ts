import { addYears } from "date-fns/addYears";

import milestonesByKind from "@/content/milestones.json";

import type { Habit } from "./habit";
import { HOURS_PER_WEEK } from "./insights/hours";
import { getStreakMs } from "./streak";
import { HOUR_MS } from "./time";
import { formatCount } from "./wording";

const HOURS_PER_YEAR = 8760;
const HOURS_PER_MONTH = 730;
// An offset this close to a whole number of months is named in months.
const MONTH_TOLERANCE = 0.05;

export type Milestone = {
  offsetHours: number;
  /** The offset as people say it: `{ count: 2, unit: "week" }`. */
  span: { count: number; unit: "hour" | "day" | "week" | "month" | "year" };
  title: string;
  body: string;
  source: string | null;
  isSafetyNotice: boolean;
};

type MilestoneHabit = Pick<Habit, "kind" | "streakStart" | "status">;

function getSpan(offsetHours: number): Milestone["span"] {
  if (offsetHours < 24) return { count: offsetHours, unit: "hour" };
  if (offsetHours % HOURS_PER_YEAR === 0)
    return { count: offsetHours / HOURS_PER_YEAR, unit: "year" };
  if (offsetHours % HOURS_PER_WEEK === 0)
    return { count: offsetHours / HOURS_PER_WEEK, unit: "week" };

  const months = offsetHours / HOURS_PER_MONTH;
  const count = Math.round(months);
  if (Math.abs(months - count) / months < MONTH_TOLERANCE) return { count, unit: "month" };
  return { count: offsetHours / 24, unit: "day" };
}

export function formatMilestoneSpan({ span }: Milestone): string {
  return formatCount(span.count, span.unit);
}

/** The bundled milestones of `kind`, in ascending order. */
export function getMilestones(kind: Habit["kind"]): Milestone[] {
  return milestonesByKind[kind].map((entry) => ({ ...entry, span: getSpan(entry.offsetHours) }));
}

function createAnniversary(streakStart: number, years: number): Milestone {
  return {
    offsetHours: Math.round((addYears(streakStart, years).getTime() - streakStart) / HOUR_MS),
    span: { count: years, unit: "year" },
    title: "Another year",
    body: "Another full year since this streak began.",
    source: null,
    isSafetyNotice: false,
  };
}

export function getMilestoneInstant(
  habit: Pick<Habit, "streakStart">,
  milestone: Milestone,
): number {
  return habit.streakStart + milestone.offsetHours * HOUR_MS;
}

/** The bundled milestones, then anniversaries until one lies after `now`. */
export function getTimeline(habit: MilestoneHabit, now: number): Milestone[] {
  const timeline = getMilestones(habit.kind);
  const streakHours = getStreakMs(habit, now) / HOUR_MS;
  let lastHours = timeline.at(-1)?.offsetHours ?? 0;
  for (let years = Math.floor(lastHours / HOURS_PER_YEAR) + 1; lastHours <= streakHours; years++) {
    const anniversary = createAnniversary(habit.streakStart, years);
    timeline.push(anniversary);
    lastHours = anniversary.offsetHours;
  }
  return timeline;
}

export function getMilestoneProgress(habit: MilestoneHabit, now: number) {
  const streakMs = getStreakMs(habit, now);
  const timeline = getTimeline(habit, now);
  const reachedCount = timeline.findIndex(({ offsetHours }) => offsetHours * HOUR_MS > streakMs);
  const next = timeline[reachedCount];
  if (!next) throw new Error(`Timeline of ${habit.kind} has no milestone after ${streakMs} ms`);

  const previous = timeline[reachedCount - 1];
  const previousMs = (previous?.offsetHours ?? 0) * HOUR_MS;
  const nextMs = next.offsetHours * HOUR_MS;
  return {
    timeline,
    reachedCount,
    previous,
    next,
    remainingMs: nextMs - streakMs,
    /** From 0 at the previous milestone to 1 at the next. */
    fraction: (streakMs - previousMs) / (nextMs - previousMs),
  };
}

/** The latest milestone reached, if it is still to be celebrated. Earlier ones are skipped. */
export function getPendingCelebration(habit: Habit, now: number): Milestone | undefined {
  const { previous } = getMilestoneProgress(habit, now);
  if (!previous || previous.isSafetyNotice) return undefined;
  return previous.offsetHours > habit.celebratedHours ? previous : undefined;
}
