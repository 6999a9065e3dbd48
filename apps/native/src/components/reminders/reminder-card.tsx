import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Card } from "../ui/card";
import type { IconSource } from "../ui/icon";
import { IconTile } from "../ui/icon-tile";
import { Text } from "../ui/text";

type ReminderCardProps = PropsWithChildren<{
  icon: IconSource;
  iconColor?: string;
  title: string;
  message: string;
}>;

/** An offer or a status, above the buttons in `children`. */
export function ReminderCard({ icon, iconColor, title, message, children }: ReminderCardProps) {
  return (
    <Card>
      <View className="flex-row gap-3">
        <IconTile icon={icon} color={iconColor} />
        <View className="flex-1">
          <Text role="heading" variant="strong">
            {title}
          </Text>
          <Text variant="small" tone="muted">
            {message}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-2 gap-y-1">{children}</View>
    </Card>
  );
}
