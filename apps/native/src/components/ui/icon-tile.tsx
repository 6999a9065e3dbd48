import { View } from "react-native";

import { usePalette } from "@/hooks/use-theme";
import { applyOpacity } from "@/theme/palettes";

import { Icon, type IconSource } from "./icon";

type IconTileProps = { icon: IconSource; color?: string; size?: number };

export function IconTile({ icon, color, size = 44 }: IconTileProps) {
  const { accent } = usePalette();
  const tint = color ?? accent;
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.36,
        backgroundColor: applyOpacity(tint, 0.14),
      }}
    >
      <Icon icon={icon} color={tint} size={size / 2} />
    </View>
  );
}
