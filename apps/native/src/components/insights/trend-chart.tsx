import { View } from "react-native";
import { Polyline } from "react-native-svg";

import { INTENSITIES } from "@/domain/craving";
import { type BucketStats, getBucketRate } from "@/domain/insights/trend";
import { formatTenths } from "@/domain/insights/wording";
import { useFormat } from "@/hooks/use-format";
import { usePalette } from "@/hooks/use-theme";
import { applyOpacity } from "@/theme/palettes";

import { Canvas } from "../art/canvas";
import { AxisLabel } from "./axis-label";
import { RisingBars } from "./rising-bars";

const BARS_HEIGHT = 76;
const STUB_HEIGHT = 4;
const LINE_HEIGHT = 44;
const DOT_SIZE = 12;
const LABEL_HEIGHT = 22;
const MAX_LABELLED_BUCKET_COUNT = 7;

type TrendChartProps = { buckets: BucketStats[]; selectedIndex: number };

/** One point per bucket that has an intensity, in percent of the chart from its top left. */
function listIntensityPoints(buckets: BucketStats[]) {
  return buckets.flatMap(({ averageIntensity }, index) => {
    if (averageIntensity === null) return [];
    const y = 100 * (1 - (averageIntensity - 1) / (INTENSITIES.length - 1));
    return [{ index, averageIntensity, x: (100 * (index + 0.5)) / buckets.length, y }];
  });
}

function IntensityLine({ buckets, selectedIndex }: TrendChartProps) {
  const { sos, surface } = usePalette();
  const format = useFormat();
  const points = listIntensityPoints(buckets);
  if (points.length === 0) return null;

  return (
    <View style={{ height: LINE_HEIGHT, marginTop: LABEL_HEIGHT }}>
      <Canvas>
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
          fill="none"
          stroke={sos}
          strokeWidth={2}
          vectorEffect="non-scaling-stroke"
        />
      </Canvas>
      {points.map(({ index, averageIntensity, x, y }) => (
        <View
          key={index}
          className="absolute -ml-5 w-10 items-center"
          style={{ left: `${x}%`, bottom: `${100 - y}%`, marginBottom: -DOT_SIZE / 2 }}
        >
          {buckets.length <= MAX_LABELLED_BUCKET_COUNT && (
            <AxisLabel variant="figureSmall" style={{ color: sos }}>
              {formatTenths(averageIntensity, format)}
            </AxisLabel>
          )}
          <View
            className="rounded-full border-2"
            style={{
              width: DOT_SIZE,
              height: DOT_SIZE,
              borderColor: sos,
              backgroundColor: index === selectedIndex ? sos : surface,
            }}
          />
        </View>
      ))}
    </View>
  );
}

/** Average intensity as a line, above the number of cravings as bars. */
export function TrendChart({ buckets, selectedIndex }: TrendChartProps) {
  const { accent } = usePalette();
  const format = useFormat();
  const rates = buckets.map(getBucketRate);
  const maxRate = Math.max(1, ...rates);

  return (
    <View className="gap-1.5">
      <IntensityLine buckets={buckets} selectedIndex={selectedIndex} />
      <RisingBars height={BARS_HEIGHT + LABEL_HEIGHT}>
        <View className="flex-1 flex-row items-end">
          {rates.map((rate, index) => (
            <View key={index} className="flex-1 items-center">
              {buckets.length <= MAX_LABELLED_BUCKET_COUNT && (
                <AxisLabel
                  variant="figureSmall"
                  tone={index === selectedIndex ? "accent" : "muted"}
                >
                  {formatTenths(rate, format)}
                </AxisLabel>
              )}
              <View
                className="w-[72%] max-w-11 rounded-[12px]"
                style={{
                  height: STUB_HEIGHT + (BARS_HEIGHT - STUB_HEIGHT) * (rate / maxRate),
                  backgroundColor: index === selectedIndex ? accent : applyOpacity(accent, 0.32),
                }}
              />
            </View>
          ))}
        </View>
      </RisingBars>
    </View>
  );
}
