import { type PropsWithChildren, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { playHaptic } from "@/services/haptics";

const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

type ChartScrubberProps = PropsWithChildren<{
  /** The chart's text summary. */
  label: string;
  barCount: number;
  index: number;
  /** Describes the bar at `index`. */
  valueText: string;
  onSelect: (index: number) => void;
}>;

/**
 * Selects one of a chart's equal columns by a tap, a horizontal drag or a screen reader's swipe.
 * The whole chart is the target, because one bar is narrower than a finger.
 */
export function ChartScrubber({
  label,
  barCount,
  index,
  valueText,
  onSelect,
  children,
}: ChartScrubberProps) {
  const [width, setWidth] = useState(1);

  function selectIndex(requestedIndex: number) {
    const nextIndex = Math.min(barCount - 1, Math.max(0, requestedIndex));
    if (nextIndex !== index) playHaptic("selection");
    onSelect(nextIndex);
  }

  const selectAtTouch = ({ x }: { x: number }) => selectIndex(Math.floor((x / width) * barCount));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(selectAtTouch);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectAtTouch);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        tabIndex={0}
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={barCount - 1}
        aria-valuenow={index}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(index + (nativeEvent.actionName === "increment" ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View style={{ pointerEvents: "none" }}>{children}</View>
      </View>
    </GestureDetector>
  );
}
