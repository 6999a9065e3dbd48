import "./global.css";
import { Manrope_700Bold } from "@expo-google-fonts/manrope/700Bold";
import { Raleway_500Medium } from "@expo-google-fonts/raleway/500Medium";
import { Raleway_600SemiBold } from "@expo-google-fonts/raleway/600SemiBold";
import { Raleway_700Bold } from "@expo-google-fonts/raleway/700Bold";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useState } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { CravingSheetHost } from "@/components/craving/craving-sheet";
import { AppEffects } from "@/components/shell/app-effects";
import { DatabaseProvider } from "@/components/shell/database-provider";
import { FailureScreen } from "@/components/shell/failure-screen";
import { OverlayProvider } from "@/components/shell/overlay-provider";
import { ThemeEffects } from "@/components/shell/theme-effects";
import { FormatProvider } from "@/hooks/use-format";
import { ServicesContext } from "@/hooks/use-services";
import { AppNavigation } from "@/navigation/app-navigation";
import type { Services } from "@/services/services";

// The splash screen stays until the theme, the fonts and the database are ready.
void preventAutoHideAsync();

function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // Data is local and changes only by a write. A query that no screen shows is dropped.
      queries: { networkMode: "always", staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

function RenderFailure({ resetErrorBoundary }: FallbackProps) {
  return (
    <FailureScreen
      title="Something went wrong."
      message="Your streaks and notes are safe on this phone."
      onRetry={resetErrorBoundary}
    />
  );
}

export function App({ services }: { services: Services }) {
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts({
    Raleway_500Medium,
    Raleway_600SemiBold,
    Raleway_700Bold,
    Manrope_700Bold,
  });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <FormatProvider>
                <ThemeEffects />
                <OverlayProvider>
                  <DatabaseProvider>
                    <ErrorBoundary FallbackComponent={RenderFailure}>
                      <AppEffects />
                      <AppNavigation />
                      <CravingSheetHost />
                    </ErrorBoundary>
                  </DatabaseProvider>
                </OverlayProvider>
              </FormatProvider>
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
