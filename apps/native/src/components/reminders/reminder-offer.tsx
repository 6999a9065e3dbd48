import Notification01Icon from "@hugeicons/core-free-icons/Notification01Icon";

import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from "@/hooks/use-notification-permission";
import { updateSettings, useSettingsStore } from "@/stores/settings-store";

import { Button } from "../ui/button";
import { ReminderCard } from "./reminder-card";

function dismissOffer() {
  updateSettings({ isReminderOfferDismissed: true });
}

export function ReminderOffer() {
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  const isDismissed = useSettingsStore((settings) => settings.isReminderOfferDismissed);

  function acceptOffer() {
    requestPermission();
    // Android may prompt again after a refusal, and Home should not ask twice.
    dismissOffer();
  }

  if (isDismissed || permission !== "undetermined") return null;
  return (
    <ReminderCard
      icon={Notification01Icon}
      title="Hear about your milestones"
      message="A short note when you reach one. It never names your habit."
    >
      <Button
        label="Turn on reminders"
        onPress={acceptOffer}
        className="min-h-11 shrink grow py-2"
      />
      <Button label="Dismiss" variant="ghost" onPress={dismissOffer} className="shrink grow" />
    </ReminderCard>
  );
}
