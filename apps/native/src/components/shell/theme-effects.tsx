import { StatusBar } from "expo-status-bar";

import { useApplyTheme, useColorScheme } from "@/hooks/use-theme";

export function ThemeEffects() {
  useApplyTheme();
  return <StatusBar style={useColorScheme() === "dark" ? "light" : "dark"} />;
}
