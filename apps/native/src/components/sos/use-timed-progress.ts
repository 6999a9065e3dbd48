import { useEffect, useEffectEvent } from "react";
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { useAppStateEffect } from "@/hooks/use-app-state";

/**
 * Runs from 0 at `startsAt` to 1 at `endsAt` on the UI thread. It is a clock, so Reduce Motion
 * must not finish it early: callers decide what to move with it.
 */
export function useTimedProgress(startsAt: number, endsAt: number): SharedValue<number> {
  const progress = useSharedValue(0);

  function synchronize() {
    const now = Math.min(Math.max(Date.now(), startsAt), endsAt);
    progress.set((now - startsAt) / (endsAt - startsAt));
    progress.set(
      withTiming(1, {
        duration: endsAt - now,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }

  const synchronizeOnChange = useEffectEvent(synchronize);
  useEffect(() => synchronizeOnChange(), [startsAt, endsAt]);
  useAppStateEffect("active", synchronize);
  return progress;
}
