import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";

export function ExportDataScreen() {
  return <Screen header={<ScreenHeader title="ExportData" />} />;
}
