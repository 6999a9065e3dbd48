import { pluralize } from "@/domain/wording";
import { useFormat } from "@/hooks/use-format";

import { StatRow, StatTile } from "../ui/stat-tile";
import { Text } from "../ui/text";

type RecordCountsProps = { habitCount: number; streakCount: number; cravingCount: number };

function CountTile({ count, noun }: { count: number; noun: string }) {
  const { formatNumber } = useFormat();
  return (
    <StatTile caption={pluralize(count, noun)}>
      <Text variant="figure">{formatNumber(count)}</Text>
    </StatTile>
  );
}

export function RecordCounts({ habitCount, streakCount, cravingCount }: RecordCountsProps) {
  return (
    <StatRow>
      <CountTile count={habitCount} noun="habit" />
      <CountTile count={streakCount} noun="past streak" />
      <CountTile count={cravingCount} noun="craving" />
    </StatRow>
  );
}
