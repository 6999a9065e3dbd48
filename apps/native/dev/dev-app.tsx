import { App } from "@/app";
import { type Database, prepareDatabase } from "@/db/database";
import type { Entitlement } from "@/domain/entitlement";
import { createDeviceServices, type Services } from "@/services/services";
import { useEntitlementStore } from "@/stores/entitlement-store";

import { devBilling, DevStoreSheet, setDevEntitlement } from "./dev-billing";
import { createEntitlement, type DevTier } from "./scenarios/entitlements";
import { applyScenario, type ScenarioName } from "./scenarios/scenarios";

const SERVER_PORT = 3000;

export type LaunchOptions = { scenario?: ScenarioName; tier?: DevTier };

function applyLaunchOptions(database: Database, { scenario, tier }: LaunchOptions): void {
  const now = Date.now();
  let entitlement: Entitlement | undefined;
  if (scenario) entitlement = applyScenario(database, scenario, now);
  if (tier) entitlement = createEntitlement(tier, now);
  if (!entitlement) return;

  setDevEntitlement(entitlement);
  useEntitlementStore.setState({ entitlement, lastVerifiedAt: now });
}

/** The device services with the fake store, and any other `standIns`. */
export function createDevServices(
  hostname: string,
  options: LaunchOptions,
  standIns: Partial<Services> = {},
): Services {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${hostname}:${SERVER_PORT}`;
  const services = { ...createDeviceServices(serverUrl), billing: devBilling, ...standIns };

  async function openDatabase() {
    const database = await prepareDatabase(await services.openDatabase());
    applyLaunchOptions(database, options);
    // The screen benchmark times Home from here.
    performance.mark("database-open");
    return database;
  }
  return { ...services, openDatabase };
}

export function DevApp({ services }: { services: Services }) {
  return (
    <>
      <App services={services} />
      <DevStoreSheet />
    </>
  );
}
