import { type Trigger, TRIGGERS } from "@wane/api/triggers";

import { getIntensityName, INTENSITIES, TRIGGER_NAMES } from "@/domain/craving";
import { TRIGGER_ICONS } from "@/theme/trigger-icons";

import { Chip, RadioGroup } from "../ui/chip";
import { Section } from "../ui/section";
import { Selectable } from "../ui/selectable";
import { Text } from "../ui/text";

/** Pressing the selected option clears it. */
type PickerProps<Value> = {
  value: Value | null;
  onChange: (value: Value | null) => void;
  error?: string;
};

export function IntensityPicker({ value, onChange, error }: PickerProps<number>) {
  return (
    <Section
      error={error}
      label="How strong?"
      accessory={
        <Text variant="strong" tone="accent">
          {value === null ? " " : getIntensityName(value)}
        </Text>
      }
    >
      <RadioGroup label="How strong?">
        {INTENSITIES.map((intensity) => (
          <Selectable
            key={intensity}
            label={`${intensity}, ${getIntensityName(intensity)}`}
            isSelected={intensity === value}
            onPress={() => onChange(intensity === value ? null : intensity)}
            className="min-h-14 flex-1 items-center justify-center rounded-[18px]"
          >
            <Text variant="figure" tone={intensity === value ? "accent" : "default"}>
              {intensity}
            </Text>
          </Selectable>
        ))}
      </RadioGroup>
    </Section>
  );
}

export function TriggerPicker({ value, onChange, error }: PickerProps<Trigger>) {
  return (
    <Section error={error} label="What set it off?">
      <RadioGroup label="What set it off?">
        {TRIGGERS.map((trigger) => (
          <Chip
            key={trigger}
            label={TRIGGER_NAMES[trigger]}
            icon={TRIGGER_ICONS[trigger]}
            isSelected={trigger === value}
            onPress={() => onChange(trigger === value ? null : trigger)}
          />
        ))}
      </RadioGroup>
    </Section>
  );
}
