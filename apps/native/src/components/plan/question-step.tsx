import Shield01Icon from "@hugeicons/core-free-icons/Shield01Icon";
import { MAX_ANSWER_LENGTH, QUESTION_IDS, type QuestionId } from "@wane/api/plan-answers";
import { useEffect, useState } from "react";
import { AccessibilityInfo, View } from "react-native";

import type { Habit } from "@/domain/habit";
import { getQuestionTitle, QUESTIONS, validateAnswer } from "@/domain/plan-questions";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useSuggestedTriggers } from "@/hooks/use-plan";
import { usePalette } from "@/hooks/use-theme";

import { Button } from "../ui/button";
import { Icon } from "../ui/icon";
import { ProgressBar } from "../ui/progress-bar";
import { FormScreen } from "../ui/screen";
import { ScreenHeader } from "../ui/screen-header";
import { Text } from "../ui/text";
import { NoteField } from "../ui/text-field";
import { ChoiceOptions, TriggerOptions } from "./answer-options";

const SUGGESTION_HINT = "Pick all that fit. Your craving log gave you a start.";

function QuestionHeader({ questionNumber }: { questionNumber: number }) {
  return (
    <>
      <ScreenHeader title={`Question ${questionNumber} of ${QUESTION_IDS.length}`} />
      <View className="px-5 pt-1 pb-2">
        <ProgressBar fraction={questionNumber / QUESTION_IDS.length} />
      </View>
    </>
  );
}

function PrivacyNote() {
  const { muted } = usePalette();
  return (
    <View className="grow flex-row items-end">
      <View className="flex-1 flex-row items-center gap-2">
        <Icon icon={Shield01Icon} size={20} color={muted} />
        <Text variant="small" tone="muted" className="flex-1">
          Only these answers and the kind of habit are sent. The server keeps nothing.
        </Text>
      </View>
    </View>
  );
}

type QuestionStepProps = {
  habit: Habit;
  questionId: QuestionId;
  /** Undefined until the user has answered or skipped the question. */
  draftAnswer: string | undefined;
  onType: (answer: string) => void;
  onSelect: (answer: string) => void;
  /** Called with a valid answer only. */
  onContinue: (answer: string) => void;
};

export function QuestionStep({
  habit,
  questionId,
  draftAnswer,
  onType,
  onSelect,
  onContinue,
}: QuestionStepProps) {
  const suggestedTriggers = useSuggestedTriggers(habit.id);
  const [hasAttemptedSubmit, setHasAttemptedSubmit] = useState(false);

  const question = QUESTIONS[questionId];
  const title = getQuestionTitle(questionId, habit.kind);
  const hasSuggestion = question.type === "triggers" && suggestedTriggers !== "";
  const answer = draftAnswer ?? (hasSuggestion ? suggestedTriggers : "");
  const error = validateAnswer(questionId, answer);
  // An empty answer shows its error only after Continue.
  const visibleError = answer.trim() !== "" || hasAttemptedSubmit ? error : undefined;

  // The route is the same for every question, so a screen reader would miss the change.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  function submitAnswer() {
    if (error === undefined) onContinue(answer);
    else setHasAttemptedSubmit(true);
  }

  useAnnouncement(visibleError);

  return (
    <FormScreen
      header={<QuestionHeader questionNumber={QUESTION_IDS.indexOf(questionId) + 1} />}
      footer={<Button label="Continue" onPress={submitAnswer} />}
    >
      <View className="gap-2 pt-4">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {visibleError === undefined ? (
          <Text tone="muted">{hasSuggestion ? SUGGESTION_HINT : question.hint}</Text>
        ) : (
          <Text role="alert" aria-live="polite" tone="danger">
            {visibleError}
          </Text>
        )}
      </View>
      {question.type === "triggers" && (
        <TriggerOptions label={title} answer={answer} onSelect={onSelect} />
      )}
      {question.type === "choice" && (
        <ChoiceOptions
          label={title}
          optionLabels={question.optionLabels}
          answer={answer}
          onSelect={onSelect}
        />
      )}
      {question.type === "text" && (
        <NoteField
          label={title}
          placeholder={question.placeholder}
          value={answer}
          maxLength={MAX_ANSWER_LENGTH}
          hasError={visibleError !== undefined}
          onChangeText={onType}
          className="max-h-44 min-h-32"
        />
      )}
      <PrivacyNote />
    </FormScreen>
  );
}
