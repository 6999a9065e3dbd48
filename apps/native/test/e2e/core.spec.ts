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

/** `localTime` is in New York, where the tests start at 2027-01-10 19:41. */
async function addHabit(page, { kind = "Smoking", spend = "10.00", localTime = "" } = {}) {
  await openPreview(page, "/?scenario=empty");
  await press(page, "Add your first habit");
  await choose(page, kind);
  await typeInto(page, "Daily spend", spend);
  if (localTime) {
    await press(page, /^Quit since/);
    await page.getByLabel("Date and time").fill(localTime);
  }
  await press(page, "Start my streak");
}

test("acceptance check 2: 36 hours at 8.00 a day shows $12.00 saved", async ({ page }) => {
  await addHabit(page, { spend: "8.00", localTime: "2027-01-09T07:41" });
  await page.clock.setFixedTime("2027-01-10T19:41:30-05:00");

  await expect(getText(page, "$12.00")).toBeVisible();
});

test("acceptance check 3: Add habit at the free limit opens Plans and creates no habit", async ({
  page,
}) => {
  await openPreview(page, "/?scenario=one-habit");
  await press(page, "Add habit");
  await expect(getControl(page, /Yearly/, "radio")).toBeVisible();

  await press(page, "Close");
  await expect(page.getByRole("button", { name: /saved.*Next/ })).toHaveCount(1);
});

test("acceptance check 4: a relapse turns a 5-day streak into history and the longest", async ({
  page,
}) => {
  await addHabit(page, { localTime: "2027-01-05T19:41" });
  await press(page, /^Smoking, 5 days/, "Record relapse", "Record relapse and restart");

  await expect(getControl(page, /^Smoking, 0 minutes/, "img")).toBeVisible();
  await expect(getText(page, "5 d")).toBeVisible();
  await page.getByText("History", { exact: true }).scrollIntoViewIfNeeded();
  await expect(getText(page, "5 days")).toBeVisible();
});

test("acceptance check 5: SOS runs offline and Passed saves a resisted log", async ({
  page,
  context,
}) => {
  await addHabit(page);
  await context.setOffline(true);
  await press(page, "SOS");
  const circle = page.getByTestId("breathing-circle");
  const firstTransform = await circle.evaluate((element) => element.style.transform);
  await expect
    .poll(() => circle.evaluate((element) => element.style.transform))
    .not.toBe(firstTransform);

  await press(page, "Skip to the timer");
  await expect(page.getByRole("timer")).toHaveText(/^(3:00|2:5\d)$/);
  await page.clock.fastForward("03:00");
  await press(page, "Passed", "Done");
  await expect(getText(page, "1 craving beaten")).toBeVisible();
});

test("acceptance check 9: at 73 hours, early mental-clarity items are reached and later ones locked", async ({
  page,
}) => {
  await addHabit(page, { kind: "Doomscrolling", localTime: "2027-01-07T18:41" });
  await press(page, /^Doomscrolling, 3 days 1 hour/, "See all milestones");

  await expect(getControl(page, "Mental clarity", "heading")).toBeVisible();
  await expect(getText(page, /^Reached Jan 10, 2027/)).toBeVisible();
  await expect(getText(page, "Premium milestone")).toBeVisible();
});

test("acceptance check 12: the withdrawal guidance and helplines show offline", async ({
  page,
  context,
}) => {
  await openPreview(page, "/?scenario=empty");
  await context.setOffline(true);
  await openTab(page, "Resources");

  await expect(getText(page, "Drinking heavily?")).toBeVisible();
  await expect(getControl(page, "Call Emergency services, 911")).toBeVisible();
});

test("a habit, its SOS slip and its relapse note are all there after a reload", async ({
  page,
}) => {
  await addHabit(page, { localTime: "2027-01-05T19:41" });
  await press(page, "SOS", "Skip to the timer");
  await page.clock.fastForward("03:01");
  await press(page, "I slipped");
  await typeInto(page, "Note", "Late party");
  await press(page, "Record relapse and restart");
  await getControl(page, /^Smoking, 0 minutes/).waitFor();

  await page.reload();
  await press(page, /^Smoking, 0 minutes/);
  await choose(page, "Cravings");
  await expect(getControl(page, /^SOS, Slipped/)).toBeVisible();
  await choose(page, "Streaks");
  await expect(getText(page, "Late party")).toBeVisible();
});

test("deleting a habit asks first, in a dialog that is on screen", async ({ page }) => {
  await openPreview(page, "/habit/smoking?scenario=one-habit");
  await press(page, "More actions", "Delete");
  await expect(getControl(page, "Delete habit")).toBeInViewport();

  await press(page, "Delete habit");
  await expect(getControl(page, "Add your first habit")).toBeVisible();
});
