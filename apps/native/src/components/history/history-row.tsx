import type { PropsWithChildren } from "react";
import { View } from "react-native";

import type { IconSource } from "../ui/icon";
import { IconTile } from "../ui/icon-tile";
import { Text } from "../ui/text";

export const HISTORY_ROW_CLASS_NAME = "mb-2 rounded-[22px] border border-border bg-surface p-3.5";

type HistoryRowContentProps = PropsWithChildren<{
  icon: IconSource;
  color?: string;
  title: string;
  details: string;
  note: string;
}>;

/** `children` sit opposite the title. */
export function HistoryRowContent({
  icon,
  color,
  title,
  details,
  note,
  children,
}: HistoryRowContentProps) {
  return (
    <View className="flex-row gap-3">
      <IconTile icon={icon} color={color} size={40} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="strong" className="shrink">
            {title}
          </Text>
          {children}
        </View>
        <Text variant="small" tone="muted">
          {details}
        </Text>
        {note !== "" && <Text className="pt-1.5">{note}</Text>}
      </View>
    </View>
  );
}
