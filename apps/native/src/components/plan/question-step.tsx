import Shield01Icon from "@hugeicons/core-free-icons/Shield01Icon";
import { MAX_ANSWER_LENGTH, type QuestionId } from "@wane/api/plan-answers";
import { type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo, View } from "react-native";

import type { Habit } from "@/domain/habit";
import { getQuestionTitle, QUESTIONS, validateAnswer } from "@/domain/plan-questions";
import { useSuggestedTriggers } from "@/hooks/use-plan";
import { usePalette } from "@/hooks/use-theme";

import { Button } from "../ui/button";
import { Icon } from "../ui/icon";
import { FormScreen } from "../ui/screen";
import { Section } from "../ui/section";
import { Text } from "../ui/text";
import { NoteField } from "../ui/text-field";
import { ChoiceOptions, TriggerOptions } from "./answer-options";

const SUGGESTION_HINT = "Pick all that fit. Your craving log gave you a start.";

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
  header: ReactNode;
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
  header,
  habit,
  questionId,
  draftAnswer,
  onType,
  onSelect,
  onContinue,
}: QuestionStepProps) {
  const suggestedTriggers = useSuggestedTriggers(habit.id);
  const [rejectedQuestionId, setRejectedQuestionId] = useState<QuestionId | null>(null);

  const question = QUESTIONS[questionId];
  const title = getQuestionTitle(questionId, habit.kind);
  const hasSuggestion = question.type === "triggers" && suggestedTriggers !== "";
  const answer = draftAnswer ?? (hasSuggestion ? suggestedTriggers : "");
  const error = validateAnswer(questionId, answer);
  // An empty answer shows its error only after Continue.
  const visibleError =
    answer.trim() !== "" || rejectedQuestionId === questionId ? error : undefined;

  // Focus stays on Continue between questions, so a screen reader would miss the change.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  function submitAnswer() {
    if (error === undefined) onContinue(answer);
    else setRejectedQuestionId(questionId);
  }

  return (
    <FormScreen
      header={header}
      footer={
        <>
          {visibleError !== undefined && <Section error={visibleError} />}
          <Button label="Continue" onPress={submitAnswer} />
        </>
      }
    >
      <View className="gap-2 pt-4">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text tone="muted">{hasSuggestion ? SUGGESTION_HINT : question.hint}</Text>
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
          key={questionId}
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
