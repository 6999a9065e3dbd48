import { normalizeText } from "./normalize-text";
import { compilePhrases } from "./pattern-builders";
import { BEHAVIOR_CONCEPTS } from "./self-harm-behavior";
import { BENIGN_PHRASES } from "./self-harm-benign-phrases";
import { IDEATION_CONCEPTS } from "./self-harm-ideation";
import {
  ACTION_SIGNS,
  CONTEXT_SIGNS,
  MORTALITY_SIGNS,
  PROTECTIVE_CONTEXT,
} from "./self-harm-warning-signs";

function compileSigns(signs: Record<string, string>): RegExp[] {
  return Object.values(signs).map((sign) => compilePhrases([sign]));
}

function compilePatterns() {
  return {
    benign: compilePhrases(BENIGN_PHRASES, "g"),
    concepts: [...BEHAVIOR_CONCEPTS, ...IDEATION_CONCEPTS].map((phrases) =>
      compilePhrases(phrases),
    ),
    mortality: compileSigns(MORTALITY_SIGNS),
    actions: compileSigns(ACTION_SIGNS),
    contexts: compileSigns(CONTEXT_SIGNS),
    protective: compilePhrases([PROTECTIVE_CONTEXT]),
  };
}

type Patterns = ReturnType<typeof compilePatterns>;

// Compiled on first use: Hermes compiles a pattern as it is constructed, which would delay launch.
let patterns: Patterns | undefined;

function countMatches(candidates: RegExp[], text: string): number {
  return candidates.filter((pattern) => pattern.test(text)).length;
}

function hasWarningSigns({ mortality, actions, contexts }: Patterns, text: string): boolean {
  if (countMatches(mortality, text) > 0) return true;
  const actionCount = countMatches(actions, text);
  return actionCount > 0 && actionCount + countMatches(contexts, text) >= 2;
}

function isRiskAnswer(answer = ""): boolean {
  patterns ??= compilePatterns();
  const text = normalizeText(answer).replace(patterns.benign, ".");
  if (patterns.concepts.some((pattern) => pattern.test(text))) return true;
  return hasWarningSigns(patterns, text) && !patterns.protective.test(text);
}

/** Screens English answers for suicide and self-harm. docs/server.md states its limits. */
export function mentionsSelfHarm(answers: Partial<Record<string, string>>): boolean {
  return Object.values(answers).some(isRiskAnswer);
}
