import { cn } from "heroui-native/utils";
import { ActivityIndicator } from "react-native";

import { usePalette } from "@/hooks/use-theme";
import { type Palette, WHITE } from "@/theme/palettes";

import { Icon, type IconSource } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

const VARIANTS = {
  primary: { container: "bg-accent", color: "accentForeground" },
  secondary: { container: "bg-surface-muted", color: "foreground" },
  danger: { container: "bg-danger", color: "background" },
  ghost: { container: "min-h-11 py-2", color: "muted" },
  link: { container: "min-h-11 py-2", color: "accent" },
  dangerLink: { container: "min-h-11 py-2", color: "danger" },
  // The last three are for the hero and night gradients.
  white: { container: "bg-white", color: "sosGradientStart" },
  glass: { container: "bg-white/12", color: null },
  nightLink: { container: "min-h-11 py-2", color: "sosHighlight" },
} satisfies Record<string, { container: string; color: keyof Palette | null }>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconSource;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled,
  isBusy,
  className,
}: ButtonProps) {
  const palette = usePalette();
  const { container, color: token } = VARIANTS[variant];
  const color = token === null ? WHITE : palette[token];

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      className={cn(
        "min-h-14 flex-row items-center justify-center gap-2 rounded-[20px] px-4 py-3",
        container,
        className,
      )}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isBusy && <Icon icon={icon} color={color} size={20} strokeWidth={1.8} />}
      <Text variant="button" className="shrink text-center" style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}
