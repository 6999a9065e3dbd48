import { useRef, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import type { CarouselRef } from "react-native-reanimated-carousel";

import { TOUR_CARDS } from "@/components/tour/tour-cards";
import { TourCarousel } from "@/components/tour/tour-carousel";
import { type TourAction, TourFooter, TourHeader } from "@/components/tour/tour-controls";
import { NightScreen } from "@/components/ui/night-screen";
import { useHabits } from "@/hooks/use-habits";
import type { ScreenProps } from "@/navigation/routes";
import { updateSettings } from "@/stores/settings-store";

const LAST_INDEX = TOUR_CARDS.length - 1;

export function TourScreen({ navigation, route }: ScreenProps<"Tour">) {
  const hasHabits = useHabits().length > 0;
  const carouselRef = useRef<CarouselRef>(null);
  const progress = useSharedValue(0);
  const [index, setIndex] = useState(0);
  const isLastCard = index === LAST_INDEX;

  function showCard(nextIndex: number) {
    setIndex(nextIndex);
    carouselRef.current?.scrollTo({ index: nextIndex });
    // A screen reader's focus stays on the button, so it would miss the new card.
    const card = TOUR_CARDS[nextIndex];
    if (card) AccessibilityInfo.announceForAccessibility(`${card.title} ${card.message}`);
  }

  function finishTour() {
    updateSettings({ isTourDone: true });
    navigation.reset({
      routes: hasHabits ? [{ name: "Main" }] : [{ name: "Main" }, { name: "AddHabit" }],
    });
  }

  const skip: TourAction = { label: "Skip", onPress: () => showCard(LAST_INDEX) };
  const next: TourAction = { label: "Next", onPress: () => showCard(index + 1) };
  const restore: TourAction = {
    label: "Restore from a file",
    onPress: () => navigation.navigate("RestoreData"),
  };
  const finish: TourAction = route.params?.isReplay
    ? { label: "Done", onPress: () => navigation.goBack() }
    : { label: "Start", onPress: finishTour };

  return (
    <NightScreen>
      <TourHeader action={isLastCard ? restore : skip} />
      <TourCarousel carouselRef={carouselRef} progress={progress} onSnap={setIndex} />
      <TourFooter index={index} progress={progress} action={isLastCard ? finish : next} />
    </NightScreen>
  );
}
