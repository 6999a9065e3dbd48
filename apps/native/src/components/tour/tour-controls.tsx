import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import { View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { usePalette } from "@/hooks/use-theme";
import { WHITE } from "@/theme/palettes";

import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { TOUR_CARDS } from "./tour-cards";

const DOT_STYLE = { height: 8, borderRadius: 4, backgroundColor: WHITE };

export type TourAction = { label: string; onPress: () => void };

export function TourHeader({ action }: { action: TourAction }) {
  return (
    <View className="min-h-12 flex-row items-center justify-between pl-5">
      <Text variant="heading" tone="white" maxFontSizeMultiplier={1.3}>
        Wane
      </Text>
      <Touchable {...action} className="min-h-11 justify-center px-5">
        <Text variant="strong" tone="whiteMuted" maxFontSizeMultiplier={1.3}>
          {action.label}
        </Text>
      </Touchable>
    </View>
  );
}

/** The library's `Pagination` reserves the active width for every dot, too wide for 320 pt. */
function PageDot({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const animatedStyle = useAnimatedStyle(() => {
    const proximity = Math.max(0, 1 - Math.abs(progress.get() - index));
    return { width: 8 + 18 * proximity, opacity: 0.35 + 0.65 * proximity };
  });
  return <Animated.View style={[DOT_STYLE, animatedStyle]} />;
}

type TourFooterProps = { index: number; progress: SharedValue<number>; action: TourAction };

export function TourFooter({ index, progress, action }: TourFooterProps) {
  const { sosGradientStart } = usePalette();
  return (
    <View className="flex-row items-center justify-between px-5 pt-2">
      <View
        accessible
        role="img"
        aria-label={`Card ${index + 1} of ${TOUR_CARDS.length}`}
        className="flex-row gap-1.5"
      >
        {TOUR_CARDS.map(({ topic }, dotIndex) => (
          <PageDot key={topic} index={dotIndex} progress={progress} />
        ))}
      </View>
      <Touchable
        {...action}
        className="min-h-14 min-w-[124px] flex-row items-center justify-center gap-2 rounded-[20px] bg-white pr-5 pl-7"
      >
        <Text variant="button" style={{ color: sosGradientStart }}>
          {action.label}
        </Text>
        <Icon icon={ArrowRight01Icon} color={sosGradientStart} size={20} strokeWidth={2} />
      </Touchable>
    </View>
  );
}
