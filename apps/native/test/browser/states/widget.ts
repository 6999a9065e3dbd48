import type { Page } from "@playwright/test";

import { choose, getControl, openTab, press } from "../preview";
import type { ScreenState } from "../screen-state";

const MULTIPLE_HABITS = "/?scenario=multiple-habits";
const LONGEST_VALUES = "/?scenario=longest-values";

async function openWidgetScreen(page: Page) {
  await openTab(page, "Settings");
  await press(page, "Widget");
}

async function showName(page: Page) {
  await openWidgetScreen(page);
  await getControl(page, "Show the habit’s name", "switch").click();
}

async function showSmallWithName(page: Page) {
  await showName(page);
  await choose(page, "Small");
}

export const WIDGET_STATES: ScreenState[] = [
  { name: "widget-discreet", url: MULTIPLE_HABITS, reach: openWidgetScreen },
  { name: "widget-small-named", url: MULTIPLE_HABITS, reach: showSmallWithName },
  { name: "widget-longest", url: LONGEST_VALUES, reach: showName },
  { name: "widget-free", url: "/?scenario=one-habit", reach: openWidgetScreen },
  { name: "widget-no-habit", url: "/?scenario=empty&tier=premium", reach: openWidgetScreen },
  {
    name: "widget-habit-removed",
    url: MULTIPLE_HABITS,
    reach: async (page) => {
      await openWidgetScreen(page);
      await choose(page, "Smoking");
      await press(page, "Back");
      await openTab(page, "Home");
      await press(page, /^Smoking, /, "More actions", "Archive", "Archive habit");
      await openWidgetScreen(page);
    },
  },
];
