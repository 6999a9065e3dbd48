import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { hide } from "expo-splash-screen";
import { useState } from "react";

import { useColorScheme, usePalette } from "@/hooks/use-theme";
import { useSosStore } from "@/stores/sos-store";

import { linking } from "./linking";
import { navigationRef } from "./navigation-ref";
import { openSos } from "./open-launch-target";
import { RootStack } from "./root-stack";
import { useLaunchActions } from "./use-launch-actions";

function useNavigationTheme(): Theme {
  const { accent, background, surface, foreground, border, sos } = usePalette();
  return {
    dark: useColorScheme() === "dark",
    colors: {
      primary: accent,
      background,
      card: surface,
      text: foreground,
      border,
      notification: sos,
    },
    fonts: {
      ...DefaultTheme.fonts,
      medium: { fontFamily: "Raleway_600SemiBold", fontWeight: "normal" },
    },
  };
}

export function AppNavigation() {
  const [isReady, setIsReady] = useState(false);
  useLaunchActions(isReady);

  function handleReady() {
    // A session that outlived the process carries on where it was.
    if (useSosStore.getState().session) openSos();
    setIsReady(true);
    hide();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={handleReady}
    >
      <RootStack />
    </NavigationContainer>
  );
}
