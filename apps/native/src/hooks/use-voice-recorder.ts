import { useEffect, useEffectEvent, useRef, useState } from "react";
import { createStore, type StoreApi } from "zustand";

import { getVoiceReason, replaceVoiceReason } from "@/db/queries/voice-reasons";
import {
  convertToLevel,
  findTakeProblem,
  summarizeTake,
  type Take,
  WAVEFORM_BAR_COUNT,
} from "@/domain/voice-reason";
import { playHaptic } from "@/services/haptics";
import type { RecordingControls } from "@/services/voice-recorder";

import { useDatabase } from "./use-database";
import { useInterruptionEffect } from "./use-interruption";
import { useServices } from "./use-services";
import { useWriteWithHandler } from "./use-write";

type Meter = { durationMs: number; recentLevels: number[] };
export type MeterStore = StoreApi<Meter>;

type RecorderState =
  | { status: "ready"; problem?: "tooShort" | "recordingFailed" }
  | { status: "recording" | "saving"; problem?: undefined }
  // The user decides whether this take is saved.
  | { status: "review"; problem: "silent" | "interrupted" | "saveFailed"; take: Take };

const EMPTY_METER: Meter = { durationMs: 0, recentLevels: [] };

/**
 * Samples go to `meterStore`, so they render only the components that subscribe. On unmount it
 * deletes every take and any replaced recording.
 */
export function useVoiceRecorder() {
  const { voice } = useServices();
  const database = useDatabase();
  // `saveTake` shows a failed write in the review state.
  const write = useWriteWithHandler(() => {});
  const [state, setState] = useState<RecorderState>({ status: "ready" });
  const [meterStore] = useState<MeterStore>(() => createStore(() => EMPTY_METER));
  const recording = useRef<{ controller: AbortController; isInterrupted: boolean } | null>(null);
  const pendingOperation = useRef(Promise.resolve());

  const addSample: RecordingControls["onSample"] = ({ durationMs, decibels = -Infinity }) =>
    meterStore.setState(({ recentLevels }) => ({
      durationMs,
      recentLevels: [...recentLevels, convertToLevel(decibels)].slice(-WAVEFORM_BAR_COUNT),
    }));

  // A file that cannot be deleted now is deleted by the next call.
  const deleteUnusedFiles = () =>
    voice.deleteFilesExcept(getVoiceReason(database)?.fileName ?? null).catch(() => {});

  async function saveTake(take: Take) {
    setState({ status: "saving" });
    const fileName = await voice.saveTake(take.uri).catch(() => null);
    const isSaved =
      fileName !== null &&
      write((writable, { now }) =>
        replaceVoiceReason(writable, { fileName, recordedAt: now, ...summarizeTake(take) }),
      );
    if (isSaved) playHaptic("success");
    else setState({ status: "review", problem: "saveFailed", take });
  }

  async function recordTake() {
    const session = { controller: new AbortController(), isInterrupted: false };
    recording.current = session;
    meterStore.setState(EMPTY_METER);
    setState({ status: "recording" });
    const take = await voice
      .recordTake({ signal: session.controller.signal, onSample: addSample })
      .catch(() => null);
    recording.current = null;
    if (!take) return setState({ status: "ready", problem: "recordingFailed" });

    const isInterrupted = take.isInterrupted || session.isInterrupted;
    const problem = findTakeProblem({ ...take, isInterrupted });
    if (problem === null) await saveTake(take);
    else if (problem === "tooShort") setState({ status: "ready", problem });
    else setState({ status: "review", problem, take });
  }

  useInterruptionEffect(() => {
    if (!recording.current || recording.current.controller.signal.aborted) return;
    recording.current.isInterrupted = true;
    recording.current.controller.abort();
  });

  // Waits for a save in progress, whose file has no row yet.
  const cleanUpFiles = useEffectEvent(() => void pendingOperation.current.then(deleteUnusedFiles));
  useEffect(() => () => cleanUpFiles(), []);

  return {
    state,
    meterStore,
    startRecording: () => {
      if (!recording.current) pendingOperation.current = recordTake();
    },
    stopRecording: () => recording.current?.controller.abort(),
    keepTake: (take: Take) => {
      pendingOperation.current = saveTake(take);
    },
    discardTake: () => setState({ status: "ready" }),
  };
}
