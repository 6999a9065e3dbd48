import { cn } from "heroui-native/utils";
import { View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { Line } from "react-native-svg";

import type { Milestone } from "@/domain/milestones";
import { pluralize } from "@/domain/wording";
import { useIsCompact } from "@/hooks/use-is-compact";
import { usePalette } from "@/hooks/use-theme";
import { PALETTES, WHITE } from "@/theme/palettes";

import { Canvas } from "../art/canvas";
import { Glow } from "../art/glow";
import { Orb } from "../art/orb";
import { Text } from "../ui/text";

const SPARK_COUNT = 16;

export function MilestoneMedal({ span }: Pick<Milestone, "span">) {
  const { sosHighlight, sosGradientEnd } = usePalette();
  const isCompact = useIsCompact();
  const sparkColors = [WHITE, sosHighlight, PALETTES.dark.warning];

  return (
    <Animated.View entering={ZoomIn.duration(350)}>
      <View
        className={cn(
          "size-[300px] items-center justify-center",
          isCompact && "-my-14 scale-[0.62]",
        )}
      >
        <Glow color={sosHighlight} />
        <Canvas>
          {Array.from({ length: SPARK_COUNT }, (_, index) => (
            <Line
              key={index}
              x1={50}
              x2={50}
              y1={2}
              y2={index % 2 === 0 ? 2.01 : 4.6}
              transform={`rotate(${(index * 360) / SPARK_COUNT} 50 50)`}
              stroke={sparkColors[index % sparkColors.length]}
              strokeWidth={index % 2 === 0 ? 2.2 : 1.4}
              strokeLinecap="round"
            />
          ))}
        </Canvas>
        <View className="rounded-full border-2 border-white/20 p-6">
          <Orb size={184}>
            <Text variant="figureHero" style={{ color: sosGradientEnd }}>
              {span.count}
            </Text>
            <Text
              variant="overline"
              maxFontSizeMultiplier={1.3}
              className="text-[15px]"
              style={{ color: sosGradientEnd }}
            >
              {pluralize(span.count, span.unit)}
            </Text>
          </Orb>
        </View>
      </View>
    </Animated.View>
  );
}
