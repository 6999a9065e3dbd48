import { useAutoLock } from "@/hooks/use-app-lock";
import { useDerivedState } from "@/hooks/use-derived-state";
import { useEntitlementCheck } from "@/hooks/use-entitlement-check";
import { useRunClock } from "@/hooks/use-run-clock";
import { useEndStaleSos } from "@/hooks/use-sos-session";

/** The work that follows the app's lifecycle. It is a leaf, so its renders reach no screen. */
export function AppEffects() {
  useRunClock();
  useEndStaleSos();
  useEntitlementCheck();
  useAutoLock();
  useDerivedState();
  return null;
}
