import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";

export function PlanQuestionsScreen() {
  return <Screen header={<ScreenHeader title="PlanQuestions" />} />;
}
