import { create } from "zustand";

/** The action that opened Plans. Plans runs it after a purchase, and clears it on closing. */
export const useUpgradeStore = create<{ pendingAction: (() => void) | null }>(() => ({
  pendingAction: null,
}));

export function clearPendingAction(): void {
  useUpgradeStore.setState({ pendingAction: null });
}
