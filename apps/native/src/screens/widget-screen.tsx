import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";

export function WidgetScreen() {
  return <Screen header={<ScreenHeader title="Widget" />} />;
}
