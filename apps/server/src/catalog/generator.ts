import { CATALOG_MODEL_VERSION } from "@wane/api/plan";
import { parseTriggers, type PlanRequest } from "@wane/api/plan-answers";

import { mentionsDosing } from "../dosing";
import type { GeneratedPlan, PlanContent } from "../plan-generator";
import {
  ATTEMPT_GUIDANCE,
  DAILY_DRINKER_GUIDANCE,
  DURATION_GUIDANCE,
  PERIOD_GUIDANCE,
  SUPPORT_GUIDANCE,
} from "./answer-guidance";
import { HABIT_GUIDANCE } from "./habit-guidance";
import { TRIGGER_STEPS, TRIGGER_TACTICS } from "./trigger-tactics";

const MAX_TRIGGER_STEP_COUNT = 2;
/** A tactic has to fit on the SOS screen. */
const MAX_TACTIC_QUOTE_LENGTH = 100;
const NON_ANSWER =
  /^(?:n\/?a|no|none|nothing|not sure|no idea|idk|(?:i )?don['’]?t know)?[\s.?!-]*$/i;

function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // Drops the partial last word, or else half of a surrogate pair.
  return `${text.slice(0, maxLength).replace(/[ ,;]+\S*$|[\ud800-\udbff]$/, "")}…`;
}

/** Quotes a free-text answer on one line. Gives undefined when it says nothing or names a dose. */
function quoteAnswer(answer: string, maxLength = Infinity): string | undefined {
  if (NON_ANSWER.test(answer) || mentionsDosing(answer)) return undefined;
  const line = answer.replace(/\s{2,}|[^\S ]/g, " ");
  return `“${truncateText(line, maxLength)}”`;
}

export function composeCatalogContent({ kind, answers }: PlanRequest): PlanContent {
  const habit = HABIT_GUIDANCE[kind];
  const period = PERIOD_GUIDANCE[answers.peakCravingPeriod];
  const support = SUPPORT_GUIDANCE[answers.hasSupport];
  const isDailyDrinker = kind === "alcohol" && answers.longestQuitDuration === "under_day";
  const firstGoal = isDailyDrinker
    ? DAILY_DRINKER_GUIDANCE
    : DURATION_GUIDANCE[answers.longestQuitDuration];
  const triggers = parseTriggers(answers.triggers);
  const reasons = quoteAnswer(answers.reasons);
  const relapseCause = quoteAnswer(answers.lastRelapseCause);
  const activities = quoteAnswer(answers.alternativeActivities, MAX_TACTIC_QUOTE_LENGTH);

  return {
    strategy: [
      period.formatHeadline(habit.adjective),
      habit.strategy,
      `${ATTEMPT_GUIDANCE[answers.previousAttempts]} ${firstGoal}`,
      reasons
        ? `When it gets hard, come back to your own words: ${reasons}`
        : "When it gets hard, come back to why you started.",
    ],
    triggerTactics: [
      ...triggers.map((trigger) => TRIGGER_TACTICS[kind][trigger]),
      period.tactic,
      activities
        ? `If the urge lingers, then turn to what you chose instead: ${activities}`
        : "If the urge lingers, then watch it like a wave and give it three more minutes.",
    ],
    firstWeekSteps: [
      ...habit.steps,
      ...triggers.slice(0, MAX_TRIGGER_STEP_COUNT).map((trigger) => TRIGGER_STEPS[trigger]),
      support.step,
    ],
    fallback: [
      habit.afterSlip,
      relapseCause
        ? `Decide now how you’ll handle what made it hard last time: ${relapseCause}`
        : "Name what set the slip off, and choose one thing to change for next time.",
      support.fallback,
      habit.furtherHelp,
    ],
  };
}

export function generateCatalogPlan(request: PlanRequest): GeneratedPlan {
  return { content: composeCatalogContent(request), modelVersion: CATALOG_MODEL_VERSION };
}
