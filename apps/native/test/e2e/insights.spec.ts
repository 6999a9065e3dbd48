import type { Page } from "@playwright/test";

import {
  expect,
  getControl,
  getText,
  openPreview,
  logCraving,
  openTab,
  test,
} from "../browser/preview";

const THRESHOLD_MESSAGE = "Log 5 cravings to see patterns";

async function openInsights(page: Page, query: string) {
  await openPreview(page, `/?scenario=${query}`);
  await openTab(page, "Insights");
}

const getHourChart = (page: Page) => getControl(page, /^Cravings by hour/, "slider");

/** Moves the pointer over the bar of `hour`, once the chart is drawn. */
async function hoverHour(page: Page, hour: number) {
  await expect(getHourChart(page).locator("canvas")).toBeVisible();
  const { x, y, width, height } = await getHourChart(page).boundingBox();
  await page.mouse.move(x + (width * (hour + 0.5)) / 24, y + height / 2, { steps: 5 });
}

async function tapHour(page: Page, hour: number) {
  // Waits until no closing sheet covers the chart.
  await getHourChart(page).hover();
  await hoverHour(page, hour);
  await page.mouse.down();
  await page.mouse.up();
}

test("acceptance check 8: the charts appear with the fifth log", async ({ page }) => {
  await openInsights(page, "first-days&tier=premium");
  await logCraving(page);
  await expect(getText(page, "4 of 5 logged")).toBeVisible();
  await expect(getText(page, THRESHOLD_MESSAGE)).toBeVisible();

  await logCraving(page);

  await expect(getText(page, THRESHOLD_MESSAGE)).toBeHidden();
  await expect(getHourChart(page).locator("canvas")).toBeVisible();
  await expect(getControl(page, /^Cravings by trigger/, "img").locator("canvas")).toBeVisible();
});

test("touching a bar shows its count", async ({ page }) => {
  await openInsights(page, "multiple-habits");
  await tapHour(page, 19);

  await expect(getText(page, /^7–8\sPM: [1-9]\d* cravings$/)).toBeVisible();
});

test("dragging across the bars follows the finger", async ({ page }) => {
  await openInsights(page, "multiple-habits");
  await hoverHour(page, 19);
  await page.mouse.down();
  await hoverHour(page, 3);

  await expect(getText(page, /^3–4\sAM: 0 cravings$/)).toBeVisible();
});

test.describe("in a 45-minute zone", () => {
  test.use({ timezoneId: "Asia/Kathmandu" });

  test("a craving counts in its local hour", async ({ page }) => {
    await page.clock.setSystemTime("2027-01-11T03:05:00+05:45");
    await openInsights(page, "first-days&tier=premium");
    await logCraving(page);
    await logCraving(page);
    await tapHour(page, 3);

    await expect(getText(page, /^3–4\sAM: 2 cravings$/)).toBeVisible();
  });
});
