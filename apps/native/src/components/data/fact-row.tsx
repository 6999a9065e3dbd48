import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../ui/text";

type FactRowProps = { tile: ReactNode; title: string; description: string };

/** A row of a `ListGroup` that is read and not pressed. */
export function FactRow({ tile, title, description }: FactRowProps) {
  return (
    <View accessible className="flex-row items-center gap-3 py-3">
      {tile}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="small" tone="muted">
          {description}
        </Text>
      </View>
    </View>
  );
}
