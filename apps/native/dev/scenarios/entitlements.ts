import { type Entitlement, FREE_ENTITLEMENT } from "@/domain/entitlement";
import { DAY_MS } from "@/domain/time";

export const DEV_TIERS = ["free", "trial", "premium", "lifetime"] as const;

export type DevTier = (typeof DEV_TIERS)[number];

export function createEntitlement(tier: DevTier, now: number): Entitlement {
  const entitlements: Record<DevTier, Entitlement> = {
    free: FREE_ENTITLEMENT,
    trial: { tier: "trial", product: "yearly", expiresAt: now + 5 * DAY_MS },
    premium: { tier: "premium", product: "yearly", expiresAt: now + 300 * DAY_MS },
    lifetime: { tier: "premium", product: "lifetime", expiresAt: null },
  };
  return entitlements[tier];
}
