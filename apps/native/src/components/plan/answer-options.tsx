import { parseTriggers } from "@wane/api/plan-answers";
import { type Trigger, TRIGGERS } from "@wane/api/triggers";
import { View } from "react-native";

import { TRIGGER_NAMES } from "@/domain/craving";
import { TRIGGER_ICONS } from "@/theme/trigger-icons";

import { RadioGroup } from "../ui/chip";
import { ChoiceTile } from "../ui/choice-tile";
import { Selectable } from "../ui/selectable";
import { Text } from "../ui/text";
import { CheckMark } from "./check-mark";

type OptionsProps = { label: string; answer: string; onSelect: (answer: string) => void };

export function TriggerOptions({ label, answer, onSelect }: OptionsProps) {
  const selectedTriggers = parseTriggers(answer);

  function toggleTrigger(trigger: Trigger) {
    const nextTriggers = selectedTriggers.includes(trigger)
      ? selectedTriggers.filter((selectedTrigger) => selectedTrigger !== trigger)
      : [...selectedTriggers, trigger];
    onSelect(nextTriggers.join(","));
  }

  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
      {TRIGGERS.map((trigger) => (
        <ChoiceTile
          key={trigger}
          role="checkbox"
          label={TRIGGER_NAMES[trigger]}
          icon={TRIGGER_ICONS[trigger]}
          isSelected={selectedTriggers.includes(trigger)}
          onPress={() => toggleTrigger(trigger)}
        />
      ))}
    </View>
  );
}

export function ChoiceOptions({
  label,
  optionLabels,
  answer,
  onSelect,
}: OptionsProps & { optionLabels: Record<string, string> }) {
  return (
    <RadioGroup label={label}>
      {Object.entries(optionLabels).map(([option, optionLabel]) => (
        <Selectable
          key={option}
          label={optionLabel}
          isSelected={option === answer}
          onPress={() => onSelect(option)}
          className="min-h-[60px] w-full flex-row items-center gap-3 rounded-[22px] px-[18px] py-2"
        >
          <Text variant="button" tone={option === answer ? "accent" : "default"} className="flex-1">
            {optionLabel}
          </Text>
          <CheckMark isChecked={option === answer} />
        </Selectable>
      ))}
    </RadioGroup>
  );
}
