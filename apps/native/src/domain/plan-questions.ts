import type { HabitKind } from "@wane/api/habit-kinds";
import {
  MAX_ANSWER_LENGTH,
  parseTriggers,
  type PlanAnswers,
  planAnswersSchema,
  QUESTION_IDS,
  type QuestionId,
} from "@wane/api/plan-answers";
import { TRIGGERS } from "@wane/api/triggers";

import { type CravingLog, TRIGGER_NAMES } from "./craving";
import { formatTooLongMessage } from "./validation";

const MAX_SUGGESTED_TRIGGERS = 3;

/** Answers as entered, keyed by question id. Any of them may be missing or invalid. */
export type DraftAnswers = Record<string, string>;

type QuestionInput =
  | { type: "triggers" }
  | { type: "choice"; optionLabels: Record<string, string> }
  | { type: "text"; placeholder: string };

export type Question = QuestionInput & {
  /** `{action}` stands for the verb of the habit kind. */
  title: string;
  hint: string;
  /** Names the answer in the review. */
  label: string;
};

export const QUESTIONS: Record<QuestionId, Question> = {
  triggers: {
    type: "triggers",
    title: "What usually sets off the urge to {action}?",
    hint: "Pick all that fit.",
    label: "Triggers",
  },
  previousAttempts: {
    type: "choice",
    title: "How many times have you tried to quit before?",
    hint: "Every try teaches you something.",
    label: "Earlier tries",
    optionLabels: {
      none: "This is my first try",
      one: "Once",
      two_to_four: "Two to four times",
      five_or_more: "Five times or more",
    } satisfies Record<PlanAnswers["previousAttempts"], string>,
  },
  longestQuitDuration: {
    type: "choice",
    title: "What’s the longest you’ve gone without it?",
    hint: "A rough guess is fine.",
    label: "Longest time without",
    optionLabels: {
      under_day: "Less than a day",
      days: "Days",
      weeks: "Weeks",
      months: "Months",
      year_or_more: "A year or more",
    } satisfies Record<PlanAnswers["longestQuitDuration"], string>,
  },
  lastRelapseCause: {
    type: "text",
    title: "What made it hard last time?",
    hint: "Leave this empty if nothing comes to mind.",
    label: "What made it hard",
    placeholder: "A stressful week, a night out…",
  },
  reasons: {
    type: "text",
    title: "Why do you want to quit?",
    hint: "Use your own words, and leave out names.",
    label: "Your reasons",
    placeholder: "What do you want back?",
  },
  hasSupport: {
    type: "choice",
    title: "Is there someone you can lean on?",
    hint: "A friend, a partner or a group. There’s no need to say who.",
    label: "Someone to lean on",
    optionLabels: { yes: "Yes", no: "No" } satisfies Record<PlanAnswers["hasSupport"], string>,
  },
  peakCravingPeriod: {
    type: "choice",
    title: "Which time of day is hardest?",
    hint: "Your plan will be ready for it.",
    label: "Hardest time of day",
    optionLabels: {
      morning: "Morning",
      afternoon: "Afternoon",
      evening: "Evening",
      night: "Night",
    } satisfies Record<PlanAnswers["peakCravingPeriod"], string>,
  },
  alternativeActivities: {
    type: "text",
    title: "What could you do instead?",
    hint: "Small things you enjoy work best. You can leave this empty.",
    label: "Things to do instead",
    placeholder: "A walk, music, calling a friend…",
  },
};

const KIND_ACTIONS: Record<HabitKind, string> = {
  vaping: "vape",
  smoking: "smoke",
  alcohol: "drink",
  porn: "watch porn",
  sugar: "have sugar",
  doomscrolling: "scroll",
  weed: "use weed",
  gambling: "gamble",
};

const MISSING_ANSWER_MESSAGES: Record<Question["type"], string> = {
  triggers: "Pick at least one to continue.",
  choice: "Pick one to continue.",
  text: "Write a few words to continue.",
};

export function getQuestionTitle(questionId: QuestionId, kind: HabitKind): string {
  return QUESTIONS[questionId].title.replace("{action}", KIND_ACTIONS[kind]);
}

/** Returns the message to show beside the question, or undefined for a valid `answer`. */
export function validateAnswer(
  questionId: QuestionId,
  answer: string | undefined,
): string | undefined {
  const { error } = planAnswersSchema.shape[questionId].safeParse(answer);
  if (!error) return undefined;
  return error.issues.some(({ code }) => code === "too_big")
    ? formatTooLongMessage(MAX_ANSWER_LENGTH)
    : MISSING_ANSWER_MESSAGES[QUESTIONS[questionId].type];
}

/** The first question whose answer is missing or invalid. */
export function findIncompleteQuestion(answers: DraftAnswers): QuestionId | undefined {
  return QUESTION_IDS.find((id) => validateAnswer(id, answers[id]) !== undefined);
}

/** Trims the answers and drops unknown keys. Undefined while a question is incomplete. */
export function parseAnswers(answers: DraftAnswers): PlanAnswers | undefined {
  return planAnswersSchema.strip().safeParse(answers).data;
}

export function formatAnswer(questionId: QuestionId, answer: string): string {
  const question = QUESTIONS[questionId];
  switch (question.type) {
    case "triggers":
      return parseTriggers(answer)
        .map((trigger) => TRIGGER_NAMES[trigger])
        .join(", ");
    case "choice":
      return question.optionLabels[answer] ?? "";
    case "text":
      return answer.trim();
  }
}

/** The most frequent triggers of `cravings`, in the format of the `triggers` answer. */
export function suggestTriggers(cravings: Pick<CravingLog, "trigger">[]): string {
  return TRIGGERS.map((trigger) => ({
    trigger,
    logCount: cravings.filter((craving) => craving.trigger === trigger).length,
  }))
    .filter(({ logCount }) => logCount > 0)
    .sort((first, second) => second.logCount - first.logCount)
    .slice(0, MAX_SUGGESTED_TRIGGERS)
    .map(({ trigger }) => trigger)
    .join(",");
}
