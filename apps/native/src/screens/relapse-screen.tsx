import { RelapseForm } from "@/components/relapse/relapse-form";
import { MissingHabit } from "@/components/shell/missing-habit";
import { useHabit } from "@/hooks/use-habits";
import type { ScreenProps } from "@/navigation/routes";

export function RelapseScreen({ route }: ScreenProps<"Relapse">) {
  const { habitId, isFromSos = false } = route.params;
  const habit = useHabit(habitId);
  return habit ? <RelapseForm habit={habit} isFromSos={isFromSos} /> : <MissingHabit />;
}
