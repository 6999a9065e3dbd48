import { useEffect } from "react";

import { startClock, stopClock } from "@/stores/clock-store";

import { useAppStateEffect } from "./use-app-state";

/** Runs the clock while the app is in the foreground. */
export function useRunClock(): void {
  useAppStateEffect("active", startClock);
  useAppStateEffect("background", stopClock);
  useEffect(() => {
    startClock();
    return stopClock;
  }, []);
}
