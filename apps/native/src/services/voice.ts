import {
  AudioModule,
  getRecordingPermissionsAsync,
  type PermissionResponse,
  PermissionStatus,
  requestRecordingPermissionsAsync,
} from "expo-audio";
import { Platform } from "react-native";

import type { Take } from "@/domain/voice-reason";

import { deviceVoiceFiles, type VoiceFiles } from "./voice-files";
import { playAudio, type PlaybackControls } from "./voice-player";
import { type CreateRecorder, type RecordingControls, recordTake } from "./voice-recorder";

/** The system prompts again after "denied". Only the system settings can change "blocked". */
export type MicrophonePermission = "undetermined" | "granted" | "denied" | "blocked";

export type VoiceService = Pick<VoiceFiles, "saveTake" | "deleteFilesExcept"> & {
  getPermission: () => Promise<MicrophonePermission>;
  requestPermission: () => Promise<MicrophonePermission>;
  recordTake: (controls: RecordingControls) => Promise<Take>;
  /** Rejects when the file is missing or unplayable. */
  playRecording: (fileName: string, controls: PlaybackControls) => Promise<void>;
  /** Deletes every recording and every take. */
  deleteAllRecordings: () => Promise<void>;
};

function convertPermission({ status, granted, canAskAgain }: PermissionResponse) {
  if (granted) return "granted";
  if (status === PermissionStatus.UNDETERMINED) return "undetermined";
  return canAskAgain ? "denied" : "blocked";
}

export function createVoiceService(
  files: VoiceFiles,
  createRecorder: CreateRecorder,
): VoiceService {
  return {
    getPermission: async () => convertPermission(await getRecordingPermissionsAsync()),
    requestPermission: async () => convertPermission(await requestRecordingPermissionsAsync()),
    recordTake: (controls) => recordTake(createRecorder, controls),
    async playRecording(fileName, controls) {
      const uri = await files.findRecordingUri(fileName);
      if (uri === null) throw new Error(`No recording has fileName ${fileName}`);
      await playAudio(uri, controls);
    },
    saveTake: files.saveTake,
    deleteFilesExcept: files.deleteFilesExcept,
    deleteAllRecordings: () => files.deleteFilesExcept(null),
  };
}

export const deviceVoice = createVoiceService(
  deviceVoiceFiles,
  // Unlike `prepareToRecordAsync`, the constructor reads the platform's options at the top level.
  (options) =>
    new AudioModule.AudioRecorder({
      ...options,
      ...(Platform.OS === "ios" ? options.ios : options.android),
    }),
);
