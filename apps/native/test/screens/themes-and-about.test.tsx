import { screen } from "@testing-library/react-native";
import { Uniwind } from "uniwind";

import { FREE_ENTITLEMENT } from "@/domain/entitlement";

import { createEntitlement } from "../../dev/scenarios/entitlements";
import { choose, openTab, press, spendInBackground } from "../support/actions";
import { START_TRIAL } from "../support/billing";
import { NOW } from "../support/fixtures";
import { renderApp } from "../support/render-app";

jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: { version: "2.3.4" } },
}));

async function openSettings(options = {}) {
  const app = await renderApp(options);
  await openTab("Settings");
  return app;
}

describe("themes", () => {
  test.each([
    ["Dark", "dark", "dark"],
    ["Ocean", "ocean", "dark"],
    ["Forest", "forest", "light"],
  ])(
    "choosing %s applies it to the app and to system surfaces",
    async (label, expectedTheme, expectedScheme) => {
      const { services } = await openSettings({ tier: "premium" });
      await choose(label);

      expect(Uniwind.currentTheme).toBe(expectedTheme);
      expect(services.system.setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
    },
  );

  test("a saved theme is the only one applied at launch", async () => {
    const setTheme = jest.spyOn(Uniwind, "setTheme");
    await renderApp({ tier: "premium", settings: { theme: "ocean" } });

    expect(setTheme.mock.calls).toEqual([["ocean"]]);
  });

  test("Light needs no premium", async () => {
    await openSettings();
    await choose("Light");

    expect(screen.getByRole("radio", { name: "Light" })).toBeChecked();
  });

  test("a locked theme opens Plans with the headline for themes", async () => {
    await openSettings();
    await choose("Ocean");

    expect(screen.getByRole("heading", { name: "Make Wane feel like yours." })).toBeVisible();
  });

  test("a locked theme applies after the purchase", async () => {
    await openSettings();
    await choose("Ocean");
    await press(START_TRIAL);

    expect(screen.getByRole("radio", { name: "Ocean" })).toBeChecked();
  });

  test("a locked theme is not saved when Plans is closed", async () => {
    const { services } = await openSettings();
    await choose("Ocean");
    await press("Close");
    services.billing.setEntitlement(createEntitlement("premium", NOW));
    await spendInBackground(0);

    expect(Uniwind.currentTheme).toBe("light");
  });

  test("a lapse falls back to Light", async () => {
    const { services } = await openSettings({ tier: "premium", settings: { theme: "forest" } });
    services.billing.setEntitlement(FREE_ENTITLEMENT);
    await spendInBackground(0);

    expect(Uniwind.currentTheme).toBe("light");
    expect(screen.getByRole("radio", { name: "Light" })).toBeChecked();
  });

  test("renewing brings the chosen theme back", async () => {
    await openSettings({ tier: "free", settings: { theme: "forest" } });
    await press("Plans");
    await press(START_TRIAL);

    expect(Uniwind.currentTheme).toBe("forest");
  });
});

describe("About", () => {
  test("shows the version and the medical notice", async () => {
    await openSettings();
    await press("About");

    expect(screen.getByText("Version 2.3.4")).toBeVisible();
    expect(screen.getByText(/not medical advice/)).toBeVisible();
  });

  test.each([
    ["Terms of use", /renews automatically/],
    ["Privacy policy", /eight answers and the kind of habit/],
  ])("opens %s", async (name, expectedText) => {
    await openSettings();
    await press("About");
    await press(name);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
