import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";

export function RestoreDataScreen() {
  return <Screen header={<ScreenHeader title="RestoreData" />} />;
}
