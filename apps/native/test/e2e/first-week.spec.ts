import {
  choose,
  expect,
  getControl,
  getText,
  logCraving,
  openPreview,
  openTab,
  press,
  test,
  typeInto,
} from "../browser/preview";

const DAY_MS = 86_400_000;

/** Closes the app, and opens it again `dayCount` days later. */
async function returnAfterDays(page, dayCount) {
  const now = await page.evaluate(() => Date.now());
  await page.goto("about:blank");
  await page.clock.setSystemTime(now + dayCount * DAY_MS);
  await openPreview(page, "/");
}

test("a first week with a relapse, a trial and its lapse loses nothing", async ({ page }) => {
  await openPreview(page, "/");
  await press(page, "Skip", "Start");
  await choose(page, "Smoking");
  await typeInto(page, "Daily spend", "10");
  await press(page, "Start my streak");
  await logCraving(page);
  await getText(page, "Craving saved.").waitFor();

  await returnAfterDays(page, 2);
  await press(
    page,
    "Keep going",
    /^Smoking, 2 days/,
    "Record relapse",
    "Record relapse and restart",
    "Back",
  );
  await press(page, "Add habit", "Start 7-day free trial", "Confirm purchase");
  await choose(page, "Sugar");
  await press(page, "Start my streak");
  await expect(getControl(page, /^Sugar, 0 minutes.*\.$/)).not.toHaveAccessibleName(/Read-only/);

  await returnAfterDays(page, 8);
  await press(page, "Keep going");
  await expect(getControl(page, /^Sugar, 8 days/)).toHaveAccessibleName(/Read-only/);
  await expect(getControl(page, /^Smoking, 8 days/)).not.toHaveAccessibleName(/Read-only/);
  await openTab(page, "Settings");
  await expect(getText(page, "You’re on the free tier")).toBeVisible();
});
