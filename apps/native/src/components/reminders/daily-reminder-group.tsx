import Clock01Icon from "@hugeicons/core-free-icons/Clock01Icon";
import Sun03Icon from "@hugeicons/core-free-icons/Sun03Icon";
import { useState } from "react";
import { View } from "react-native";

import { serializeTimeOfDay } from "@/domain/time-of-day";
import { useFormat } from "@/hooks/use-format";
import { useRequestNotificationPermission } from "@/hooks/use-notification-permission";
import { useDailyReminderInstant } from "@/hooks/use-reminder-times";
import { useServices } from "@/hooks/use-services";
import { updateSettings } from "@/stores/settings-store";

import { ListGroup, ListRow, SwitchRow } from "../ui/list";

const DEFAULT_REMINDER_TIME = "20:00";

function ReminderTimeRow({ instant }: { instant: number }) {
  const { DateTimePicker } = useServices();
  const { formatTime, locale } = useFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <ListRow
        label="Reminder time"
        icon={Clock01Icon}
        value={formatTime(instant)}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      />
      {isPickerOpen && (
        <View className="pb-4">
          <DateTimePicker
            mode="time"
            value={instant}
            uses24HourClock={locale.uses24HourClock}
            onChange={(picked) => updateSettings({ reminderTime: serializeTimeOfDay(picked) })}
            onClose={() => setIsPickerOpen(false)}
          />
        </View>
      )}
    </>
  );
}

export function DailyReminderGroup() {
  const instant = useDailyReminderInstant();
  const requestPermission = useRequestNotificationPermission();

  function setEnabled(isOn: boolean) {
    updateSettings({ reminderTime: isOn ? DEFAULT_REMINDER_TIME : null });
    if (isOn) requestPermission();
  }

  return (
    <ListGroup>
      <SwitchRow
        label="Daily reminder"
        description="A minute to see how the day is going."
        icon={Sun03Icon}
        isOn={instant !== null}
        onChange={setEnabled}
      />
      {instant !== null && <ReminderTimeRow instant={instant} />}
    </ListGroup>
  );
}
