import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";

export function InsightsScreen() {
  return <Screen header={<ScreenHeader title="Insights" />} />;
}
