import { createAudioPlayer } from "expo-audio";

import { SECOND_MS } from "@/domain/time";

import { setAudioMode } from "./audio-mode";

const PROGRESS_INTERVAL_MS = 100;

export type PlaybackControls = {
  /** Aborting stops the player, and the promise resolves. */
  signal: AbortSignal;
  onProgress: (positionMs: number) => void;
};

/** Resolves when playback ends for any reason other than an error. */
export async function playAudio(uri: string, { signal, onProgress }: PlaybackControls) {
  await setAudioMode("playback");
  if (signal.aborted) return;

  const player = createAudioPlayer({ uri }, { updateInterval: PROGRESS_INTERVAL_MS });
  try {
    await new Promise<void>((resolve, reject) => {
      player.addListener("playbackStatusUpdate", (status) => {
        // A call or unplugged headphones pause the player, which must not resume by itself later.
        const isPaused = status.currentTime > 0 && !status.playing && !status.isBuffering;
        if (status.error) reject(new Error(`Playback of ${uri} failed: ${status.error}`));
        else if (status.didJustFinish || isPaused) resolve();
        else onProgress(status.currentTime * SECOND_MS);
      });
      signal.addEventListener("abort", () => resolve());
      player.play();
    });
  } finally {
    // `remove` only unregisters the player, and `release` frees it.
    player.pause();
    player.remove();
    player.release();
  }
}
