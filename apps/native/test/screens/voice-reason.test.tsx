import { act, screen } from "@testing-library/react-native";

import { VoiceHeading } from "@/components/voice/voice-layout";
import { getVoiceReason, replaceVoiceReason } from "@/db/queries/voice-reasons";
import { createSosSession } from "@/domain/sos";
import { SECOND_MS } from "@/domain/time";
import { setSosSession } from "@/stores/sos-store";

import {
  advanceTime,
  flushUpdates,
  press,
  pressDrawerItem,
  setAppState,
  spendInBackground,
} from "../support/actions";
import { setWritesFailing } from "../support/database";
import { NOW } from "../support/fixtures";
import { renderApp } from "../support/render-app";

const SAVED_REASON = {
  fileName: "voice/old.m4a",
  durationSec: 20,
  recordedAt: NOW,
  levels: [0.5, 1],
};

async function launchApp({ hasRecording = false, deviceState = {}, ...options } = {}) {
  const app = await renderApp({
    habits: [{ kind: "smoking", streakHours: 1 }],
    tier: "premium",
    beforeLaunch: ({ database, services }) => {
      Object.assign(services.voice.device, deviceState);
      if (!hasRecording) return;
      replaceVoiceReason(database, SAVED_REASON);
      services.voice.device.files.set(SAVED_REASON.fileName, 20 * SECOND_MS);
    },
    ...options,
  });
  return { ...app, device: app.services.voice.device };
}

async function openScreen(options = {}) {
  const app = await launchApp(options);
  await pressDrawerItem("Voice reason");
  return app;
}

async function openRerecording(options = {}) {
  const app = await openScreen({ hasRecording: true, ...options });
  await press("Re-record");
  return app;
}

async function startRecording(seconds: number) {
  await press("Tap to record");
  await advanceTime(seconds * SECOND_MS);
}

async function recordTake(seconds: number) {
  await startRecording(seconds);
  await press("Tap to stop");
}

async function startSos(options = {}) {
  const app = await launchApp({ hasRecording: true, ...options });
  await press("SOS");
  return app;
}

async function startWave(options = {}) {
  const app = await startSos(options);
  await advanceTime(70 * SECOND_MS);
  return app;
}

const queryBreathing = () => screen.queryByRole("heading", { name: "Breathe in" });

test("acceptance check 6: a 20-second recording plays in SOS before the breathing", async () => {
  const { database, device } = await openScreen();
  await recordTake(20);
  await press("Back");
  await press("SOS");
  await advanceTime(19 * SECOND_MS);

  expect(device.playingFileName).toBe(getVoiceReason(database).fileName);
  expect(queryBreathing()).toBeNull();

  await advanceTime(SECOND_MS);
  expect(queryBreathing()).toBeVisible();
});

test("acceptance check 7: a denied microphone shows the explanation and Open settings", async () => {
  const { services } = await openScreen({ deviceState: { permission: "blocked" } });

  expect(screen.getByText(/Wane needs the microphone to record your reason/)).toBeVisible();
  await press("Open settings");
  expect(services.system.openSettings).toHaveBeenCalledTimes(1);
});

describe("permission", () => {
  test("the explanation comes before the system prompt", async () => {
    const { services } = await openScreen({ deviceState: { permission: "undetermined" } });

    expect(screen.getByText(/Your phone will ask for the microphone next/)).toBeVisible();
    expect(services.voice.requestPermission).not.toHaveBeenCalled();
  });

  test.each([
    ["granted", "Tap to record"],
    ["blocked", "Open settings"],
    ["denied", "Ask me again"],
  ])("the prompt's answer %s leads to %s", async (promptAnswer, name) => {
    await openScreen({ deviceState: { permission: "undetermined", promptAnswer } });
    await press("Continue");

    expect(screen.getByRole("button", { name })).toBeVisible();
  });

  test("it is rechecked on return from the settings", async () => {
    const { device } = await openScreen({ deviceState: { permission: "blocked" } });
    device.permission = "granted";
    await spendInBackground(5 * SECOND_MS);

    expect(screen.getByRole("button", { name: "Tap to record" })).toBeVisible();
  });

  test("a saved recording plays without it", async () => {
    const { device } = await openScreen({
      hasRecording: true,
      deviceState: { permission: "blocked" },
    });
    await press("Play");

    expect(device.playingFileName).toBe(SAVED_REASON.fileName);
  });
});

describe("recording", () => {
  test("a metering sample renders the timer and not the rest of the screen", async () => {
    await openScreen();
    await startRecording(1);
    const headingProps = screen.UNSAFE_getByType(VoiceHeading).parent.props;
    await advanceTime(SECOND_MS);

    expect(screen.getByRole("timer", { name: "2 of 60 seconds" })).toBeVisible();
    expect(screen.UNSAFE_getByType(VoiceHeading).parent.props).toBe(headingProps);
  });

  test("it stops and saves by itself at 60 seconds", async () => {
    await openScreen();
    await startRecording(61);

    expect(screen.getByRole("timer", { name: "0 of 60 seconds" })).toBeVisible();
    expect(screen.getByRole("button", { name: "Play" })).toBeVisible();
  });

  test("a new recording replaces the old row and file", async () => {
    const { database, device } = await openRerecording();
    await recordTake(5);

    expect(getVoiceReason(database)).toMatchObject({
      fileName: "voice/take-1.m4a",
      durationSec: 5,
    });
    expect([...device.files.keys()]).toEqual(["voice/take-1.m4a"]);
  });

  test("Cancel returns to the old recording", async () => {
    await openRerecording();
    await press("Cancel");

    expect(screen.getByRole("timer", { name: "0 of 20 seconds" })).toBeVisible();
  });

  test.each([
    ["under a second", 0.5, -20, /under a second/],
    ["of silence", 5, -160, /couldn’t hear you/],
  ])("a take %s is pointed out and replaces nothing", async (_kind, seconds, decibels, message) => {
    const { database } = await openRerecording({ deviceState: { decibels } });
    await recordTake(seconds);

    expect(screen.getByRole("alert")).toHaveTextContent(message);
    expect(getVoiceReason(database)).toEqual(SAVED_REASON);
  });

  test("backgrounding stops the recorder and replaces nothing", async () => {
    const { database, device } = await openRerecording();
    await startRecording(5);
    await setAppState("background");

    expect(device.isRecording).toBe(false);
    expect(getVoiceReason(database)).toEqual(SAVED_REASON);
  });

  test("an interrupted take can be kept", async () => {
    const { database } = await openRerecording();
    await startRecording(5);
    await spendInBackground(30 * SECOND_MS);
    await press("Keep this recording");

    expect(getVoiceReason(database).durationSec).toBe(5);
  });

  test("an interrupted take can be discarded", async () => {
    await openScreen();
    await startRecording(5);
    await spendInBackground(30 * SECOND_MS);
    await press("Start over");

    expect(screen.getByRole("timer", { name: "0 of 60 seconds" })).toBeVisible();
  });

  test("leaving the screen stops the recorder and deletes the take", async () => {
    const { device } = await openRerecording();
    await startRecording(5);
    await press("Back");

    expect(device.isRecording).toBe(false);
    expect([...device.files.keys()]).toEqual([SAVED_REASON.fileName]);
  });

  test("a microphone that is in use shows a message", async () => {
    const { services } = await openScreen();
    services.voice.recordTake.mockRejectedValueOnce(new Error("Session is in use"));
    await press("Tap to record");

    expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t use the microphone/);
  });

  test("a failed write keeps the old recording", async () => {
    const { database, device } = await openRerecording();
    setWritesFailing(database, true);
    await recordTake(5);

    expect(screen.getByRole("alert")).toHaveTextContent(/didn’t save/);
    expect(getVoiceReason(database)).toEqual(SAVED_REASON);
    expect(device.files.has(SAVED_REASON.fileName)).toBe(true);
  });

  test("a failed copy can be retried without recording again", async () => {
    const { database, services } = await openScreen();
    services.voice.saveTake.mockRejectedValueOnce(new Error("No space left"));
    await recordTake(5);
    await press("Try saving again");

    expect(getVoiceReason(database).durationSec).toBe(5);
  });
});

describe("a saved recording", () => {
  test("playback shows its progress", async () => {
    await openScreen({ hasRecording: true });
    await press("Play");
    await advanceTime(7 * SECOND_MS);

    expect(screen.getByRole("timer", { name: "7 of 20 seconds" })).toBeVisible();
  });

  test.each(["Stop", "Re-record", "Delete", "Back"])("%s ends playback", async (name) => {
    const { device } = await openScreen({ hasRecording: true });
    await press("Play");
    await press(name);

    expect(device.playingFileName).toBeNull();
  });

  test("a missing file is pointed out", async () => {
    const { device } = await openScreen({ hasRecording: true });
    device.files.clear();
    await press("Play");

    expect(screen.getByRole("alert")).toHaveTextContent(/can’t be played/);
  });

  test("it stays when the deletion is not confirmed", async () => {
    const { database } = await openScreen({ hasRecording: true });
    await press("Delete");
    await press("Keep it");

    expect(getVoiceReason(database)).toEqual(SAVED_REASON);
  });

  test.each(["premium", "free"])("on the %s tier, Delete removes row and file", async (tier) => {
    const { database, device } = await openScreen({ hasRecording: true, tier });
    await press("Delete");
    await press("Delete recording");

    expect(getVoiceReason(database)).toBeNull();
    expect(device.files.size).toBe(0);
  });
});

describe("without premium", () => {
  test("the locked state leads to Plans", async () => {
    await openScreen({ tier: "free" });
    await press("See Premium");

    expect(screen.getByRole("radio", { name: /^Yearly/ })).toBeVisible();
  });

  test("a kept recording has no Play button", async () => {
    await openScreen({ hasRecording: true, tier: "free" });

    expect(screen.getByText("Your reason is still here.")).toBeVisible();
    expect(screen.queryByRole("button", { name: "Play" })).toBeNull();
  });

  test("SOS starts with the breathing", async () => {
    const { services } = await startSos({ tier: "free" });

    expect(queryBreathing()).toBeVisible();
    expect(services.voice.playRecording).not.toHaveBeenCalled();
  });

  test("the wave has no replay card", async () => {
    await startWave({ tier: "free" });

    expect(screen.getByRole("timer")).toBeVisible();
    expect(screen.queryByText("Your reason")).toBeNull();
  });
});

describe("SOS", () => {
  test("Skip starts the breathing", async () => {
    await startSos();
    await press("Skip to the breathing");

    expect(queryBreathing()).toBeVisible();
  });

  test.each(["Skip to the breathing", "Close", "Helplines"])("%s ends playback", async (name) => {
    const { device } = await startSos();
    expect(device.playingFileName).toBe(SAVED_REASON.fileName);
    await press(name);

    expect(device.playingFileName).toBeNull();
  });

  test("backgrounding ends playback, and the return does not restart it", async () => {
    const { device } = await startSos();
    await spendInBackground(SECOND_MS);

    expect(device.playingFileName).toBeNull();
    expect(queryBreathing()).toBeVisible();
  });

  test("a missing file starts the breathing at once", async () => {
    const { device } = await launchApp({ hasRecording: true });
    device.files.clear();
    await press("SOS");

    expect(queryBreathing()).toBeVisible();
  });

  test("a player that never ends does not hold up the breathing", async () => {
    const { services } = await launchApp({ hasRecording: true });
    services.voice.playRecording.mockReturnValueOnce(new Promise(() => {}));
    await press("SOS");
    await advanceTime(22 * SECOND_MS);

    expect(queryBreathing()).toBeVisible();
  });

  test("nothing plays while the app is locked", async () => {
    const { services } = await launchApp({
      hasRecording: true,
      url: "wane://sos",
      settings: { isAppLockEnabled: true },
    });

    expect(queryBreathing()).toBeVisible();
    expect(services.voice.playRecording).not.toHaveBeenCalled();
  });

  test("a session in its voice phase does not play while the app is locked", async () => {
    const { services } = await launchApp({
      hasRecording: true,
      url: "wane://sos",
      settings: { isAppLockEnabled: true },
    });
    act(() =>
      setSosSession(createSosSession({ id: "restored", habitId: null, voiceSeconds: 22 }, NOW)),
    );
    await flushUpdates();

    expect(queryBreathing()).toBeVisible();
    expect(services.voice.playRecording).not.toHaveBeenCalled();
  });

  test("the recording can be replayed during the wave", async () => {
    const { device } = await startWave();
    await press("Play your reason");

    expect(device.playingFileName).toBe(SAVED_REASON.fileName);
  });

  test("a failed replay says so", async () => {
    const { device } = await startWave();
    device.files.clear();
    await press("Play your reason");

    expect(screen.getByText("Your reason can’t be played right now.")).toBeVisible();
  });
});
