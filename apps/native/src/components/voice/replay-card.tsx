import PlayIcon from "@hugeicons/core-free-icons/PlayIcon";
import { View } from "react-native";
import { useStore } from "zustand";

import { SECOND_MS } from "@/domain/time";
import { resampleLevels, type VoiceReason } from "@/domain/voice-reason";
import { usePalette } from "@/hooks/use-theme";
import { useVoicePlayback } from "@/hooks/use-voice-playback";

import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { Waveform } from "./waveform";

const BAR_COUNT = 18;

export function ReplayCard({ voiceReason }: { voiceReason: VoiceReason }) {
  const { sosGradientEnd } = usePalette();
  const { status, positionStore, startPlayback, stopPlayback } = useVoicePlayback(
    voiceReason.fileName,
  );
  const { positionMs } = useStore(positionStore);
  const isPlaying = status === "playing";

  return (
    <Touchable
      label={isPlaying ? "Stop your reason" : "Play your reason"}
      onPress={isPlaying ? stopPlayback : startPlayback}
      className="min-h-16 flex-row items-center gap-3 rounded-[24px] bg-white/10 py-2.5 pr-4 pl-2.5"
    >
      <View className="size-11 items-center justify-center rounded-full bg-white">
        {isPlaying ? (
          <View className="size-3.5 rounded-[4px]" style={{ backgroundColor: sosGradientEnd }} />
        ) : (
          <Icon icon={PlayIcon} color={sosGradientEnd} size={20} strokeWidth={2} />
        )}
      </View>
      <Text aria-live="polite" variant="strong" tone="white" className="flex-1">
        {status === "failed" ? "Your reason can’t be played right now." : "Your reason"}
      </Text>
      {status !== "failed" && (
        <Waveform
          levels={resampleLevels(voiceReason.levels, BAR_COUNT)}
          activeFraction={positionMs / SECOND_MS / voiceReason.durationSec}
          inactiveOpacity={0.5}
          barWidth={3.5}
          className="h-7 w-2/5"
        />
      )}
    </Touchable>
  );
}
