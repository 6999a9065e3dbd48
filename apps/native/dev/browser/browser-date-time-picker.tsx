import { format } from "date-fns/format";
import { parse } from "date-fns/parse";

import type { DateTimePickerProps } from "@/services/date-time-picker";

const INPUTS = {
  datetime: { type: "datetime-local", pattern: "yyyy-MM-dd'T'HH:mm", label: "Date and time" },
  time: { type: "time", pattern: "HH:mm", label: "Time" },
};

export function BrowserDateTimePicker({ mode, value, onChange }: DateTimePickerProps) {
  const { type, pattern, label } = INPUTS[mode];
  return (
    <input
      type={type}
      aria-label={label}
      defaultValue={format(value, pattern)}
      onChange={({ target }) =>
        target.value && onChange(parse(target.value, pattern, value).getTime())
      }
      style={{
        font: "16px Raleway_500Medium",
        padding: 14,
        borderRadius: 18,
        border: "1px solid gray",
      }}
    />
  );
}
