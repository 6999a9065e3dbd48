import { type Ref, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import { Carousel, type CarouselRef } from "react-native-reanimated-carousel";

import { TourCard } from "./tour-card";
import { TOUR_CARDS } from "./tour-cards";

// A vertical drag is left to the card, which scrolls at large text sizes.
const SWIPE_THRESHOLD = 10;
const ANIMATION = { type: "timing", duration: 350 } as const;

type TourCarouselProps = {
  carouselRef: Ref<CarouselRef>;
  progress: SharedValue<number>;
  onSnap: (index: number) => void;
};

/** The library hides every card but the current one from screen readers. */
export function TourCarousel({ carouselRef, progress, onSnap }: TourCarouselProps) {
  const window = useWindowDimensions();
  const [height, setHeight] = useState(window.height * 0.75);

  return (
    <View
      className="flex-1 overflow-hidden"
      // The app lock hides a screen by collapsing it to a height of 0.
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
    >
      <Carousel
        ref={carouselRef}
        data={TOUR_CARDS}
        loop={false}
        animation={ANIMATION}
        progress={progress}
        style={{ width: window.width, height }}
        onSnapToItem={onSnap}
        onConfigurePanGesture={(pan) => pan.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])}
        renderItem={({ item }) => <TourCard card={item} height={height} />}
      />
    </View>
  );
}
