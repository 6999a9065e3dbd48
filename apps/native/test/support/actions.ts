import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

import { SECOND_MS } from "@/domain/time";

import { matchName } from "./control-name";

const FLUSH_ROUND_COUNT = 6;

type Name = string | RegExp;

const appStateListeners = new Set<(status: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
  if (type === "change") appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

/** Runs pending promises, zero-delay timers and the renders that follow. No time passes. */
export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

/** Jumps the clock, and runs only the timers of the last second. */
export async function advanceTime(durationMs: number) {
  const timerMs = Math.min(durationMs, SECOND_MS);
  jest.setSystemTime(Date.now() + durationMs - timerMs);
  await act(() => jest.advanceTimersByTimeAsync(timerMs));
  await flushUpdates();
}

export async function press(name: Name, role: "button" | "radio" | "checkbox" | "link" = "button") {
  fireEvent.press(screen.getByRole(role, { name: matchName(name) }));
  await flushUpdates();
}

export async function choose(name: Name) {
  await press(name, "radio");
}

export async function setSwitch(name: Name, isOn: boolean) {
  fireEvent(screen.getByRole("switch", { name }), "valueChange", isOn);
  await flushUpdates();
}

export async function openTab(name: "Home" | "Insights" | "Resources" | "Settings") {
  fireEvent.press(screen.getByLabelText(name));
  await flushUpdates();
}

/** The drawer is revealed by an animated prop, which Jest does not apply. */
export async function pressDrawerItem(label: string) {
  await press("Open menu");
  fireEvent.press(screen.getByLabelText(label, { includeHiddenElements: true }));
  await flushUpdates();
}

export async function typeInto(label: Name, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** `localTime` is like "2027-01-05T09:00". */
export async function pickTime(fieldName: Name, localTime: string) {
  await press(fieldName);
  await typeInto("Date and time picker", localTime);
}

export async function setAppState(status: AppStateStatus) {
  act(() => {
    for (const listener of new Set(appStateListeners)) listener(status);
  });
  await flushUpdates();
}

/** Sends the app to the background for `durationMs`, and back. */
export async function spendInBackground(durationMs: number) {
  await setAppState("background");
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState("active");
}
