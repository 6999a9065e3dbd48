import { DAY_MS, MINUTE_MS } from "../time";
import type { TimeRange } from "./period";

// Shorter than the time between two transitions of any zone.
const SAMPLE_INTERVAL_MS = 7 * DAY_MS;

/** From `start` until the next span, local time is UTC plus `offsetMs`. */
type OffsetSpan = { start: number; offsetMs: number };

function getUtcOffsetMs(instant: number): number {
  return -new Date(instant).getTimezoneOffset() * MINUTE_MS;
}

/** Binary search for the first instant after `before` that has the offset of `after`. */
function findTransition(before: number, after: number): number {
  if (after - before <= 1) return after;
  const middle = Math.floor((before + after) / 2);
  return getUtcOffsetMs(middle) === getUtcOffsetMs(after)
    ? findTransition(before, middle)
    : findTransition(middle, after);
}

/** The device zone's UTC offsets over a range, oldest first. */
export function listOffsetSpans({ start, end }: TimeRange): OffsetSpan[] {
  const spans = [{ start, offsetMs: getUtcOffsetMs(start) }];
  for (let sample = start; sample < end; sample += SAMPLE_INTERVAL_MS) {
    const nextSample = Math.min(sample + SAMPLE_INTERVAL_MS, end);
    const offsetMs = getUtcOffsetMs(nextSample);
    if (offsetMs !== spans.at(-1)?.offsetMs) {
      spans.push({ start: findTransition(sample, nextSample), offsetMs });
    }
  }
  return spans;
}
