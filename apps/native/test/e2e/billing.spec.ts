import {
  choose,
  expect,
  getControl,
  getText,
  openPreview,
  openTab,
  press,
  test,
} from "../browser/preview";

const START_TRIAL = "Start 7-day free trial";

test("a purchase opens Add Habit and lasts across a reload", async ({ page }) => {
  await openPreview(page, "/?scenario=one-habit");
  await press(page, "Add habit", START_TRIAL, "Confirm purchase");
  await expect(getControl(page, "Start my streak")).toBeVisible();

  await openPreview(page, "/");
  await openTab(page, "Settings");
  await expect(getText(page, "Free trial, 7 days left")).toBeVisible();
});

test("dismissing the store sheet returns to the offer without a message", async ({ page }) => {
  await openPreview(page, "/?scenario=one-habit");
  await press(page, "Add habit", START_TRIAL, "Cancel");

  await expect(getControl(page, START_TRIAL)).toBeEnabled();
  await expect(page.getByRole("alert")).toHaveCount(0);
});

test("a chosen theme applies at once and lasts across a reload", async ({ page }) => {
  const oceanForeground = "rgb(238, 249, 253)";
  await openPreview(page, "/?scenario=one-habit&tier=premium");
  await openTab(page, "Settings");
  await choose(page, "Ocean");
  await expect(getText(page, "Currency")).toHaveCSS("color", oceanForeground);

  await openPreview(page, "/");
  await openTab(page, "Settings");
  await expect(getText(page, "Currency")).toHaveCSS("color", oceanForeground);
});
