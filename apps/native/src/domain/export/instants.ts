import { parseISO } from "date-fns/parseISO";

// Without an offset, a time would mean a different instant in each time zone.
const TIME_WITH_OFFSET = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d(:?\d\d)?)$/;

export function formatInstant(instant: number): string {
  return new Date(instant).toISOString();
}

/** Returns NaN unless `text` is an ISO 8601 time with an offset, on a date that exists. */
export function parseInstant(text: unknown): number {
  if (typeof text !== "string") return NaN;
  // The fast path is for the app's own output. `Date.parse` alone would accept 30 February.
  const instant = Date.parse(text);
  if (!Number.isNaN(instant) && formatInstant(instant) === text) return instant;
  return TIME_WITH_OFFSET.test(text) ? parseISO(text).getTime() : NaN;
}
