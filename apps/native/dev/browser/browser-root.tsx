import { Uniwind } from "uniwind";

import type { ThemeName } from "@/domain/settings";
import { getColorScheme } from "@/theme/palettes";

import { createDevServices, DevApp, type LaunchOptions } from "../dev-app";
import { DEV_TIERS } from "../scenarios/entitlements";
import { SCENARIO_NAMES } from "../scenarios/scenarios";
import { browserAuthentication } from "./browser-authentication";
import { browserDataFiles } from "./browser-data-files";
import { openBrowserDatabase } from "./browser-database";
import { BrowserDateTimePicker } from "./browser-date-time-picker";
import { browserNotifications } from "./browser-notifications";
import { browserSystem } from "./browser-system";
import { browserVoice } from "./browser-voice";

/** Removes the parameters from the address, so that a reload keeps the data. */
function takeLaunchOptions(): LaunchOptions {
  const parameters = new URLSearchParams(location.search);
  history.replaceState(null, "", location.pathname);
  return {
    scenario: SCENARIO_NAMES.find((name) => name === parameters.get("scenario")),
    tier: DEV_TIERS.find((name) => name === parameters.get("tier")),
  };
}

const services = createDevServices(location.hostname, takeLaunchOptions(), {
  openDatabase: openBrowserDatabase,
  DateTimePicker: BrowserDateTimePicker,
  authentication: browserAuthentication,
  dataFiles: browserDataFiles,
  notifications: browserNotifications,
  system: browserSystem,
  voice: browserVoice,
});

// react-native-web draws the thumb of a switch teal when it is on. A phone uses `thumbColor`.
document.head.appendChild(document.createElement("style")).textContent =
  "div:has(+ input[role=switch]) { background-color: white !important }";

// Lets the screenshot run show one state in every theme.
function setPreviewTheme(theme: ThemeName): void {
  Uniwind.setTheme(theme);
  browserSystem.setColorScheme(getColorScheme(theme));
}
Object.assign(globalThis, { setPreviewTheme });

export default function BrowserRoot() {
  return <DevApp services={services} />;
}
