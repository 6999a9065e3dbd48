import { create } from "zustand";
import { persist } from "zustand/middleware";

import { type Access, getAccess } from "@/domain/access";
import { type Entitlement, FREE_ENTITLEMENT } from "@/domain/entitlement";

import { createPersistOptions } from "./storage";

type EntitlementState = { entitlement: Entitlement; lastVerifiedAt: number | null };

/** The store's last answer, cached for offline use. */
export const useEntitlementStore = create<EntitlementState>()(
  persist(
    (): EntitlementState => ({ entitlement: FREE_ENTITLEMENT, lastVerifiedAt: null }),
    createPersistOptions("entitlement"),
  ),
);

export function readAccess(now: number): Access {
  return getAccess(useEntitlementStore.getState().entitlement, now);
}
