import { cn } from "heroui-native/utils";
import { useWindowDimensions } from "react-native";

import type { IconSource } from "./icon";
import { IconTile } from "./icon-tile";
import { Selectable, type SelectableProps } from "./selectable";
import { Text } from "./text";

// On a narrower screen, the longest label does not fit beside its icon.
const MIN_WIDTH_FOR_ROW = 385;

/** Two fit in a row of a wrapping container. With large text, one takes a whole row. */
export function ChoiceTile({
  icon,
  color,
  ...props
}: SelectableProps & { icon: IconSource; color?: string }) {
  const isRow = useWindowDimensions().width >= MIN_WIDTH_FOR_ROW;
  return (
    <Selectable
      className={cn(
        "max-w-full min-w-[48.5%] grow items-center rounded-[22px] p-2",
        isRow ? "flex-row gap-2" : "gap-0.5",
      )}
      {...props}
    >
      <IconTile icon={icon} color={color} size={isRow ? 42 : 34} />
      <Text
        variant="strong"
        tone={props.isSelected ? "accent" : "default"}
        className="shrink tracking-[-0.2px]"
      >
        {props.label}
      </Text>
    </Selectable>
  );
}
