import Notification01Icon from "@hugeicons/core-free-icons/Notification01Icon";
import NotificationOff01Icon from "@hugeicons/core-free-icons/NotificationOff01Icon";

import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from "@/hooks/use-notification-permission";
import { useServices } from "@/hooks/use-services";
import { usePalette } from "@/hooks/use-theme";

import { Button } from "../ui/button";
import { ReminderCard } from "./reminder-card";

/** Says why nothing arrives, and how to change that. Renders nothing with permission. */
export function PermissionCard() {
  const { system } = useServices();
  const { warning } = usePalette();
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();

  if (permission === "undetermined") {
    return (
      <ReminderCard
        icon={Notification01Icon}
        title="Wane needs your permission"
        message="Until you allow notifications, milestones show in the app only."
      >
        <Button label="Allow notifications" onPress={requestPermission} className="shrink grow" />
      </ReminderCard>
    );
  }
  if (permission === "denied") {
    return (
      <ReminderCard
        icon={NotificationOff01Icon}
        iconColor={warning}
        title="Notifications are off"
        message="Milestones show in the app only. To get reminders, allow notifications for Wane in your phone’s settings."
      >
        <Button
          label="Open settings"
          onPress={() => void system.openSettings()}
          className="shrink grow"
        />
      </ReminderCard>
    );
  }
  return null;
}
