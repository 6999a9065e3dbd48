import Archive02Icon from "@hugeicons/core-free-icons/Archive02Icon";

import { IconScene } from "@/components/art/night-scene";
import { ArchivedHabitCard } from "@/components/habit/archived-habit-card";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useHabits } from "@/hooks/use-habits";

export function ArchivedScreen() {
  const archivedHabits = useHabits().filter(({ status }) => status === "archived");

  return (
    <Screen header={<ScreenHeader title="Archived" />}>
      {archivedHabits.map((habit) => (
        <ArchivedHabitCard key={habit.id} habit={habit} />
      ))}
      {archivedHabits.length > 0 ? (
        <Notice>Restoring a habit starts a new streak. Its history stays with it.</Notice>
      ) : (
        <EmptyState
          illustration={<IconScene icon={Archive02Icon} />}
          title="Nothing archived."
          message="Archive a habit from its More actions menu to stop counting and keep its history."
        />
      )}
    </Screen>
  );
}
