import { AudioModule, type AudioRecorder, type RecordingOptions } from "expo-audio";
import { randomUUID } from "expo-crypto";

import { createVoiceService, type VoiceService } from "@/services/voice";
import type { VoiceFiles } from "@/services/voice-files";

const CACHE_NAME = "wane-voice";
const PERMISSIONS = { prompt: "undetermined", granted: "granted", denied: "blocked" } as const;

/** Keeps recordings in the browser's cache storage, so they survive a reload. */
const browserVoiceFiles: VoiceFiles = {
  async saveTake(takeUri) {
    const fileName = `voice/${randomUUID()}.webm`;
    const take = await (await fetch(takeUri)).blob();
    await (await caches.open(CACHE_NAME)).put(`/${fileName}`, new Response(take));
    return fileName;
  },

  async findRecordingUri(fileName) {
    const response = await (await caches.open(CACHE_NAME)).match(`/${fileName}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async deleteFilesExcept(keptFileName) {
    const cache = await caches.open(CACHE_NAME);
    for (const request of await cache.keys()) {
      if (new URL(request.url).pathname !== `/${keptFileName}`) await cache.delete(request);
    }
  },
};

/** expo-audio's web build exports its recorder under another name, which its types omit. */
type WebAudioModule = {
  AudioRecorderWeb: new (
    options: RecordingOptions,
  ) => AudioRecorder & { clearTimeouts: () => void };
};

function createWebRecorder(options: RecordingOptions): AudioRecorder {
  const recorder = new (AudioModule as unknown as WebAudioModule).AudioRecorderWeb(options);
  // The `forDuration` timer would outlive an earlier stop, and then throw.
  recorder.addListener("recordingStatusUpdate", () => recorder.clearTimeouts());
  return recorder;
}

const webVoice = createVoiceService(browserVoiceFiles, createWebRecorder);

export const browserVoice: VoiceService = {
  ...webVoice,
  // expo-audio's web check shows the prompt, which must come after the app's explanation.
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: "microphone" });
    return PERMISSIONS[state];
  },
};
