import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import { cn } from "heroui-native/utils";
import { View } from "react-native";

import { usePalette } from "@/hooks/use-theme";

import { Icon } from "../ui/icon";

/** Decorative: the control around it carries the state. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  const { accentForeground } = usePalette();
  return (
    <View
      className={cn(
        "size-[26px] items-center justify-center rounded-full",
        isChecked ? "bg-accent" : "border-2 border-muted",
      )}
    >
      {isChecked && <Icon icon={Tick02Icon} size={16} color={accentForeground} strokeWidth={2.5} />}
    </View>
  );
}
