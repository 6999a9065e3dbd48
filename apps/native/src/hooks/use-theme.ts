import type { HabitKind } from "@wane/api/habit-kinds";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useLayoutEffect } from "react";
import { Uniwind, useUniwind } from "uniwind";

import { getEffectiveTheme } from "@/domain/access";
import { useSettingsStore } from "@/stores/settings-store";
import { KIND_STYLES } from "@/theme/kind-styles";
import { getColorScheme, type Palette, PALETTES } from "@/theme/palettes";

import { useAccess } from "./use-access";
import { useServices } from "./use-services";

export function usePalette(): Palette {
  return PALETTES[useUniwind().theme];
}

export function useColorScheme(): "light" | "dark" {
  return getColorScheme(useUniwind().theme);
}

export function useKindColor(kind: HabitKind): string {
  return KIND_STYLES[kind][useColorScheme()];
}

/** Applies the theme before the first paint, and again when the choice or the tier changes. */
export function useApplyTheme(): void {
  const { system } = useServices();
  const chosenTheme = useSettingsStore((settings) => settings.theme);
  const theme = getEffectiveTheme(chosenTheme, useAccess());

  useLayoutEffect(() => {
    Uniwind.setTheme(theme);
    // Uniwind leaves the system appearance unspecified for a theme other than light and dark.
    system.setColorScheme(getColorScheme(theme));
    void setBackgroundColorAsync(PALETTES[theme].background);
  }, [theme, system]);
}
