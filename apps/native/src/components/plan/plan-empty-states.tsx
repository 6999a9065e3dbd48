import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import CrownIcon from "@hugeicons/core-free-icons/CrownIcon";
import Plant01Icon from "@hugeicons/core-free-icons/Plant01Icon";
import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon";

import { useRequirePremium } from "@/hooks/use-access";
import { useOpenAddHabit } from "@/hooks/use-habits";

import { IconScene } from "../art/night-scene";
import { Button } from "../ui/button";
import { EmptyState } from "../ui/empty-state";
import { PlanFrame } from "./plan-frame";

export function PlanLocked() {
  const requirePremium = useRequirePremium();
  return (
    <PlanFrame
      footer={
        <Button label="See Premium" icon={CrownIcon} onPress={() => requirePremium("plan")} />
      }
    >
      <EmptyState
        illustration={<IconScene icon={SquareLock02Icon} />}
        title="Your plan is part of Premium"
        message="Any plan and answers you saved stay on this phone, ready for when you’re back."
      />
    </PlanFrame>
  );
}

export function PlanWithoutHabit() {
  const openAddHabit = useOpenAddHabit();
  return (
    <PlanFrame footer={<Button label="Add habit" icon={Add01Icon} onPress={openAddHabit} />}>
      <EmptyState
        illustration={<IconScene icon={Plant01Icon} />}
        title="A plan starts with a habit"
        message="Add what you’re quitting, and Wane will build a plan around it."
      />
    </PlanFrame>
  );
}
