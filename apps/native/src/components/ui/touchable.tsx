import { cn } from "heroui-native/utils";
import { Pressable, type PressableProps } from "react-native";

export type TouchableProps = PressableProps & {
  /** The accessible name. */
  label: string;
  /** Any other text on the control, in reading order. The name must hold all that is visible. */
  details?: (string | undefined)[];
};

/** The base of every control: it has a role and a name, and shows that it is pressed. */
export function Touchable({
  label,
  details = [],
  role = "button",
  className,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={[label, ...details].filter(Boolean).join(", ")}
      className={cn(
        "active:scale-[0.98] active:opacity-80",
        props.disabled && "opacity-50",
        className,
      )}
      {...props}
    />
  );
}
