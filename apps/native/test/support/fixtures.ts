import { getAccess } from "@/domain/access";
import { createFormatter } from "@/domain/formatter";
import type { Habit } from "@/domain/habit";
import { HOUR_MS } from "@/domain/time";

import { createEntitlement } from "../../dev/scenarios/entitlements";

/** A Sunday. Tests run in UTC unless they call `setTimeZone`. */
export const NOW = Date.parse("2027-01-10T18:00:00Z");

export const FREE_CONTEXT = { now: NOW, access: getAccess(createEntitlement("free", NOW), NOW) };
export const PREMIUM_CONTEXT = {
  now: NOW,
  access: getAccess(createEntitlement("premium", NOW), NOW),
};

/** A habit that is not in any database, whose streak is `streakHours` old at `NOW`. */
export function buildHabit({
  streakHours = 0,
  ...fields
}: Partial<Habit> & { streakHours?: number } = {}): Habit {
  const streakStart = NOW - streakHours * HOUR_MS;
  return {
    id: "smoking",
    kind: "smoking",
    label: null,
    streakStart,
    createdAt: streakStart,
    dailySpend: 8,
    dailyAmount: null,
    unit: null,
    status: "active",
    longestStreakSec: 0,
    celebratedHours: 0,
    ...fields,
  };
}

export function buildFormatter(currency = "USD", localeChanges = {}) {
  const locale = {
    languageTag: "en-US",
    regionCode: "US",
    decimalSeparator: ".",
    uses24HourClock: false,
    firstWeekday: 0,
    timeZone: "UTC",
  };
  return createFormatter({ ...locale, ...localeChanges }, currency);
}
