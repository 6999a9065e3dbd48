import RefreshIcon from "@hugeicons/core-free-icons/RefreshIcon";
import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import { subDays } from "date-fns/subDays";
import { cn } from "heroui-native/utils";
import { View } from "react-native";

import type { Habit } from "@/domain/habit";
import { type DayStatus, getDayStatus } from "@/domain/history";
import { getLocalDayIndex } from "@/domain/time";
import { formatCount } from "@/domain/wording";
import { useStartOfToday } from "@/hooks/use-clock";
import { useFormat } from "@/hooks/use-format";
import { useCravingCount, useHabitHistory } from "@/hooks/use-habit-history";
import { usePalette } from "@/hooks/use-theme";

import { Card } from "../ui/card";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

const DAYS_AGO = [6, 5, 4, 3, 2, 1, 0];
const STATUS_NAMES = { free: "free", relapse: "restarted", untracked: "not tracked" };

function DayMark({ status, isToday }: { status: DayStatus; isToday: boolean }) {
  const { accent, accentForeground, warning } = usePalette();
  const backgrounds = {
    free: isToday ? "bg-accent" : "bg-accent-soft",
    relapse: "bg-warning-soft",
    untracked: "border border-dashed border-border",
  };
  return (
    <View className={cn("size-8 items-center justify-center rounded-full", backgrounds[status])}>
      {status === "free" && (
        <Icon
          icon={Tick02Icon}
          size={16}
          strokeWidth={2.2}
          color={isToday ? accentForeground : accent}
        />
      )}
      {status === "relapse" && (
        <Icon icon={RefreshIcon} size={15} strokeWidth={2} color={warning} />
      )}
    </View>
  );
}

export function WeekCard({ habit }: { habit: Habit }) {
  const { formatWeekday, formatWeekdayInitial } = useFormat();
  const history = useHabitHistory(habit);
  const today = useStartOfToday();
  const days = DAYS_AGO.map((daysAgo) => {
    const start = subDays(today, daysAgo).getTime();
    return { start, status: getDayStatus(history, getLocalDayIndex(start)) };
  });
  const resistedCount = useCravingCount({
    habitId: habit.id,
    outcome: "resisted",
    since: days[0]?.start,
  });

  return (
    <Card
      title="Last 7 days"
      accessory={
        resistedCount > 0 && (
          <Text variant="small" tone="muted">
            {formatCount(resistedCount, "craving")} beaten
          </Text>
        )
      }
    >
      <View
        accessible
        role="img"
        aria-label={days
          .map(({ start, status }) => `${formatWeekday(start)} ${STATUS_NAMES[status]}`)
          .join(", ")}
        className="flex-row justify-between"
      >
        {days.map(({ start, status }) => (
          <View key={start} className="items-center gap-1">
            <DayMark status={status} isToday={start === today} />
            <Text variant="small" tone="muted">
              {formatWeekdayInitial(start)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
