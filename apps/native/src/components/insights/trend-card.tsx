import EqualSignIcon from "@hugeicons/core-free-icons/EqualSignIcon";
import TradeDownIcon from "@hugeicons/core-free-icons/TradeDownIcon";
import TradeUpIcon from "@hugeicons/core-free-icons/TradeUpIcon";
import { cn } from "heroui-native/utils";
import { useState } from "react";
import { View } from "react-native";

import type { Insights } from "@/domain/insights/summary";
import { type BucketStats, getBucketRate } from "@/domain/insights/trend";
import { describeTrend, formatBucketRange, formatTenths } from "@/domain/insights/wording";
import { pluralize } from "@/domain/wording";
import { useFormat } from "@/hooks/use-format";

import { Card } from "../ui/card";
import { Notice } from "../ui/notice";
import { Text } from "../ui/text";
import { AxisLabel } from "./axis-label";
import { ChartScrubber } from "./chart-scrubber";
import { TrendChart } from "./trend-chart";

const TREND_ICONS = { falling: TradeDownIcon, rising: TradeUpIcon, steady: EqualSignIcon };

function getTitle(bucketDayCount: number): string {
  if (bucketDayCount === 1) return "Day by day";
  return bucketDayCount === 7 ? "Week by week" : "Weekly average";
}

type FigureProps = { value: string; caption: string; dotClassName: string };

function Figure({ value, caption, dotClassName }: FigureProps) {
  return (
    <View className="grow">
      <Text variant="figure">{value}</Text>
      <View className="flex-row items-center gap-1.5">
        <View className={cn("size-2.5 rounded-full", dotClassName)} />
        <Text variant="small" tone="muted">
          {caption}
        </Text>
      </View>
    </View>
  );
}

function BucketAxis({ buckets }: { buckets: BucketStats[] }) {
  const format = useFormat();
  const [first] = buckets;
  if (!first) return null;

  const isDaily = first.dayCount === 1;
  if (isDaily || buckets.length <= 4) {
    const formatStart = isDaily ? format.formatWeekday : format.formatDayAndMonth;
    return (
      <View className="flex-row pt-1.5">
        {buckets.map(({ start }) => (
          <AxisLabel key={start} numberOfLines={1} className="flex-1 text-center">
            {formatStart(start)}
          </AxisLabel>
        ))}
      </View>
    );
  }
  return (
    <View className="flex-row justify-between pt-1.5">
      <AxisLabel>{format.formatDate(first.start)}</AxisLabel>
      <AxisLabel>Today</AxisLabel>
    </View>
  );
}

export function TrendCard({ insights: { buckets, trend } }: { insights: Insights }) {
  const format = useFormat();
  const [selectedStart, setSelectedStart] = useState<number>();
  const bucket = buckets.find(({ start }) => start === selectedStart) ?? buckets.at(-1);
  if (!bucket) return null;

  const formatValue = (value: number) => formatTenths(value, format);
  const index = buckets.indexOf(bucket);
  const isDaily = bucket.dayCount === 1;
  const range = formatBucketRange(bucket, format);
  const rate = getBucketRate(bucket);
  const rateCaption = pluralize(rate, "craving") + (bucket.dayCount > 7 ? " a week" : "");
  const intensity = bucket.averageIntensity === null ? null : formatValue(bucket.averageIntensity);
  const allRates = buckets.map((each) => formatValue(getBucketRate(each))).join(", ");
  const intensityText = intensity === null ? "" : `, average intensity ${intensity} of 5`;

  return (
    <Card
      title={getTitle(bucket.dayCount)}
      accessory={
        <Text variant="small" tone="muted">
          {range}
        </Text>
      }
    >
      <View accessible className="flex-row flex-wrap gap-x-4 gap-y-1">
        <Figure value={formatValue(rate)} caption={rateCaption} dotClassName="bg-accent" />
        <Figure
          value={intensity === null ? "–" : `${intensity} of 5`}
          caption="average intensity"
          dotClassName="bg-sos"
        />
      </View>
      <ChartScrubber
        label={`Cravings per ${isDaily ? "day" : "week"}, oldest first: ${allRates}`}
        barCount={buckets.length}
        index={index}
        valueText={`${range}: ${formatValue(rate)} ${rateCaption}${intensityText}`}
        onSelect={(nextIndex) => setSelectedStart(buckets[nextIndex]?.start)}
      >
        <TrendChart buckets={buckets} selectedIndex={index} />
        <BucketAxis buckets={buckets} />
      </ChartScrubber>
      {trend && (
        <Notice
          tone={trend.direction === "falling" ? "success" : "muted"}
          icon={TREND_ICONS[trend.direction]}
        >
          {describeTrend(trend)}
        </Notice>
      )}
    </Card>
  );
}
