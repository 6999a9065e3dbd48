import { create } from "zustand";
import { persist } from "zustand/middleware";
import { shallow } from "zustand/shallow";

import { type Access, getAccess } from "@/domain/access";
import { type Entitlement, FREE_ENTITLEMENT, type ProductId } from "@/domain/entitlement";
import type { BillingService } from "@/services/billing";

import { createPersistOptions } from "./storage";

type EntitlementState = { entitlement: Entitlement; lastVerifiedAt: number | null };

/** The store's last answer, cached for offline use. */
export const useEntitlementStore = create<EntitlementState>()(
  persist(
    (): EntitlementState => ({ entitlement: FREE_ENTITLEMENT, lastVerifiedAt: null }),
    createPersistOptions("entitlement"),
  ),
);

let startedCheckCount = 0;
let completedPurchaseCount = 0;

export function readAccess(now: number): Access {
  return getAccess(useEntitlementStore.getState().entitlement, now);
}

function cacheEntitlement(reply: Entitlement): void {
  useEntitlementStore.setState(({ entitlement }) => ({
    // An equal reply keeps the reference, so subscribers do not render again.
    entitlement: shallow(entitlement, reply) ? entitlement : reply,
    lastVerifiedAt: Date.now(),
  }));
}

/** Discards the reply if a later check started, or a purchase, restore or reset wrote the cache. */
export async function checkEntitlement(billing: BillingService): Promise<void> {
  const checkNumber = ++startedCheckCount;
  const stateAtStart = useEntitlementStore.getState();
  const reply = await billing.getEntitlement();
  if (checkNumber === startedCheckCount && useEntitlementStore.getState() === stateAtStart)
    cacheEntitlement(reply);
}

/** Resolves with whether the user now has premium. */
export async function purchaseProduct(
  billing: BillingService,
  productId: ProductId,
): Promise<boolean> {
  const reply = await billing.purchase(productId);
  // A payment that awaits approval changes nothing.
  if (reply.tier !== "free") {
    completedPurchaseCount++;
    cacheEntitlement(reply);
  }
  return readAccess(Date.now()).isPremium;
}

/** Resolves with whether the user now has premium. A purchase made meanwhile takes precedence. */
export async function restorePurchases(billing: BillingService): Promise<boolean> {
  const purchaseCountAtStart = completedPurchaseCount;
  const reply = await billing.restore();
  if (completedPurchaseCount === purchaseCountAtStart) cacheEntitlement(reply);
  return readAccess(Date.now()).isPremium;
}
