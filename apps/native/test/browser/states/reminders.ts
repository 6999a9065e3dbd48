import type { ScreenState } from "../screen-state";

export const REMINDER_STATES: ScreenState[] = [];
