import { StyleSheet, View } from "react-native";
import { Pie, PolarChart } from "victory-native";

import { TRIGGER_NAMES } from "@/domain/craving";
import { sumValues } from "@/domain/insights/hours";
import type { Insights } from "@/domain/insights/summary";
import { formatPercent } from "@/domain/insights/wording";
import { pluralize } from "@/domain/wording";
import { useFormat } from "@/hooks/use-format";
import { useColorScheme, usePalette } from "@/hooks/use-theme";
import { TRIGGER_COLORS } from "@/theme/trigger-colors";

import { Card } from "../ui/card";
import { Notice } from "../ui/notice";
import { Text } from "../ui/text";
import { AxisLabel } from "./axis-label";

const PIE_SIZE = { width: 136, height: 136 };

type Slice = { label: string; value: number; color: string; percent: string };

function TriggerPie({ slices, total }: { slices: Slice[]; total: number }) {
  const { surface } = usePalette();
  const { formatNumber } = useFormat();

  return (
    <View className="items-center justify-center" style={{ ...PIE_SIZE, pointerEvents: "none" }}>
      <View style={StyleSheet.absoluteFill}>
        <PolarChart
          data={slices}
          labelKey="label"
          valueKey="value"
          colorKey="color"
          explicitSize={PIE_SIZE}
        >
          <Pie.Chart innerRadius="66%" startAngle={-90}>
            {() => (
              <>
                <Pie.Slice />
                <Pie.SliceAngularInset
                  angularInset={{ angularStrokeWidth: 3, angularStrokeColor: surface }}
                />
              </>
            )}
          </Pie.Chart>
        </PolarChart>
      </View>
      <Text variant="figure" maxFontSizeMultiplier={1}>
        {formatNumber(total)}
      </Text>
      <AxisLabel className="-mt-1">{pluralize(total, "craving")}</AxisLabel>
    </View>
  );
}

function LegendRow({ slice }: { slice: Slice }) {
  return (
    <View className="flex-row items-center gap-2">
      <View className="size-2.5 rounded-full" style={{ backgroundColor: slice.color }} />
      <Text variant="smallStrong" className="grow">
        {slice.label}
      </Text>
      <Text variant="figureSmall" tone="muted">
        {slice.percent}
      </Text>
    </View>
  );
}

export function TriggerCard({ insights: { triggerShares, logCount } }: { insights: Insights }) {
  const colorScheme = useColorScheme();
  const { formatNumber } = useFormat();
  const total = sumValues(triggerShares.map((share) => share.logCount));
  const slices = triggerShares.map((share) => ({
    label: TRIGGER_NAMES[share.trigger],
    value: share.logCount,
    color: TRIGGER_COLORS[share.trigger][colorScheme],
    percent: formatPercent(share.logCount / total),
  }));

  if (total === 0) {
    return (
      <Card title="By trigger">
        <Notice>Pick a trigger when you log a craving, and you’ll see what sets them off.</Notice>
      </Card>
    );
  }
  return (
    <Card title="By trigger">
      <View
        accessible
        role="img"
        aria-label={`Cravings by trigger: ${slices.map(({ label, percent }) => `${label} ${percent}`).join(", ")}`}
        className="flex-row flex-wrap items-center justify-center gap-x-6 gap-y-3"
      >
        <TriggerPie slices={slices} total={total} />
        <View className="grow gap-2">
          {slices.map((slice) => (
            <LegendRow key={slice.label} slice={slice} />
          ))}
        </View>
      </View>
      {total < logCount && (
        <Text variant="small" tone="muted">
          Leaves out {formatNumber(logCount - total)} logged without a trigger.
        </Text>
      )}
    </Card>
  );
}
