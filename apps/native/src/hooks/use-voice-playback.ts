import { useRef, useState } from "react";
import { createStore, type StoreApi } from "zustand";

import { useInterruptionEffect } from "./use-interruption";
import { useServices } from "./use-services";

export type PositionStore = StoreApi<{ positionMs: number }>;

/** Progress goes to `positionStore`, so it renders only the components that subscribe. */
export function useVoicePlayback(fileName: string) {
  const { voice } = useServices();
  const [status, setStatus] = useState<"stopped" | "playing" | "failed">("stopped");
  const [positionStore] = useState<PositionStore>(() => createStore(() => ({ positionMs: 0 })));
  const controller = useRef<AbortController | null>(null);

  /** Resolves when playback has ended, been stopped or failed. */
  async function startPlayback() {
    if (controller.current) return;
    controller.current = new AbortController();
    setStatus("playing");
    await voice
      .playRecording(fileName, {
        signal: controller.current.signal,
        onProgress: (positionMs) => positionStore.setState({ positionMs }),
      })
      .then(
        () => setStatus("stopped"),
        () => setStatus("failed"),
      );
    controller.current = null;
    positionStore.setState({ positionMs: 0 });
  }

  function stopPlayback() {
    controller.current?.abort();
  }

  useInterruptionEffect(stopPlayback);
  return { status, positionStore, startPlayback, stopPlayback };
}
