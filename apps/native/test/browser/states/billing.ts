import type { ScreenState } from "../screen-state";

export const BILLING_STATES: ScreenState[] = [];
