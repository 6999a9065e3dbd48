import SparklesIcon from "@hugeicons/core-free-icons/SparklesIcon";

import { getSectionItems, type Plan } from "@/domain/plan";
import { useAccess } from "@/hooks/use-access";
import { useOpenPlan } from "@/hooks/use-open-plan";
import { usePlan } from "@/hooks/use-plan";

import { ListGroup, ListRow } from "../ui/list";

function describePlan(plan: Plan | null, isPremium: boolean): string {
  if (!plan) return "Tactics built around your triggers";
  if (!isPremium) return "Saved on this phone";
  const stepCount = getSectionItems(plan, "First-week steps").length;
  return `${plan.completedSteps.length} of ${stepCount} first-week steps done`;
}

export function PlanRow({ habitId }: { habitId: string }) {
  const { isPremium } = useAccess();
  const plan = usePlan(habitId);
  const openPlan = useOpenPlan();

  return (
    <ListGroup>
      <ListRow
        label="My plan"
        description={describePlan(plan, isPremium)}
        value={isPremium ? undefined : "Premium"}
        icon={SparklesIcon}
        onPress={() => openPlan(habitId)}
      />
    </ListGroup>
  );
}
