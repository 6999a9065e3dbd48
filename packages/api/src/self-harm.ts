import { normalizeText } from "./normalize-text";
import { compilePhrases } from "./pattern-builders";
import { BEHAVIOR_CONCEPTS } from "./self-harm-behavior";
import { BENIGN_PHRASES } from "./self-harm-benign-phrases";
import { IDEATION_CONCEPTS } from "./self-harm-ideation";
import { KEYWORD_PATTERN } from "./self-harm-keywords";
import {
  ACTION_SIGNS,
  CONTEXT_SIGNS,
  MORTALITY_SIGNS,
  PROTECTIVE_CONTEXT,
} from "./self-harm-warning-signs";

const BENIGN_PATTERN = compilePhrases(BENIGN_PHRASES, "g");
const CONCEPT_PATTERNS = [...BEHAVIOR_CONCEPTS, ...IDEATION_CONCEPTS].map((phrases) =>
  compilePhrases(phrases),
);
const MORTALITY_PATTERNS = compileSigns(MORTALITY_SIGNS);
const ACTION_PATTERNS = compileSigns(ACTION_SIGNS);
const CONTEXT_PATTERNS = compileSigns(CONTEXT_SIGNS);
const PROTECTIVE_PATTERN = compilePhrases([PROTECTIVE_CONTEXT]);

function compileSigns(signs: Record<string, string>): RegExp[] {
  return Object.values(signs).map((sign) => compilePhrases([sign]));
}

function countMatches(patterns: RegExp[], text: string): number {
  return patterns.filter((pattern) => pattern.test(text)).length;
}

function hasWarningSigns(text: string): boolean {
  if (countMatches(MORTALITY_PATTERNS, text) > 0) return true;
  const actionCount = countMatches(ACTION_PATTERNS, text);
  return actionCount > 0 && actionCount + countMatches(CONTEXT_PATTERNS, text) >= 2;
}

function isRiskAnswer(answer = ""): boolean {
  const text = normalizeText(answer).replace(BENIGN_PATTERN, ".");
  if (CONCEPT_PATTERNS.some((pattern) => pattern.test(text))) return true;
  return hasWarningSigns(text) && !PROTECTIVE_PATTERN.test(text);
}

/** Screens English answers for suicide and self-harm. docs/server.md states its limits. */
export function mentionsSelfHarm(answers: Partial<Record<string, string>>): boolean {
  const texts = Object.values(answers);
  // One cheap pass over all answers rules out a questionnaire that has no keyword.
  return KEYWORD_PATTERN.test(normalizeText(texts.join(". "))) && texts.some(isRiskAnswer);
}
