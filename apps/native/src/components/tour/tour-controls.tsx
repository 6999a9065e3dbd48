import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import { View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import { Pagination } from "react-native-reanimated-carousel";

import { usePalette } from "@/hooks/use-theme";
import { applyOpacity, WHITE } from "@/theme/palettes";

import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { TOUR_CARDS } from "./tour-cards";

const DOT_STYLE = {
  width: 8,
  height: 8,
  borderRadius: 4,
  backgroundColor: applyOpacity(WHITE, 0.35),
};
const ACTIVE_DOT_STYLE = { ...DOT_STYLE, width: 26, backgroundColor: WHITE };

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

type TourFooterProps = { index: number; progress: SharedValue<number>; action: TourAction };

export function TourFooter({ index, progress, action }: TourFooterProps) {
  const { sosGradientStart } = usePalette();
  return (
    <View className="flex-row items-center justify-between px-5 pt-2">
      <View accessible role="img" aria-label={`Card ${index + 1} of ${TOUR_CARDS.length}`}>
        <Pagination
          count={TOUR_CARDS.length}
          progress={progress}
          dotStyle={DOT_STYLE}
          activeDotStyle={ACTIVE_DOT_STYLE}
          containerStyle={{ gap: 6 }}
        />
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
