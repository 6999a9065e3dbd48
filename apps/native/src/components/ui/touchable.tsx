import { cn } from "heroui-native/utils";
import { Pressable, type PressableProps } from "react-native";

export type TouchableProps = PressableProps & {
  /** The accessible name. */
  label: string;
};

/** The base of every control: it has a role and a name, and shows that it is pressed. */
export function Touchable({ label, role = "button", className, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={cn(
        "active:scale-[0.98] active:opacity-80",
        props.disabled && "opacity-50",
        className,
      )}
      {...props}
    />
  );
}
