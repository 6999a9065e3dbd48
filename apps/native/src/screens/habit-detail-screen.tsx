import { HabitMenu } from "@/components/habit/habit-menu";
import { HabitOverview } from "@/components/habit/habit-overview";
import { HistoryList } from "@/components/history/history-list";
import { MissingHabit } from "@/components/shell/missing-habit";
import { SosButton } from "@/components/sos/sos-buttons";
import { Button } from "@/components/ui/button";
import { ScreenFrame } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { getHabitName } from "@/domain/habit";
import { useHabitActions } from "@/hooks/use-habit-actions";
import { useHabit } from "@/hooks/use-habits";
import type { ScreenProps } from "@/navigation/routes";

export function HabitDetailScreen({ route }: ScreenProps<"HabitDetail">) {
  const { habitId } = route.params;
  const habit = useHabit(habitId);
  const { restore } = useHabitActions(habitId);
  if (!habit) return <MissingHabit />;

  return (
    <ScreenFrame
      header={<ScreenHeader title={getHabitName(habit)} action={<HabitMenu habit={habit} />} />}
      footer={
        habit.status === "active" ? (
          <SosButton habitId={habitId} />
        ) : (
          <Button label="Restore habit" onPress={restore} />
        )
      }
    >
      <HistoryList habitId={habitId}>
        <HabitOverview habit={habit} />
      </HistoryList>
    </ScreenFrame>
  );
}
