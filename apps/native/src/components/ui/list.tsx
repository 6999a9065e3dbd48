import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import { cn } from "heroui-native/utils";
import { Children, type PropsWithChildren, type ReactNode } from "react";
import { Switch, View } from "react-native";

import { usePalette } from "@/hooks/use-theme";
import { WHITE } from "@/theme/palettes";

import { CARD_CLASS_NAME } from "./card";
import { Icon, type IconSource } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

const ROW_CLASS_NAME = "min-h-14 flex-row items-center gap-3 py-2.5";

/** A card of rows with separators between them. */
export function ListGroup({ children }: PropsWithChildren) {
  return (
    <View className={cn(CARD_CLASS_NAME, "px-[18px]")}>
      {Children.toArray(children).map((row, index) => (
        <View key={index} className={cn(index > 0 && "border-t border-border")}>
          {row}
        </View>
      ))}
    </View>
  );
}

type RowProps = { label: string; description?: string; icon?: IconSource; isDanger?: boolean };

function RowContent({ label, description, icon, isDanger }: RowProps): ReactNode {
  const { accent, danger } = usePalette();
  return (
    <>
      {icon && <Icon icon={icon} color={isDanger ? danger : accent} />}
      <View className="flex-1">
        <Text variant="label" tone={isDanger ? "danger" : "default"}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="small" tone="muted">
            {description}
          </Text>
        )}
      </View>
    </>
  );
}

export function ListRow({
  value,
  onPress,
  ...row
}: RowProps & { value?: string; onPress: () => void }) {
  const { muted } = usePalette();
  return (
    <Touchable
      label={row.label}
      details={[row.description, value]}
      onPress={onPress}
      className={ROW_CLASS_NAME}
    >
      <RowContent {...row} />
      {value !== undefined && (
        <Text variant="small" tone="muted" className="max-w-[40%] text-right">
          {value}
        </Text>
      )}
      <Icon icon={ArrowRight01Icon} size={18} color={muted} />
    </Touchable>
  );
}

export function SwitchRow({
  isOn,
  onChange,
  ...row
}: RowProps & { isOn: boolean; onChange: (isOn: boolean) => void }) {
  const { accent, muted } = usePalette();
  return (
    <View className={ROW_CLASS_NAME}>
      <RowContent {...row} />
      <Switch
        accessible
        aria-label={row.label}
        value={isOn}
        onValueChange={onChange}
        thumbColor={WHITE}
        trackColor={{ true: accent, false: muted }}
      />
    </View>
  );
}
