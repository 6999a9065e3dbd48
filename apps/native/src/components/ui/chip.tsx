import { View, type ViewProps } from "react-native";

import { usePalette } from "@/hooks/use-theme";

import { Icon, type IconSource } from "./icon";
import { Selectable, type SelectableProps } from "./selectable";
import { Text } from "./text";

export function Chip({ icon, ...props }: SelectableProps & { icon?: IconSource }) {
  const { accent } = usePalette();
  return (
    <Selectable
      className="min-h-11 max-w-full flex-row items-center gap-1.5 rounded-[22px] px-3.5 py-1"
      {...props}
    >
      {icon && <Icon icon={icon} size={18} color={props.isSelected ? accent : undefined} />}
      <Text variant="label" tone={props.isSelected ? "accent" : "default"} className="shrink">
        {props.label}
      </Text>
    </Selectable>
  );
}

/** Wraps chips or choice tiles of which one is selected. */
export function RadioGroup({
  label,
  children,
}: {
  label: string;
  children: ViewProps["children"];
}) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {children}
    </View>
  );
}
