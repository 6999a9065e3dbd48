import Note01Icon from "@hugeicons/core-free-icons/Note01Icon";
import SparklesIcon from "@hugeicons/core-free-icons/SparklesIcon";
import { View } from "react-native";

import { useOpenPlan } from "@/hooks/use-open-plan";
import { openCravingSheet } from "@/stores/craving-sheet-store";

import type { IconSource } from "../ui/icon";
import { IconTile } from "../ui/icon-tile";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

function Shortcut({
  label,
  icon,
  onPress,
}: {
  label: string;
  icon: IconSource;
  onPress: () => void;
}) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className="min-w-[48.5%] grow flex-row items-center gap-2.5 rounded-[24px] border border-border bg-surface p-2.5"
    >
      <IconTile icon={icon} />
      <Text variant="strong">{label}</Text>
    </Touchable>
  );
}

export function HomeShortcuts() {
  const openPlan = useOpenPlan();
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Shortcut label="Log craving" icon={Note01Icon} onPress={() => openCravingSheet()} />
      <Shortcut label="My plan" icon={SparklesIcon} onPress={() => openPlan()} />
    </View>
  );
}
