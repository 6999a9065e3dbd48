import { cn } from "heroui-native/utils";
import { View } from "react-native";

import { getDayStatus, type HabitHistory } from "@/domain/history";
import { getLocalDayIndex } from "@/domain/time";
import { formatCount, pluralize } from "@/domain/wording";
import { useStartOfToday } from "@/hooks/use-clock";
import { useFormat } from "@/hooks/use-format";

import { Badge } from "../ui/badge";
import { Card } from "../ui/card";
import { Text } from "../ui/text";

const WEEK_COUNT = 12;
const CELL_CLASS_NAMES = {
  free: "bg-accent",
  relapse: "border-2 border-warning",
  untracked: "bg-surface-muted",
  future: "",
};

function LegendItem({ status, label }: { status: "free" | "relapse"; label: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={cn("h-3 w-4 rounded-[4px]", CELL_CLASS_NAMES[status])} />
      <Text variant="small" tone="muted">
        {label}
      </Text>
    </View>
  );
}

/** One column per week, starting on the device's first weekday. */
export function CalendarCard({ history }: { history: HabitHistory }) {
  const { firstWeekday } = useFormat().locale;
  const startOfToday = useStartOfToday();
  const today = getLocalDayIndex(startOfToday);
  const daysIntoWeek = (new Date(startOfToday).getDay() - firstWeekday + 7) % 7;
  const firstDay = today - daysIntoWeek - (WEEK_COUNT - 1) * 7;

  const weeks = Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, dayIndex) => {
      const day = firstDay + weekIndex * 7 + dayIndex;
      return day > today ? "future" : getDayStatus(history, day);
    }),
  );
  // Today is not finished, so it is drawn but not counted.
  const finishedDays = weeks.flat().slice(0, today - firstDay);
  const freeCount = finishedDays.filter((status) => status === "free").length;
  const relapseCount = finishedDays.filter((status) => status === "relapse").length;
  const trackedCount = freeCount + relapseCount;

  return (
    <Card
      title="Last 12 weeks"
      accessory={
        trackedCount > 0 && (
          <Badge
            tone="success"
            label={`${freeCount} of ${trackedCount} ${pluralize(trackedCount, "day")} free`}
          />
        )
      }
    >
      <View
        accessible
        role="img"
        aria-label={`Calendar: ${formatCount(freeCount, "day")} free, ${formatCount(relapseCount, "day")} with a relapse`}
        className="flex-row gap-1"
      >
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} className="flex-1 gap-1">
            {week.map((status, dayIndex) => (
              <View
                key={dayIndex}
                className={`h-[13px] rounded-[5px] ${CELL_CLASS_NAMES[status]}`}
              />
            ))}
          </View>
        ))}
      </View>
      <View aria-hidden className="flex-row flex-wrap gap-x-4">
        <LegendItem status="free" label="Free" />
        <LegendItem status="relapse" label="Relapse" />
      </View>
    </Card>
  );
}
