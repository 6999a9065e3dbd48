import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";

export function DeleteDataScreen() {
  return <Screen header={<ScreenHeader title="DeleteData" />} />;
}
