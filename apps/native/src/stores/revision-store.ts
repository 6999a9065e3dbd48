import { create } from "zustand";

/** Increases after every database write and every return to the foreground. */
export const useRevisionStore = create(() => ({ revision: 0 }));

export function incrementRevision(): void {
  useRevisionStore.setState(({ revision }) => ({ revision: revision + 1 }));
}
