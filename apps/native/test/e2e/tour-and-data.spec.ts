import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { openDataScreen, pickFile } from "../browser/data-actions";
import {
  choose,
  expect,
  getControl,
  getText,
  openPreview,
  openTab,
  press,
  test,
  typeInto,
} from "../browser/preview";

async function deleteAllData(page: Page) {
  await openDataScreen(page, "Delete all data");
  await typeInto(page, "Type DELETE to confirm", "DELETE");
  await press(page, "Delete everything");
}

async function downloadExport(page: Page) {
  await openDataScreen(page, "Export data");
  const download = page.waitForEvent("download");
  await press(page, "Export my data");
  const path = await (await download).path();
  await press(page, "Back");
  return { path, contents: { ...JSON.parse(await readFile(path, "utf8")), exportedAt: null } };
}

test("acceptance check 1: the tour leads to a first habit that counts from 0", async ({ page }) => {
  await openPreview(page, "/");
  await press(page, "Next", "Next", "Next", "Next");
  await expect(page.getByRole("heading")).toHaveText(/It stays on/);
  await press(page, "Start");
  await choose(page, "Smoking");
  await typeInto(page, "Daily spend", "10.00");
  await press(page, "Start my streak");

  await expect(getControl(page, /^Smoking, 0 minutes, \$0\.00 saved/)).toBeVisible();
});

test("a swipe turns a tour card", async ({ page }) => {
  await openPreview(page, "/");
  await page.getByRole("heading").hover({ position: { x: 320, y: 10 } });
  await page.mouse.down();
  await page.mouse.move(30, 540, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole("heading")).toHaveText(/A craving is a wave/);
  await expect(getControl(page, "Card 2 of 5", "img")).toBeVisible();
});

test("acceptance check 11: the tour returns, and Restore purchases brings premium back", async ({
  page,
}) => {
  await openPreview(page, "/?scenario=multiple-habits");
  await deleteAllData(page);
  await press(page, "Skip", "Start", "Close");
  await expect(getControl(page, "Add your first habit")).toBeVisible();
  await openTab(page, "Settings");
  await expect(getControl(page, "Plans")).toContainText("free tier");
  await press(page, "Restore purchases");

  await expect(getText(page, "Your purchase is restored.")).toBeVisible();
  await expect(getControl(page, "Plans")).not.toContainText("free tier");
});

test("export, delete all and restore give the same export again", async ({ page }) => {
  await openPreview(page, "/?scenario=multiple-habits");
  const firstExport = await downloadExport(page);
  await deleteAllData(page);
  await press(page, "Skip", "Restore from a file");
  await pickFile(page, firstExport.path);
  await press(page, "Replace my data");

  expect((await downloadExport(page)).contents).toEqual(firstExport.contents);
});
