import type { PropsWithChildren } from "react";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";

import { useAnimatedFraction } from "./use-animated-fraction";

const BASE_DISTANCE = 10;

/** Slides up on mount. A higher `index` starts further down. */
export function Entrance({ index = 0, children }: PropsWithChildren<{ index?: number }>) {
  const progress = useAnimatedFraction(1);
  const style = useAnimatedStyle(() => ({
    transform: [
      { translateY: interpolate(progress.get(), [0, 1], [BASE_DISTANCE * (index + 1), 0]) },
    ],
  }));
  return <Animated.View style={[{ gap: 14 }, style]}>{children}</Animated.View>;
}
