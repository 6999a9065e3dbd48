import type { ReactNode } from "react";
import { View } from "react-native";

import { usePalette } from "@/hooks/use-theme";

import { Crescent } from "../art/crescent";
import { NightContent } from "../ui/night-screen";
import { Text } from "../ui/text";

export function NightMessage({
  title,
  message,
  footer,
}: {
  title: string;
  message: string;
  footer: ReactNode;
}) {
  const { sosHighlight } = usePalette();
  return (
    <NightContent footer={footer}>
      <View className="py-9">
        <Crescent size={134} glowColor={sosHighlight} />
      </View>
      <Text role="heading" variant="display" tone="white" className="text-center">
        {title}
      </Text>
      <Text variant="lead" tone="whiteMuted" className="pb-8 text-center">
        {message}
      </Text>
    </NightContent>
  );
}
