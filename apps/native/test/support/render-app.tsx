import "./register-themes";
import { render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { App } from "@/app";
import type { Database } from "@/db/database";
import type { Settings } from "@/domain/settings";
import { useAppLockStore } from "@/stores/app-lock-store";
import { refreshClock } from "@/stores/clock-store";
import { closeCravingSheet } from "@/stores/craving-sheet-store";
import { useEntitlementStore } from "@/stores/entitlement-store";
import { updateSettings, useSettingsStore } from "@/stores/settings-store";
import { useSosStore } from "@/stores/sos-store";

import { createEntitlement, type DevTier } from "../../dev/scenarios/entitlements";
import { applyScenario, type ScenarioName } from "../../dev/scenarios/scenarios";
import { type HabitSeed, seedHabit } from "../../dev/scenarios/seed-habit";
import { createFakeServices, type FakeServices } from "../fakes/fake-services";
import { flushUpdates } from "./actions";
import { openTestDatabase } from "./database";
import { NOW } from "./fixtures";

type AppContext = { database: Database; services: FakeServices };

type AppOptions = {
  scenario?: ScenarioName;
  /** Added to the scenario's habits. */
  habits?: HabitSeed[];
  /** Replaces the scenario's tier, in the store and in the cache. */
  tier?: DevTier;
  settings?: Partial<Settings>;
  now?: number;
  /** The deep link that launches the app, such as "wane://habit/smoking". */
  url?: string;
  beforeLaunch?: (context: AppContext) => unknown;
};

async function launchApp(services: FakeServices, url?: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url ?? null);
  refreshClock();
  render(<App services={services} />);
  await flushUpdates();
}

/** Launches the whole app on a real SQLite database, with fake timers set to `now`. */
export async function renderApp(options: AppOptions = {}) {
  const { scenario = "empty", habits = [], tier, settings = {}, now = NOW } = options;
  const { database, connection } = await openTestDatabase();
  jest.useFakeTimers({ now });

  const scenarioEntitlement = applyScenario(database, scenario, now);
  const entitlement = tier ? createEntitlement(tier, now) : scenarioEntitlement;
  useEntitlementStore.setState({ entitlement, lastVerifiedAt: now });
  updateSettings(settings);
  for (const habit of habits) seedHabit(database, habit, now);

  const services = createFakeServices(database, entitlement);
  await options.beforeLaunch?.({ database, services });
  await launchApp(services, options.url);

  /** Ends the process, lets `elapsedMs` pass, and launches again from what was stored. */
  async function relaunch(elapsedMs = 0, url?: string) {
    screen.unmount();
    jest.setSystemTime(Date.now() + elapsedMs);
    closeCravingSheet();
    useAppLockStore.setState({ isAuthenticated: false });
    for (const store of [useSettingsStore, useEntitlementStore, useSosStore])
      await store.persist.rehydrate();
    await launchApp(services, url);
  }

  return { database, connection, services, relaunch };
}

afterEach(() => {
  jest.useRealTimers();
});
