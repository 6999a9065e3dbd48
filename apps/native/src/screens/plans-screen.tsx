import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";

export function PlansScreen() {
  return <Screen header={<ScreenHeader title="Plans" />} />;
}
