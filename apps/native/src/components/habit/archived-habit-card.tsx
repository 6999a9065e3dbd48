import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import ArrowTurnBackwardIcon from "@hugeicons/core-free-icons/ArrowTurnBackwardIcon";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { getHabitName, type Habit } from "@/domain/habit";
import { SECOND_MS } from "@/domain/time";
import { formatDuration } from "@/domain/wording";
import { useHabitActions } from "@/hooks/use-habit-actions";
import { usePalette } from "@/hooks/use-theme";

import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { KindTile } from "./kind-tile";

export function ArchivedHabitCard({ habit }: { habit: Habit }) {
  const navigation = useNavigation();
  const { muted } = usePalette();
  const { restore } = useHabitActions(habit.id);
  const name = getHabitName(habit);
  const longestText = `Longest streak: ${formatDuration(habit.longestStreakSec * SECOND_MS)}`;

  return (
    <Card>
      <Touchable
        label={name}
        details={[longestText]}
        onPress={() => navigation.navigate("HabitDetail", { habitId: habit.id })}
        className="flex-row items-center gap-3"
      >
        <KindTile kind={habit.kind} />
        <View className="flex-1">
          <Text variant="strong">{name}</Text>
          <Text variant="small" tone="muted">
            {longestText}
          </Text>
        </View>
        <Icon icon={ArrowRight01Icon} size={18} color={muted} />
      </Touchable>
      <Button
        label={`Restore ${name}`}
        variant="secondary"
        icon={ArrowTurnBackwardIcon}
        onPress={restore}
      />
    </Card>
  );
}
