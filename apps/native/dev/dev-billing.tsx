import type { Entitlement } from "@/domain/entitlement";
import type { BillingService } from "@/services/billing";

export const devBilling: BillingService = {};

export function setDevEntitlement(_entitlement: Entitlement): void {}

export const BILLING_MENU_ITEMS: { name: string; callback: () => void }[] = [];

export function DevStoreSheet() {
  return null;
}
