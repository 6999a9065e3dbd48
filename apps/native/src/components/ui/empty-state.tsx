import { cn } from "heroui-native/utils";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { useIsCompact } from "@/hooks/use-is-compact";

import { Text } from "./text";

type EmptyStateProps = PropsWithChildren<{
  illustration: ReactNode;
  title: string;
  message: string;
}>;

/** Also for locked and error states. `children` are its buttons. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  const isCompact = useIsCompact();
  return (
    <View className="grow justify-center gap-2.5 py-2">
      {/* Where room is short, the illustration is cropped to its subject. */}
      <View className={cn(isCompact && "h-[104px] justify-center overflow-hidden rounded-[32px]")}>
        <View className={cn(isCompact && "pt-6")}>{illustration}</View>
      </View>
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
