import Shield01Icon from "@hugeicons/core-free-icons/Shield01Icon";
import SparklesIcon from "@hugeicons/core-free-icons/SparklesIcon";
import { QUESTION_IDS, type QuestionId } from "@wane/api/plan-answers";

import { type Habit, KIND_DETAILS } from "@/domain/habit";
import { MAX_DAILY_REGENERATIONS } from "@/domain/plan";
import { type DraftAnswers, formatAnswer, QUESTIONS } from "@/domain/plan-questions";
import { usePlan, useRemainingRegenerations } from "@/hooks/use-plan";

import { Button } from "../ui/button";
import { ListGroup, ListRow } from "../ui/list";
import { Notice } from "../ui/notice";
import { Screen } from "../ui/screen";
import { ScreenHeader } from "../ui/screen-header";
import { Text } from "../ui/text";

type AnswerReviewProps = {
  habit: Habit;
  answers: DraftAnswers;
  onEdit: (questionId: QuestionId) => void;
  onSubmit: () => void;
};

/** Shows everything that the request will contain, before it is sent. */
export function AnswerReview({ habit, answers, onEdit, onSubmit }: AnswerReviewProps) {
  const hasPlan = usePlan(habit.id) !== null;
  const remainingCount = useRemainingRegenerations(habit.id);
  const kindName = KIND_DETAILS[habit.kind].name.toLowerCase();

  return (
    <Screen
      header={<ScreenHeader title="Your answers" />}
      footer={
        <>
          {hasPlan && (
            <Text variant="small" tone="muted" className="text-center">
              {remainingCount} of {MAX_DAILY_REGENERATIONS} new plans left today
            </Text>
          )}
          {/* Enabled over quota too, because submitting also screens for self-harm. */}
          <Button
            label={hasPlan ? "Build a new plan" : "Build my plan"}
            icon={SparklesIcon}
            onPress={onSubmit}
          />
        </>
      }
    >
      <Notice icon={Shield01Icon}>
        Only these answers and the kind of habit ({kindName}) leave your phone. Wane’s server may
        use AI to write your plan, and keeps nothing.
      </Notice>
      <ListGroup>
        {QUESTION_IDS.map((questionId) => (
          <ListRow
            key={questionId}
            label={QUESTIONS[questionId].label}
            description={formatAnswer(questionId, answers[questionId] ?? "") || "Left empty"}
            onPress={() => onEdit(questionId)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
