import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";

export function RemindersScreen() {
  return <Screen header={<ScreenHeader title="Reminders" />} />;
}
