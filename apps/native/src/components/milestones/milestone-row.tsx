import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import Flag02Icon from "@hugeicons/core-free-icons/Flag02Icon";
import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon";
import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import { cn } from "heroui-native/utils";
import { View, type ViewProps } from "react-native";

import { isMilestoneLocked } from "@/domain/access";
import type { Habit } from "@/domain/habit";
import { formatMilestoneSpan, getMilestoneInstant, type Milestone } from "@/domain/milestones";
import { describeTimeToMilestone } from "@/domain/streak-summary";
import { useAccess } from "@/hooks/use-access";
import { useFormat } from "@/hooks/use-format";
import { usePalette } from "@/hooks/use-theme";

import { MilestoneRing } from "../habit/milestone-progress";
import { Icon } from "../ui/icon";
import { LiveText } from "../ui/live-text";
import { Text } from "../ui/text";

export type MilestoneState = "reached" | "next" | "future";

type MarkerProps = { habit: Habit; milestone: Milestone; state: MilestoneState; isLocked: boolean };

function Marker({ habit, milestone, state, isLocked }: MarkerProps) {
  const { accent, accentForeground, muted, warning } = usePalette();
  const pendingIcon = isLocked ? SquareLock02Icon : Flag02Icon;

  if (state === "next") {
    const color = milestone.isSafetyNotice ? warning : accent;
    return (
      <MilestoneRing habit={habit} size={40} strokeWidth={3} color={color}>
        <Icon icon={milestone.isSafetyNotice ? Alert02Icon : pendingIcon} size={18} color={color} />
      </MilestoneRing>
    );
  }

  let look = { background: "bg-surface-muted", icon: pendingIcon, color: muted };
  if (state === "reached")
    look = {
      background: "bg-accent",
      icon: isLocked ? SquareLock02Icon : Tick02Icon,
      color: accentForeground,
    };
  if (milestone.isSafetyNotice)
    look = { background: "bg-warning-soft", icon: Alert02Icon, color: warning };
  return (
    <View className={cn("size-10 items-center justify-center rounded-full", look.background)}>
      <Icon icon={look.icon} size={18} color={look.color} strokeWidth={1.8} />
    </View>
  );
}

type MilestoneRowProps = Omit<MarkerProps, "isLocked"> &
  Pick<ViewProps, "onLayout"> & { isLast: boolean };

export function MilestoneRow({ habit, milestone, state, isLast, onLayout }: MilestoneRowProps) {
  const { formatDate, formatDateTime } = useFormat();
  const isLocked = isMilestoneLocked(milestone, useAccess());
  const span = formatMilestoneSpan(milestone);
  const instant = getMilestoneInstant(habit, milestone);
  const date = milestone.span.unit === "hour" ? formatDateTime(instant) : formatDate(instant);
  const reachedWord = milestone.isSafetyNotice ? "Since" : "Reached";
  const ordinaryTone = state === "future" ? "muted" : "accent";

  return (
    <View accessible onLayout={onLayout} className="flex-row gap-3.5">
      <View className="items-center gap-1 pb-1">
        <Marker habit={habit} milestone={milestone} state={state} isLocked={isLocked} />
        {!isLast && (
          <View
            className={cn(
              "w-0.5 flex-1 rounded-full",
              state === "reached" ? "bg-accent" : "bg-border",
            )}
          />
        )}
      </View>
      <View className={cn("flex-1 gap-0.5", !isLast && "pb-[18px]")}>
        <LiveText
          variant="overline"
          tone={milestone.isSafetyNotice ? "warning" : ordinaryTone}
          getText={(now) =>
            state === "next" ? `${span} · ${describeTimeToMilestone(habit, now)}` : span
          }
        />
        <Text variant="strong" tone={isLocked ? "muted" : "default"}>
          {isLocked ? "Premium milestone" : milestone.title}
        </Text>
        {!isLocked && (
          <Text variant="small" tone="muted">
            {milestone.body}
          </Text>
        )}
        <Text variant="small" tone="muted" className="pt-0.5 font-semibold text-[12px]">
          {state === "reached" ? reachedWord : "On"} {date}
          {!isLocked && milestone.source !== null && ` · Source: ${milestone.source}`}
        </Text>
      </View>
    </View>
  );
}
