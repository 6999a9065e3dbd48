import Calendar03Icon from "@hugeicons/core-free-icons/Calendar03Icon";
import { cn } from "heroui-native/utils";
import { useState } from "react";
import { Keyboard } from "react-native";

import { useFormat } from "@/hooks/use-format";
import { useServices } from "@/hooks/use-services";
import { usePalette } from "@/hooks/use-theme";

import { Button } from "./button";
import { Icon } from "./icon";
import { Section } from "./section";
import { Text } from "./text";
import { getFieldClassName } from "./text-field";
import { Touchable } from "./touchable";

type DateTimeFieldProps = {
  label: string;
  /** Null stands for the moment of saving. */
  value: number | null;
  onChange: (value: number | null) => void;
  error?: string;
  nowText?: string;
};

export function DateTimeField({
  label,
  value,
  onChange,
  error,
  nowText = "Now",
}: DateTimeFieldProps) {
  const { DateTimePicker } = useServices();
  const { formatDateTime, locale } = useFormat();
  const { accent } = usePalette();
  const [openedAt, setOpenedAt] = useState<number | null>(null);
  const isOpen = openedAt !== null;
  const valueText = value === null ? nowText : formatDateTime(value);

  function togglePicker() {
    Keyboard.dismiss();
    setOpenedAt(isOpen ? null : Date.now());
  }

  function resetToNow() {
    setOpenedAt(null);
    onChange(null);
  }

  return (
    <Section label={label} error={error}>
      <Touchable
        label={`${label}: ${valueText}. ${isOpen ? "Done" : "Change"}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        className={cn(
          getFieldClassName(error !== undefined, isOpen),
          "flex-row items-center gap-2.5 py-2",
        )}
      >
        <Icon icon={Calendar03Icon} color={accent} />
        <Text variant="strong" className="flex-1">
          {valueText}
        </Text>
        <Text variant="smallStrong" tone="accent">
          {isOpen ? "Done" : "Change"}
        </Text>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode="datetime"
          value={value ?? openedAt}
          uses24HourClock={locale.uses24HourClock}
          onChange={onChange}
          onClose={() => setOpenedAt(null)}
        />
      )}
      {value !== null && (isOpen || error !== undefined) && (
        <Button label="Use the current time" variant="link" onPress={resetToNow} />
      )}
    </Section>
  );
}
