import Notification01Icon from "@hugeicons/core-free-icons/Notification01Icon";
import { useNavigation } from "@react-navigation/native";

import { useAccess } from "@/hooks/use-access";
import { useFormat } from "@/hooks/use-format";
import { useNotificationPermission } from "@/hooks/use-notification-permission";
import { useDailyReminderInstant } from "@/hooks/use-reminder-times";
import { useSettingsStore } from "@/stores/settings-store";

import { ListRow } from "../ui/list";

export function RemindersRow() {
  const { navigate } = useNavigation();
  const { formatTime } = useFormat();
  const { isPremium } = useAccess();
  const permission = useNotificationPermission();
  const dailyInstant = useDailyReminderInstant();
  const hasOtherReminder = useSettingsStore(
    (settings) =>
      settings.isMilestoneReminderEnabled || (isPremium && settings.isPeakHourReminderEnabled),
  );

  function getValue() {
    if (permission === undefined) return undefined;
    if (permission === "denied") return "Not allowed";
    if (permission === "undetermined") return "Off";
    if (dailyInstant !== null) return formatTime(dailyInstant);
    return hasOtherReminder ? "On" : "Off";
  }

  return (
    <ListRow
      label="Reminders"
      icon={Notification01Icon}
      value={getValue()}
      onPress={() => navigate("Reminders")}
    />
  );
}
