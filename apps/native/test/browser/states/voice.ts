import type { Page } from "@playwright/test";

import { getControl, openPreview, press } from "../preview";
import type { ScreenState } from "../screen-state";
import {
  allowMicrophone,
  deleteRecordingFiles,
  denyMicrophone,
  openVoiceReason,
  recordUntil,
  resetMicrophonePermission,
  stopAndSave,
} from "../voice-actions";

const PREMIUM = "/?scenario=one-habit&tier=premium";

/** Chromium's fake microphone only beeps, so this one has the rhythm of speech. */
function installSyntheticMicrophone(volume: number) {
  navigator.mediaDevices.getUserMedia = async () => {
    const context = new AudioContext();
    const tone = new OscillatorNode(context, { frequency: 180 });
    const gain = new GainNode(context);
    const output = context.createMediaStreamDestination();
    const envelope = Array.from({ length: 1200 }, (_, index) => {
      const level = Math.abs(Math.sin(index * 0.19)) * (0.72 + 0.28 * Math.sin(index * 0.83));
      return volume * 10 ** (2.2 * (level - 1));
    });
    gain.gain.setValueCurveAtTime(envelope, 0, 60);
    tone.connect(gain).connect(output);
    tone.start();
    return output.stream;
  };
}

/** Slows playback almost to a halt, so that it lasts through all of a state's screenshots. */
function installSlowPlayback() {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    this.addEventListener("timeupdate", () => {
      if (this.currentTime > 2) this.playbackRate = 0.0625;
    });
    return play.call(this);
  };
}

function createState(name: string, reach?: ScreenState["reach"], volume = 0.7): ScreenState {
  return {
    name,
    url: PREMIUM,
    prepare: async (page) => {
      await allowMicrophone(page);
      await page.addInitScript(installSyntheticMicrophone, volume);
      await page.addInitScript(installSlowPlayback);
    },
    reach: async (page) => {
      await openVoiceReason(page);
      await reach?.(page);
    },
  };
}

async function saveRecording(page: Page) {
  await recordUntil(page, 6);
  await stopAndSave(page);
}

export const VOICE_STATES: ScreenState[] = [
  { name: "voice-locked", url: "/?scenario=one-habit", reach: openVoiceReason },
  {
    name: "voice-explanation",
    url: PREMIUM,
    prepare: resetMicrophonePermission,
    reach: openVoiceReason,
  },
  { name: "voice-denied", url: PREMIUM, prepare: denyMicrophone, reach: openVoiceReason },
  createState("voice-ready"),
  createState("voice-recording", async (page) => {
    await recordUntil(page, 3);
    await page.clock.fastForward("00:15");
  }),
  createState("voice-too-short", async (page) => {
    await page.clock.setFixedTime(await page.evaluate(() => Date.now()));
    await press(page, "Tap to record", "Tap to stop");
  }),
  createState(
    "voice-silent",
    async (page) => {
      await recordUntil(page, 2);
      await press(page, "Tap to stop");
    },
    0,
  ),
  createState("voice-interrupted", async (page) => {
    await recordUntil(page, 4);
    await page.evaluate(() => {
      for (const value of ["hidden", "visible"]) {
        Object.defineProperty(document, "visibilityState", { value, configurable: true });
        document.dispatchEvent(new Event("visibilitychange"));
      }
    });
  }),
  createState("voice-saved", saveRecording),
  createState("voice-playing", async (page) => {
    await saveRecording(page);
    await press(page, "Play");
    await getControl(page, /^2 of/, "timer").waitFor();
  }),
  createState("voice-unplayable", async (page) => {
    await saveRecording(page);
    await deleteRecordingFiles(page);
    await press(page, "Play");
  }),
  createState("voice-rerecord", async (page) => {
    await saveRecording(page);
    await press(page, "Re-record");
  }),
  createState("voice-delete", async (page) => {
    await saveRecording(page);
    await press(page, "Delete");
  }),
  createState("voice-lapsed", async (page) => {
    await saveRecording(page);
    await openPreview(page, "/?tier=free");
    await openVoiceReason(page);
  }),
  createState("voice-sos", async (page) => {
    await saveRecording(page);
    await press(page, "Back");
    // The voice phase would otherwise end by the clock.
    await page.clock.setFixedTime(await page.evaluate(() => Date.now()));
    await press(page, "SOS");
    await page.waitForTimeout(2000);
  }),
  createState("voice-sos-replay", async (page) => {
    await saveRecording(page);
    await press(page, "Back", "SOS");
    await getControl(page, "Skip to the breathing").waitFor();
    await page.waitForTimeout(1000);
    await page.clock.fastForward("02:10");
    await press(page, "Play your reason");
    await page.waitForTimeout(2000);
  }),
];
