import { readPeakHour } from "@/db/queries/peak-hour";
import { getPeakHourNoticeInstant } from "@/domain/notifications";
import { parseTimeOfDay, setTimeOfDay } from "@/domain/time-of-day";
import { useSettingsStore } from "@/stores/settings-store";

import { useStartOfToday } from "./use-clock";
import { useDatabaseQuery } from "./use-database";

/** Today's instant of the daily reminder, or null when it is off. */
export function useDailyReminderInstant(): number | null {
  const startOfToday = useStartOfToday();
  const reminderTime = useSettingsStore((settings) => settings.reminderTime);
  return reminderTime === null ? null : setTimeOfDay(startOfToday, parseTimeOfDay(reminderTime));
}

/** The instant of the notice for today's peak hour, or null while there are too few cravings. */
export function usePeakHourNoticeInstant(): number | null {
  const startOfToday = useStartOfToday();
  const peakHour = useDatabaseQuery(["reminderPeakHour", startOfToday], (database) =>
    readPeakHour(database, Date.now()),
  );
  return peakHour === null ? null : getPeakHourNoticeInstant(peakHour, startOfToday);
}
