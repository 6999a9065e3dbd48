import { Platform } from "react-native";

import { deviceVoice } from "@/services/voice";

import { audioMock, fileUris, players, recorders, resetAudioMock } from "../support/audio-mock";

jest.mock("expo-audio", () => require("../support/audio-mock").audioMock);
jest.mock("expo-file-system", () => require("../support/audio-mock").fileSystemMock);

const FILE_NAME = "voice/saved.m4a";
const FILE_URI = `file:///documents/${FILE_NAME}`;
const PLAYING_STATUS = { currentTime: 1.5, playing: true, isBuffering: false, error: null };

beforeEach(() => {
  jest.useFakeTimers();
  resetAudioMock();
});
afterEach(() => jest.useRealTimers());

async function startRecording(elapsedMs = 0) {
  const controller = new AbortController();
  const onSample = jest.fn();
  const result = deviceVoice.recordTake({ signal: controller.signal, onSample });
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return { controller, onSample, result, recorder: recorders[0] };
}

async function startPlayback() {
  fileUris.add(FILE_URI);
  const controller = new AbortController();
  const onProgress = jest.fn();
  const result = deviceVoice.playRecording(FILE_NAME, { signal: controller.signal, onProgress });
  await jest.advanceTimersByTimeAsync(0);
  return { controller, onProgress, result, player: players[0] };
}

test.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "undetermined", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: true }, "denied"],
  [{ status: "denied", granted: false, canAskAgain: false }, "blocked"],
])("the permission response %j is %s", async (response, expected) => {
  audioMock.getRecordingPermissionsAsync.mockResolvedValue(response);
  audioMock.requestRecordingPermissionsAsync.mockResolvedValue(response);

  expect(await deviceVoice.getPermission()).toBe(expected);
  expect(await deviceVoice.requestPermission()).toBe(expected);
});

describe("recording", () => {
  test("the constructor gets metering and the platform's options at the top level", async () => {
    const { recorder } = await startRecording();

    const outputFormat = Platform.OS === "ios" ? "aac " : "mpeg4";
    expect(recorder.options).toMatchObject({ isMeteringEnabled: true, outputFormat });
  });

  test("both mode fields are set before the recorder is prepared with options", async () => {
    const { recorder } = await startRecording();

    const { setAudioModeAsync } = audioMock;
    expect(setAudioModeAsync.mock.calls).toMatchObject([
      [{ allowsRecording: true, playsInSilentMode: true }],
    ]);
    expect(recorder.prepareToRecordAsync.mock.calls).toMatchObject([[{ isMeteringEnabled: true }]]);
    expect(setAudioModeAsync.mock.invocationCallOrder[0]).toBeLessThan(
      recorder.prepareToRecordAsync.mock.invocationCallOrder[0],
    );
  });

  test("metering is reported while recording", async () => {
    const { onSample } = await startRecording(800);

    expect(onSample).toHaveBeenLastCalledWith({ durationMs: 800, decibels: -20 });
  });

  test("the duration is read before the stop resets it", async () => {
    const { controller, result, recorder } = await startRecording(20_050);
    controller.abort();

    expect(await result).toMatchObject({
      uri: recorder.uri,
      durationMs: 20_050,
      isInterrupted: false,
    });
  });

  test("a stop releases the recorder and restores the playback mode", async () => {
    const { controller, result, recorder } = await startRecording(2000);
    controller.abort();
    await result;

    expect(recorder.release).toHaveBeenCalledTimes(1);
    expect(audioMock.setAudioModeAsync.mock.lastCall).toMatchObject([
      { allowsRecording: false, playsInSilentMode: true },
    ]);
  });

  test("the native limit ends the take at 60 seconds", async () => {
    const { result } = await startRecording(61_000);

    const take = await result;
    expect(take.durationMs / 1000).toBeCloseTo(60, 0);
    expect(take.isInterrupted).toBe(false);
  });

  test("a pause by the system stops the recorder and marks the take", async () => {
    const { result, recorder } = await startRecording(5000);
    recorder.state = "paused";
    await jest.advanceTimersByTimeAsync(100);

    expect(await result).toMatchObject({ isInterrupted: true });
    expect(recorder.state).toBe("stopped");
  });

  test("a stop during preparation leaves no recorder running", async () => {
    const controller = new AbortController();
    const result = deviceVoice.recordTake({ signal: controller.signal, onSample: jest.fn() });
    controller.abort();

    expect(await result).toMatchObject({ durationMs: 0 });
    expect(recorders[0].state).toBe("stopped");
  });

  test("absent metering gives a take without samples", async () => {
    const { controller, result, recorder } = await startRecording();
    recorder.metering = undefined;
    await jest.advanceTimersByTimeAsync(2000);
    controller.abort();

    expect(await result).toMatchObject({ durationMs: 2000, decibels: [] });
  });

  test("a native error rejects and releases the recorder", async () => {
    const { result, recorder } = await startRecording(2000);
    recorder.emit({ isFinished: true, hasError: true, url: null });

    await expect(result).rejects.toThrow("no file");
    expect(recorder.release).toHaveBeenCalledTimes(1);
  });

  test("a refused audio session rejects and releases the recorder", async () => {
    audioMock.setAudioModeAsync.mockRejectedValueOnce(new Error("Session is in use"));
    const result = deviceVoice.recordTake({
      signal: new AbortController().signal,
      onSample: jest.fn(),
    });

    await expect(result).rejects.toThrow("Session is in use");
    expect(recorders[0].release).toHaveBeenCalledTimes(1);
  });

  test("a take survives a failed mode reset", async () => {
    const { controller, result } = await startRecording(2000);
    audioMock.setAudioModeAsync.mockRejectedValueOnce(new Error("Session is in use"));
    controller.abort();

    expect(await result).toMatchObject({ durationMs: 2000 });
  });
});

describe("playback", () => {
  test("it uses the speaker and ignores the silent switch", async () => {
    const { player } = await startPlayback();

    expect(audioMock.setAudioModeAsync.mock.lastCall).toMatchObject([
      { allowsRecording: false, playsInSilentMode: true, shouldRouteThroughEarpiece: false },
    ]);
    expect(player.play).toHaveBeenCalledTimes(1);
  });

  test("the relative name is resolved against the document directory", async () => {
    await startPlayback();

    expect(audioMock.createAudioPlayer).toHaveBeenCalledWith({ uri: FILE_URI }, expect.anything());
  });

  test("progress is reported in milliseconds", async () => {
    const { player, onProgress } = await startPlayback();
    player.emit(PLAYING_STATUS);

    expect(onProgress).toHaveBeenLastCalledWith(1500);
  });

  test.each([
    ["the end of the file", { didJustFinish: true }],
    ["a pause by the system", { playing: false }],
  ])("%s releases the player", async (_cause, status) => {
    const { player, result } = await startPlayback();
    player.emit({ ...PLAYING_STATUS, ...status });
    await result;

    expect(player.release).toHaveBeenCalledTimes(1);
  });

  test("a status from before the start does not end it", async () => {
    const { player } = await startPlayback();
    player.emit({ ...PLAYING_STATUS, currentTime: 0, playing: false });
    await jest.advanceTimersByTimeAsync(0);

    expect(player.release).not.toHaveBeenCalled();
  });

  test("a stop pauses and releases the player", async () => {
    const { controller, player, result } = await startPlayback();
    controller.abort();
    await result;

    expect(player.pause).toHaveBeenCalledTimes(1);
    expect(player.release).toHaveBeenCalledTimes(1);
  });

  test("an unplayable file rejects and releases the player", async () => {
    const { player, result } = await startPlayback();
    player.emit({ ...PLAYING_STATUS, error: "Source error" });

    await expect(result).rejects.toThrow("Source error");
    expect(player.release).toHaveBeenCalledTimes(1);
  });

  test("a missing file rejects without a player", async () => {
    const controls = { signal: new AbortController().signal, onProgress: jest.fn() };

    await expect(deviceVoice.playRecording(FILE_NAME, controls)).rejects.toThrow(FILE_NAME);
    expect(players).toEqual([]);
  });
});

describe("files", () => {
  const TAKE_URI = "file:///cache/ExpoAudio/recording-1.m4a";
  const DATABASE_URI = "file:///documents/SQLite/wane.db";

  function addFiles() {
    const otherUris = ["file:///cache/Audio/recording-2.m4a", "file:///documents/voice/old.m4a"];
    for (const uri of [FILE_URI, TAKE_URI, DATABASE_URI, ...otherUris]) fileUris.add(uri);
  }

  test("a take is saved in the document directory under a relative name", async () => {
    fileUris.add(TAKE_URI);

    expect(await deviceVoice.saveTake(TAKE_URI)).toBe("voice/recording-1.m4a");
    expect(fileUris).toContain("file:///documents/voice/recording-1.m4a");
  });

  test("saving the same take can be retried", async () => {
    fileUris.add(TAKE_URI);
    const fileName = await deviceVoice.saveTake(TAKE_URI);

    expect(await deviceVoice.saveTake(TAKE_URI)).toBe(fileName);
  });

  test("a cleanup deletes takes and replaced recordings only", async () => {
    addFiles();
    await deviceVoice.deleteFilesExcept(FILE_NAME);

    expect([...fileUris]).toEqual([FILE_URI, DATABASE_URI]);
  });

  test("deleting all removes every recording and take", async () => {
    addFiles();
    await deviceVoice.deleteAllRecordings();

    expect([...fileUris]).toEqual([DATABASE_URI]);
  });

  test("deleting all succeeds when nothing was recorded", async () => {
    await expect(deviceVoice.deleteAllRecordings()).resolves.toBeUndefined();
  });
});
