import { HugeiconsIcon, type IconSvgElement } from "@hugeicons/react-native";
import { View } from "react-native";

import { usePalette } from "@/hooks/use-theme";

export type IconSource = IconSvgElement;

type IconProps = { icon: IconSource; size?: number; color?: string; strokeWidth?: number };

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ icon, size = 22, color, strokeWidth = 1.5 }: IconProps) {
  const { foreground } = usePalette();
  return (
    <View aria-hidden>
      <HugeiconsIcon
        icon={icon}
        size={size}
        color={color ?? foreground}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
