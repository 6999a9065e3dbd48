import type { ScreenState } from "../screen-state";

export const WIDGET_STATES: ScreenState[] = [];
