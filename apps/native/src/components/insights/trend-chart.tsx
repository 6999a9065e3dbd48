import { View } from "react-native";
import { Polyline } from "react-native-svg";

import { INTENSITIES } from "@/domain/craving";
import { type BucketStats, getBucketRate } from "@/domain/insights/trend";
import { usePalette } from "@/hooks/use-theme";
import { applyOpacity } from "@/theme/palettes";

import { Canvas } from "../art/canvas";

const BARS_HEIGHT = 84;
const STUB_HEIGHT = 4;
const LINE_HEIGHT = 52;
const DOT_SIZE = 12;

type TrendChartProps = { buckets: BucketStats[]; selectedIndex: number };

/** One point per bucket that has an intensity, in percent of the chart from its top left. */
function listIntensityPoints(buckets: BucketStats[]) {
  return buckets.flatMap(({ averageIntensity }, index) => {
    if (averageIntensity === null) return [];
    const y = 100 * (1 - (averageIntensity - 1) / (INTENSITIES.length - 1));
    return [{ index, x: (100 * (index + 0.5)) / buckets.length, y }];
  });
}

function IntensityLine({ buckets, selectedIndex }: TrendChartProps) {
  const { sos, surface } = usePalette();
  const points = listIntensityPoints(buckets);
  if (points.length === 0) return null;

  return (
    <View style={{ height: LINE_HEIGHT }}>
      <Canvas>
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
          fill="none"
          stroke={sos}
          strokeWidth={2}
          vectorEffect="non-scaling-stroke"
        />
      </Canvas>
      {points.map(({ index, x, y }) => (
        <View
          key={index}
          className="absolute rounded-full border-2"
          style={{
            left: `${x}%`,
            top: `${y}%`,
            margin: -DOT_SIZE / 2,
            width: DOT_SIZE,
            height: DOT_SIZE,
            borderColor: sos,
            backgroundColor: index === selectedIndex ? sos : surface,
          }}
        />
      ))}
    </View>
  );
}

/** Average intensity as a line, above the number of cravings as bars. */
export function TrendChart({ buckets, selectedIndex }: TrendChartProps) {
  const { accent } = usePalette();
  const rates = buckets.map(getBucketRate);
  const maxRate = Math.max(1, ...rates);

  return (
    <View className="gap-2.5 pt-2">
      <IntensityLine buckets={buckets} selectedIndex={selectedIndex} />
      <View className="flex-row items-end" style={{ height: BARS_HEIGHT }}>
        {rates.map((rate, index) => (
          <View key={index} className="flex-1 items-center">
            <View
              className="w-[72%] rounded-[10px]"
              style={{
                height: STUB_HEIGHT + (BARS_HEIGHT - STUB_HEIGHT) * (rate / maxRate),
                backgroundColor: index === selectedIndex ? accent : applyOpacity(accent, 0.32),
              }}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
