import { HABIT_KINDS, type HabitKind } from "@wane/api/habit-kinds";

import { KIND_DETAILS } from "@/domain/habit";
import { useColorScheme } from "@/hooks/use-theme";
import { KIND_STYLES } from "@/theme/kind-styles";

import { RadioGroup } from "../ui/chip";
import { ChoiceTile } from "../ui/choice-tile";

export function KindPicker({
  value,
  onChange,
}: {
  value: HabitKind | null;
  onChange: (kind: HabitKind) => void;
}) {
  const scheme = useColorScheme();
  return (
    <RadioGroup label="What are you quitting?">
      {HABIT_KINDS.map((kind) => (
        <ChoiceTile
          key={kind}
          label={KIND_DETAILS[kind].name}
          icon={KIND_STYLES[kind].icon}
          color={KIND_STYLES[kind][scheme]}
          isSelected={kind === value}
          onPress={() => onChange(kind)}
        />
      ))}
    </RadioGroup>
  );
}
