import { useAppLockStore } from "./app-lock-store";
import { closeCravingSheet } from "./craving-sheet-store";
import { useEntitlementStore } from "./entitlement-store";
import { useSettingsStore } from "./settings-store";
import { useSosStore } from "./sos-store";
import { storage } from "./storage";

/** Returns every store to its first-launch state and erases the stored keys. */
export function resetStores(): void {
  useSettingsStore.setState(useSettingsStore.getInitialState());
  useEntitlementStore.setState(useEntitlementStore.getInitialState());
  useSosStore.setState(useSosStore.getInitialState());
  useAppLockStore.setState(useAppLockStore.getInitialState());
  closeCravingSheet();
  storage.clearAll();
  storage.trim();
}
