import type { Page } from "@playwright/test";

import { getControl, openTab, press } from "../preview";
import type { ScreenState } from "../screen-state";

async function openReminders(page: Page) {
  await openTab(page, "Settings");
  await press(page, "Reminders");
}

export const REMINDER_STATES: ScreenState[] = [
  {
    name: "reminders-offer",
    url: "/?scenario=one-habit",
    reach: (page) => getControl(page, "Dismiss").scrollIntoViewIfNeeded(),
  },
  { name: "reminders-undetermined", url: "/?scenario=one-habit", reach: openReminders },
  {
    name: "reminders-denied",
    url: "/?scenario=first-days&tier=premium&notifications=denied",
    reach: openReminders,
  },
  {
    name: "reminders-on",
    url: "/?scenario=multiple-habits&notifications=granted",
    reach: async (page) => {
      await openReminders(page);
      await getControl(page, "Peak hour heads-up", "switch").click();
      await getControl(page, "Daily reminder", "switch").click();
      await press(page, "Reminder time");
    },
  },
  {
    name: "reminders-peak-hour-offer",
    url: "/?scenario=multiple-habits&notifications=denied",
    reach: async (page) => {
      await openTab(page, "Insights");
      await getControl(page, "Peak hour heads-up", "switch").click();
      await getControl(page, "Open settings").scrollIntoViewIfNeeded();
    },
  },
];
