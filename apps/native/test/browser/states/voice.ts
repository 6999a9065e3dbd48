import type { ScreenState } from "../screen-state";

export const VOICE_STATES: ScreenState[] = [];
