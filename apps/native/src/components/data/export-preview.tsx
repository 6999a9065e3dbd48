import { View } from "react-native";

import type { ExportContents } from "@/domain/export/schemas";
import { getHabitName } from "@/domain/habit";
import { formatCount } from "@/domain/wording";
import { useAccess } from "@/hooks/use-access";
import { useFormat } from "@/hooks/use-format";
import type { PickedExport } from "@/hooks/use-restore-data";

import { Crescent } from "../art/crescent";
import { KindTile } from "../habit/kind-tile";
import { HeroCard } from "../ui/hero-card";
import { ListGroup } from "../ui/list";
import { Notice } from "../ui/notice";
import { Text } from "../ui/text";
import { FactRow } from "./fact-row";
import { RecordCounts } from "./record-counts";

const MAX_LISTED_HABITS = 8;

function HabitList({ habits, plans }: Pick<ExportContents, "habits" | "plans">) {
  const { formatDate } = useFormat();
  const unlistedCount = habits.length - MAX_LISTED_HABITS;

  return (
    <ListGroup>
      {habits.slice(0, MAX_LISTED_HABITS).map((habit) => {
        const status =
          habit.status === "active" ? `Since ${formatDate(habit.streakStart)}` : "Archived";
        const hasPlan = plans.some(({ habitId }) => habitId === habit.id);
        return (
          <FactRow
            key={habit.id}
            tile={<KindTile kind={habit.kind} size={40} />}
            title={getHabitName(habit)}
            description={hasPlan ? `${status}, with a plan` : status}
          />
        );
      })}
      {unlistedCount > 0 && (
        <Text tone="muted" className="py-3">
          And {formatCount(unlistedCount, "more habit")}
        </Text>
      )}
    </ListGroup>
  );
}

/** What a validated file holds. */
export function ExportPreview({ fileName, contents }: PickedExport) {
  const { formatDateTime } = useFormat();
  const { maxActiveHabits } = useAccess();
  const { habits, plans, streakRecords, cravingLogs, exportedAt } = contents;
  const activeCount = habits.filter(({ status }) => status === "active").length;

  return (
    <>
      <HeroCard className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <Text role="heading" variant="subtitle" tone="white">
            Ready to restore.
          </Text>
          <Text variant="label" tone="white">
            Exported {formatDateTime(exportedAt)}
          </Text>
          <Text variant="small" tone="whiteMuted" numberOfLines={2}>
            {fileName}
          </Text>
        </View>
        <Crescent size={48} />
      </HeroCard>
      <RecordCounts
        habits={habits}
        closedStreakCount={streakRecords.length}
        cravingCount={cravingLogs.length}
      />
      {habits.length > 0 && <HabitList habits={habits} plans={plans} />}
      {activeCount > maxActiveHabits && (
        <Notice>
          On the free tier, your first habit stays editable. The others keep counting and are
          read-only without Premium.
        </Notice>
      )}
    </>
  );
}
