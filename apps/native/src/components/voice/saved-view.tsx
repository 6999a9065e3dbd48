import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import Mic01Icon from "@hugeicons/core-free-icons/Mic01Icon";
import PlayIcon from "@hugeicons/core-free-icons/PlayIcon";
import VolumeHighIcon from "@hugeicons/core-free-icons/VolumeHighIcon";
import { useState } from "react";
import { View } from "react-native";

import { SECOND_MS } from "@/domain/time";
import type { VoiceReason } from "@/domain/voice-reason";
import { useFormat } from "@/hooks/use-format";
import { usePalette } from "@/hooks/use-theme";
import { useVoicePlayback } from "@/hooks/use-voice-playback";

import { HeroCard } from "../ui/hero-card";
import { Notice } from "../ui/notice";
import { DeleteRecordingDialog } from "./delete-recording-dialog";
import { TipCard } from "./tip-card";
import { SideButton, TransportButton } from "./transport-buttons";
import { KeepAwake, VoiceHeading, VoiceLayout } from "./voice-layout";
import { PlaybackPanel } from "./waveform-panels";

type SavedViewProps = { voiceReason: VoiceReason; onRerecord: () => void };

export function SavedView({ voiceReason, onRerecord }: SavedViewProps) {
  const { formatDate } = useFormat();
  const { danger } = usePalette();
  const { status, positionStore, startPlayback, stopPlayback } = useVoicePlayback(
    voiceReason.fileName,
  );
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const isPlaying = status === "playing";

  function confirmDelete() {
    stopPlayback();
    setIsConfirmingDelete(true);
  }

  return (
    <VoiceLayout
      footer={
        <>
          {status === "failed" && (
            <Notice tone="danger">
              This recording can’t be played. Record a new one to replace it.
            </Notice>
          )}
          <View className="flex-row pt-2 pb-1">
            <SideButton label="Re-record" icon={Mic01Icon} onPress={onRerecord} />
            <TransportButton
              label={isPlaying ? "Stop" : "Play"}
              icon={isPlaying ? "stop" : PlayIcon}
              tone="accent"
              store={positionStore}
              getFraction={({ positionMs }) => positionMs / SECOND_MS / voiceReason.durationSec}
              onPress={isPlaying ? stopPlayback : startPlayback}
            />
            <SideButton label="Delete" icon={Delete02Icon} color={danger} onPress={confirmDelete} />
          </View>
        </>
      }
    >
      {isPlaying && <KeepAwake />}
      <VoiceHeading
        title="Saved for later."
        message={`Recorded on ${formatDate(voiceReason.recordedAt)}.\nIt plays first when you start SOS.`}
      />
      <HeroCard>
        <PlaybackPanel
          voiceReason={voiceReason}
          positionStore={positionStore}
          isPlaying={isPlaying}
        />
      </HeroCard>
      {status !== "failed" && (
        <TipCard
          icon={VolumeHighIcon}
          text="It plays aloud, even on silent. You can always skip it."
        />
      )}
      {isConfirmingDelete && <DeleteRecordingDialog onClose={() => setIsConfirmingDelete(false)} />}
    </VoiceLayout>
  );
}
