import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

/** Tiles share the row equally, and one with a long figure wraps to its own row. */
export function StatRow({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

/** `children` is the figure. */
export function StatTile({ caption, children }: PropsWithChildren<{ caption: ReactNode }>) {
  return (
    <View
      accessible
      className="max-w-full min-w-[30%] grow rounded-[22px] border border-border bg-surface px-3.5 py-2.5"
    >
      {children}
      <Text variant="small" tone="muted">
        {caption}
      </Text>
    </View>
  );
}
