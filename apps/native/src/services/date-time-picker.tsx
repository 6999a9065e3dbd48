import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { set } from "date-fns/set";
import { startOfMinute } from "date-fns/startOfMinute";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

/** The picker is open while it is mounted. It may report a future instant: callers validate. */
export type DateTimePickerProps = {
  mode: "datetime" | "time";
  value: number;
  uses24HourClock: boolean | null;
  onChange: (instant: number) => void;
  onClose: () => void;
};

function IosDateTimePicker({ mode, value, onChange }: DateTimePickerProps) {
  return (
    <DateTimePicker
      mode={mode}
      display="spinner"
      value={new Date(value)}
      onValueChange={(_event, date) => onChange(startOfMinute(date).getTime())}
      style={{ alignSelf: "center" }}
    />
  );
}

/** Android has no combined dialog, so it asks for the date and then the time. */
function AndroidDateTimePicker({
  mode,
  value,
  uses24HourClock,
  onChange,
  onClose,
}: DateTimePickerProps) {
  function openTimeDialog(day: Date) {
    DateTimePickerAndroid.open({
      mode: "time",
      value: day,
      is24Hour: uses24HourClock ?? undefined,
      onDismiss: onClose,
      onValueChange: (_event, time) => {
        const timeOfDay = {
          hours: time.getHours(),
          minutes: time.getMinutes(),
          seconds: 0,
          milliseconds: 0,
        };
        onChange(set(day, timeOfDay).getTime());
        onClose();
      },
    });
  }

  const openFirstDialog = useEffectEvent(() => {
    if (mode === "time") return openTimeDialog(new Date(value));
    DateTimePickerAndroid.open({
      mode: "date",
      value: new Date(value),
      maximumDate: new Date(),
      onDismiss: onClose,
      onValueChange: (_event, day) => openTimeDialog(day),
    });
  });

  useEffect(() => openFirstDialog(), []);
  return null;
}

export const DeviceDateTimePicker =
  Platform.OS === "android" ? AndroidDateTimePicker : IosDateTimePicker;
