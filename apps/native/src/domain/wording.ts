import { splitDuration } from "./time";

/** For English nouns with a regular plural. */
export function pluralize(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${pluralize(count, noun)}`;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** The two largest units: "12 days 7 hours", "5 days", "42 minutes". */
export function formatDuration(durationMs: number): string {
  const { days, hours, minutes } = splitDuration(durationMs);
  if (days > 0)
    return formatCount(days, "day") + (hours > 0 ? ` ${formatCount(hours, "hour")}` : "");
  if (hours > 0) {
    return formatCount(hours, "hour") + (minutes > 0 ? ` ${formatCount(minutes, "minute")}` : "");
  }
  return formatCount(minutes, "minute");
}

/** "1 d 16 h", "9 h", "42 min". From 10 days on, the hours are dropped. */
export function formatShortDuration(durationMs: number): string {
  const { days, hours, minutes } = splitDuration(durationMs);
  if (days > 0) return days < 10 && hours > 0 ? `${days} d ${hours} h` : `${days} d`;
  return hours > 0 ? `${hours} h` : `${minutes} min`;
}

/** "3:00". */
export function formatTimer(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${padTwoDigits(totalSeconds % 60)}`;
}

export function getGreeting(now: number): string {
  const hour = new Date(now).getHours();
  if (hour >= 5 && hour < 12) return "Good morning";
  return hour >= 12 && hour < 18 ? "Good afternoon" : "Good evening";
}
