import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { type SharedValue, useAnimatedProps } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { usePalette } from "@/hooks/use-theme";

import { useAnimatedFraction } from "./use-animated-fraction";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export type RingProps = PropsWithChildren<{
  size: number;
  strokeWidth: number;
  color?: string;
  trackColor?: string;
}>;

/** A ring that the caller animates, clockwise from the top. Its children are centred. */
export function AnimatedRing({
  progress,
  size,
  strokeWidth,
  color,
  trackColor,
  children,
}: RingProps & { progress: SharedValue<number> }) {
  const { accent, accentSoft } = usePalette();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: "none" };
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden style={[StyleSheet.absoluteFill, { transform: [{ rotate: "-90deg" }] }]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={trackColor ?? accentSoft} />
          <AnimatedCircle
            {...circle}
            stroke={color ?? accent}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

export function ProgressRing({ fraction, ...props }: RingProps & { fraction: number }) {
  return <AnimatedRing progress={useAnimatedFraction(fraction)} {...props} />;
}
