import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import { View } from "react-native";

import { getHabitName, type Habit } from "@/domain/habit";
import { KIND_STYLES } from "@/theme/kind-styles";
import { WHITE } from "@/theme/palettes";

import { Button } from "../ui/button";
import { Icon } from "../ui/icon";
import { IconTile } from "../ui/icon-tile";
import { NightContent } from "../ui/night-screen";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { NightMessage } from "./night-message";

type HabitChoiceStepProps = {
  overline: string;
  title: string;
  habits: Habit[];
  onChoose: (habitId: string) => void;
};

export function HabitChoiceStep({ overline, title, habits, onChoose }: HabitChoiceStepProps) {
  return (
    <NightContent>
      <Text variant="overline" tone="highlight" className="text-center">
        {overline}
      </Text>
      <Text role="heading" variant="display" tone="white" className="pb-4 text-center">
        {title}
      </Text>
      <View className="gap-2.5 self-stretch">
        {habits.map((habit) => (
          <Touchable
            key={habit.id}
            label={getHabitName(habit)}
            onPress={() => onChoose(habit.id)}
            className="flex-row items-center gap-3.5 rounded-[24px] bg-white/12 p-3.5"
          >
            <IconTile icon={KIND_STYLES[habit.kind].icon} color={KIND_STYLES[habit.kind].dark} />
            <Text variant="heading" tone="white" className="flex-1">
              {getHabitName(habit)}
            </Text>
            <Icon icon={ArrowRight01Icon} color={WHITE} />
          </Touchable>
        ))}
      </View>
    </NightContent>
  );
}

/** Shown when the session on screen expired while the app was in the background. */
export function RestartStep({ onStart }: { onStart: () => void }) {
  return (
    <NightMessage
      title="Here when you need it."
      message="Your last session has ended. Start another whenever a craving comes."
      footer={<Button label="Start breathing" variant="white" onPress={onStart} />}
    />
  );
}
