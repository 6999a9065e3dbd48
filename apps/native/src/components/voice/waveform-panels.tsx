import { View } from "react-native";
import { useStore } from "zustand";

import { SECOND_MS } from "@/domain/time";
import { MAX_RECORDING_SECONDS, type VoiceReason, WAVEFORM_BAR_COUNT } from "@/domain/voice-reason";
import { formatTimer } from "@/domain/wording";
import { useIsCompact } from "@/hooks/use-is-compact";
import type { PositionStore } from "@/hooks/use-voice-playback";
import type { MeterStore } from "@/hooks/use-voice-recorder";

import { Text } from "../ui/text";
import { Waveform } from "./waveform";

type WaveformPanelProps = {
  levels: number[];
  activeFraction: number;
  elapsedSeconds: number;
  totalSeconds: number;
};

/** The content of a `HeroCard`. */
export function WaveformPanel({ elapsedSeconds, totalSeconds, ...waveform }: WaveformPanelProps) {
  const isCompact = useIsCompact();
  return (
    <View className={isCompact ? "-my-2" : "gap-3 py-1"}>
      <Waveform className={isCompact ? "h-16" : "h-[124px]"} {...waveform} />
      <View
        accessible
        role="timer"
        aria-label={`${elapsedSeconds} of ${totalSeconds} seconds`}
        className="flex-row items-baseline justify-center gap-1.5"
      >
        <Text variant="figureLarge" tone="white">
          {formatTimer(elapsedSeconds)}
        </Text>
        <Text variant="figureMedium" tone="whiteMuted">
          / {formatTimer(totalSeconds)}
        </Text>
      </View>
    </View>
  );
}

/** Fills from the left, and then scrolls. */
export function LivePanel({ meterStore }: { meterStore: MeterStore }) {
  const { durationMs, recentLevels } = useStore(meterStore);
  return (
    <WaveformPanel
      levels={Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) => recentLevels[index] ?? 0)}
      activeFraction={recentLevels.length / WAVEFORM_BAR_COUNT}
      elapsedSeconds={Math.floor(durationMs / SECOND_MS)}
      totalSeconds={MAX_RECORDING_SECONDS}
    />
  );
}

type PlaybackPanelProps = {
  voiceReason: VoiceReason;
  positionStore: PositionStore;
  isPlaying: boolean;
};

export function PlaybackPanel({ voiceReason, positionStore, isPlaying }: PlaybackPanelProps) {
  const positionSeconds = useStore(positionStore).positionMs / SECOND_MS;
  return (
    <WaveformPanel
      levels={voiceReason.levels}
      activeFraction={isPlaying ? positionSeconds / voiceReason.durationSec : 1}
      elapsedSeconds={Math.floor(positionSeconds)}
      totalSeconds={voiceReason.durationSec}
    />
  );
}
