import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";

export function TourScreen() {
  return <Screen header={<ScreenHeader title="Tour" />} />;
}
