import { View } from "react-native";

import { DAY_PARTS, findHardestDayPart } from "@/domain/insights/hours";
import type { Insights } from "@/domain/insights/summary";
import { getWeekdayNames } from "@/domain/insights/wording";
import { useFormat } from "@/hooks/use-format";
import { usePalette } from "@/hooks/use-theme";
import { applyOpacity } from "@/theme/palettes";

import { Badge } from "../ui/badge";
import { Card } from "../ui/card";
import { AxisLabel } from "./axis-label";

// The gap below full opacity keeps a count legible on every level.
const LEVEL_OPACITIES = [0.14, 0.28, 0.45, 1];
const MAX_PRINTED_COUNT = 99;

function HeatmapCell({ logCount, maxCount }: { logCount: number; maxCount: number }) {
  const { accent, surfaceMuted } = usePalette();
  const opacity = LEVEL_OPACITIES[Math.ceil((logCount / maxCount) * LEVEL_OPACITIES.length) - 1];

  return (
    <View
      className="h-8 items-center justify-center rounded-[9px]"
      style={{
        backgroundColor: opacity ? applyOpacity(accent, opacity) : applyOpacity(surfaceMuted, 0.5),
      }}
    >
      {logCount > 0 && maxCount <= MAX_PRINTED_COUNT && (
        <AxisLabel variant="figureSmall" tone={opacity === 1 ? "onAccent" : "default"}>
          {logCount}
        </AxisLabel>
      )}
    </View>
  );
}

function HeatmapLegend() {
  const { accent } = usePalette();
  return (
    <View aria-hidden className="flex-row items-center justify-end gap-1">
      <AxisLabel className="pr-1">Fewer</AxisLabel>
      {LEVEL_OPACITIES.map((opacity) => (
        <View
          key={opacity}
          className="h-3 w-4 rounded-[4px]"
          style={{ backgroundColor: applyOpacity(accent, opacity) }}
        />
      ))}
      <AxisLabel className="pl-1">More</AxisLabel>
    </View>
  );
}

/** One column per weekday, starting on the device's first. */
export function HeatmapCard({ insights: { dayPartCounts } }: { insights: Insights }) {
  const format = useFormat();
  const maxCount = Math.max(...dayPartCounts.flat());
  const hardest = findHardestDayPart(dayPartCounts);
  const columns = dayPartCounts.map((_, index) => {
    const weekday = (format.locale.firstWeekday + index) % 7;
    return { weekday, ...getWeekdayNames(weekday, format), counts: dayPartCounts[weekday] ?? [] };
  });
  const summary = columns.map(({ name, counts }) => {
    const parts = DAY_PARTS.flatMap((part, index) =>
      counts[index] ? [`${part.toLowerCase()} ${counts[index]}`] : [],
    );
    return `${name}: ${parts.join(", ") || "none"}.`;
  });

  return (
    <Card
      title="Your week"
      accessory={
        hardest && (
          <Badge
            label={`Peak ${getWeekdayNames(hardest.weekday, format).name} ${hardest.dayPart.toLowerCase()}`}
          />
        )
      }
    >
      <View
        accessible
        role="img"
        aria-label={`Cravings by weekday and time of day. ${summary.join(" ")}`}
        className="flex-row items-end gap-1"
      >
        <View className="gap-1 pr-1.5">
          {DAY_PARTS.map((part) => (
            <View key={part} className="h-8 justify-center">
              <AxisLabel>{part}</AxisLabel>
            </View>
          ))}
        </View>
        {columns.map(({ weekday, initial, counts }) => (
          <View key={weekday} className="flex-1 gap-1">
            <AxisLabel className="text-center">{initial}</AxisLabel>
            {counts.map((logCount, index) => (
              <HeatmapCell key={index} logCount={logCount} maxCount={maxCount} />
            ))}
          </View>
        ))}
      </View>
      <HeatmapLegend />
    </Card>
  );
}
