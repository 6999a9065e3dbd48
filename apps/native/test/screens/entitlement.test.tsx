import { act, screen } from "@testing-library/react-native";

import { FREE_ENTITLEMENT } from "@/domain/entitlement";
import { DAY_MS } from "@/domain/time";
import { useEntitlementStore } from "@/stores/entitlement-store";
import { resetStores } from "@/stores/reset-stores";

import { createEntitlement } from "../../dev/scenarios/entitlements";
import { SLOW_REPLY_MS } from "../../dev/stand-ins/fake-billing";
import { flushUpdates, openTab, press, spendInBackground } from "../support/actions";
import { hasPremium, openPlans, runTimers, START_TRIAL } from "../support/billing";
import { NOW } from "../support/fixtures";
import { renderApp } from "../support/render-app";

const PREMIUM = createEntitlement("premium", NOW);
// The "trial" tier expires 5 days after NOW.
const GRACE_END_MS = (5 + 3) * DAY_MS;

describe("checks", () => {
  test("the launch check replaces the cache", async () => {
    await renderApp({ beforeLaunch: ({ services }) => services.billing.setEntitlement(PREMIUM) });

    expect(hasPremium()).toBe(true);
  });

  test("a slow launch check does not delay the first screen", async () => {
    await renderApp({ beforeLaunch: ({ services }) => services.billing.setBehaviour("slow") });

    expect(screen.getByRole("button", { name: "Add your first habit" })).toBeVisible();
  });

  test("a foreground check ends a refunded purchase without a grace period", async () => {
    const { services } = await renderApp({ tier: "premium" });
    services.billing.setEntitlement(FREE_ENTITLEMENT);
    await spendInBackground(0);

    expect(hasPremium()).toBe(false);
  });

  test("a foreground check extends a renewed subscription", async () => {
    const { services } = await renderApp({ tier: "trial" });
    services.billing.setEntitlement(PREMIUM);
    await spendInBackground(30 * DAY_MS);

    expect(hasPremium()).toBe(true);
  });

  test.each(["fail", "offline", "unavailable"] as const)(
    "the %s behaviour leaves the cache unchanged",
    async (behaviour) => {
      const { services } = await renderApp({ tier: "premium" });
      services.billing.setBehaviour(behaviour);
      await spendInBackground(DAY_MS);

      expect(useEntitlementStore.getState()).toEqual({ entitlement: PREMIUM, lastVerifiedAt: NOW });
    },
  );
});

describe("offline", () => {
  test.each([
    ["trial", GRACE_END_MS, "Premium, waiting for the store"],
    ["trial", GRACE_END_MS + 1, "You’re on the free tier"],
    ["lifetime", 3650 * DAY_MS, "Premium for life"],
  ] as const)("a cached %s, %d ms later, reads “%s”", async (tier, elapsedMs, expectedStatus) => {
    const { services, relaunch } = await renderApp({ tier });
    services.billing.setBehaviour("offline");
    await relaunch(elapsedMs);
    await openTab("Settings");

    expect(screen.getByText(expectedStatus)).toBeVisible();
  });

  test("a purchase is cached for the next launch", async () => {
    const { services, relaunch } = await openPlans();
    await press(START_TRIAL);
    services.billing.setBehaviour("offline");
    await relaunch();

    expect(hasPremium()).toBe(true);
  });
});

describe("stale replies", () => {
  test("an older check does not overwrite a purchase", async () => {
    const { services } = await openPlans();
    services.billing.setBehaviour("slow");
    await spendInBackground(0);
    services.billing.setBehaviour("succeed");
    await press(START_TRIAL);
    await runTimers(SLOW_REPLY_MS);

    expect(hasPremium()).toBe(true);
  });

  test("an older restore does not overwrite a purchase", async () => {
    const { services } = await openPlans();
    services.billing.setBehaviour("slow");
    await press("Restore purchases");
    await press("Close");
    services.billing.setBehaviour("succeed");
    await press("Add habit");
    await press(START_TRIAL);
    await runTimers(SLOW_REPLY_MS);

    expect(hasPremium()).toBe(true);
  });

  test("of two overlapping checks, the later one applies", async () => {
    const { services } = await renderApp({
      beforeLaunch: (app) => app.services.billing.setBehaviour("slow"),
    });
    services.billing.setEntitlement(PREMIUM);
    await spendInBackground(0);
    await runTimers(SLOW_REPLY_MS);

    expect(hasPremium()).toBe(true);
  });

  test("a check that started before a reset grants nothing", async () => {
    await renderApp({
      tier: "premium",
      beforeLaunch: ({ services }) => services.billing.setBehaviour("slow"),
    });
    act(resetStores);
    await runTimers(SLOW_REPLY_MS);

    expect(hasPremium()).toBe(false);
  });

  test("a reset starts no check", async () => {
    const { services } = await renderApp({ tier: "premium" });
    const getEntitlement = jest.spyOn(services.billing, "getEntitlement");
    act(resetStores);
    await flushUpdates();

    expect(getEntitlement).not.toHaveBeenCalled();
  });
});
