import { create } from "zustand";

import type { CravingLog } from "@/domain/craving";

/** `log` is edited. Otherwise a craving is logged, for `habitId` or a habit that the user picks. */
export type CravingSheetRequest = { habitId?: string; log?: CravingLog };

export const useCravingSheetStore = create<{ request: CravingSheetRequest | null }>(() => ({
  request: null,
}));

export function openCravingSheet(request: CravingSheetRequest = {}): void {
  useCravingSheetStore.setState({ request });
}

export function closeCravingSheet(): void {
  useCravingSheetStore.setState({ request: null });
}
