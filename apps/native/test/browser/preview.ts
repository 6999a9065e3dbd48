import { test as base, expect, type Page } from "@playwright/test";

import { matchName } from "../support/control-name";

/** A Sunday evening in the tests' time zone. */
const START_TIME = "2027-01-10T19:41:00-05:00";

export { expect };

/** Every test runs on a controllable clock with a phone's insets, and fails on a console error. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => {
      // Chromium logs a failed request itself, and some tests refuse one on purpose.
      if (message.type() === "error" && !message.text().startsWith("Failed to load resource"))
        errors.push(message.text());
    });
    // A dev server would otherwise reload the page when a file changes.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await page.clock.install({ time: START_TIME });
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 47, bottom: 34 } });

    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** `url` is like "/habit/smoking?scenario=one-habit&tier=premium". */
export async function openPreview(page: Page, url: string) {
  await page.goto(url);
  await page.getByRole("button").first().waitFor({ timeout: 90_000 });
}

/** Finds a visible control.  */
export function getControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page["getByRole"]>[0] = "button",
) {
  return page
    .getByRole(role, { name: matchName(name) })
    .filter({ visible: true })
    .last();
}

export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

/** Presses buttons in order. */
export async function press(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getControl(page, name).click();
}

export async function choose(page: Page, name: string | RegExp) {
  await getControl(page, name, "radio").click();
}

export async function typeInto(page: Page, name: string, text: string) {
  await getControl(page, name, "textbox").fill(text);
}

export async function openTab(page: Page, name: string) {
  await getControl(page, name, "tab").click();
}

/** Scrolls the content under the middle of the screen. */
export async function scrollBy(page: Page, distance: number) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

export async function logCraving(page: Page) {
  await press(page, "Log craving");
  await choose(page, "3, Moderate");
  await choose(page, "Stress");
  await press(page, "Save");
  await getControl(page, "Save").waitFor({ state: "hidden" });
}
