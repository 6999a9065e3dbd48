import type { LaunchTarget } from "./launch-target";
import type { TimeOfDay } from "./time-of-day";

export type NotificationChannel = "sos" | "milestones" | "reminders";

type DateTrigger = { type: "date"; at: number };

/** A change of `utcOffsetMinutes` forces a reschedule: Android fixes the next instant in advance. */
type DailyTrigger = TimeOfDay & { type: "daily"; utcOffsetMinutes: number };

/** `title` and `body` show on the lock screen, so they never name a habit. */
export type LocalNotification = {
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  target: LaunchTarget;
  trigger: DateTrigger | DailyTrigger;
};
