import type { Page } from "@playwright/test";

import { expect, getControl, getText, openPreview, press, test } from "../browser/preview";
import {
  allowMicrophone,
  deleteRecordingFiles,
  denyMicrophone,
  openVoiceReason,
  recordUntil,
  resetMicrophonePermission,
  stopAndSave,
} from "../browser/voice-actions";

declare const mediaLog: { players: HTMLMediaElement[]; tracks: MediaStreamTrack[] };

/** Collects the audio elements and microphone tracks, which are not in the document. */
function installMediaLog() {
  const log: typeof mediaLog = { players: [], tracks: [] };
  Object.assign(globalThis, { mediaLog: log });

  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    log.players.push(this);
    return play.call(this);
  };
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints);
    log.tracks.push(...stream.getTracks());
    return stream;
  };
}

async function openScreen(page: Page) {
  await page.addInitScript(installMediaLog);
  await openPreview(page, "/?scenario=one-habit&tier=premium");
  await openVoiceReason(page);
}

async function saveRecording(page: Page, seconds: number) {
  await allowMicrophone(page);
  await openScreen(page);
  await recordUntil(page, seconds);
  await stopAndSave(page);
}

const getPlayedSeconds = (page: Page) =>
  page.evaluate(() => mediaLog.players.at(-1)?.currentTime ?? 0);
const getTrackStates = (page: Page) =>
  page.evaluate(() => mediaLog.tracks.map((track) => track.readyState));

test("acceptance check 6: a 20-second recording plays in SOS before the breathing", async ({
  page,
}) => {
  await saveRecording(page, 20);
  await press(page, "Back", "SOS");

  await expect.poll(() => getPlayedSeconds(page), { timeout: 30_000 }).toBeGreaterThan(15);
  await expect(getText(page, "Breathe in")).toBeHidden();
  await expect(getText(page, "Breath 1 of 3")).toBeVisible();
});

test("acceptance check 7: a denied microphone shows the explanation and Open settings", async ({
  page,
}) => {
  await denyMicrophone(page);
  await openScreen(page);

  await expect(getText(page, /^Wane needs the microphone to record your reason/)).toBeVisible();
  await expect(getControl(page, "Open settings")).toBeVisible();
});

test("the microphone is not opened before the explanation is accepted", async ({ page }) => {
  await resetMicrophonePermission(page);
  await openScreen(page);
  await getControl(page, "Continue").waitFor();
  expect(await getTrackStates(page)).toEqual([]);
  await press(page, "Continue");

  await expect(getControl(page, "Tap to record")).toBeVisible();
});

test("the recorder stops and saves by itself at 60 seconds", async ({ page }) => {
  await allowMicrophone(page);
  await openScreen(page);
  await recordUntil(page, 4);
  await page.clock.runFor("01:00");

  await expect(getControl(page, "Play")).toBeVisible();
  await expect(getText(page, "/ 1:00")).toBeVisible();
});

test("leaving the screen releases the microphone", async ({ page }) => {
  await allowMicrophone(page);
  await openScreen(page);
  await recordUntil(page, 1);
  expect(await getTrackStates(page)).toEqual(["live"]);
  await press(page, "Back");

  await expect.poll(() => getTrackStates(page)).toEqual(["ended"]);
});

test("a recording plays after a reload", async ({ page }) => {
  await saveRecording(page, 5);
  await openPreview(page, "/");
  await openVoiceReason(page);
  await press(page, "Play");

  await expect.poll(() => getPlayedSeconds(page)).toBeGreaterThan(0);
});

test("a missing file does not hold up SOS", async ({ page }) => {
  await saveRecording(page, 5);
  await deleteRecordingFiles(page);
  // With the clock stopped, only the failed playback can end the voice phase.
  await page.clock.setFixedTime(await page.evaluate(() => Date.now()));
  await press(page, "Back", "SOS");

  await expect(getText(page, "Breathe in")).toBeVisible();
});
