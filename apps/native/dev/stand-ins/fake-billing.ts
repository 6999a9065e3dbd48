import type { Entitlement } from "@/domain/entitlement";

export function createFakeBilling(_entitlement: Entitlement) {
  return {};
}
