import { normalizeText } from "./normalize-text";
import { BENIGN_PATTERN, RISK_PATTERNS } from "./self-harm-patterns";

/** Screens English answers for suicide and self-harm. docs/server.md states its limits. */
export function mentionsSelfHarm(answers: Partial<Record<string, string>>): boolean {
  return Object.values(answers).some((answer = "") => {
    const text = normalizeText(answer).replace(BENIGN_PATTERN, ".");
    return RISK_PATTERNS.some((pattern) => pattern.test(text));
  });
}
