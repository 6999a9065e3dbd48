import Route01Icon from "@hugeicons/core-free-icons/Route01Icon";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import type { Habit } from "@/domain/habit";

import { Badge } from "../ui/badge";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { MilestoneRow } from "./milestone-row";
import { useTimeline } from "./use-timeline";

/** The milestone just reached and the next one. */
export function TimelinePreview({ habit }: { habit: Habit }) {
  const navigation = useNavigation();
  const { rows, reachedCount, setName } = useTimeline(habit);
  const firstIndex = Math.max(0, reachedCount - 1);

  return (
    <Card
      title={setName}
      accessory={<Badge label={`${reachedCount} of ${rows.length}`} />}
      className="pb-2"
    >
      <View>
        {rows.slice(firstIndex, firstIndex + 2).map((row, index) => (
          <MilestoneRow
            key={row.milestone.offsetHours}
            habit={habit}
            {...row}
            isLast={index === 1}
          />
        ))}
      </View>
      <Button
        label="See all milestones"
        variant="link"
        icon={Route01Icon}
        onPress={() => navigation.navigate("Timeline", { habitId: habit.id })}
      />
    </Card>
  );
}
