import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import Idea01Icon from "@hugeicons/core-free-icons/Idea01Icon";
import Mic01Icon from "@hugeicons/core-free-icons/Mic01Icon";
import { View } from "react-native";

import { SECOND_MS } from "@/domain/time";
import {
  MAX_RECORDING_SECONDS,
  summarizeTake,
  type Take,
  WAVEFORM_BAR_COUNT,
} from "@/domain/voice-reason";
import { useVoiceRecorder } from "@/hooks/use-voice-recorder";

import { Button } from "../ui/button";
import { HeroCard } from "../ui/hero-card";
import { Notice } from "../ui/notice";
import { TipCard } from "./tip-card";
import { SideButton, TransportButton } from "./transport-buttons";
import { KeepAwake, VoiceHeading, VoiceLayout } from "./voice-layout";
import { LivePanel, WaveformPanel } from "./waveform-panels";

const PROBLEM_MESSAGES = {
  tooShort: "That was under a second, so it wasn’t saved. Take your time and try again.",
  recordingFailed: "Wane couldn’t use the microphone. End any call, then try again.",
  silent: "Wane couldn’t hear you. Check that nothing covers the microphone.",
  interrupted: "The recording was interrupted. Keep what you said so far, or start over.",
  saveFailed: "This recording didn’t save, but it isn’t lost. Free some space, then try again.",
};

// A speech-like shape, drawn faintly until the recording starts.
const IDLE_LEVELS = Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) => {
  const envelope = Math.sin((Math.PI * (index + 0.5)) / WAVEFORM_BAR_COUNT);
  return envelope * (0.12 + 0.6 * Math.abs(Math.sin(index * 0.43)) ** 2);
});

function TakePanel({ take }: { take: Take }) {
  const { levels, durationSec } = summarizeTake(take);
  return (
    <WaveformPanel
      levels={levels}
      activeFraction={1}
      elapsedSeconds={durationSec}
      totalSeconds={MAX_RECORDING_SECONDS}
    />
  );
}

/** `onCancel` is given while an earlier recording exists. */
export function RecorderView({ onCancel }: { onCancel?: () => void }) {
  const recorder = useVoiceRecorder();
  const { state, meterStore } = recorder;
  const isReady = state.status === "ready";

  const footer =
    state.status === "review" ? (
      <>
        <Button
          label={state.problem === "saveFailed" ? "Try saving again" : "Keep this recording"}
          variant={state.problem === "silent" ? "secondary" : "primary"}
          onPress={() => recorder.keepTake(state.take)}
        />
        <Button
          label="Start over"
          variant={state.problem === "silent" ? "primary" : "secondary"}
          onPress={recorder.discardTake}
        />
      </>
    ) : (
      <View className="flex-row pt-2 pb-1">
        <View className="flex-1">
          {isReady && onCancel && (
            <SideButton label="Cancel" icon={Cancel01Icon} onPress={onCancel} />
          )}
        </View>
        <TransportButton
          label={isReady ? "Tap to record" : "Tap to stop"}
          icon={isReady ? Mic01Icon : "stop"}
          tone="sos"
          store={meterStore}
          getFraction={({ durationMs }) =>
            isReady ? 0 : durationMs / SECOND_MS / MAX_RECORDING_SECONDS
          }
          isDisabled={state.status === "saving"}
          onPress={isReady ? recorder.startRecording : recorder.stopRecording}
        />
        <View className="flex-1" />
      </View>
    );

  return (
    <VoiceLayout
      footer={
        <>
          {state.problem && <Notice tone="danger">{PROBLEM_MESSAGES[state.problem]}</Notice>}
          {footer}
        </>
      }
    >
      {state.status === "recording" && <KeepAwake />}
      <VoiceHeading
        title="Tell yourself why."
        message={
          onCancel
            ? "Your current recording stays until the new one is saved."
            : "You’ll hear this when a craving hits. It never leaves your phone."
        }
      />
      <HeroCard>
        {isReady && (
          <WaveformPanel
            levels={IDLE_LEVELS}
            activeFraction={0}
            elapsedSeconds={0}
            totalSeconds={MAX_RECORDING_SECONDS}
          />
        )}
        {state.status === "review" && <TakePanel take={state.take} />}
        {(state.status === "recording" || state.status === "saving") && (
          <LivePanel meterStore={meterStore} />
        )}
      </HeroCard>
      {!state.problem && (
        <TipCard icon={Idea01Icon} text="Who are you doing this for? What do you want back?" />
      )}
    </VoiceLayout>
  );
}
