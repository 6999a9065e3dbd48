import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import type { Habit } from "@/domain/habit";
import { needsWithdrawalWarning } from "@/domain/streak";
import { useClock } from "@/hooks/use-clock";
import { usePalette } from "@/hooks/use-theme";

import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

const BEFORE_STOPPING = {
  title: "Drinking heavily?",
  message: "Stopping suddenly can be dangerous. Get medical help before you stop.",
};

const AFTER_STOPPING = {
  title: "Shaking, sweating or sick?",
  message: "Alcohol withdrawal can be dangerous. Don’t ride it out: get medical help now.",
};

const ANY_HABIT = {
  title: "Feeling unwell?",
  message: "If you’re shaking, sweating or sick, don’t ride it out: get medical help now.",
};

type WarningCardProps = typeof BEFORE_STOPPING & {
  isCompact?: boolean;
  routeName?: "AlcoholSafety" | "Helplines";
};

function WarningCard({ title, message, isCompact, routeName = "AlcoholSafety" }: WarningCardProps) {
  const navigation = useNavigation();
  const { warning } = usePalette();

  return (
    <Touchable
      label={`${title} ${message} ${routeName === "Helplines" ? "Talk to someone" : "Know the warning signs"}`}
      onPress={() => navigation.navigate(routeName)}
      className={`bg-warning-soft ${isCompact ? "gap-0.5 rounded-[20px] px-4 py-3" : "gap-1.5 rounded-[28px] p-[18px]"}`}
    >
      <View className="flex-row items-center gap-2.5">
        <Icon icon={Alert02Icon} color={warning} size={isCompact ? 18 : 24} />
        <Text variant={isCompact ? "strong" : "button"} tone="warning" className="flex-1">
          {title}
        </Text>
        {isCompact && <Icon icon={ArrowRight01Icon} color={warning} size={18} />}
      </View>
      <Text variant={isCompact ? "small" : "body"}>{message}</Text>
      {!isCompact && (
        <Text variant="strong" tone="warning">
          Know the warning signs ›
        </Text>
      )}
    </Touchable>
  );
}

/** For someone who may be about to stop drinking. */
export function WithdrawalWarning() {
  return <WarningCard {...BEFORE_STOPPING} />;
}

/** Shown for the first 7 days of an alcohol streak, on every tier. */
export function HabitWithdrawalWarning({ habit }: { habit: Habit }) {
  const isNeeded = useClock((now) => needsWithdrawalWarning(habit, now));
  return isNeeded && <WarningCard {...AFTER_STOPPING} isCompact />;
}

/** For SOS behind the lock. Every user gets it, so it does not reveal a habit. */
export function GeneralSafetyWarning() {
  return <WarningCard {...ANY_HABIT} isCompact routeName="Helplines" />;
}
