import { create } from "zustand";

import { useSettingsStore } from "./settings-store";

/** False at launch and after the app has been in the background. */
export const useAppLockStore = create(() => ({ isAuthenticated: false }));

export function useIsAppLocked(): boolean {
  const isEnabled = useSettingsStore((settings) => settings.isAppLockEnabled);
  return useAppLockStore(({ isAuthenticated }) => isEnabled && !isAuthenticated);
}
