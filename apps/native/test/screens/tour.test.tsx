import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { SECOND_MS } from "@/domain/time";
import { useSettingsStore } from "@/stores/settings-store";

import { advanceTime, choose, openTab, press, typeInto } from "../support/actions";
import { EXPORT_V1 } from "../support/export-files";
import { renderApp } from "../support/render-app";

const FIRST_LAUNCH = { settings: { isTourDone: false } };

async function turnCard(buttonName: "Next" | "Skip") {
  await press(buttonName);
  await advanceTime(SECOND_MS);
}

test("acceptance check 1: the tour leads to a first habit that counts from 0", async () => {
  await renderApp(FIRST_LAUNCH);
  for (const topic of ["Habits", "SOS", "Milestones", "Insights"]) {
    expect(screen.getByText(topic)).toBeOnTheScreen();
    await turnCard("Next");
  }
  await press("Start");
  await choose("Smoking");
  await typeInto("Daily spend", "10.00");
  await press("Start my streak");

  expect(screen.getByRole("button", { name: /^Smoking, 0 minutes, \$0\.00 saved/ })).toBeVisible();
});

test("a screen reader reaches only the current card", async () => {
  await renderApp(FIRST_LAUNCH);
  await turnCard("Next");

  expect(screen.getByRole("heading")).toHaveTextContent(/A craving is a wave/);
});

test("Next announces the new card", async () => {
  await renderApp(FIRST_LAUNCH);
  await turnCard("Next");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining("A craving is a wave"),
  );
});

test("Skip goes to the card with the medical notice", async () => {
  await renderApp(FIRST_LAUNCH);
  await turnCard("Skip");

  expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();
  expect(useSettingsStore.getState().isTourDone).toBe(false);
});

test("a finished tour does not return at the next launch", async () => {
  const { relaunch } = await renderApp(FIRST_LAUNCH);
  await turnCard("Skip");
  await press("Start");
  await relaunch();

  expect(screen.getByRole("button", { name: "Add your first habit" })).toBeVisible();
});

test("Start leads to Home when a habit exists", async () => {
  await renderApp({ ...FIRST_LAUNCH, scenario: "one-habit" });
  await turnCard("Skip");
  await press("Start");

  expect(screen.getByRole("button", { name: /^Smoking, 12 days/ })).toBeVisible();
});

test("a replay returns to Settings", async () => {
  await renderApp();
  await openTab("Settings");
  await press("Replay tour");
  await turnCard("Skip");
  await press("Done");

  expect(screen.getByRole("button", { name: "Replay tour" })).toBeVisible();
});

test("restoring from the last card ends the tour", async () => {
  const { services, relaunch } = await renderApp(FIRST_LAUNCH);
  services.dataFiles.setNextPick(EXPORT_V1);
  await turnCard("Skip");
  await press("Restore from a file");
  await press("Choose a file");
  await press("Replace my data");
  await relaunch();

  expect(screen.getByRole("button", { name: /^Soda, 8 days/ })).toBeVisible();
});
