import { create } from "zustand";

import { type Entitlement, FREE_ENTITLEMENT } from "@/domain/entitlement";
import type { Product } from "@/domain/products";

import { devStorage } from "./dev-storage";
import { StoreSheet } from "./dev-store-sheet";
import { BILLING_BEHAVIOURS, createFakeBilling } from "./stand-ins/fake-billing";

const ENTITLEMENT_KEY = "storeEntitlement";

type PurchaseRequest = { product: Product; resolve: (isConfirmed: boolean) => void };

const useSheetStore = create<{ request: PurchaseRequest | null }>(() => ({ request: null }));

function readStoredEntitlement(): Entitlement {
  const json = devStorage.getString(ENTITLEMENT_KEY);
  return json === undefined ? FREE_ENTITLEMENT : JSON.parse(json);
}

/** The fake store. Its entitlement survives a reload, and its behaviour does not. */
export const devBilling = createFakeBilling(readStoredEntitlement(), {
  confirmPurchase: (product) =>
    new Promise((resolve) => useSheetStore.setState({ request: { product, resolve } })),
  onEntitlementChange: (entitlement) =>
    devStorage.set(ENTITLEMENT_KEY, JSON.stringify(entitlement)),
});

export const setDevEntitlement = devBilling.setEntitlement;

export const BILLING_MENU_ITEMS = BILLING_BEHAVIOURS.map((behaviour) => ({
  name: `Store: ${behaviour}`,
  callback: () => devBilling.setBehaviour(behaviour),
}));

// A browser has no dev menu, so its console and the browser tests call this.
Object.assign(globalThis, { setStoreBehaviour: devBilling.setBehaviour });

export function DevStoreSheet() {
  const request = useSheetStore((state) => state.request);
  if (!request) return null;

  return (
    <StoreSheet
      product={request.product}
      onAnswer={(isConfirmed) => {
        useSheetStore.setState({ request: null });
        request.resolve(isConfirmed);
      }}
    />
  );
}
