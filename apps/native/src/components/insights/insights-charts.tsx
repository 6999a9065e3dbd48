import type { ReactNode } from "react";

import type { Insights } from "@/domain/insights/summary";

import { HeatmapCard } from "./heatmap-card";
import { HourCard } from "./hour-card";
import { SummaryCard } from "./summary-card";
import { TrendCard } from "./trend-card";
import { TriggerCard } from "./trigger-card";

type InsightsChartsProps = { insights: Insights; belowHourChart?: ReactNode };

export function InsightsCharts({ insights, belowHourChart }: InsightsChartsProps) {
  return (
    <>
      <SummaryCard insights={insights} />
      <HourCard insights={insights} />
      {belowHourChart}
      <TriggerCard insights={insights} />
      <TrendCard insights={insights} />
      <HeatmapCard insights={insights} />
    </>
  );
}
