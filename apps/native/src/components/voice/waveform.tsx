import { View } from "react-native";
import { Path } from "react-native-svg";

import { WHITE } from "@/theme/palettes";

import { Canvas } from "../art/canvas";

// In the canvas's units, with room for the round caps.
const MIN_HALF_HEIGHT = 0.6;
const MAX_HALF_HEIGHT = 43;

type WaveformProps = {
  levels: number[];
  /** The share of the bars, from the left, that is drawn at full strength. */
  activeFraction: number;
  color?: string;
  inactiveOpacity?: number;
  barWidth?: number;
  /** Sets the size. */
  className: string;
};

/** Decorative: a timer or a label beside it carries the meaning. */
export function Waveform({
  levels,
  activeFraction,
  color = WHITE,
  inactiveOpacity = 0.32,
  barWidth = 3.8,
  className,
}: WaveformProps) {
  const bars = levels.map((level, index) => {
    const halfHeight = Math.max(level * MAX_HALF_HEIGHT, MIN_HALF_HEIGHT);
    return `M${((index + 0.5) / levels.length) * 100} ${50 - halfHeight}v${2 * halfHeight}`;
  });
  const activeCount = Math.round(activeFraction * levels.length);
  const stroke = {
    stroke: color,
    strokeWidth: barWidth,
    strokeLinecap: "round",
    vectorEffect: "non-scaling-stroke",
  } as const;

  return (
    <View className={className}>
      <Canvas>
        <Path d={bars.slice(0, activeCount).join("")} {...stroke} />
        <Path d={bars.slice(activeCount).join("")} opacity={inactiveOpacity} {...stroke} />
      </Canvas>
    </View>
  );
}
