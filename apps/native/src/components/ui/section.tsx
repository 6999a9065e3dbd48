import { cn } from "heroui-native/utils";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { useAnnouncement } from "@/hooks/use-announcement";

import { Text } from "./text";

type SectionProps = PropsWithChildren<{
  label?: string;
  accessory?: ReactNode;
  error?: string;
  className?: string;
}>;

/** A tracked label above a field or a group, with its error beneath. */
export function Section({ label, accessory, error, className, children }: SectionProps) {
  useAnnouncement(error);
  return (
    <View className={cn("gap-2", className)}>
      {label !== undefined && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="overline" tone="muted" className="shrink">
            {label}
          </Text>
          {accessory}
        </View>
      )}
      {children}
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="small" tone="danger">
          {error}
        </Text>
      )}
    </View>
  );
}
