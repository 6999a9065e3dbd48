import InformationCircleIcon from "@hugeicons/core-free-icons/InformationCircleIcon";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { usePalette } from "@/hooks/use-theme";

import { Icon } from "../ui/icon";
import { MEDICAL_NOTICE } from "../ui/notice";
import { Text } from "../ui/text";
import { ART_SIZE } from "./art-parts";
import type { TourCardContent } from "./tour-cards";

const MIN_ART_SIZE = 150;
const MAX_ART_SIZE = 420;
const HORIZONTAL_PADDING = 40;
// The same on every card, so that the titles stay level during a swipe.
const TEXT_HEIGHTS = { regular: 250, compact: 224 };
const COMPACT_WIDTH = 360;
const MAX_FONT_SCALE = 2;

type TourCardProps = { card: TourCardContent; height: number };

export function TourCard({ card, height }: TourCardProps) {
  const { topic, title, message, Art, hasMedicalNotice } = card;
  const { sosHighlight } = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width < COMPACT_WIDTH;
  const textHeight =
    TEXT_HEIGHTS[isCompact ? "compact" : "regular"] * Math.min(fontScale, MAX_FONT_SCALE);
  const availableSize = Math.min(width - HORIZONTAL_PADDING, height - textHeight, MAX_ART_SIZE);
  const artSize = Math.max(availableSize, MIN_ART_SIZE);

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow px-5">
      <View aria-hidden className="grow items-center justify-center" style={{ minHeight: artSize }}>
        <View
          className="absolute"
          style={{ width: ART_SIZE, height: ART_SIZE, transform: [{ scale: artSize / ART_SIZE }] }}
        >
          <Art />
        </View>
      </View>
      <View className="gap-2 pt-2" style={{ minHeight: textHeight }}>
        <Text variant="overline" tone="highlight">
          {topic}
        </Text>
        <Text role="heading" variant={isCompact ? "title" : "display"} tone="white">
          {title}
        </Text>
        <Text variant={isCompact ? "body" : "lead"} tone="whiteMuted">
          {message}
        </Text>
        {hasMedicalNotice && (
          <View className="mt-1 flex-row items-center gap-2.5 rounded-[18px] bg-white/10 px-3.5 py-2.5">
            <Icon icon={InformationCircleIcon} color={sosHighlight} />
            <Text variant="small" tone="white" className="flex-1">
              {MEDICAL_NOTICE}
            </Text>
          </View>
        )}
      </View>
    </ScrollView>
  );
}
