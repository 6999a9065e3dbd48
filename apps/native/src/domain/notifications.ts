import { addDays } from "date-fns/addDays";

import { getAccess } from "./access";
import type { Entitlement } from "./entitlement";
import type { Habit } from "./habit";
import type { LocalNotification } from "./local-notification";
import { getMilestoneNotifications } from "./milestone-notifications";
import { TRIAL_REMINDER_DAYS } from "./products";
import type { Settings } from "./settings";
import { getSosEnd, type SosSession } from "./sos";
import { DAY_MS, MINUTE_MS } from "./time";
import { parseTimeOfDay, setTimeOfDay } from "./time-of-day";

// iOS keeps 64 pending requests and drops the rest.
const MAX_PENDING_COUNT = 60;
const PEAK_HOUR_DAY_COUNT = 14;
export const PEAK_HOUR_LEAD_MINUTES = 15;

export type NotificationSources = {
  habits: Habit[];
  settings: Pick<
    Settings,
    "reminderTime" | "isMilestoneReminderEnabled" | "isPeakHourReminderEnabled"
  >;
  entitlement: Entitlement;
  sosSession: SosSession | null;
  /** The local hour with the most cravings, or null when it is unknown. */
  peakHour: number | null;
};

function createSosEndNotification(session: SosSession): LocalNotification {
  return {
    id: "sos-end",
    channel: "sos",
    title: "Your three minutes are up",
    body: "Come back and see how you feel.",
    target: { type: "sosEnd" },
    trigger: { type: "date", at: getSosEnd(session) },
  };
}

function createDailyNotification(reminderTime: string, now: number): LocalNotification {
  const utcOffsetMinutes = -new Date(now).getTimezoneOffset();
  return {
    id: "daily",
    channel: "reminders",
    title: "A minute for you",
    body: "See how today is going.",
    target: { type: "home" },
    trigger: { type: "daily", ...parseTimeOfDay(reminderTime), utcOffsetMinutes },
  };
}

function createTrialNotification(expiresAt: number): LocalNotification {
  return {
    id: "trial-end",
    channel: "reminders",
    title: `Your free trial ends in ${TRIAL_REMINDER_DAYS} days`,
    body: "It then renews, unless you cancel in your store settings.",
    target: { type: "plans" },
    trigger: { type: "date", at: expiresAt - TRIAL_REMINDER_DAYS * DAY_MS },
  };
}

/** When the notice comes for `peakHour` of the local day that contains `instant`. */
export function getPeakHourNoticeInstant(peakHour: number, instant: number): number {
  return setTimeOfDay(instant, { hour: peakHour, minute: 0 }) - PEAK_HOUR_LEAD_MINUTES * MINUTE_MS;
}

/** Single dates, because a daily trigger would outlive premium while the app stays closed. */
function createPeakHourNotifications(
  peakHour: number,
  entitlement: Entitlement,
  now: number,
): LocalNotification[] {
  return Array.from({ length: PEAK_HOUR_DAY_COUNT }, (_, dayOffset) =>
    getPeakHourNoticeInstant(peakHour, addDays(now, dayOffset).getTime()),
  )
    .filter((at) => getAccess(entitlement, at).isPremium)
    .map((at) => ({
      id: `peak-hour-${at}`,
      channel: "reminders",
      title: "A good time for a pause",
      body: "The next hour can be a harder one. Wane is here if you need it.",
      target: { type: "home" },
      trigger: { type: "date", at },
    }));
}

/** Every notification that should be pending at `now`. At the limit, the latest milestones wait. */
export function computeNotifications(
  { habits, settings, entitlement, sosSession, peakHour }: NotificationSources,
  now: number,
): LocalNotification[] {
  const notifications: LocalNotification[] = [];

  if (sosSession) notifications.push(createSosEndNotification(sosSession));
  if (settings.reminderTime !== null) {
    notifications.push(createDailyNotification(settings.reminderTime, now));
  }
  if (entitlement.tier === "trial" && entitlement.expiresAt !== null) {
    notifications.push(createTrialNotification(entitlement.expiresAt));
  }
  if (settings.isPeakHourReminderEnabled && peakHour !== null) {
    notifications.push(...createPeakHourNotifications(peakHour, entitlement, now));
  }
  if (settings.isMilestoneReminderEnabled) {
    notifications.push(...getMilestoneNotifications(habits, now));
  }

  return notifications
    .filter(({ trigger }) => trigger.type === "daily" || trigger.at > now)
    .slice(0, MAX_PENDING_COUNT);
}
