import { screen } from "@testing-library/react-native";

import { listCravings } from "@/db/queries/cravings";
import { MINUTE_MS } from "@/domain/time";
import { useSettingsStore } from "@/stores/settings-store";

import {
  advanceTime,
  openTab,
  press,
  setAppState,
  setSwitch,
  spendInBackground,
  typeInto,
} from "../support/actions";
import { NOW } from "../support/fixtures";
import { renderApp } from "../support/render-app";

const launchLocked = (options = {}) =>
  renderApp({ scenario: "first-days", settings: { isAppLockEnabled: true }, ...options });
const queryCard = () => screen.queryByRole("button", { name: /^Alcohol,/ });

async function switchLockOn(beforeLaunch?) {
  const app = await renderApp({ beforeLaunch });
  await openTab("Settings");
  await press("App lock");
  await setSwitch("Lock Wane", true);
  return app;
}

test("switching the lock on hides the app-switcher preview", async () => {
  const { services } = await switchLockOn();

  expect(services.authentication.setAppSwitcherHidden).toHaveBeenLastCalledWith(true);
});

test("the lock stays off on a phone without a passcode", async () => {
  await switchLockOn(({ services }) =>
    services.authentication.isAvailable.mockResolvedValue(false),
  );

  expect(screen.getByText(/Set a passcode/)).toBeVisible();
  expect(useSettingsStore.getState().isAppLockEnabled).toBe(false);
});

test("habits are hidden until the user unlocks", async () => {
  await launchLocked();
  expect(queryCard()).toBeNull();

  await press("Unlock");
  expect(queryCard()).toBeVisible();
});

test("a refused prompt leaves the app locked", async () => {
  const { services } = await launchLocked();
  services.authentication.authenticate.mockResolvedValue(false);
  await press("Unlock");

  expect(queryCard()).toBeNull();
});

test("removing the phone's passcode does not lock the user out", async () => {
  const { services } = await launchLocked();
  services.authentication.isAvailable.mockResolvedValue(false);
  await press("Unlock");

  expect(queryCard()).toBeVisible();
});

test("a system prompt, which makes the app inactive, does not lock it", async () => {
  await launchLocked();
  await press("Unlock");
  await setAppState("inactive");

  expect(queryCard()).toBeVisible();
});

test("the background locks the app, and a typed note survives", async () => {
  await launchLocked();
  await press("Unlock");
  await press("Log craving");
  await typeInto("Note", "Private");
  await spendInBackground(MINUTE_MS);
  expect(screen.queryByLabelText("Note")).toBeNull();

  await press("Unlock");
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Private");
});

test("a link to a habit stays behind the lock", async () => {
  await launchLocked({ url: "wane://habit/alcohol" });

  expect(screen.queryByText(/alcohol/i)).toBeNull();
});

test("the helplines are reachable while locked", async () => {
  await launchLocked();
  await press("Helplines");

  expect(screen.getByRole("button", { name: /^Call Emergency services, 911,/ })).toBeVisible();
});

test("SOS runs while locked and names no habit or plan", async () => {
  await launchLocked({ scenario: "multiple-habits" });
  await press("SOS");
  await press("Skip to the timer");

  expect(screen.getByText("3:00")).toBeVisible();
  expect(screen.queryByText(/smok|alcohol|gambling|your plan/i)).toBeNull();
});

test("recording a slip from a locked SOS asks to unlock first", async () => {
  await launchLocked();
  await press("SOS");
  await advanceTime(4 * MINUTE_MS);
  await press("I slipped");
  await press("Unlock");

  expect(screen.getByRole("button", { name: "Record relapse and restart" })).toBeVisible();
});

test("a locked SOS warns against riding out withdrawal symptoms", async () => {
  await launchLocked();
  await press("SOS");

  expect(screen.getByText(/don’t ride it out/)).toBeVisible();
});

test("SOS on the lock screen above a slip returns to the same session", async () => {
  await launchLocked();
  await press("SOS");
  await advanceTime(4 * MINUTE_MS);
  await press("I slipped");
  await press("SOS");
  await press("Passed");
  await press("Done");
  await press("Unlock");

  expect(queryCard()).toBeVisible();
});

describe("a locked SOS with several habits", () => {
  async function reachQuestion() {
    const app = await launchLocked({ scenario: "multiple-habits" });
    await press("SOS");
    await advanceTime(4 * MINUTE_MS);
    return app;
  }

  test("saves its answer to the habit chosen after unlocking", async () => {
    const { database } = await reachQuestion();
    await press("Passed");
    await press("Gambling");

    expect(listCravings(database, "gambling", 1)).toMatchObject([{ at: NOW, outcome: "resisted" }]);
  });

  test("keeps the question, and names no habit, when the unlock is refused", async () => {
    const { services } = await reachQuestion();
    services.authentication.authenticate.mockResolvedValue(false);
    await press("I slipped");

    expect(screen.getByText("Your answer is saved once you unlock Wane.")).toBeVisible();
    expect(screen.queryByText("Gambling")).toBeNull();
  });
});
