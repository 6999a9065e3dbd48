import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { useAppLockStore } from "@/stores/app-lock-store";
import { updateSettings, useSettingsStore } from "@/stores/settings-store";

import { useAppStateEffect } from "./use-app-state";
import { useServices } from "./use-services";

type AuthenticationResult = "authenticated" | "refused" | "unavailable";

/** Asks for the phone's passcode or biometrics, then calls `onResult`. */
function useAuthentication(onResult: (result: AuthenticationResult) => void) {
  const { authentication } = useServices();
  return useMutation({
    mutationFn: async (): Promise<AuthenticationResult> => {
      if (!(await authentication.isAvailable())) return "unavailable";
      return (await authentication.authenticate()) ? "authenticated" : "refused";
    },
    onSuccess: onResult,
  });
}

export function useUnlock() {
  return useAuthentication((result) => {
    // A phone whose passcode was removed cannot authenticate, and must not lock its owner out.
    if (result !== "refused") useAppLockStore.setState({ isAuthenticated: true });
  });
}

/** Switching the lock on first proves that the user can unlock it. */
export function useEnableAppLock() {
  return useAuthentication((result) => {
    if (result !== "authenticated") return;
    useAppLockStore.setState({ isAuthenticated: true });
    updateSettings({ isAppLockEnabled: true });
  });
}

/** Locks in the background, and hides the app-switcher preview while the lock is on. */
export function useAutoLock(): void {
  const { authentication } = useServices();
  const isEnabled = useSettingsStore((settings) => settings.isAppLockEnabled);

  // Not on "inactive", which the system's own prompt causes on iOS.
  useAppStateEffect("background", () => useAppLockStore.setState({ isAuthenticated: false }));
  useEffect(() => {
    if (!isEnabled) return;
    void authentication.setAppSwitcherHidden(true);
    return () => void authentication.setAppSwitcherHidden(false);
  }, [isEnabled, authentication]);
}
