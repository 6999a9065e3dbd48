import AlarmClockIcon from "@hugeicons/core-free-icons/AlarmClockIcon";
import CrownIcon from "@hugeicons/core-free-icons/CrownIcon";

import { PEAK_HOUR_LEAD_MINUTES } from "@/domain/notifications";
import { useAccess, useRequirePremium } from "@/hooks/use-access";
import { useFormat } from "@/hooks/use-format";
import { useRequestNotificationPermission } from "@/hooks/use-notification-permission";
import { usePeakHourNoticeInstant } from "@/hooks/use-reminder-times";
import { updateSettings, useSettingsStore } from "@/stores/settings-store";

import { SwitchRow } from "../ui/list";

const TIMING_TEXT = `${PEAK_HOUR_LEAD_MINUTES} minutes before your hardest hour`;

export function PeakHourSwitch() {
  const { isPremium } = useAccess();
  const { formatTime } = useFormat();
  const requirePremium = useRequirePremium();
  const requestPermission = useRequestNotificationPermission();
  const noticeInstant = usePeakHourNoticeInstant();
  const isEnabled = useSettingsStore((settings) => settings.isPeakHourReminderEnabled);

  function enable() {
    updateSettings({ isPeakHourReminderEnabled: true });
    requestPermission();
  }

  function getDescription() {
    if (!isPremium) return `${TIMING_TEXT}. Part of Premium.`;
    if (noticeInstant === null) return `${TIMING_TEXT}. Needs more craving logs.`;
    return `At ${formatTime(noticeInstant)}, ${TIMING_TEXT}.`;
  }

  return (
    <SwitchRow
      label="Peak hour heads-up"
      description={getDescription()}
      icon={isPremium ? AlarmClockIcon : CrownIcon}
      isOn={isPremium && isEnabled}
      onChange={(isOn) =>
        isOn
          ? requirePremium("insights", enable)
          : updateSettings({ isPeakHourReminderEnabled: false })
      }
    />
  );
}
