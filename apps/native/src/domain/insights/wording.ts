import { roundToDecimals } from "../currency";
import type { Formatter } from "../formatter";
import { formatCount } from "../wording";
import { HOURS_PER_DAY } from "./hours";
import type { Period } from "./period";
import type { Bucket, Trend } from "./trend";

export const PERIOD_NAMES: Record<Period, { label: string; overline: string }> = {
  week: { label: "7 days", overline: "Last 7 days" },
  month: { label: "30 days", overline: "Last 30 days" },
  all: { label: "All time", overline: "All time" },
};

export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

export function formatTenths(value: number, format: Formatter): string {
  return format.formatNumber(roundToDecimals(value, 1));
}

/** An instant in a week that starts on a Sunday and has no daylight-saving transition. */
function getReferenceInstant(weekday: number, hour: number): number {
  return new Date(2023, 0, 8 + weekday, hour).getTime();
}

export function formatHourOfDay(hour: number, format: Formatter): string {
  return format.formatHour(getReferenceInstant(0, hour % HOURS_PER_DAY));
}

/** `weekday` 0 is Sunday. */
export function getWeekdayNames(weekday: number, format: Formatter) {
  const instant = getReferenceInstant(weekday, 12);
  return { name: format.formatWeekday(instant), initial: format.formatWeekdayInitial(instant) };
}

/** Consecutive `hours` as "6–9 PM" or "11 PM–2 AM". */
export function formatHourRange(hours: number[], format: Formatter): string {
  const [startHour = 0] = hours;
  const start = formatHourOfDay(startHour, format);
  const end = formatHourOfDay(startHour + hours.length, format);
  const suffix = end.replace(/^\d+/, "");
  return `${start.endsWith(suffix) ? start.replace(suffix, "") : start}–${end}`;
}

export function formatBucketRange({ start, end, dayCount }: Bucket, format: Formatter): string {
  if (dayCount === 1) return format.formatLongDay(start);
  const formatDay = dayCount > 14 ? format.formatDate : format.formatDayAndMonth;
  return `${formatDay(start)} – ${formatDay(end - 1)}`;
}

function formatWeeks(weekCount: number): string {
  if (weekCount === 1) return "week";
  return weekCount % 52 === 0 && weekCount > 52
    ? formatCount(weekCount / 52, "year")
    : formatCount(weekCount, "week");
}

export function describeTrend(trend: Trend): string {
  const span = formatWeeks(trend.weekCount);
  if (trend.direction === "steady") {
    return `You logged about as many cravings in the last ${span} as in the ${span} before.`;
  }
  const comparison = `in the last ${span} than in the ${span} before.`;
  return trend.direction === "falling"
    ? `You logged ${formatPercent(trend.decrease)} fewer cravings ${comparison}`
    : `You logged more cravings ${comparison} Noticing them is part of the work.`;
}
