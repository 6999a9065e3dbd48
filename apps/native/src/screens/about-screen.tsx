import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";

export function AboutScreen() {
  return <Screen header={<ScreenHeader title="About" />} />;
}
