import { type Entitlement, FREE_ENTITLEMENT, type ProductId } from "@/domain/entitlement";
import type { Product } from "@/domain/products";
import { DAY_MS, SECOND_MS } from "@/domain/time";
import { BillingError, type BillingService } from "@/services/billing";

/** "cancel" applies to purchase and restore. "fail" rejects every call except `getProducts`. */
export const BILLING_BEHAVIOURS = [
  "succeed",
  "cancel",
  "fail",
  "slow",
  "offline",
  "unavailable",
] as const;

export type BillingBehaviour = (typeof BILLING_BEHAVIOURS)[number];

export const SLOW_REPLY_MS = 8 * SECOND_MS;

const PERIOD_DAYS = { monthly: 30, yearly: 365 };

const DEFAULT_PRODUCTS: Product[] = [
  { id: "monthly", priceText: "$4.99", priceAmount: 4.99, trialDays: 7 },
  { id: "yearly", priceText: "$29.99", priceAmount: 29.99, trialDays: 7 },
  { id: "lifetime", priceText: "$69.99", priceAmount: 69.99, trialDays: null },
];

type FakeBillingOptions = {
  /** The store sheet. Resolves false when the user dismisses it. */
  confirmPurchase?: (product: Product) => Promise<boolean>;
  onEntitlementChange?: (entitlement: Entitlement) => void;
};

function createPurchasedEntitlement({ id, trialDays }: Product): Entitlement {
  if (id === "lifetime") return { tier: "premium", product: id, expiresAt: null };
  return {
    tier: trialDays === null ? "premium" : "trial",
    product: id,
    expiresAt: Date.now() + (trialDays ?? PERIOD_DAYS[id]) * DAY_MS,
  };
}

/** An in-memory store account. It gets one trial, and its subscriptions do not renew. */
export function createFakeBilling(
  initialEntitlement: Entitlement,
  { confirmPurchase = async () => true, onEntitlementChange }: FakeBillingOptions = {},
) {
  let entitlement = initialEntitlement;
  let behaviour: BillingBehaviour = "succeed";
  let products = DEFAULT_PRODUCTS;

  function setEntitlement(nextEntitlement: Entitlement): void {
    entitlement = nextEntitlement;
    onEntitlementChange?.(entitlement);
  }

  function getActiveEntitlement(): Entitlement {
    const isExpired = entitlement.expiresAt !== null && entitlement.expiresAt < Date.now();
    return isExpired ? FREE_ENTITLEMENT : entitlement;
  }

  function getEligibleProducts(): Product[] {
    if (entitlement.tier === "free") return products;
    return products.map((product) => ({ ...product, trialDays: null }));
  }

  function throwIfRejected(...rejectingBehaviours: ("cancel" | "fail")[]): void {
    if (behaviour === "offline" || behaviour === "unavailable") throw new BillingError(behaviour);
    if (!rejectingBehaviours.some((name) => name === behaviour)) return;
    throw new BillingError(behaviour === "cancel" ? "cancelled" : "failed");
  }

  /** `value` is read before the delay, so a slow reply can be stale when it arrives. */
  async function sendReply<Value>(value: Value): Promise<Value> {
    if (behaviour === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_REPLY_MS));
    return value;
  }

  const service: BillingService = {
    async getProducts() {
      throwIfRejected();
      return sendReply(getEligibleProducts());
    },
    async purchase(productId: ProductId) {
      throwIfRejected("cancel", "fail");
      const product = getEligibleProducts().find(({ id }) => id === productId);
      if (!product) throw new BillingError("failed");
      if (!(await confirmPurchase(product))) throw new BillingError("cancelled");
      setEntitlement(createPurchasedEntitlement(product));
      return sendReply(entitlement);
    },
    async restore() {
      throwIfRejected("cancel", "fail");
      return sendReply(getActiveEntitlement());
    },
    async getEntitlement() {
      throwIfRejected("fail");
      return sendReply(getActiveEntitlement());
    },
  };

  return {
    ...service,
    setEntitlement,
    setBehaviour: (nextBehaviour: BillingBehaviour) => {
      behaviour = nextBehaviour;
    },
    setProducts: (nextProducts: Product[]) => {
      products = nextProducts;
    },
  };
}
