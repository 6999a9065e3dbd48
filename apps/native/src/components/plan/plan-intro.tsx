import CheckListIcon from "@hugeicons/core-free-icons/CheckListIcon";
import FlashIcon from "@hugeicons/core-free-icons/FlashIcon";
import LifebuoyIcon from "@hugeicons/core-free-icons/LifebuoyIcon";
import SparklesIcon from "@hugeicons/core-free-icons/SparklesIcon";
import { View } from "react-native";

import { IconScene } from "../art/night-scene";
import { Card } from "../ui/card";
import { EmptyState } from "../ui/empty-state";
import { IconTile } from "../ui/icon-tile";
import { Text } from "../ui/text";

const BENEFITS = [
  { icon: FlashIcon, label: "Tactics for your own triggers" },
  { icon: CheckListIcon, label: "Steps for your first week" },
  { icon: LifebuoyIcon, label: "A way back after a slip" },
];

/** For a habit that has no plan yet. */
export function PlanIntro() {
  return (
    <View className="grow justify-center gap-3.5">
      <View>
        <EmptyState
          illustration={<IconScene icon={SparklesIcon} height={210} />}
          title="A plan that fits you"
          message="Eight short questions about your triggers, history and reasons. Not medical advice."
        />
      </View>
      <Card className="gap-2.5">
        {BENEFITS.map(({ icon, label }) => (
          <View key={label} className="flex-row items-center gap-3">
            <IconTile icon={icon} size={38} />
            <Text variant="label" className="flex-1">
              {label}
            </Text>
          </View>
        ))}
      </Card>
    </View>
  );
}
