import { StackActions } from "@react-navigation/native";

import { getActiveHabits, type Habit } from "@/domain/habit";
import type { LaunchTarget } from "@/domain/launch-target";
import { openCravingSheet } from "@/stores/craving-sheet-store";
import { useSettingsStore } from "@/stores/settings-store";
import { useSosStore } from "@/stores/sos-store";

import { navigationRef } from "./navigation-ref";

/** Returns to the SOS screen when the stack has one, so that there are never two. */
export function openSos(habitId?: string): void {
  navigationRef.navigate("Sos", { habitId }, { pop: true });
}

/** An SOS screen without a session is left over from an earlier craving. */
function closeIdleSos(): void {
  const routes = navigationRef.getRootState()?.routes ?? [];
  const sosIndex = routes.findIndex(({ name }) => name === "Sos");
  if (sosIndex !== -1) navigationRef.dispatch(StackActions.pop(routes.length - sosIndex));
}

function openHome(): void {
  // Home may have opened it just before the tap arrived, and it is shown only once.
  if (navigationRef.getCurrentRoute()?.name === "Celebration") return;
  navigationRef.navigate("Main", { screen: "Tabs", params: { screen: "Home" } }, { pop: true });
}

export function openLaunchTarget(target: LaunchTarget, habits: Habit[]): void {
  // Leaving the screen would end the session, so every target leads back to it.
  if (useSosStore.getState().session) return openSos();

  closeIdleSos();
  if (target.type === "sos") return openSos(target.habitId);
  if (!useSettingsStore.getState().isTourDone) return;

  if (target.type === "habit" && habits.some(({ id }) => id === target.habitId)) {
    navigationRef.navigate("HabitDetail", { habitId: target.habitId }, { pop: true });
  } else if (target.type === "logCraving" && getActiveHabits(habits).length > 0) {
    openCravingSheet();
  } else if (target.type === "plans") {
    navigationRef.navigate("Plans", undefined, { pop: true });
  } else {
    openHome();
  }
}
