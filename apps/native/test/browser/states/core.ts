import type { Page } from "@playwright/test";

import { choose, getControl, openTab, press, scrollBy, typeInto } from "../preview";
import type { ScreenState } from "../screen-state";

const EMPTY = "/?scenario=empty";
const ONE_HABIT = "/?scenario=one-habit";
const DETAIL = "/habit/smoking?scenario=one-habit";
const LONG_DETAIL = "/habit/smoking?scenario=longest-values";
const ALCOHOL_DETAIL = "/habit/alcohol?scenario=first-days";

async function finishWave(page: Page) {
  await press(page, "SOS", "Skip to the timer");
  await page.clock.fastForward("03:01");
}

async function openSettingsRow(page: Page, name: string) {
  await openTab(page, "Settings");
  await press(page, name);
}

async function lockApp(page: Page) {
  page.once("dialog", (dialog) => dialog.accept());
  await openSettingsRow(page, "App lock");
  await getControl(page, "Lock Wane", "switch").click();
  await page.getByRole("switch", { checked: true }).waitFor();
  await page.reload();
  await getControl(page, "Unlock").waitFor();
}

export const CORE_STATES: ScreenState[] = [
  { name: "home-empty", url: EMPTY },
  { name: "home-one-habit", url: ONE_HABIT },
  { name: "home-alcohol", url: "/?scenario=first-days" },
  { name: "home-several", url: "/?scenario=multiple-habits" },
  { name: "home-read-only", url: "/?scenario=premium-expired" },
  { name: "home-longest", url: "/?scenario=longest-values" },
  { name: "drawer", url: "/?scenario=multiple-habits", reach: (page) => press(page, "Open menu") },
  {
    name: "drawer-longest",
    url: "/?scenario=longest-values",
    reach: (page) => press(page, "Open menu"),
  },
  {
    name: "habit-add",
    url: EMPTY,
    reach: async (page) => {
      await press(page, "Add your first habit");
      await choose(page, "Smoking");
      await typeInto(page, "Daily spend", "10.00");
    },
  },
  {
    name: "habit-add-errors",
    url: EMPTY,
    reach: async (page) => {
      await press(page, "Add your first habit");
      await choose(page, "Alcohol");
      await typeInto(page, "Daily spend", "1,234");
      await press(page, "Start my streak");
      await scrollBy(page, 600);
    },
  },
  { name: "habit-edit", url: DETAIL, reach: (page) => press(page, "More actions", "Edit") },
  { name: "habit-detail", url: DETAIL },
  { name: "habit-detail-streaks", url: DETAIL, reach: (page) => scrollBy(page, 1100) },
  {
    name: "habit-detail-cravings",
    url: DETAIL,
    reach: async (page) => {
      await choose(page, "Cravings");
      await scrollBy(page, 300);
    },
  },
  { name: "habit-detail-longest", url: LONG_DETAIL },
  { name: "habit-detail-longest-history", url: LONG_DETAIL, reach: (page) => scrollBy(page, 3000) },
  { name: "habit-detail-archived", url: "/habit/sugar?scenario=multiple-habits" },
  {
    name: "habit-read-only",
    url: "/habit/gambling?scenario=premium-expired",
    reach: (page) => press(page, "Log craving"),
  },
  { name: "habit-menu", url: DETAIL, reach: (page) => press(page, "More actions") },
  { name: "habit-delete", url: DETAIL, reach: (page) => press(page, "More actions", "Delete") },
  {
    name: "archived",
    url: "/?scenario=multiple-habits",
    reach: (page) => press(page, "Open menu", "Archived"),
  },
  { name: "archived-empty", url: ONE_HABIT, reach: (page) => press(page, "Open menu", "Archived") },
  { name: "timeline-free", url: DETAIL, reach: (page) => press(page, "See all milestones") },
  {
    name: "timeline-premium",
    url: `${DETAIL}&tier=premium`,
    reach: (page) => press(page, "See all milestones"),
  },
  {
    name: "timeline-alcohol",
    url: ALCOHOL_DETAIL,
    reach: (page) => press(page, "See all milestones"),
  },
  {
    name: "celebration",
    url: `${ONE_HABIT}&tier=premium`,
    reach: (page) => page.clock.fastForward("48:00:00"),
  },
  { name: "relapse", url: DETAIL, reach: (page) => press(page, "Record relapse") },
  {
    name: "relapse-gambling",
    url: "/habit/gambling?scenario=multiple-habits",
    reach: (page) => press(page, "Record relapse"),
  },
  {
    name: "craving",
    url: ONE_HABIT,
    reach: async (page) => {
      await press(page, "Log craving");
      // A click while the sheet is still rising would scroll its container.

      await page.waitForTimeout(600);
      await choose(page, "4, Strong");
      await choose(page, "Stress");
    },
  },
  { name: "sos-choice", url: "/sos?scenario=multiple-habits" },
  {
    name: "sos-breathing",
    url: "/sos?scenario=one-habit",
    reach: (page) => page.clock.fastForward("00:16"),
  },
  {
    name: "sos-wave",
    url: "/sos?scenario=one-habit",
    reach: async (page) => {
      await press(page, "Skip to the timer");
      await page.clock.fastForward("01:43");
    },
  },
  {
    name: "sos-wave-alcohol",
    url: ALCOHOL_DETAIL,
    reach: (page) => press(page, "SOS", "Skip to the timer"),
  },
  { name: "sos-outcome", url: ONE_HABIT, reach: finishWave },
  {
    name: "sos-passed",
    url: ONE_HABIT,
    reach: async (page) => {
      await finishWave(page);
      await press(page, "Passed");
    },
  },
  {
    name: "sos-helplines",
    url: "/sos?scenario=one-habit",
    reach: (page) => press(page, "Helplines", /^Call 988/),
  },
  { name: "resources", url: ONE_HABIT, reach: (page) => openTab(page, "Resources") },
  {
    name: "resources-region",
    url: "/sos?scenario=empty",
    reach: (page) => press(page, "Helplines", "United States"),
  },
  {
    name: "resources-unlisted",
    url: "/sos?scenario=empty",
    reach: async (page) => {
      await press(page, "Helplines", "United States");
      await typeInto(page, "Search regions", "else");
      await choose(page, "Somewhere else");
    },
  },
  {
    name: "alcohol-safety",
    url: ALCOHOL_DETAIL,
    reach: (page) => press(page, /Know the warning signs/),
  },
  { name: "settings", url: ONE_HABIT, reach: (page) => openTab(page, "Settings") },
  { name: "settings-currency", url: ONE_HABIT, reach: (page) => openSettingsRow(page, "Currency") },
  { name: "app-lock", url: ONE_HABIT, reach: (page) => openSettingsRow(page, "App lock") },
  { name: "app-lock-locked", url: ONE_HABIT, reach: lockApp },
  {
    name: "app-lock-sos",
    url: "/?scenario=multiple-habits",
    reach: async (page) => {
      await lockApp(page);
      await finishWave(page);
    },
  },
  {
    name: "database-error",
    url: EMPTY,
    reach: async (page) => {
      await page.evaluate(async () =>
        (await caches.open("wane")).put("/wane.db", new Response("Not a database")),
      );
      await page.reload();
      await getControl(page, "Retry").waitFor();
    },
  },
];
