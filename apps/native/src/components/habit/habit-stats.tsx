import type { Habit } from "@/domain/habit";
import { getLongestStreakMs, getMoneySaved } from "@/domain/streak";
import { formatShortDuration, pluralize } from "@/domain/wording";
import { useFormat } from "@/hooks/use-format";
import { useCravingCount, useHabitHistory } from "@/hooks/use-habit-history";

import { LiveText } from "../ui/live-text";
import { StatRow, StatTile } from "../ui/stat-tile";
import { Text } from "../ui/text";
import { LiveGain } from "./live-gain";

/** The current streak's gains, the longest streak and the craving count. */
export function StreakStats({ habit }: { habit: Habit }) {
  const { formatNumber } = useFormat();
  const cravingCount = useCravingCount({ habitId: habit.id });
  const isActive = habit.status === "active";

  return (
    <StatRow>
      {isActive && (
        <StatTile
          caption={<LiveGain habit={habit} index={0} part="caption" variant="small" tone="muted" />}
        >
          <LiveGain habit={habit} index={0} part="figure" variant="figure" tone="success" />
        </StatTile>
      )}
      <StatTile caption="longest">
        <LiveText
          variant="figure"
          getText={(now) => formatShortDuration(getLongestStreakMs(habit, now))}
        />
      </StatTile>
      <StatTile caption={pluralize(cravingCount, "craving")}>
        <Text variant="figure">{formatNumber(cravingCount)}</Text>
      </StatTile>
    </StatRow>
  );
}

/** Totals over every streak, which a relapse does not reset. */
export function HabitTotals({ habit, hasMoney = true }: { habit: Habit; hasMoney?: boolean }) {
  const { formatMoney, formatNumber } = useFormat();
  const { freeDayCount, closedMoneySaved } = useHabitHistory(habit);
  const resistedCount = useCravingCount({ habitId: habit.id, outcome: "resisted" });

  return (
    <StatRow>
      <StatTile caption={`${pluralize(freeDayCount, "day")} free`}>
        <Text variant="figure">{formatNumber(freeDayCount)}</Text>
      </StatTile>
      {hasMoney && (habit.dailySpend > 0 || closedMoneySaved > 0) && (
        <StatTile caption="saved in all">
          <LiveText
            variant="figure"
            tone="success"
            getText={(now) => formatMoney(closedMoneySaved + getMoneySaved(habit, now))}
          />
        </StatTile>
      )}
      <StatTile caption="beaten">
        <Text variant="figure">{formatNumber(resistedCount)}</Text>
      </StatTile>
    </StatRow>
  );
}
