import { useId } from "react";
import { useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Defs, LinearGradient, Path, Stop } from "react-native-svg";

import { getSosEnd, type SosSession, WAVE_PEAK_FRACTION } from "@/domain/sos";
import { useIsCompact } from "@/hooks/use-is-compact";
import { usePalette } from "@/hooks/use-theme";
import { WHITE } from "@/theme/palettes";

import { useTimedProgress } from "./use-timed-progress";

const SEGMENT_COUNT = 72;
const MARKER_SIZE = 44;

/** The curve's y coordinate at `fraction` of the wave. The bottom third is left to the fill. */
function getCurveY(fraction: number, height: number): number {
  "worklet";
  const rise =
    fraction < WAVE_PEAK_FRACTION
      ? fraction / WAVE_PEAK_FRACTION
      : (1 - fraction) / (1 - WAVE_PEAK_FRACTION);
  const top = MARKER_SIZE / 2;
  return top + ((1 + Math.cos(rise * Math.PI)) / 2) * (height * 0.7 - top);
}

/** A curve that rises and falls, with a marker that rides it. The part ahead is dotted. */
export function WaveCurve({ session }: { session: SosSession }) {
  const { sosHighlight } = usePalette();
  const { width, height: windowHeight } = useWindowDimensions();
  const height = Math.round(windowHeight * (useIsCompact() ? 0.17 : 0.32));
  const fillId = useId();
  const progress = useTimedProgress(session.waveStartsAt, getSosEnd(session));

  const points = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const fraction = index / SEGMENT_COUNT;
    return `${(fraction * width).toFixed(1)} ${getCurveY(fraction, height).toFixed(1)}`;
  });
  const curve = `M${points.join("L")}`;

  const elapsedStyle = useAnimatedStyle(() => ({ width: progress.get() * width }));
  const markerStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: progress.get() * width - MARKER_SIZE / 2 },
      { translateY: getCurveY(progress.get(), height) - MARKER_SIZE / 2 },
    ],
  }));

  return (
    <View aria-hidden className="overflow-hidden" style={{ width, height }}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={fillId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={sosHighlight} stopOpacity={0.55} />
            <Stop offset="1" stopColor={sosHighlight} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={`${curve}V${height}H0Z`} fill={`url(#${fillId})`} />
        <Path
          d={curve}
          fill="none"
          stroke={sosHighlight}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray="1 8"
        />
      </Svg>
      <Animated.View style={[{ position: "absolute", overflow: "hidden" }, elapsedStyle]}>
        <View style={{ width, height }}>
          <Svg width={width} height={height}>
            <Path d={curve} fill="none" stroke={WHITE} strokeWidth={4} strokeLinejoin="round" />
          </Svg>
        </View>
      </Animated.View>
      <Animated.View style={[{ position: "absolute" }, markerStyle]}>
        <View className="size-11 items-center justify-center rounded-full bg-white/20">
          <View className="size-5 rounded-full bg-white" />
        </View>
      </Animated.View>
    </View>
  );
}
