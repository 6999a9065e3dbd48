import { cn } from "heroui-native/utils";
import { View } from "react-native";

import { usePalette } from "@/hooks/use-theme";

import { Crescent } from "../art/crescent";
import { NightScene } from "../art/night-scene";

const BAR_HEIGHTS = [44, 76, 112, 88, 58];

/** A bar chart under the night sky, with one lit bar for each of `litCount` logs. */
export function BarsScene({ litCount }: { litCount: number }) {
  const { sosHighlight } = usePalette();
  return (
    <NightScene height={200}>
      <View className="absolute top-6 right-7">
        <Crescent size={30} glowColor={sosHighlight} />
      </View>
      <View className="flex-row items-end gap-2.5 pt-5">
        {BAR_HEIGHTS.map((barHeight, index) => (
          <View
            key={index}
            className={cn(
              "w-6 rounded-full",
              index < litCount ? "bg-white" : "border border-white/40 bg-white/10",
            )}
            style={{ height: barHeight }}
          />
        ))}
      </View>
    </NightScene>
  );
}
