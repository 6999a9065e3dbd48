import { HelplineList } from "@/components/resources/helpline-list";
import { WithdrawalWarning } from "@/components/resources/withdrawal-warning";
import { MedicalNotice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";

/** Opens above SOS and the lock screen, so the numbers come first. */
export function HelplinesScreen() {
  return (
    <Screen header={<ScreenHeader title="Helplines" />}>
      <HelplineList />
      <WithdrawalWarning />
      <MedicalNotice />
    </Screen>
  );
}
