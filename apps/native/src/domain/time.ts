// Instants are epoch milliseconds everywhere in the app.
export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Numbers local calendar days consecutively, whatever their length in hours. */
export function getLocalDayIndex(instant: number): number {
  return Math.floor((instant - new Date(instant).getTimezoneOffset() * MINUTE_MS) / DAY_MS);
}

export function splitDuration(durationMs: number) {
  return {
    days: Math.floor(durationMs / DAY_MS),
    hours: Math.floor((durationMs % DAY_MS) / HOUR_MS),
    minutes: Math.floor((durationMs % HOUR_MS) / MINUTE_MS),
    seconds: Math.floor((durationMs % MINUTE_MS) / SECOND_MS),
  };
}
