import { answerQuestions } from "../browser/plan-actions";
import { expect, getControl, getText, openPreview, press, test } from "../browser/preview";

test("a plan comes from the real server, and survives a reload without it", async ({ page }) => {
  await openPreview(page, "/?scenario=one-habit&tier=premium");
  await press(page, "My plan");
  await answerQuestions(page);
  await press(page, "Build my plan");
  await expect(getText(page, /To wake up with a clear head”$/)).toBeVisible();
  await getControl(page, /^Ask a pharmacist/, "checkbox").click();
  await expect(getControl(page, /^Ask a pharmacist/, "checkbox")).toBeChecked();

  await page.route("**/plan", (route) => route.abort());
  await openPreview(page, "/");
  await press(page, "My plan");
  await expect(getControl(page, /^Ask a pharmacist/, "checkbox")).toBeChecked();
});

test("the request carries no identifier", async ({ page, context }) => {
  await context.addCookies([{ name: "session", value: "1", domain: "localhost", path: "/" }]);
  await openPreview(page, "/?scenario=multiple-habits");
  const requestPromise = page.waitForRequest("**/plan");
  await press(page, "My plan", "Regenerate plan", "Build a new plan");
  const request = await requestPromise;

  expect(request.url()).toBe("http://localhost:3000/plan");
  expect(request.postDataJSON()).toEqual({
    kind: "smoking",
    answers: {
      triggers: "stress,after_meal",
      previousAttempts: "two_to_four",
      longestQuitDuration: "weeks",
      lastRelapseCause: "A late party",
      reasons: "I want to run with my son again",
      hasSupport: "yes",
      peakCravingPeriod: "evening",
      alternativeActivities: "Walking, cooking",
    },
  });
  const headerNames = Object.keys(await request.allHeaders());
  expect(headerNames.filter((name) => /^(cookie|authorization|x-)/.test(name))).toEqual([]);
});
