import type { PropsWithChildren } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from "react-native-reanimated";

import { BREATH_COUNT, BREATH_SECONDS, BREATH_STEPS, BREATHING_MS } from "@/domain/sos";
import { usePalette } from "@/hooks/use-theme";
import { applyOpacity, WHITE } from "@/theme/palettes";

import { Glow } from "../art/glow";
import { Orb } from "../art/orb";
import { AnimatedRing } from "../ui/progress-ring";
import { useTimedProgress } from "./use-timed-progress";

const [INHALE, HOLD] = BREATH_STEPS;
const STEP_BOUNDARIES = [0, INHALE.seconds, INHALE.seconds + HOLD.seconds, BREATH_SECONDS];

/** Swells on the in-breath and shrinks on the out-breath. With Reduce Motion it fades instead. */
export function BreathingCircle({ startsAt, children }: PropsWithChildren<{ startsAt: number }>) {
  const { sosHighlight } = usePalette();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width - 60, height * 0.39);
  const isMotionReduced = useReducedMotion();
  const progress = useTimedProgress(startsAt, startsAt + BREATHING_MS);
  const breathProgress = useDerivedValue(() => (progress.get() * BREATH_COUNT) % 1);
  const ringProgress = useDerivedValue(() => (isMotionReduced ? 0 : breathProgress.get()));

  const orbStyle = useAnimatedStyle(() => {
    const linear = interpolate(
      breathProgress.get() * BREATH_SECONDS,
      STEP_BOUNDARIES,
      [0, 1, 1, 0],
    );
    const fullness = (1 - Math.cos(linear * Math.PI)) / 2;
    if (isMotionReduced) return { opacity: 0.65 + 0.35 * fullness };
    return { transform: [{ scale: 0.62 + 0.38 * fullness }] };
  });

  return (
    <AnimatedRing
      progress={ringProgress}
      size={size}
      strokeWidth={3}
      color={WHITE}
      trackColor={applyOpacity(WHITE, 0.14)}
    >
      <Animated.View
        testID="breathing-circle"
        style={[
          StyleSheet.absoluteFill,
          { alignItems: "center", justifyContent: "center" },
          orbStyle,
        ]}
      >
        <Glow color={sosHighlight} />
        <View className="rounded-full bg-white/8" style={{ padding: size * 0.075 }}>
          <View className="rounded-full bg-white/12" style={{ padding: size * 0.075 }}>
            <Orb size={size * 0.6} />
          </View>
        </View>
      </Animated.View>
      {children}
    </AnimatedRing>
  );
}
