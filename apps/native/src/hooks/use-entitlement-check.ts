import { useEffect } from "react";

import type { BillingService } from "@/services/billing";
import { checkEntitlement } from "@/stores/entitlement-store";

import { useAppStateEffect } from "./use-app-state";
import { useServices } from "./use-services";

function startCheck(billing: BillingService): void {
  // A rejected check keeps the cached entitlement, and the next foreground tries again.
  checkEntitlement(billing).catch(() => {});
}

/** Checks at launch and on each return to the foreground. No screen waits for the reply. */
export function useEntitlementCheck(): void {
  const { billing } = useServices();
  useEffect(() => startCheck(billing), [billing]);
  useAppStateEffect("active", () => startCheck(billing));
}
