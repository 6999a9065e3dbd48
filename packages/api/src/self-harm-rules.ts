import { compilePhrases } from "./pattern-builders";
import { ALLUSION_PHRASES } from "./self-harm-allusions";
import { BEHAVIOR_PHRASES } from "./self-harm-behavior";
import { IDEATION_PHRASES } from "./self-harm-ideation";
import {
  ACTION_SIGNS,
  CONTEXT_SIGNS,
  MORTALITY_SIGNS,
  PROTECTIVE_CONTEXT,
} from "./self-harm-warning-signs";

export type RuleCategory = "phrase" | "mortality" | "action" | "context" | "protective";

export interface SelfHarmRule {
  category: RuleCategory;
  pattern: RegExp;
}

function compileRules(category: RuleCategory, sources: string[]): SelfHarmRule[] {
  return sources.map((source) => ({ category, pattern: compilePhrases([source]) }));
}

// Compiled on first use: Hermes compiles a pattern as it is constructed, which would delay launch.
let rules: SelfHarmRule[] | undefined;

export function getSelfHarmRules(): SelfHarmRule[] {
  rules ??= [
    ...compileRules("phrase", [...BEHAVIOR_PHRASES, ...IDEATION_PHRASES, ...ALLUSION_PHRASES]),
    ...compileRules("mortality", Object.values(MORTALITY_SIGNS)),
    ...compileRules("action", Object.values(ACTION_SIGNS)),
    ...compileRules("context", Object.values(CONTEXT_SIGNS)),
    ...compileRules("protective", [PROTECTIVE_CONTEXT]),
  ];
  return rules;
}
