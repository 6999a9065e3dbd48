import { Timeline } from "@/components/milestones/timeline";
import { MissingHabit } from "@/components/shell/missing-habit";
import { useHabit } from "@/hooks/use-habits";
import type { ScreenProps } from "@/navigation/routes";

export function TimelineScreen({ route }: ScreenProps<"Timeline">) {
  const habit = useHabit(route.params.habitId);
  return habit ? <Timeline habit={habit} /> : <MissingHabit />;
}
