import { cn } from "heroui-native/utils";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { Text } from "./text";

export const CARD_CLASS_NAME = "rounded-[28px] border border-border bg-surface";

type CardProps = ViewProps & { title?: string; accessory?: ReactNode };

export function Card({ title, accessory, className, children, ...props }: CardProps) {
  return (
    <View className={cn(CARD_CLASS_NAME, "gap-3 p-[18px]", className)} {...props}>
      {title !== undefined && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text role="heading" variant="button" className="shrink">
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}
