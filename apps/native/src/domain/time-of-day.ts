import { padTwoDigits } from "./wording";

/** A local wall-clock time. */
export type TimeOfDay = { hour: number; minute: number };

/** `text` is "HH:mm". */
export function parseTimeOfDay(text: string): TimeOfDay {
  return { hour: Number(text.slice(0, 2)), minute: Number(text.slice(3)) };
}

/** The local time of `instant` as "HH:mm". */
export function serializeTimeOfDay(instant: number): string {
  const date = new Date(instant);
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

/** The instant at that time on the local day that contains `instant`. */
export function setTimeOfDay(instant: number, { hour, minute }: TimeOfDay): number {
  return new Date(instant).setHours(hour, minute, 0, 0);
}
