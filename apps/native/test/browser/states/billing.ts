import type { Page } from "@playwright/test";

import { DAY_MS } from "../../../src/domain/time";
import { choose, getControl, getText, openTab, press } from "../preview";
import type { ScreenState } from "../screen-state";
import { setBillingBehaviour } from "../store";

const FREE = "/?scenario=one-habit";
const START_TRIAL = "Start 7-day free trial";

async function openFromSettings(page: Page, ...names: string[]) {
  await openTab(page, "Settings");
  await press(page, ...names);
}

/** Makes the slow store's reply outlast the screenshots. */
async function holdStoreReplies(page: Page) {
  await setBillingBehaviour(page, "slow");
  await page.evaluate(() => {
    const startTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs = 0) =>
        delayMs < 5000 ? startTimer(callback, delayMs) : 0,
    });
  });
}

export const BILLING_STATES: ScreenState[] = [
  { name: "billing-plans", url: FREE, reach: (page) => press(page, "Add habit") },
  {
    name: "billing-plans-reminder",
    url: `${FREE}&notifications=granted`,
    reach: (page) => press(page, "Add habit"),
  },
  {
    name: "billing-plans-lifetime-selected",
    url: FREE,
    reach: async (page) => {
      await openFromSettings(page, "Plans");
      await choose(page, /^Lifetime/);
    },
  },
  {
    name: "billing-loading",
    url: FREE,
    reach: async (page) => {
      await holdStoreReplies(page);
      await press(page, "Add habit");
    },
  },
  {
    name: "billing-offline",
    url: FREE,
    reach: async (page) => {
      await setBillingBehaviour(page, "offline");
      await press(page, "Add habit");
    },
  },
  {
    name: "billing-unavailable",
    url: FREE,
    reach: async (page) => {
      await setBillingBehaviour(page, "unavailable");
      await press(page, "Add habit");
    },
  },
  {
    name: "billing-store-sheet",
    url: FREE,
    reach: (page) => press(page, "Add habit", START_TRIAL),
  },
  {
    name: "billing-purchasing",
    url: FREE,
    reach: async (page) => {
      await press(page, "Add habit");
      await getControl(page, START_TRIAL).waitFor();
      await holdStoreReplies(page);
      await press(page, START_TRIAL, "Confirm purchase");
    },
  },
  {
    name: "billing-failed",
    url: FREE,
    reach: async (page) => {
      await setBillingBehaviour(page, "fail");
      await press(page, "Add habit", START_TRIAL);
    },
  },
  {
    name: "billing-purchased",
    url: FREE,
    reach: async (page) => {
      await press(page, "Add habit", START_TRIAL, "Confirm purchase");
      await getText(page, "Premium is on. Thank you.").waitFor();
    },
  },
  {
    name: "billing-nothing-to-restore",
    url: FREE,
    reach: (page) => press(page, "Add habit", "Restore purchases"),
  },
  {
    name: "billing-restored",
    url: `${FREE}&tier=premium`,
    reach: (page) => openFromSettings(page, "Restore purchases"),
  },
  ...["trial", "premium", "lifetime"].map((tier) => ({
    name: `billing-tier-${tier}`,
    url: `${FREE}&tier=${tier}`,
    reach: (page: Page) => openFromSettings(page, "Plans"),
  })),
  {
    name: "billing-grace-period",
    url: `${FREE}&tier=trial`,
    reach: async (page) => {
      await openFromSettings(page, "Plans");
      await page.clock.fastForward(5.5 * DAY_MS);
    },
  },
  { name: "billing-themes-locked", url: FREE, reach: (page) => openTab(page, "Settings") },
  {
    name: "billing-themes-unlocked",
    url: `${FREE}&tier=trial`,
    reach: (page) => openTab(page, "Settings"),
  },
  { name: "billing-about", url: FREE, reach: (page) => openFromSettings(page, "About") },
  {
    name: "billing-terms",
    url: FREE,
    reach: (page) => openFromSettings(page, "About", "Terms of use"),
  },
  {
    name: "billing-privacy",
    url: FREE,
    reach: (page) => openFromSettings(page, "About", "Privacy policy"),
  },
];
