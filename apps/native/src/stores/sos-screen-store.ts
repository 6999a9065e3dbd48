import { create } from "zustand";

/** True while the SOS screen is in the stack, with or without a session. */
export const useSosScreenStore = create(() => ({ isOpen: false }));
