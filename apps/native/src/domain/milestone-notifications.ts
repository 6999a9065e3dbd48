import { addDays } from "date-fns/addDays";

import { getActiveHabits, type Habit } from "./habit";
import type { LocalNotification } from "./local-notification";
import {
  formatMilestoneSpan,
  getMilestoneInstant,
  getTimeline,
  type Milestone,
} from "./milestones";
import { setTimeOfDay } from "./time-of-day";

const NIGHT_START_HOUR = 22;
const MORNING = { hour: 8, minute: 0 };

type HabitMilestone = { habitId: string; milestone: Milestone };

function deferToMorning(instant: number): number {
  const hour = new Date(instant).getHours();
  if (hour < MORNING.hour) return setTimeOfDay(instant, MORNING);
  if (hour >= NIGHT_START_HOUR) return setTimeOfDay(addDays(instant, 1).getTime(), MORNING);
  return instant;
}

/** Of two milestones announced together, a safety notice wins, and then the longer streak. */
function hasPriority(candidate: Milestone, current: Milestone): boolean {
  if (candidate.isSafetyNotice !== current.isSafetyNotice) return candidate.isSafetyNotice;
  return candidate.offsetHours > current.offsetHours;
}

/** A milestone's own title and body would reveal the habit, so only its span is used. */
export function getMilestoneText(span: string) {
  return { title: `You’ve reached ${span}`, body: "See how far you’ve come." };
}

function createNotification(at: number, { habitId, milestone }: HabitMilestone): LocalNotification {
  const schedule = {
    id: `milestone-${at}`,
    channel: "milestones",
    trigger: { type: "date", at },
  } as const;

  if (milestone.isSafetyNotice) {
    return {
      ...schedule,
      title: "Checking in",
      body: "How are you feeling? Please take a minute to read your safety note.",
      target: { type: "habit", habitId },
    };
  }
  // Home opens the celebration.
  return {
    ...schedule,
    ...getMilestoneText(formatMilestoneSpan(milestone)),
    target: { type: "home" },
  };
}

/** One notification for each instant after `now` at which a milestone is due, earliest first. */
export function getMilestoneNotifications(habits: Habit[], now: number): LocalNotification[] {
  const milestonesByInstant = new Map<number, HabitMilestone>();

  for (const habit of getActiveHabits(habits)) {
    for (const milestone of getTimeline(habit, now)) {
      const reachedAt = getMilestoneInstant(habit, milestone);
      const at = deferToMorning(reachedAt);
      // `celebratedHours` can lie ahead of the streak after a wrong clock was corrected.
      const isCelebrated = reachedAt <= now && milestone.offsetHours <= habit.celebratedHours;
      if (at <= now || isCelebrated) continue;

      const current = milestonesByInstant.get(at);
      if (!current || hasPriority(milestone, current.milestone)) {
        milestonesByInstant.set(at, { habitId: habit.id, milestone });
      }
    }
  }
  return [...milestonesByInstant]
    .sort(([firstInstant], [secondInstant]) => firstInstant - secondInstant)
    .map(([at, habitMilestone]) => createNotification(at, habitMilestone));
}
