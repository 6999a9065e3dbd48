import type { IconSource } from "./icon";
import { IconTile } from "./icon-tile";
import { Selectable, type SelectableProps } from "./selectable";
import { Text } from "./text";

/** Two fit in a row of a wrapping container. One that needs more room takes a whole row. */
export function ChoiceTile({
  icon,
  color,
  ...props
}: SelectableProps & { icon: IconSource; color?: string }) {
  return (
    <Selectable
      className="max-w-full min-w-[48.5%] grow flex-row items-center gap-2 rounded-[22px] p-2"
      {...props}
    >
      <IconTile icon={icon} color={color} size={42} />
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
