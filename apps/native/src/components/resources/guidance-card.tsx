import { View } from "react-native";

import { Card } from "../ui/card";
import type { IconSource } from "../ui/icon";
import { IconTile } from "../ui/icon-tile";
import { Text } from "../ui/text";

type GuidanceCardProps = {
  title: string;
  icon: IconSource;
  color?: string;
  points: string[];
  note?: string;
};

export function GuidanceCard({ title, icon, color, points, note }: GuidanceCardProps) {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} color={color} size={40} />
        <Text role="heading" variant="button" className="flex-1">
          {title}
        </Text>
      </View>
      <View className="gap-1.5">
        {points.map((point) => (
          <View key={point} className="flex-row gap-2.5">
            <Text aria-hidden tone="muted">
              •
            </Text>
            <Text className="flex-1">{point}</Text>
          </View>
        ))}
      </View>
      {note !== undefined && (
        <Text variant="small" tone="muted">
          {note}
        </Text>
      )}
    </Card>
  );
}
