import type { ScreenState } from "../screen-state";

export const INSIGHTS_STATES: ScreenState[] = [];
