import { getAccess } from "./access";
import { type Entitlement, getPremiumDeadline } from "./entitlement";
import type { Formatter } from "./formatter";
import { DAY_MS } from "./time";
import { formatCount } from "./wording";

/** "gracePeriod": `expiresAt` has passed, and the store has not reported a renewal or a lapse. */
export type PremiumStatus = "free" | "trial" | "subscribed" | "gracePeriod" | "lifetime";

export function getPremiumStatus(entitlement: Entitlement, now: number): PremiumStatus {
  if (!getAccess(entitlement, now).isPremium) return "free";
  if (entitlement.expiresAt === null) return "lifetime";
  if (now > entitlement.expiresAt) return "gracePeriod";
  return entitlement.tier === "trial" ? "trial" : "subscribed";
}

/** A part of a day counts as a day. */
function getRemainingDayCount({ expiresAt }: Entitlement, now: number): number {
  return Math.max(1, Math.ceil(((expiresAt ?? now) - now) / DAY_MS));
}

export function formatStatusTitle(entitlement: Entitlement, now: number): string {
  const titles: Record<PremiumStatus, string> = {
    free: "You’re on the free tier",
    trial: `Free trial, ${formatCount(getRemainingDayCount(entitlement, now), "day")} left`,
    subscribed: `Premium, billed ${entitlement.product}`,
    gracePeriod: "Premium, waiting for the store",
    lifetime: "Premium for life",
  };
  return titles[getPremiumStatus(entitlement, now)];
}

/** For any status except "free". */
export function formatStatusDetail(
  entitlement: Entitlement,
  now: number,
  { formatDate }: Formatter,
): string {
  const { expiresAt, product } = entitlement;
  if (expiresAt === null) return "You paid once. Nothing renews, and there is nothing to cancel.";

  const status = getPremiumStatus(entitlement, now);
  if (status === "gracePeriod")
    return `The store hasn’t confirmed a renewal yet. Go online by ${formatDate(getPremiumDeadline(entitlement))} so that Wane can check.`;
  if (status === "trial")
    return `Your trial ends on ${formatDate(expiresAt)}. Your ${product} plan starts then, unless you cancel in your store settings.`;
  return `Paid until ${formatDate(expiresAt)}. It renews then, unless you cancel in your store settings.`;
}
