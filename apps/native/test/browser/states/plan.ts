import type { ScreenState } from "../screen-state";

export const PLAN_STATES: ScreenState[] = [];
