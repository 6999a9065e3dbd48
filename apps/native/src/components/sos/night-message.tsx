import type { ReactNode } from "react";
import { View } from "react-native";

import { useIsCompact } from "@/hooks/use-is-compact";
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
  const isCompact = useIsCompact();
  return (
    <NightContent footer={footer}>
      <View className={isCompact ? "pt-6 pb-3" : "py-9"}>
        <Crescent size={isCompact ? 64 : 134} glowColor={sosHighlight} />
      </View>
      <Text role="heading" variant="display" tone="white" className="text-center">
        {title}
      </Text>
      <Text
        variant="lead"
        tone="whiteMuted"
        className={isCompact ? "text-center" : "pb-8 text-center"}
      >
        {message}
      </Text>
    </NightContent>
  );
}
