import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

type EmptyStateProps = PropsWithChildren<{
  illustration: ReactNode;
  title: string;
  message: string;
}>;

/** Also for locked and error states. `children` are its buttons. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  return (
    <View className="grow justify-center gap-2.5 py-2">
      {illustration}
      <Text role="heading" variant="title" className="px-4 pt-4 text-center">
        {title}
      </Text>
      <Text tone="muted" className="px-4 text-center">
        {message}
      </Text>
      {children && <View className="gap-2 px-6 pt-3">{children}</View>}
    </View>
  );
}
