import { DAY_MS } from "./time";

const OFFLINE_GRACE_MS = 3 * DAY_MS;

export type ProductId = "monthly" | "yearly" | "lifetime";

export type Entitlement = {
  tier: "free" | "trial" | "premium";
  product: ProductId | null;
  /** Null for the free tier and for a lifetime purchase. */
  expiresAt: number | null;
};

export const FREE_ENTITLEMENT: Entitlement = { tier: "free", product: null, expiresAt: null };

/** The last instant at which a cached entitlement grants premium, or ±Infinity. */
export function getPremiumDeadline({ tier, product, expiresAt }: Entitlement): number {
  if (tier === "free") return -Infinity;
  if (product === "lifetime") return Infinity;
  return expiresAt === null ? -Infinity : expiresAt + OFFLINE_GRACE_MS;
}
