import { useState } from "react";
import { View } from "react-native";

import { findMaxIndex, HOURS_PER_DAY, sumValues } from "@/domain/insights/hours";
import type { Insights } from "@/domain/insights/summary";
import { formatHourOfDay, formatHourRange } from "@/domain/insights/wording";
import { formatCount } from "@/domain/wording";
import { useFormat } from "@/hooks/use-format";

import { Badge } from "../ui/badge";
import { Card } from "../ui/card";
import { AxisLabel } from "./axis-label";
import { ChartScrubber } from "./chart-scrubber";
import { HourBars } from "./hour-bars";

const AXIS_HOURS = [0, 6, 12, 18];

function Tooltip({ text, hour }: { text: string; hour: number }) {
  // The two spacers share the free width, which keeps the tooltip over its bar and in the card.
  return (
    <View className="flex-row">
      <View style={{ flexGrow: hour }} />
      <View className="rounded-[10px] bg-foreground px-2.5 py-1">
        <AxisLabel variant="smallStrong" className="text-background">
          {text}
        </AxisLabel>
      </View>
      <View style={{ flexGrow: HOURS_PER_DAY - 1 - hour }} />
    </View>
  );
}

export function HourCard({ insights }: { insights: Insights }) {
  const { hourCounts, peakHours, logCount } = insights;
  const format = useFormat();
  const [selectedHour, setSelectedHour] = useState<number | null>(null);

  const hour = selectedHour ?? findMaxIndex(hourCounts);
  const valueText = `${formatHourRange([hour], format)}: ${formatCount(hourCounts[hour] ?? 0, "craving")}`;
  const peakRange = formatHourRange(peakHours, format);
  const peakCount = sumValues(peakHours.map((peakHour) => hourCounts[peakHour] ?? 0));

  return (
    <Card
      className="gap-1.5"
      title="By hour of day"
      accessory={<Badge label={`Peak ${peakRange}`} />}
    >
      <ChartScrubber
        label={`Cravings by hour. The peak is ${peakRange}, with ${peakCount} of ${logCount}.`}
        barCount={HOURS_PER_DAY}
        index={hour}
        valueText={valueText}
        onSelect={setSelectedHour}
      >
        {selectedHour !== null && (
          <View
            className="absolute top-3 bottom-7 w-px bg-foreground"
            style={{ left: `${(100 * (hour + 0.5)) / HOURS_PER_DAY}%` }}
          />
        )}
        <View className="h-8">
          {selectedHour === null ? (
            <AxisLabel>Touch a bar to see its count.</AxisLabel>
          ) : (
            <Tooltip text={valueText} hour={hour} />
          )}
        </View>
        <HourBars hourCounts={hourCounts} peakHours={peakHours} selectedHour={selectedHour} />
        <View className="flex-row pt-1.5">
          {AXIS_HOURS.map((axisHour) => (
            <AxisLabel key={axisHour} className="flex-1">
              {formatHourOfDay(axisHour, format)}
            </AxisLabel>
          ))}
        </View>
      </ChartScrubber>
    </Card>
  );
}
