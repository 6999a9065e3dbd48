import { useDeferredValue } from "react";

import type { Habit } from "@/domain/habit";

import { CompactStreakCard } from "../habit/compact-streak-card";
import { LeadStreakCard } from "../habit/lead-streak-card";
import { HabitWithdrawalWarning } from "../resources/withdrawal-warning";
import { Entrance } from "../ui/entrance";

// No phone shows more cards than this without scrolling.
const FIRST_SCREEN_CARD_COUNT = 3;

/** The first habit leads. Cards below the first screen render after it is on display. */
export function HabitCards({ habits }: { habits: Habit[] }) {
  const cardCount = useDeferredValue(Infinity, FIRST_SCREEN_CARD_COUNT);

  return habits.slice(0, cardCount).map((habit, index) => (
    <Entrance key={habit.id} index={index}>
      {index === 0 ? <LeadStreakCard habit={habit} /> : <CompactStreakCard habit={habit} />}
      <HabitWithdrawalWarning habit={habit} />
    </Entrance>
  ));
}
