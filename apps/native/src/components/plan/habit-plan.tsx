import RefreshIcon from "@hugeicons/core-free-icons/RefreshIcon";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";

import type { Habit } from "@/domain/habit";
import { parseAnswers } from "@/domain/plan-questions";
import { useBuildPlan } from "@/hooks/use-build-plan";
import { usePlan, useSavedAnswers } from "@/hooks/use-plan";
import { useServices } from "@/hooks/use-services";
import { dismissPlanBuildResult, usePlanBuildStore } from "@/stores/plan-build-store";

import { Button } from "../ui/button";
import { IconButton } from "../ui/icon-button";
import { CrisisReply } from "./crisis-reply";
import { PlanBuilding } from "./plan-building";
import { PlanFailureState } from "./plan-failure-state";
import { PlanFrame } from "./plan-frame";
import { PlanIntro } from "./plan-intro";
import { PlanSections } from "./plan-sections";

/** The status of the habit's latest build if it has one, else its saved plan, else the intro. */
export function HabitPlan({ habit, habitPicker }: { habit: Habit; habitPicker: ReactNode }) {
  const habitId = habit.id;
  const navigation = useNavigation();
  const { planClient } = useServices();
  const plan = usePlan(habitId);
  const savedAnswers = useSavedAnswers(habitId);
  const buildStatus = usePlanBuildStore((statuses) => statuses[habitId]);
  const buildPlan = useBuildPlan(habit);

  // A result that was shown must not cover the saved plan on the next visit.
  useEffect(() => () => dismissPlanBuildResult(habitId), [habitId]);

  const openQuestions = () => navigation.navigate("PlanQuestions", { habitId });
  const showSavedPlan = () => dismissPlanBuildResult(habitId);

  function retryBuild() {
    const answers = parseAnswers(savedAnswers);
    if (answers) buildPlan(answers);
    else openQuestions();
  }

  if (buildStatus === "pending") {
    return (
      <PlanFrame key="pending">
        <PlanBuilding />
      </PlanFrame>
    );
  }
  if (buildStatus === "crisis") {
    return (
      <PlanFrame key="crisis">
        <CrisisReply />
        <Button label="Review my answers" variant="link" onPress={openQuestions} />
        {plan && <Button label="Back to my plan" variant="ghost" onPress={showSavedPlan} />}
      </PlanFrame>
    );
  }
  if (buildStatus !== undefined) {
    return (
      <PlanFailureState
        failure={buildStatus}
        onRetry={retryBuild}
        dismissLabel={plan ? "Back to my plan" : "Review my answers"}
        onDismiss={plan ? showSavedPlan : openQuestions}
      />
    );
  }
  if (plan) {
    return (
      <PlanFrame
        action={<IconButton label="Regenerate plan" icon={RefreshIcon} onPress={openQuestions} />}
      >
        {habitPicker}
        <PlanSections habit={habit} plan={plan} />
      </PlanFrame>
    );
  }
  if (!planClient.isAvailable) {
    return (
      <PlanFailureState
        failure="unavailable"
        onRetry={retryBuild}
        dismissLabel="Go back"
        onDismiss={() => navigation.goBack()}
      >
        {habitPicker}
      </PlanFailureState>
    );
  }
  const hasAnswers = Object.keys(savedAnswers).length > 0;
  return (
    <PlanFrame
      footer={
        <Button label={hasAnswers ? "Continue my plan" : "Start my plan"} onPress={openQuestions} />
      }
    >
      {habitPicker}
      <PlanIntro />
    </PlanFrame>
  );
}
