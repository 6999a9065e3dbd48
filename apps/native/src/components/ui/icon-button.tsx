import { cn } from "heroui-native/utils";

import { WHITE } from "@/theme/palettes";

import { Icon, type IconSource } from "./icon";
import { Touchable } from "./touchable";

type IconButtonProps = {
  label: string;
  icon: IconSource;
  onPress: () => void;
  isOnNight?: boolean;
};

export function IconButton({ label, icon, onPress, isOnNight }: IconButtonProps) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className={cn(
        "size-11 items-center justify-center rounded-full",
        isOnNight ? "bg-white/12" : "border border-border bg-surface",
      )}
    >
      <Icon icon={icon} color={isOnNight ? WHITE : undefined} />
    </Touchable>
  );
}
