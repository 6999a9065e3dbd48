import { PlanLocked } from "@/components/plan/plan-empty-states";
import { Questionnaire } from "@/components/plan/questionnaire";
import { MissingHabit } from "@/components/shell/missing-habit";
import { useAccess } from "@/hooks/use-access";
import { useHabit } from "@/hooks/use-habits";
import type { ScreenProps } from "@/navigation/routes";

export function PlanQuestionsScreen({ route }: ScreenProps<"PlanQuestions">) {
  const habit = useHabit(route.params.habitId);
  const { isPremium } = useAccess();

  if (!habit) return <MissingHabit />;
  return isPremium ? <Questionnaire habit={habit} /> : <PlanLocked />;
}
