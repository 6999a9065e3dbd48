import { normalizeText } from "./normalize-text";
import { compilePhrases } from "./pattern-builders";
import { BENIGN_PHRASES } from "./self-harm-benign-phrases";
import { getSelfHarmRules, type RuleCategory, type SelfHarmRule } from "./self-harm-rules";

// Compiled on first use, for the same reason as the rules.
let benignPattern: RegExp | undefined;

function removeBenignPhrases(text: string): string {
  benignPattern ??= compilePhrases(BENIGN_PHRASES, "g");
  return text.replace(benignPattern, ".");
}

/** `categories` has one entry for each rule that an answer matches. */
function indicatesRisk(categories: RuleCategory[]): boolean {
  if (categories.includes("phrase")) return true;
  if (categories.includes("protective")) return false;
  if (categories.includes("mortality")) return true;
  return categories.includes("action") && categories.length >= 2;
}

/**
 * Screens English answers for suicide and self-harm. docs/server.md states its limits.
 * `selectRules` may leave out only rules that cannot match `text`.
 */
export function mentionsSelfHarm(
  answers: Partial<Record<string, string>>,
  selectRules: (text: string) => SelfHarmRule[] = getSelfHarmRules,
): boolean {
  return Object.values(answers).some((answer = "") => {
    const text = removeBenignPhrases(normalizeText(answer));
    const matchedRules = selectRules(text).filter(({ pattern }) => pattern.test(text));
    return indicatesRisk(matchedRules.map(({ category }) => category));
  });
}
