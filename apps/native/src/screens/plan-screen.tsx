import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";

export function PlanScreen() {
  return <Screen header={<ScreenHeader title="Plan" />} />;
}
