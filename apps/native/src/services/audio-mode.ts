import { setAudioModeAsync } from "expo-audio";

/**
 * iOS resets each omitted field, and the silent switch mutes playback without `playsInSilentMode`.
 * "doNotMix" pauses other apps' audio, which would cover the voice.
 */
export function setAudioMode(purpose: "recording" | "playback"): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: purpose === "recording",
    playsInSilentMode: true,
    shouldRouteThroughEarpiece: false,
    shouldPlayInBackground: false,
    interruptionMode: "doNotMix",
  });
}
