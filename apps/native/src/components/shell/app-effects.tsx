import { useAutoLock } from "@/hooks/use-app-lock";
import { useDerivedState } from "@/hooks/use-derived-state";
import { useEntitlementCheck } from "@/hooks/use-entitlement-check";
import { useExportCleanup } from "@/hooks/use-export-data";
import { useRunClock } from "@/hooks/use-run-clock";
import { useEndStaleSos } from "@/hooks/use-sos-session";
import { useStorageFailureToast } from "@/hooks/use-storage-failure-toast";

/** The work that follows the app's lifecycle. It is a leaf, so its renders reach no screen. */
export function AppEffects() {
  useRunClock();
  useEndStaleSos();
  useEntitlementCheck();
  useAutoLock();
  useExportCleanup();
  useStorageFailureToast();
  useDerivedState();
  return null;
}
