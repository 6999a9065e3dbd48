import { useIsFocused } from "@react-navigation/native";
import { startOfDay } from "date-fns/startOfDay";
import { useSyncExternalStore } from "react";

import { useClockStore } from "@/stores/clock-store";

const subscribeToNothing = () => () => {};

/**
 * Renders the caller when the selected value changes, and only while its screen is focused.
 * Select the displayed text or number in the smallest component that shows it.
 */
export function useClock<Value extends string | number | boolean | null>(
  select: (now: number) => Value,
): Value {
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? useClockStore.subscribe : subscribeToNothing, () =>
    select(useClockStore.getState().now),
  );
}

/** The start of the current local day. */
export function useStartOfToday(): number {
  return useClock((now) => startOfDay(now).getTime());
}
