import type { Page } from "@playwright/test";

import { choose, getControl, logCraving, openTab, scrollBy } from "../preview";
import type { ScreenState } from "../screen-state";

type Step = (page: Page) => Promise<unknown>;

const scrollToEnd: Step = (page) => scrollBy(page, 3000);
const scrollToTrend: Step = (page) =>
  getControl(page, /^(Week by week|Day by day|Weekly average)$/, "heading").evaluate((heading) =>
    heading.parentElement?.parentElement?.scrollIntoView(),
  );
const chooseAllTime: Step = (page) => choose(page, "All time");

async function tapEveningBar(page: Page) {
  const chart = getControl(page, /^Cravings by hour/, "slider");
  await chart.locator("canvas").waitFor();
  await chart.click({ position: { x: 228, y: 80 }, delay: 100 });
}

async function logTwoCravings(page: Page) {
  for (const remainingText of ["4 of 5 logged", "By trigger"]) {
    await logCraving(page);
    await page.getByText(remainingText).waitFor();
  }
}

function createState(name: string, query: string, ...steps: Step[]): ScreenState {
  return {
    name: `insights-${name}`,
    url: `/?scenario=${query}`,
    reach: async (page) => {
      await openTab(page, "Insights");
      for (const step of steps) await step(page);
    },
  };
}

export const INSIGHTS_STATES: ScreenState[] = [
  createState("default", "multiple-habits"),
  createState("selected-hour", "multiple-habits", tapEveningBar, (page) => scrollBy(page, 330)),
  createState("trend", "multiple-habits", chooseAllTime, scrollToTrend),
  createState("heatmap", "multiple-habits", scrollToEnd),
  createState("seven-days", "multiple-habits", (page) => choose(page, "7 days"), scrollToTrend),
  createState("ten-years", "large-dataset", chooseAllTime),
  createState("ten-years-trend", "large-dataset", chooseAllTime, scrollToTrend),
  createState("five-logs", "first-days&tier=premium", logTwoCravings),
  createState("too-few-logs", "first-days&tier=premium"),
  createState("too-few-matches", "multiple-habits", (page) => choose(page, "Soda (archived)")),
  createState("no-habit", "empty&tier=premium"),
  createState("locked", "one-habit"),
  createState("locked-trend", "one-habit", scrollToTrend),
];
