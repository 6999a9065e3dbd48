import { View } from "react-native";

import { Card } from "../ui/card";
import type { IconSource } from "../ui/icon";
import { IconTile } from "../ui/icon-tile";
import { Text } from "../ui/text";

type StatusCardProps = { icon: IconSource; title: string; detail: string };

export function StatusCard({ icon, title, detail }: StatusCardProps) {
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} />
        <Text role="heading" variant="heading" maxFontSizeMultiplier={1.5} className="flex-1">
          {title}
        </Text>
      </View>
      <Text tone="muted">{detail}</Text>
    </Card>
  );
}
