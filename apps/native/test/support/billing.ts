import { act } from "@testing-library/react-native";

import { navigationRef } from "@/navigation/navigation-ref";
import { readAccess } from "@/stores/entitlement-store";

import { flushUpdates, press } from "./actions";
import { renderApp } from "./render-app";

export const START_TRIAL = "Start 7-day free trial";

export function hasPremium() {
  return readAccess(Date.now()).isPremium;
}

/** Opens Plans as a free user who asks for a second habit. */
export async function openPlans(
  beforeLaunch?: NonNullable<Parameters<typeof renderApp>[0]>["beforeLaunch"],
) {
  const app = await renderApp({ habits: [{ streakHours: 0 }], beforeLaunch });
  await press("Add habit");
  return app;
}

export function getRouteName() {
  return navigationRef.getCurrentRoute()?.name;
}

/** Runs every timer of the next `durationMs`, which `advanceTime` skips. */
export async function runTimers(durationMs: number) {
  // Fake timers delay by 1 ms a zero-delay timer that another timer starts.
  await act(() => jest.advanceTimersByTimeAsync(durationMs + 1));
  await flushUpdates();
}
