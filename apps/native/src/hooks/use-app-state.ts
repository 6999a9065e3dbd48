import { useEffect, useEffectEvent } from "react";
import { AppState, type AppStateStatus } from "react-native";

/** Calls `callback` each time the app enters `status`. "active" is the foreground. */
export function useAppStateEffect(status: AppStateStatus, callback: () => void): void {
  const handleChange = useEffectEvent((nextStatus: AppStateStatus) => {
    if (nextStatus === status) callback();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (nextStatus) =>
      handleChange(nextStatus),
    );
    return () => subscription.remove();
  }, []);
}
