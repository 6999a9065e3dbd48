import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, useReducedMotion } from "react-native-reanimated";
import { useStore } from "zustand";

import { SECOND_MS } from "@/domain/time";
import { resampleLevels, type VoiceReason } from "@/domain/voice-reason";
import { usePalette } from "@/hooks/use-theme";
import type { PositionStore } from "@/hooks/use-voice-playback";
import { applyOpacity, WHITE } from "@/theme/palettes";

import { Glow } from "../art/glow";
import { Orb } from "../art/orb";
import { ProgressRing } from "../ui/progress-ring";
import { useAnimatedFraction } from "../ui/use-animated-fraction";
import { Waveform } from "./waveform";

const BAR_COUNT = 15;

type VoiceOrbProps = { voiceReason: VoiceReason; positionStore: PositionStore };

/** The moon of the breathing step. Its halo swells with the voice, and its ring shows progress. */
export function VoiceOrb({ voiceReason: { levels, durationSec }, positionStore }: VoiceOrbProps) {
  const { sosHighlight, sosGradientEnd } = usePalette();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width - 60, height * 0.39);
  const isMotionReduced = useReducedMotion();
  const fraction = Math.min(useStore(positionStore).positionMs / SECOND_MS / durationSec, 1);
  const level = useAnimatedFraction(
    isMotionReduced ? 1 : (levels[Math.floor(fraction * levels.length)] ?? 0),
  );
  const haloStyle = useAnimatedStyle(() => ({ transform: [{ scale: 0.86 + 0.14 * level.get() }] }));

  return (
    <ProgressRing
      fraction={fraction}
      size={size}
      strokeWidth={3}
      color={WHITE}
      trackColor={applyOpacity(WHITE, 0.14)}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { padding: size * 0.05 }, haloStyle]}>
        <Glow color={sosHighlight} />
        <View className="flex-1 rounded-full bg-white/8" style={{ padding: size * 0.075 }}>
          <View className="flex-1 rounded-full bg-white/12" />
        </View>
      </Animated.View>
      <Orb size={size * 0.56}>
        <Waveform
          levels={resampleLevels(levels, BAR_COUNT)}
          activeFraction={fraction}
          color={sosGradientEnd}
          barWidth={size * 0.015}
          className="h-2/5 w-3/4"
        />
      </Orb>
    </ProgressRing>
  );
}
