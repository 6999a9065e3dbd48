import type { Entitlement, ProductId } from "@/domain/entitlement";
import type { Product } from "@/domain/products";

export type BillingErrorCode = "cancelled" | "offline" | "unavailable" | "failed";

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode) {
    super(`Store request rejected with code "${code}"`);
    this.code = code;
  }
}

/** Any error other than a `BillingError` counts as "failed". */
export function getBillingErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : "failed";
}

/** Every method rejects with a `BillingError`. docs/billing.md has the whole contract. */
export type BillingService = {
  getProducts: () => Promise<Product[]>;
  /** Shows the store sheet. Resolves with the free tier while a payment awaits approval. */
  purchase: (productId: ProductId) => Promise<Entitlement>;
  /** May ask the user to sign in. Resolves with the free tier when there is nothing to restore. */
  restore: () => Promise<Entitlement>;
  /** Shows no interface. */
  getEntitlement: () => Promise<Entitlement>;
};

const rejectAsUnavailable = () => Promise.reject(new BillingError("unavailable"));

/** The service of a build that has no store adapter. It never grants premium. */
export const unavailableBilling: BillingService = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
