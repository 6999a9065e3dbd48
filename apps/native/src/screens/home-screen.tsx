import { WeekCard } from "@/components/habit/week-card";
import { HabitCards } from "@/components/home/habit-cards";
import { HomeEmptyState } from "@/components/home/home-empty-state";
import { HomeHeader } from "@/components/home/home-header";
import { HomeShortcuts } from "@/components/home/home-shortcuts";
import { ReminderOffer } from "@/components/reminders/reminder-offer";
import { SosButton } from "@/components/sos/sos-buttons";
import { Screen } from "@/components/ui/screen";
import { getActiveHabits } from "@/domain/habit";
import { useCelebration } from "@/hooks/use-celebration";
import { useHabits, useLeadHabit } from "@/hooks/use-habits";

export function HomeScreen() {
  const habits = useHabits();
  const leadHabit = useLeadHabit();
  const otherHabits = getActiveHabits(habits).filter(({ id }) => id !== leadHabit?.id);
  useCelebration();

  return (
    <Screen isTab header={<HomeHeader hasHabit={leadHabit !== undefined} />} footer={<SosButton />}>
      {leadHabit ? (
        <>
          <HabitCards habits={[leadHabit, ...otherHabits]} />
          {otherHabits.length === 0 && <WeekCard habit={leadHabit} />}
          <HomeShortcuts />
          <ReminderOffer />
        </>
      ) : (
        <HomeEmptyState hasArchivedHabit={habits.length > 0} />
      )}
    </Screen>
  );
}
