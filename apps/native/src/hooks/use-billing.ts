import { useMutation, useQuery } from "@tanstack/react-query";

import type { ProductId } from "@/domain/entitlement";
import { sortProducts } from "@/domain/products";
import { SECOND_MS } from "@/domain/time";
import { BillingError, type BillingErrorCode, getBillingErrorCode } from "@/services/billing";
import { purchaseProduct, restorePurchases } from "@/stores/entitlement-store";

import { useServices } from "./use-services";

const PRODUCTS_TIMEOUT_MS = 15 * SECOND_MS;
// Long enough to sign in to the store. A purchase has no timeout: the store sheet is open.
const RESTORE_TIMEOUT_MS = 60 * SECOND_MS;

export type PurchaseOutcome = "purchased" | "awaitingApproval" | BillingErrorCode;
export type RestoreOutcome = "restored" | "nothingToRestore" | BillingErrorCode;

function applyTimeout<Value>(request: Promise<Value>, timeoutMs: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BillingError("offline")), timeoutMs);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Loads on each mount, because prices and trial eligibility change. */
export function useProducts() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ["products"],
    queryFn: () => applyTimeout(billing.getProducts(), PRODUCTS_TIMEOUT_MS),
    select: sortProducts,
  });
}

/** The mutation never fails: a rejection is one of its outcomes. */
export function usePurchase() {
  const { billing } = useServices();
  return useMutation({
    mutationFn: (productId: ProductId): Promise<PurchaseOutcome> =>
      purchaseProduct(billing, productId).then(
        (isPremium) => (isPremium ? "purchased" : "awaitingApproval"),
        getBillingErrorCode,
      ),
  });
}

/** The mutation never fails: a rejection is one of its outcomes. */
export function useRestore() {
  const { billing } = useServices();
  return useMutation({
    mutationFn: (): Promise<RestoreOutcome> =>
      applyTimeout(restorePurchases(billing), RESTORE_TIMEOUT_MS).then(
        (isPremium) => (isPremium ? "restored" : "nothingToRestore"),
        getBillingErrorCode,
      ),
  });
}
