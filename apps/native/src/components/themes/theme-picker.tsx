import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon";
import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import { cn } from "heroui-native/utils";
import { View } from "react-native";

import { getEffectiveTheme } from "@/domain/access";
import { THEME_NAMES, type ThemeName } from "@/domain/settings";
import { useAccess, useRequirePremium } from "@/hooks/use-access";
import { updateSettings, useSettingsStore } from "@/stores/settings-store";
import { PALETTES, WHITE } from "@/theme/palettes";

import { Gradient } from "../art/gradient";
import { Icon, type IconSource } from "../ui/icon";
import { Selectable } from "../ui/selectable";
import { Text } from "../ui/text";

const THEME_LABELS: Record<ThemeName, string> = {
  light: "Light",
  dark: "Dark",
  ocean: "Ocean",
  forest: "Forest",
};

/** Home in miniature, in the colours of `theme` and not those of the current theme. */
function ThemePreview({ theme, icon }: { theme: ThemeName; icon?: IconSource }) {
  const palette = PALETTES[theme];
  return (
    <View
      className="gap-1.5 rounded-[18px] border p-2"
      style={{ backgroundColor: palette.background, borderColor: palette.border }}
    >
      <View className="h-8 items-center justify-center overflow-hidden rounded-[10px]">
        <Gradient from={palette.heroGradientStart} to={palette.heroGradientEnd} isDiagonal />
        <View>{icon && <Icon icon={icon} color={WHITE} size={17} strokeWidth={2} />}</View>
      </View>
      <View className="h-2 rounded-full" style={{ backgroundColor: palette.surfaceMuted }} />
      <View className="h-2 rounded-full" style={{ backgroundColor: palette.sos }} />
    </View>
  );
}

function ThemeOption({ theme }: { theme: ThemeName }) {
  const access = useAccess();
  const requirePremium = useRequirePremium();
  const chosenTheme = useSettingsStore((settings) => settings.theme);
  const isSelected = getEffectiveTheme(chosenTheme, access) === theme;
  const isLocked = getEffectiveTheme(theme, access) !== theme;
  const selectedIcon = isSelected ? Tick02Icon : undefined;

  function chooseTheme() {
    const saveTheme = () => updateSettings({ theme });
    if (isLocked) requirePremium("themes", saveTheme);
    else saveTheme();
  }

  return (
    <Selectable
      label={THEME_LABELS[theme]}
      accessibilityHint={isLocked ? "Needs Premium" : undefined}
      isSelected={isSelected}
      onPress={chooseTheme}
      className="flex-1 gap-1 border-0 bg-transparent"
    >
      <View
        className={cn(
          "rounded-[22px] border-2 p-0.5",
          isSelected ? "border-accent" : "border-transparent",
        )}
      >
        <ThemePreview theme={theme} icon={isLocked ? SquareLock02Icon : selectedIcon} />
      </View>
      <Text
        variant="smallStrong"
        tone={isSelected ? "accent" : "default"}
        maxFontSizeMultiplier={1.6}
        className="text-center"
      >
        {THEME_LABELS[theme]}
      </Text>
    </Selectable>
  );
}

export function ThemePicker() {
  return (
    <View role="radiogroup" aria-label="Theme" className="flex-row gap-1.5">
      {THEME_NAMES.map((theme) => (
        <ThemeOption key={theme} theme={theme} />
      ))}
    </View>
  );
}
