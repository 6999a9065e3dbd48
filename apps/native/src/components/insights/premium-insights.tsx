import { useState } from "react";
import { View } from "react-native";

import { getActiveHabits } from "@/domain/habit";
import { DEFAULT_FILTER, UNFILTERED } from "@/domain/insights/period";
import { PERIOD_NAMES } from "@/domain/insights/wording";
import { useHabits } from "@/hooks/use-habits";
import { useInsights } from "@/hooks/use-insights";

import { TabHeader } from "../shell/tab-header";
import { Button } from "../ui/button";
import { Screen } from "../ui/screen";
import { InsightsCharts } from "./insights-charts";
import { HabitFilter, PeriodFilter } from "./insights-filters";
import { LogProgress, TooFewLogs, TooFewMatches } from "./too-few-logs";

export function PremiumInsights() {
  const habits = useHabits();
  const [chosenFilter, setFilter] = useState(DEFAULT_FILTER);
  // The chosen habit can be deleted on another screen.
  const habitId = habits.find(({ id }) => id === chosenFilter.habitId)?.id ?? null;
  const filter = { ...chosenFilter, habitId };
  const result = useInsights(filter);

  if (result?.status === "tooFewLogs") {
    return (
      <Screen
        isTab
        header={<TabHeader overline="Your patterns" title="Insights" />}
        footer={
          <LogProgress
            logCount={result.logCount}
            hasActiveHabit={getActiveHabits(habits).length > 0}
          />
        }
      >
        <TooFewLogs logCount={result.logCount} />
      </Screen>
    );
  }

  return (
    <Screen
      isTab
      header={<TabHeader overline={PERIOD_NAMES[filter.period].overline} title="Insights" />}
      footer={
        result?.status === "tooFewMatches" && (
          <Button label="Show all cravings" onPress={() => setFilter(UNFILTERED)} />
        )
      }
    >
      <View className="gap-2">
        {habits.length > 1 && <HabitFilter habits={habits} filter={filter} onChange={setFilter} />}
        <PeriodFilter filter={filter} onChange={setFilter} />
      </View>
      {result?.status === "tooFewMatches" && <TooFewMatches logCount={result.logCount} />}
      {result?.status === "ready" && <InsightsCharts insights={result.insights} hasPeakHourOffer />}
    </Screen>
  );
}
