import { StackActions, useNavigation, usePreventRemove } from "@react-navigation/native";
import { QUESTION_IDS, type QuestionId } from "@wane/api/plan-answers";
import { useRef, useState } from "react";

import type { Habit } from "@/domain/habit";
import { findIncompleteQuestion, parseAnswers } from "@/domain/plan-questions";
import { useBuildPlan } from "@/hooks/use-build-plan";

import { AnswerReview } from "./answer-review";
import { QuestionStep } from "./question-step";
import { useAnswerDraft } from "./use-answer-draft";

type Step = QuestionId | "review";

const STEPS: Step[] = [...QUESTION_IDS, "review"];
const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

/** Opens at the first incomplete question, or at the review when there is none. */
export function Questionnaire({ habit }: { habit: Habit }) {
  const navigation = useNavigation();
  const buildPlan = useBuildPlan(habit);
  const { answers, changeAnswer, saveAnswer, flushAnswers } = useAnswerDraft(habit.id);
  const [step, setStep] = useState<Step>(findIncompleteQuestion(answers) ?? "review");
  // In edit mode every question is opened from the review and returns to it.
  const [isEditMode, setIsEditMode] = useState(step === "review");
  const hasSubmitted = useRef(false);

  const stepIndex = STEPS.indexOf(step);
  const reviewStep = step === "review" ? undefined : "review";
  const previousStep = isEditMode ? reviewStep : STEPS[stepIndex - 1];
  const nextStep = (isEditMode ? reviewStep : STEPS[stepIndex + 1]) ?? "review";

  // The header's Back, system Back and the swipe all go to the previous step.
  usePreventRemove(previousStep !== undefined, ({ data: { action } }) => {
    if (previousStep && BACK_ACTION_TYPES.includes(action.type)) setStep(previousStep);
    else navigation.dispatch(action);
  });

  function editAnswer(questionId: QuestionId) {
    setIsEditMode(true);
    setStep(questionId);
  }

  function submitAnswers() {
    const validAnswers = parseAnswers(answers);
    if (!validAnswers) return editAnswer(findIncompleteQuestion(answers) ?? QUESTION_IDS[0]);
    if (hasSubmitted.current || !flushAnswers()) return;
    hasSubmitted.current = true;
    buildPlan(validAnswers);
    navigation.dispatch(StackActions.popTo("Plan", undefined, { merge: true }));
  }

  if (step === "review") {
    return (
      <AnswerReview habit={habit} answers={answers} onEdit={editAnswer} onSubmit={submitAnswers} />
    );
  }
  return (
    <QuestionStep
      // Each question starts at the top of its scroll view, with no error shown.
      key={step}
      habit={habit}
      questionId={step}
      draftAnswer={answers[step]}
      onType={(answer) => changeAnswer(step, answer)}
      onSelect={(answer) => saveAnswer(step, answer)}
      onContinue={(answer) => {
        if (saveAnswer(step, answer)) setStep(nextStep);
      }}
    />
  );
}
