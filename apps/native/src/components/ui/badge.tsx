import { cn } from "heroui-native/utils";
import { View } from "react-native";

import { WHITE } from "@/theme/palettes";

import { Icon, type IconSource } from "./icon";
import { Text } from "./text";

const BACKGROUNDS = {
  accent: "bg-accent-soft",
  success: "bg-success-soft",
  warning: "bg-warning-soft",
  muted: "bg-surface-muted",
  white: "bg-white/15",
};

/** `icon` is for the white tone, which sits on a gradient. */
type BadgeProps = { label: string; tone?: keyof typeof BACKGROUNDS; icon?: IconSource };

export function Badge({ label, tone = "accent", icon }: BadgeProps) {
  return (
    <View
      className={cn(
        "max-w-full shrink flex-row items-center gap-1.5 self-start rounded-[16px] px-2.5 py-1",
        BACKGROUNDS[tone],
      )}
    >
      {icon && <Icon icon={icon} size={16} color={WHITE} />}
      <Text variant="smallStrong" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
