import { HelplineList } from "@/components/resources/helpline-list";
import { WithdrawalWarning } from "@/components/resources/withdrawal-warning";
import { TabHeader } from "@/components/shell/tab-header";
import { MedicalNotice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";

export function ResourcesScreen() {
  return (
    <Screen isTab header={<TabHeader overline="Works offline" title="Resources" />}>
      <WithdrawalWarning />
      <HelplineList />
      <MedicalNotice />
    </Screen>
  );
}
