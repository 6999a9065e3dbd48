const DOSE = /\d\s*-?\s*(?:mg|mcg|[µμ]g)\b|\b(?:milli|micro)grams?\b/i;
const MEDICINE_COUNT =
  /\b(?:\d+|one|two|three|four|half an?)\s+(?:\w+\s+)?(?:tablet|pill|capsule|lozenge|patch|dose)(?:e?s)?\b/i;
const TAPER = /\b(?:taper|wean)(?:s|ed|ing)?\b/i;
const REDUCTION_SCHEDULE =
  /\b(?:cut|reduc|lower|drop|decreas|limit)\w*\b[^.]{0,40}\b(?:to|by)\s+(?:\d+|one|two|three|four|five|six|ten|half)\b[^.]{0,25}\b(?:a|per|each|every)\s+(?:day|night|week)\b/i;
const DAILY_SCHEDULE = /\b(?:drinks?|beers?|units?|shots?|pints?)\s+on\s+day\s+(?:\d|one|two)/i;

/** Tells whether `text` reads as a medicine dose or a taper schedule, which no plan may give. */
export function mentionsDosing(text: string): boolean {
  return [DOSE, MEDICINE_COUNT, TAPER, REDUCTION_SCHEDULE, DAILY_SCHEDULE].some((pattern) =>
    pattern.test(text),
  );
}
