import { View } from "react-native";

import { TRIGGER_NAMES } from "@/domain/craving";
import { getSuggestion } from "@/domain/insights/suggestions";
import type { Insights } from "@/domain/insights/summary";
import type { TriggerShare } from "@/domain/insights/triggers";
import { formatPercent } from "@/domain/insights/wording";
import { formatCount } from "@/domain/wording";
import { useFormat } from "@/hooks/use-format";
import { applyOpacity, WHITE } from "@/theme/palettes";
import { TRIGGER_ICONS } from "@/theme/trigger-icons";

import { HeroCard } from "../ui/hero-card";
import { IconTile } from "../ui/icon-tile";
import { ProgressRing } from "../ui/progress-ring";
import { Text } from "../ui/text";

function TopTrigger({ share: { trigger, kind } }: { share: TriggerShare }) {
  return (
    <View accessible className="flex-row gap-3 rounded-[22px] bg-black/20 p-3">
      <IconTile icon={TRIGGER_ICONS[trigger]} color={WHITE} />
      <View className="flex-1">
        <Text variant="strong" tone="white">
          Top trigger: {TRIGGER_NAMES[trigger]}
        </Text>
        <Text variant="small" tone="whiteMuted">
          {getSuggestion(trigger, kind)}
        </Text>
      </View>
    </View>
  );
}

export function SummaryCard({ insights }: { insights: Insights }) {
  const { formatNumber } = useFormat();
  const { logCount, resistedCount, decidedCount, resistedRate, triggerShares } = insights;
  const [topShare] = triggerShares;

  return (
    <HeroCard className="gap-3 p-3">
      {resistedRate === null ? (
        <View accessible className="p-2.5">
          <Text variant="heading" tone="white">
            {formatCount(logCount, "craving")} logged
          </Text>
          <Text variant="small" tone="whiteMuted">
            Ride one out with SOS, and your resisted rate shows here.
          </Text>
        </View>
      ) : (
        <View accessible className="flex-row items-center gap-4 px-2 pt-1.5">
          <ProgressRing
            fraction={resistedRate}
            size={88}
            strokeWidth={8}
            color={WHITE}
            trackColor={applyOpacity(WHITE, 0.2)}
          >
            <Text variant="figure" tone="white" maxFontSizeMultiplier={1}>
              {formatPercent(resistedRate)}
            </Text>
          </ProgressRing>
          <View className="flex-1 gap-0.5">
            <Text variant="heading" tone="white" maxFontSizeMultiplier={1.6}>
              {formatNumber(resistedCount)} of {formatNumber(decidedCount)} resisted
            </Text>
            <Text variant="small" tone="whiteMuted">
              {formatNumber(logCount)} cravings logged, {formatNumber(decidedCount)} with an SOS
              answer
            </Text>
          </View>
        </View>
      )}
      {topShare && <TopTrigger share={topShare} />}
    </HeroCard>
  );
}
