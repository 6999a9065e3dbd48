import { normalizeText } from "./normalize-text";
import { BENIGN_PATTERN, RISK_PATTERN } from "./self-harm-patterns";

/** Screens English answers for suicide and self-harm. docs/server.md states its limits. */
export function mentionsSelfHarm(answers: Partial<Record<string, string>>): boolean {
  // The full stop keeps a phrase from spanning two answers.
  const text = normalizeText(Object.values(answers).join(". "));
  return RISK_PATTERN.test(text.replace(BENIGN_PATTERN, "."));
}
