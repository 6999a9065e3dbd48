import { type AudioRecorder, type RecordingOptions, RecordingPresets } from "expo-audio";

import { MAX_RECORDING_SECONDS, type Take } from "@/domain/voice-reason";

import { setAudioMode } from "./audio-mode";

const METERING_INTERVAL_MS = 80;

export type CreateRecorder = (options: RecordingOptions) => AudioRecorder;

export type RecordingControls = {
  /** Aborting stops the recorder, and the promise resolves with the take so far. */
  signal: AbortSignal;
  /** `decibels` is undefined on a device without metering. */
  onSample: (sample: { durationMs: number; decibels: number | undefined }) => void;
};

/** Runs a prepared recorder until `signal` aborts, the limit is reached or the system pauses it. */
function captureTake(recorder: AudioRecorder, { signal, onSample }: RecordingControls) {
  return new Promise<Take>((resolve, reject) => {
    const decibels: number[] = [];
    let durationMs = 0;
    let isInterrupted = false;

    function stopPolling() {
      clearInterval(timer);
      signal.removeEventListener("abort", stopRecorder);
    }

    function finishTake(uri: string | null) {
      stopPolling();
      if (uri === null) reject(new Error(`The recorder left no file at durationMs ${durationMs}`));
      else resolve({ uri, durationMs, decibels, isInterrupted });
    }

    function stopRecorder() {
      stopPolling();
      const status = recorder.getStatus();
      // The recorder stopped at the limit, and its status event follows.
      if (!status.canRecord) return;
      // Read before `stop`, which resets the duration to 0.
      durationMs = status.durationMillis;
      isInterrupted = !status.isRecording;
      // iOS may send no status event after an interruption, so this finishes the take too.
      recorder
        .stop()
        .then(() => finishTake(recorder.uri))
        .catch(reject);
    }

    function readSample() {
      const { isRecording, durationMillis, metering } = recorder.getStatus();
      // A call pauses the recorder without an event, and foregrounding would resume it.
      if (!isRecording) return stopRecorder();
      durationMs = durationMillis;
      if (metering !== undefined) decibels.push(metering);
      onSample({ durationMs, decibels: metering });
    }

    recorder.record({ forDuration: MAX_RECORDING_SECONDS });
    const timer = setInterval(readSample, METERING_INTERVAL_MS);
    recorder.addListener("recordingStatusUpdate", ({ url }) => finishTake(url));
    signal.addEventListener("abort", stopRecorder);
    if (signal.aborted) stopRecorder();
  });
}

/** Each take has its own recorder, which is released whatever the outcome. */
export async function recordTake(
  createRecorder: CreateRecorder,
  controls: RecordingControls,
): Promise<Take> {
  const options = {
    ...RecordingPresets.HIGH_QUALITY,
    numberOfChannels: 1,
    isMeteringEnabled: true,
  };
  const recorder = createRecorder(options);
  try {
    await setAudioMode("recording");
    await recorder.prepareToRecordAsync(options);
    return await captureTake(recorder, controls);
  } finally {
    recorder.release();
    // iOS can refuse this during a call. The take is still good, and playback sets the mode again.
    await setAudioMode("playback").catch(() => {});
  }
}
