import type { Habit } from "@/domain/habit";
import { pluralize } from "@/domain/wording";
import { useFormat } from "@/hooks/use-format";

import { StatRow, StatTile } from "../ui/stat-tile";
import { Text } from "../ui/text";

type RecordCountsProps = {
  habits: Pick<Habit, "status">[];
  closedStreakCount: number;
  cravingCount: number;
};

function CountTile({ count, noun }: { count: number; noun: string }) {
  const { formatNumber } = useFormat();
  return (
    <StatTile caption={pluralize(count, noun)}>
      <Text variant="figure">{formatNumber(count)}</Text>
    </StatTile>
  );
}

export function RecordCounts({ habits, closedStreakCount, cravingCount }: RecordCountsProps) {
  const currentStreakCount = habits.filter(({ status }) => status === "active").length;
  return (
    <StatRow>
      <CountTile count={habits.length} noun="habit" />
      <CountTile count={closedStreakCount + currentStreakCount} noun="streak" />
      <CountTile count={cravingCount} noun="craving" />
    </StatRow>
  );
}
