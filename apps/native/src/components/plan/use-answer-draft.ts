import type { QuestionId } from "@wane/api/plan-answers";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { savePlanAnswers } from "@/db/queries/plans";
import type { DraftAnswers } from "@/domain/plan-questions";
import { useAppStateEffect } from "@/hooks/use-app-state";
import { useSavedAnswers } from "@/hooks/use-plan";
import { useWrite } from "@/hooks/use-write";

// Every write refreshes all queries, which is too costly for each keystroke.
const SAVE_DEBOUNCE_MS = 500;

/** A change is saved after `SAVE_DEBOUNCE_MS`, on backgrounding or on unmount, whichever is first. */
export function useAnswerDraft(habitId: string) {
  const write = useWrite();
  const [answers, setAnswers] = useState(useSavedAnswers(habitId));
  const unsavedAnswers = useRef<DraftAnswers | null>(null);

  /** Returns false when the write fails. */
  function flushAnswers(): boolean {
    const draft = unsavedAnswers.current;
    if (draft === null) return true;
    const isSaved = write((database, { now }) =>
      savePlanAnswers(database, { habitId, answers: draft }, now),
    );
    if (isSaved) unsavedAnswers.current = null;
    return isSaved;
  }

  function changeAnswer(questionId: QuestionId, answer: string) {
    const draft = { ...answers, [questionId]: answer };
    unsavedAnswers.current = draft;
    setAnswers(draft);
  }

  function saveAnswer(questionId: QuestionId, answer: string): boolean {
    changeAnswer(questionId, answer);
    return flushAnswers();
  }

  const flushFromEffect = useEffectEvent(() => void flushAnswers());
  useEffect(() => {
    const timer = setTimeout(() => flushFromEffect(), SAVE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [answers]);
  useEffect(() => () => flushFromEffect(), []);
  useAppStateEffect("background", flushAnswers);

  return { answers, changeAnswer, saveAnswer, flushAnswers };
}
