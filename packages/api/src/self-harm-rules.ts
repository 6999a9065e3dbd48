import { compilePhrases } from "./pattern-builders";
import { BEHAVIOR_CONCEPTS } from "./self-harm-behavior";
import { IDEATION_CONCEPTS } from "./self-harm-ideation";
import {
  ACTION_SIGNS,
  CONTEXT_SIGNS,
  MORTALITY_SIGNS,
  PROTECTIVE_CONTEXT,
} from "./self-harm-warning-signs";

export type RuleCategory = "concept" | "mortality" | "action" | "context" | "protective";

export interface SelfHarmRule {
  category: RuleCategory;
  pattern: RegExp;
}

function compileRule(category: RuleCategory, phrases: string[]): SelfHarmRule {
  return { category, pattern: compilePhrases(phrases) };
}

// Compiled on first use: Hermes compiles a pattern as it is constructed, which would delay launch.
let rules: SelfHarmRule[] | undefined;

export function getSelfHarmRules(): SelfHarmRule[] {
  rules ??= [
    ...BEHAVIOR_CONCEPTS.map((phrases) => compileRule("concept", phrases)),
    ...IDEATION_CONCEPTS.map((phrases) => compileRule("concept", phrases)),
    ...Object.values(MORTALITY_SIGNS).map((sign) => compileRule("mortality", [sign])),
    ...Object.values(ACTION_SIGNS).map((sign) => compileRule("action", [sign])),
    ...Object.values(CONTEXT_SIGNS).map((sign) => compileRule("context", [sign])),
    compileRule("protective", [PROTECTIVE_CONTEXT]),
  ];
  return rules;
}
