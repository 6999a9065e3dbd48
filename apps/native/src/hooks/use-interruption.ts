import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useAppStateEffect } from "./use-app-state";

/** Calls `callback` when the screen is covered, the caller unmounts or the app is backgrounded. */
export function useInterruptionEffect(callback: () => void): void {
  const isFocused = useIsFocused();
  const handleInterruption = useEffectEvent(callback);

  useEffect(() => (isFocused ? () => handleInterruption() : undefined), [isFocused]);
  useAppStateEffect("background", callback);
}
