import SparklesIcon from "@hugeicons/core-free-icons/SparklesIcon";
import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { usePalette } from "@/hooks/use-theme";

import { Glow } from "../art/glow";
import { NightScene } from "../art/night-scene";
import { Orb } from "../art/orb";
import { Card } from "../ui/card";
import { EmptyState } from "../ui/empty-state";
import { Icon } from "../ui/icon";

const PULSE_DURATION_MS = 1100;

export function PlanBuilding() {
  const { sosHighlight, sosGradientEnd } = usePalette();
  const pulse = useSharedValue(0);
  const orbStyle = useAnimatedStyle(() => ({ transform: [{ scale: 0.9 + pulse.get() * 0.15 }] }));
  const skeletonStyle = useAnimatedStyle(() => ({ opacity: 0.45 + pulse.get() * 0.55 }));

  useEffect(() => {
    pulse.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true));
  }, [pulse]);

  return (
    <EmptyState
      illustration={
        <NightScene>
          <Animated.View style={orbStyle}>
            <View className="size-48 items-center justify-center">
              <Glow color={sosHighlight} />
              <Orb size={96}>
                <View>
                  <Icon icon={SparklesIcon} size={44} color={sosGradientEnd} />
                </View>
              </Orb>
            </View>
          </Animated.View>
        </NightScene>
      }
      title="Building your plan"
      message="This can take up to 30 seconds. You can leave this screen and come back to it."
    >
      <Animated.View accessible role="progressbar" aria-label="Building" style={skeletonStyle}>
        <Card>
          <View className="h-3.5 w-2/5 rounded-full bg-accent/40" />
          <View className="h-2.5 rounded-full bg-accent-soft" />
          <View className="h-2.5 w-4/5 rounded-full bg-accent-soft" />
        </Card>
      </Animated.View>
    </EmptyState>
  );
}
