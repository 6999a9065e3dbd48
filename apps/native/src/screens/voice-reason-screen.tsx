import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";

export function VoiceReasonScreen() {
  return <Screen header={<ScreenHeader title="VoiceReason" />} />;
}
