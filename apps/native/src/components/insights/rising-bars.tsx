import type { PropsWithChildren } from "react";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useAnimatedFraction } from "../ui/use-animated-fraction";

/** Scales a bar chart up from its baseline on entry. */
export function RisingBars({ height, children }: PropsWithChildren<{ height: number }>) {
  const progress = useAnimatedFraction(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: progress.get() }] }));
  return (
    <Animated.View style={[{ height, transformOrigin: "bottom" }, scaleStyle]}>
      {children}
    </Animated.View>
  );
}
