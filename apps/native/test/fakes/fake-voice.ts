import { SECOND_MS } from "@/domain/time";
import { MAX_RECORDING_SECONDS, type Take } from "@/domain/voice-reason";
import type { MicrophonePermission, VoiceService } from "@/services/voice";
import type { PlaybackControls } from "@/services/voice-player";
import type { RecordingControls } from "@/services/voice-recorder";

const TICK_MS = 100;

/** Calls `onTick` until `limitMs` has passed or `signal` aborts. Resolves with the elapsed time. */
function runTimer(limitMs: number, signal: AbortSignal, onTick: (elapsedMs: number) => void) {
  const startedAt = Date.now();
  const getElapsedMs = () => Math.min(Date.now() - startedAt, limitMs);

  return new Promise<number>((resolve) => {
    function stopTimer() {
      clearInterval(timer);
      resolve(getElapsedMs());
    }
    const timer = setInterval(
      () => (getElapsedMs() < limitMs ? onTick(getElapsedMs()) : stopTimer()),
      TICK_MS,
    );
    signal.addEventListener("abort", stopTimer);
  });
}

/** Tests set and read `device`. */
export function createFakeVoice() {
  const device = {
    permission: "granted" as MicrophonePermission,
    promptAnswer: "granted" as MicrophonePermission,
    decibels: -20,
    isRecording: false,
    playingFileName: null as string | null,
    /** The duration in milliseconds of each take and recording, by URI or file name. */
    files: new Map<string, number>(),
  };
  let takeCount = 0;

  async function recordTake({ signal, onSample }: RecordingControls): Promise<Take> {
    const uri = `cache/take-${++takeCount}.m4a`;
    const decibels: number[] = [];
    device.isRecording = true;
    const durationMs = await runTimer(MAX_RECORDING_SECONDS * SECOND_MS, signal, (elapsedMs) => {
      decibels.push(device.decibels);
      onSample({ durationMs: elapsedMs, decibels: device.decibels });
    });
    device.isRecording = false;
    device.files.set(uri, durationMs);
    return { uri, durationMs, decibels, isInterrupted: false };
  }

  function getDurationMs(name: string): number {
    const durationMs = device.files.get(name);
    if (durationMs === undefined) throw new Error(`No file has the name ${name}`);
    return durationMs;
  }

  const service = {
    getPermission: jest.fn(async () => device.permission),
    requestPermission: jest.fn(async () => (device.permission = device.promptAnswer)),
    recordTake: jest.fn(recordTake),
    playRecording: jest.fn(async (fileName: string, { signal, onProgress }: PlaybackControls) => {
      const durationMs = getDurationMs(fileName);
      device.playingFileName = fileName;
      await runTimer(durationMs, signal, onProgress);
      device.playingFileName = null;
    }),
    saveTake: jest.fn(async (takeUri: string) => {
      const fileName = takeUri.replace("cache/", "voice/");
      device.files.set(fileName, getDurationMs(takeUri));
      return fileName;
    }),
    deleteFilesExcept: jest.fn(async (keptFileName: string | null) => {
      for (const name of device.files.keys()) if (name !== keptFileName) device.files.delete(name);
    }),
    deleteAllRecordings: jest.fn(async () => device.files.clear()),
  } satisfies VoiceService;

  return { ...service, device };
}
