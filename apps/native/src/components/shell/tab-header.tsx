import { View } from "react-native";

import { SosPill } from "../sos/sos-buttons";
import { Text } from "../ui/text";

export function TabHeader({ overline, title }: { overline: string; title: string }) {
  return (
    <View className="flex-row items-center gap-3 px-5 pt-1.5 pb-2.5">
      <View className="flex-1">
        <Text variant="overline" tone="muted" maxFontSizeMultiplier={1.3}>
          {overline}
        </Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
      <SosPill />
    </View>
  );
}
