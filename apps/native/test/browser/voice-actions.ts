import type { Page } from "@playwright/test";

import { getControl, press } from "./preview";

export async function openVoiceReason(page: Page) {
  await press(page, "Open menu", "Voice reason");
}

export function allowMicrophone(page: Page) {
  return page.context().grantPermissions(["microphone"]);
}

/** Chromium denies every permission that a grant does not list. */
export function denyMicrophone(page: Page) {
  return page.context().grantPermissions([]);
}

/** The fake prompt of the test browser reports "granted" even before it is answered. */
export async function resetMicrophonePermission(page: Page) {
  // A second session on the page itself would reset the emulated safe area.
  const session = await page.context().browser().newBrowserCDPSession();
  const { browserContextIds } = await session.send("Target.getBrowserContexts");
  await session.send("Browser.setPermission", {
    permission: { name: "microphone" },
    setting: "prompt",
    browserContextId: browserContextIds[0],
  });
}

/** Starts recording, and waits in real time until the timer has reached `seconds`. */
export async function recordUntil(page: Page, seconds: number) {
  await press(page, "Tap to record");
  await page.waitForFunction(
    (expectedSeconds) =>
      [...document.querySelectorAll("[role=timer]")].some(
        (timer) => parseInt(timer.ariaLabel ?? "") >= expectedSeconds,
      ),
    seconds,
    { timeout: 60_000 },
  );
}

export async function stopAndSave(page: Page) {
  await press(page, "Tap to stop");
  await getControl(page, "Play").waitFor();
}

export function deleteRecordingFiles(page: Page) {
  return page.evaluate(() => caches.delete("wane-voice"));
}
