import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { usePalette } from "@/hooks/use-theme";

import { useAnimatedFraction } from "./use-animated-fraction";

export type ProgressBarProps = { fraction: number; color?: string; trackColor?: string };

/** Decorative: text beside it gives the value. */
export function ProgressBar({ fraction, color, trackColor }: ProgressBarProps) {
  const { accent, surfaceMuted } = usePalette();
  const progress = useAnimatedFraction(fraction);
  const fillStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  return (
    <View
      className="h-2 overflow-hidden rounded-full"
      style={{ backgroundColor: trackColor ?? surfaceMuted }}
    >
      <Animated.View
        style={[
          { height: 8, minWidth: 8, borderRadius: 4, backgroundColor: color ?? accent },
          fillStyle,
        ]}
      />
    </View>
  );
}
