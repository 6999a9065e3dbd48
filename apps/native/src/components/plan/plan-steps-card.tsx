import { View } from "react-native";

import { togglePlanStep } from "@/db/queries/plans";
import { getSectionItems, type Plan } from "@/domain/plan";
import { useWrite } from "@/hooks/use-write";
import { playHaptic } from "@/services/haptics";

import { Badge } from "../ui/badge";
import { Card } from "../ui/card";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { CheckMark } from "./check-mark";

export function PlanStepsCard({ plan }: { plan: Plan }) {
  const write = useWrite();
  const steps = getSectionItems(plan, "First-week steps").map((text, index) => ({
    text,
    isCompleted: plan.completedSteps.includes(index),
  }));
  const completedCount = steps.filter(({ isCompleted }) => isCompleted).length;

  function toggleStep(index: number) {
    playHaptic("selection");
    write((database) => togglePlanStep(database, plan.habitId, index));
  }

  return (
    <Card
      title="First-week steps"
      accessory={
        <Badge
          label={`${completedCount} of ${steps.length}`}
          tone={completedCount === steps.length ? "success" : "accent"}
        />
      }
      className="gap-1.5 pb-3"
    >
      <View>
        {steps.map(({ text, isCompleted }, index) => (
          <Touchable
            key={index}
            role="checkbox"
            label={text}
            aria-checked={isCompleted}
            onPress={() => toggleStep(index)}
            className="min-h-11 flex-row items-center gap-3 py-1.5"
          >
            <CheckMark isChecked={isCompleted} />
            <Text variant="label" tone={isCompleted ? "muted" : "default"} className="flex-1">
              {text}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}
