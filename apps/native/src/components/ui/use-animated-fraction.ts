import { useEffect } from "react";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";

/** Fills from 0 on entry, and then follows `fraction`. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(fraction, { duration: 350 }));
  }, [fraction, progress]);
  return progress;
}
