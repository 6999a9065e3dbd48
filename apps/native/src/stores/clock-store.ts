import { create } from "zustand";

import { SECOND_MS } from "@/domain/time";

/** The app's one clock. Components read it through `useClock`. */
export const useClockStore = create(() => ({ now: Date.now() }));

let timer: ReturnType<typeof setTimeout> | undefined;
let phaseMs = 0;

/** Ticks now, and then every second until `stopClock`. */
export function startClock(): void {
  clearTimeout(timer);
  const now = Date.now();
  timer = setTimeout(startClock, SECOND_MS - ((now - phaseMs) % SECOND_MS));
  useClockStore.setState({ now });
}

export function stopClock(): void {
  clearTimeout(timer);
  timer = undefined;
}

export function refreshClock(): void {
  useClockStore.setState({ now: Date.now() });
}

/** Moves the ticks to whole seconds from `instant`, so that a countdown changes on time. */
export function alignClock(instant: number): void {
  phaseMs = instant % SECOND_MS;
  if (timer === undefined) refreshClock();
  else startClock();
}
