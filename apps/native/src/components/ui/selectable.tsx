import { cn } from "heroui-native/utils";

import { playHaptic } from "@/services/haptics";

import { Touchable, type TouchableProps } from "./touchable";

export type SelectableProps = Omit<TouchableProps, "role" | "onPress"> & {
  isSelected: boolean;
  onPress: () => void;
  /** "checkbox" where several can be selected. */
  role?: "radio" | "checkbox";
};

/** The outline, state and haptic that every kind of option shares. */
export function Selectable({
  isSelected,
  onPress,
  role = "radio",
  className,
  ...props
}: SelectableProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => {
        playHaptic("selection");
        onPress();
      }}
      className={cn(
        "border",
        isSelected ? "border-accent bg-accent-soft" : "border-border bg-surface",
        className,
      )}
      {...props}
    />
  );
}
