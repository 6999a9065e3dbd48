import Award01Icon from "@hugeicons/core-free-icons/Award01Icon";

import { useRequestNotificationPermission } from "@/hooks/use-notification-permission";
import { updateSettings, useSettingsStore } from "@/stores/settings-store";

import { SwitchRow } from "../ui/list";

export function MilestoneSwitch() {
  const isEnabled = useSettingsStore((settings) => settings.isMilestoneReminderEnabled);
  const requestPermission = useRequestNotificationPermission();

  function setEnabled(isOn: boolean) {
    updateSettings({ isMilestoneReminderEnabled: isOn });
    if (isOn) requestPermission();
  }

  return (
    <SwitchRow
      label="Milestones"
      description="When you reach one, never at night."
      icon={Award01Icon}
      isOn={isEnabled}
      onChange={setEnabled}
    />
  );
}
