import DashboardSquare01Icon from "@hugeicons/core-free-icons/DashboardSquare01Icon";
import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import Download01Icon from "@hugeicons/core-free-icons/Download01Icon";
import FingerPrintIcon from "@hugeicons/core-free-icons/FingerPrintIcon";
import InformationCircleIcon from "@hugeicons/core-free-icons/InformationCircleIcon";
import Route01Icon from "@hugeicons/core-free-icons/Route01Icon";
import Upload01Icon from "@hugeicons/core-free-icons/Upload01Icon";
import Wallet01Icon from "@hugeicons/core-free-icons/Wallet01Icon";
import { useNavigation } from "@react-navigation/native";

import { PlansBanner } from "@/components/billing/plans-banner";
import { RestorePurchasesRow } from "@/components/billing/restore-purchases-row";
import { RemindersRow } from "@/components/reminders/reminders-row";
import { TabHeader } from "@/components/shell/tab-header";
import { ThemePicker } from "@/components/themes/theme-picker";
import { ListGroup, ListRow } from "@/components/ui/list";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/hooks/use-format";
import { useSettingsStore } from "@/stores/settings-store";

export function SettingsScreen() {
  const { navigate } = useNavigation();
  const { currency } = useFormat();
  const isAppLockEnabled = useSettingsStore((settings) => settings.isAppLockEnabled);

  return (
    <Screen isTab header={<TabHeader overline="On this phone only" title="Settings" />}>
      <PlansBanner />
      <Section label="Theme">
        <ThemePicker />
      </Section>
      <ListGroup>
        <ListRow
          label="Currency"
          icon={Wallet01Icon}
          value={currency}
          onPress={() => navigate("Currency")}
        />
        <RemindersRow />
        <ListRow label="Widget" icon={DashboardSquare01Icon} onPress={() => navigate("Widget")} />
        <ListRow
          label="App lock"
          icon={FingerPrintIcon}
          value={isAppLockEnabled ? "On" : "Off"}
          onPress={() => navigate("AppLock")}
        />
      </ListGroup>
      <Section label="Your data" className="pt-1">
        <ListGroup>
          <ListRow label="Export data" icon={Upload01Icon} onPress={() => navigate("ExportData")} />
          <ListRow
            label="Restore from a file"
            icon={Download01Icon}
            onPress={() => navigate("RestoreData")}
          />
          <ListRow
            label="Delete all data"
            icon={Delete02Icon}
            isDanger
            onPress={() => navigate("DeleteData")}
          />
        </ListGroup>
        <Text variant="small" tone="muted" className="px-1">
          Wane is left out of your phone’s backups. To move to a new phone, export your data and
          restore it there.
        </Text>
      </Section>
      <Section label="Wane" className="pt-1">
        <ListGroup>
          <RestorePurchasesRow />
          <ListRow
            label="Replay tour"
            icon={Route01Icon}
            onPress={() => navigate("Tour", { isReplay: true })}
          />
          <ListRow label="About" icon={InformationCircleIcon} onPress={() => navigate("About")} />
        </ListGroup>
      </Section>
    </Screen>
  );
}
