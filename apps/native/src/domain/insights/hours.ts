export const HOURS_PER_DAY = 24;
export const HOURS_PER_WEEK = 7 * HOURS_PER_DAY;

/** Equal parts of a calendar day, from midnight. */
export const DAY_PARTS = ["Night", "Morning", "Afternoon", "Evening"] as const;

const DAY_PART_HOURS = HOURS_PER_DAY / DAY_PARTS.length;
const PEAK_WINDOW_HOURS = 3;
const MIN_DAY_PART_PEAK = 3;

/** `hourOfWeek` is local, and 0 is Sunday from 00:00 to 01:00. */
export type HourOfWeekCount = { hourOfWeek: number; logCount: number };

export function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** The lowest index wins a tie. */
export function findMaxIndex(values: number[]): number {
  return values.indexOf(Math.max(...values));
}

function sumWhere(rows: HourOfWeekCount[], isMatch: (hourOfWeek: number) => boolean): number {
  return rows.reduce((total, row) => total + (isMatch(row.hourOfWeek) ? row.logCount : 0), 0);
}

/** Indexed by local hour. */
export function countByHour(rows: HourOfWeekCount[]): number[] {
  return Array.from({ length: HOURS_PER_DAY }, (_, hour) =>
    sumWhere(rows, (hourOfWeek) => hourOfWeek % HOURS_PER_DAY === hour),
  );
}

/** Indexed by weekday, where 0 is Sunday, and then by the index in `DAY_PARTS`. */
export function countByDayPart(rows: HourOfWeekCount[]): number[][] {
  return Array.from({ length: 7 }, (_day, weekday) =>
    DAY_PARTS.map((_part, partIndex) => {
      const partOfWeek = weekday * DAY_PARTS.length + partIndex;
      return sumWhere(rows, (hourOfWeek) => Math.floor(hourOfWeek / DAY_PART_HOURS) === partOfWeek);
    }),
  );
}

/**
 * The three consecutive hours with the most logs, without any empty hour at either end.
 * The window can cross midnight, and the earliest start wins a tie.
 */
export function findPeakHours(hourCounts: number[]): number[] {
  const getCount = (hour: number) => hourCounts[hour] ?? 0;
  const windows = hourCounts.map((_count, startHour) =>
    Array.from({ length: PEAK_WINDOW_HOURS }, (_, index) => (startHour + index) % HOURS_PER_DAY),
  );
  const hours = windows[findMaxIndex(windows.map((hours) => sumValues(hours.map(getCount))))] ?? [];
  return hours.slice(hours.findIndex(getCount), hours.findLastIndex(getCount) + 1);
}

/** Null unless one cell of `dayPartCounts` leads alone, with at least `MIN_DAY_PART_PEAK` logs. */
export function findHardestDayPart(dayPartCounts: number[][]) {
  const counts = dayPartCounts.flat();
  const maxCount = Math.max(...counts);
  const index = counts.indexOf(maxCount);
  const dayPart = DAY_PARTS[index % DAY_PARTS.length];
  if (!dayPart || maxCount < MIN_DAY_PART_PEAK || counts.lastIndexOf(maxCount) !== index)
    return null;
  return { weekday: Math.floor(index / DAY_PARTS.length), dayPart };
}
