import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";

export function LegalScreen() {
  return <Screen header={<ScreenHeader title="Legal" />} />;
}
