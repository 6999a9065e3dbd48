import { Bar, CartesianChart } from "victory-native";

import { HOURS_PER_DAY } from "@/domain/insights/hours";
import { usePalette } from "@/hooks/use-theme";
import { applyOpacity } from "@/theme/palettes";

import { RisingBars } from "./rising-bars";

const HOUR_BARS_HEIGHT = 108;

// An empty hour keeps a stub, so that the axis stays visible.
const STUB_FRACTION = 0.035;
const CORNERS = { topLeft: 6, topRight: 6, bottomLeft: 6, bottomRight: 6 };

type HourBarsProps = { hourCounts: number[]; peakHours: number[]; selectedHour: number | null };

/** The height of an hour's bar, from 0 to 1. */
function getBarFraction(hourCounts: number[], hour: number): number {
  const fraction = (hourCounts[hour] ?? 0) / Math.max(...hourCounts);
  return STUB_FRACTION + (1 - STUB_FRACTION) * fraction;
}

export function HourBars({ hourCounts, peakHours, selectedHour }: HourBarsProps) {
  const { accent, foreground } = usePalette();
  const tint = applyOpacity(accent, 0.32);

  function getColor(hour: number): string {
    if (hour === selectedHour) return foreground;
    return peakHours.includes(hour) ? accent : tint;
  }

  return (
    <RisingBars height={HOUR_BARS_HEIGHT}>
      <CartesianChart
        data={hourCounts.map((_, hour) => ({ hour, fraction: getBarFraction(hourCounts, hour) }))}
        xKey="hour"
        yKeys={["fraction"]}
        domain={{ x: [-0.5, HOURS_PER_DAY - 0.5], y: [0, 1] }}
        xAxis={{ lineWidth: 0, labelOffset: 0 }}
        yAxis={[{ lineWidth: 0, labelOffset: 0 }]}
      >
        {({ points, chartBounds }) =>
          [tint, accent, foreground].map((color) => (
            <Bar
              key={color}
              points={points.fraction.filter((_, hour) => getColor(hour) === color)}
              chartBounds={chartBounds}
              barWidth={((chartBounds.right - chartBounds.left) / HOURS_PER_DAY) * 0.7}
              roundedCorners={CORNERS}
              color={color}
            />
          ))
        }
      </CartesianChart>
    </RisingBars>
  );
}
