import { useAppLockStore } from "./app-lock-store";
import { closeCravingSheet } from "./craving-sheet-store";
import { useEntitlementStore } from "./entitlement-store";
import { usePlanBuildStore } from "./plan-build-store";
import { useSettingsStore } from "./settings-store";
import { useSosStore } from "./sos-store";
import { storage } from "./storage";
import { useUpgradeStore } from "./upgrade-store";

// The largest memory page on a supported phone.
const PAGE_BYTE_COUNT = 16 * 1024;

/** MMKV's `clearAll` cuts its file to one page and leaves that page's bytes, as does `trim`. */
function eraseStorage(): void {
  storage.clearAll();
  storage.set("padding", "0".repeat(PAGE_BYTE_COUNT));
  storage.clearAll();
}

/** Returns every store to its first-launch state and erases the stored keys. */
export function resetStores(): void {
  useSettingsStore.setState(useSettingsStore.getInitialState());
  useEntitlementStore.setState(useEntitlementStore.getInitialState());
  useSosStore.setState(useSosStore.getInitialState());
  useAppLockStore.setState(useAppLockStore.getInitialState());
  useUpgradeStore.setState(useUpgradeStore.getInitialState());
  usePlanBuildStore.setState(usePlanBuildStore.getInitialState(), true);
  closeCravingSheet();
  eraseStorage();
}
