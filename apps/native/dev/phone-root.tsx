import { reloadAppAsync } from "expo";
import Constants from "expo-constants";
import { registerDevMenuItems } from "expo-dev-client";

import { createDevServices, DevApp, type LaunchOptions } from "./dev-app";
import { BILLING_MENU_ITEMS } from "./dev-billing";
import { devStorage } from "./dev-storage";
import { DEV_TIERS } from "./scenarios/entitlements";
import { SCENARIO_NAMES } from "./scenarios/scenarios";

const OPTIONS_KEY = "launchOptions";

function reloadWith(options: LaunchOptions): void {
  devStorage.set(OPTIONS_KEY, JSON.stringify(options));
  void reloadAppAsync();
}

function takeLaunchOptions(): LaunchOptions {
  const options: LaunchOptions = JSON.parse(devStorage.getString(OPTIONS_KEY) ?? "{}");
  devStorage.remove(OPTIONS_KEY);
  return options;
}

void registerDevMenuItems([
  ...SCENARIO_NAMES.map((scenario) => ({
    name: `Scenario: ${scenario}`,
    callback: () => reloadWith({ scenario }),
  })),
  ...DEV_TIERS.map((tier) => ({ name: `Tier: ${tier}`, callback: () => reloadWith({ tier }) })),
  ...BILLING_MENU_ITEMS,
]);

// The plan server runs on the machine that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`);
const services = createDevServices(hostname, takeLaunchOptions());

export default function PhoneRoot() {
  return <DevApp services={services} />;
}
