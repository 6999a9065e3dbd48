import type { ScreenState } from "../screen-state";

export const DATA_STATES: ScreenState[] = [];
