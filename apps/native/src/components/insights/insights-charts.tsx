import { useIsFocused } from "@react-navigation/native";
import { type PropsWithChildren, useState } from "react";
import { View } from "react-native";

import type { Insights } from "@/domain/insights/summary";

import { PeakHourOffer } from "../reminders/peak-hour-offer";
import { HeatmapCard } from "./heatmap-card";
import { HourCard } from "./hour-card";
import { SummaryCard } from "./summary-card";
import { TrendCard } from "./trend-card";
import { TriggerCard } from "./trigger-card";

/**
 * The offer reads the database after every write, so it is unmounted while the tab is unfocused.
 * Its space is kept, so that the scroll position does not move.
 */
function WithPeakHourOffer({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  const [focusedHeight, setFocusedHeight] = useState(0);

  return (
    <View
      className="gap-3.5"
      style={{ minHeight: isFocused ? 0 : focusedHeight }}
      onLayout={({ nativeEvent }) => isFocused && setFocusedHeight(nativeEvent.layout.height)}
    >
      {children}
      {isFocused && <PeakHourOffer />}
    </View>
  );
}

type InsightsChartsProps = { insights: Insights; hasPeakHourOffer?: boolean };

export function InsightsCharts({ insights, hasPeakHourOffer }: InsightsChartsProps) {
  const hourCard = <HourCard insights={insights} />;
  return (
    <>
      <SummaryCard insights={insights} />
      {hasPeakHourOffer ? <WithPeakHourOffer>{hourCard}</WithPeakHourOffer> : hourCard}
      <TriggerCard insights={insights} />
      <TrendCard insights={insights} />
      <HeatmapCard insights={insights} />
    </>
  );
}
