import SparklesIcon from "@hugeicons/core-free-icons/SparklesIcon";
import { isWrittenByModel } from "@wane/api/plan";
import { cn } from "heroui-native/utils";
import { View } from "react-native";

import { getHabitName, type Habit } from "@/domain/habit";
import { getSectionItems, type Plan, splitStrategy } from "@/domain/plan";
import { useFormat } from "@/hooks/use-format";
import { KIND_STYLES } from "@/theme/kind-styles";

import { Badge } from "../ui/badge";
import { Card } from "../ui/card";
import { HeroCard } from "../ui/hero-card";
import { MedicalNotice } from "../ui/notice";
import { Text } from "../ui/text";
import { PlanStepsCard } from "./plan-steps-card";
import { PlanWithdrawalWarning } from "./plan-withdrawal-warning";

type ItemsCardProps = { title: string; items: string[]; isAccented?: boolean };

function ItemsCard({ title, items, isAccented }: ItemsCardProps) {
  return (
    <Card title={title}>
      {items.map((item, index) => (
        <View key={index} className="flex-row gap-3">
          <View className={cn("w-1 rounded-full", isAccented ? "bg-accent" : "bg-border")} />
          <Text className="flex-1">{item}</Text>
        </View>
      ))}
    </Card>
  );
}

export function PlanSections({ habit, plan }: { habit: Habit; plan: Plan }) {
  const { formatDate } = useFormat();
  const { hasWithdrawalWarning, headline, details } = splitStrategy(plan);
  const source = isWrittenByModel(plan.modelVersion) ? "Written by AI" : "Built from your answers";

  return (
    <>
      {hasWithdrawalWarning && <PlanWithdrawalWarning />}
      <HeroCard className="gap-2.5">
        <View className="flex-row flex-wrap gap-2">
          <Badge label="Strategy" tone="white" icon={SparklesIcon} />
          <Badge label={getHabitName(habit)} tone="white" icon={KIND_STYLES[habit.kind].icon} />
        </View>
        <Text role="heading" variant="heading" tone="white" maxFontSizeMultiplier={1.6}>
          {headline}
        </Text>
        <Text variant="small" tone="white">
          {source}. Not medical advice.
        </Text>
      </HeroCard>
      {details.length > 0 && <ItemsCard title="Keep in mind" items={details} />}
      <ItemsCard
        title="Trigger tactics"
        items={getSectionItems(plan, "Trigger tactics")}
        isAccented
      />
      <PlanStepsCard plan={plan} />
      <ItemsCard title="Fallback" items={getSectionItems(plan, "Fallback")} />
      <MedicalNotice />
      <Text variant="small" tone="muted" className="text-center">
        Saved on this phone on {formatDate(plan.createdAt)}
      </Text>
    </>
  );
}
