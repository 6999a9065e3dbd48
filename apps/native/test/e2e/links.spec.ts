import { expect, getControl, getText, openPreview, openTab, press, test } from "../browser/preview";

test("a reload on a screen that is not linkable lands on Home", async ({ page }) => {
  await openPreview(page, "/?scenario=one-habit");
  await openTab(page, "Settings");
  await press(page, "Reminders");
  await openPreview(page, page.url());

  await expect(getText(page, "Good evening")).toBeVisible();
});

test("a reload during SOS resumes the session, with Home beneath it", async ({ page }) => {
  await openPreview(page, "/?scenario=one-habit");
  await press(page, "SOS", "Skip to the timer");
  await openPreview(page, page.url());

  await expect(getControl(page, "Skip to the timer")).toBeHidden();
  await press(page, "Close");
  await expect(getText(page, "Good evening")).toBeVisible();
});

test("an address cannot open a celebration", async ({ page }) => {
  await openPreview(page, "/Celebration?habitId=smoking&milestone=text&scenario=one-habit");

  await expect(getText(page, "Good evening")).toBeVisible();
});
