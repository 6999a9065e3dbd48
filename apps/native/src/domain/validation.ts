// Each function returns the message to show beside the field, or undefined for a valid value.
// Forms and writes call the same functions.
import { MAX_NOTE_LENGTH } from "./craving";
import { MAX_LABEL_LENGTH } from "./habit";

export function validatePastTime(instant: number, now: number): string | undefined {
  return instant > now ? "That time is in the future. Pick now or earlier." : undefined;
}

/** `lastStreakEnd` is the end of the habit's last closed streak. */
export function validateStreakStart(
  start: number,
  lastStreakEnd: number | null,
  now: number,
): string | undefined {
  if (lastStreakEnd !== null && start < lastStreakEnd) {
    return "That’s before your last streak ended. Pick a later time.";
  }
  return validatePastTime(start, now);
}

export function validateStreakEnd(
  end: number,
  streakStart: number,
  now: number,
): string | undefined {
  if (now < streakStart) {
    return "Your phone’s clock is earlier than the start of this streak. Check its date and time.";
  }
  if (end < streakStart) return "That’s before this streak began. Pick a later time.";
  return validatePastTime(end, now);
}

export function formatTooLongMessage(maxLength: number): string {
  return `Keep it to ${maxLength} characters or fewer.`;
}

function validateLength(text: string, maxLength: number): string | undefined {
  return text.length > maxLength ? formatTooLongMessage(maxLength) : undefined;
}

export function validateLabel(label: string): string | undefined {
  return validateLength(label.trim(), MAX_LABEL_LENGTH);
}

export function validateNote(note: string): string | undefined {
  return validateLength(note.trim(), MAX_NOTE_LENGTH);
}
