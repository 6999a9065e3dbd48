import { useClock } from "@/hooks/use-clock";

import { Text, type TextProps } from "./text";

/** Text that follows the clock. A tick renders this component and nothing around it. */
export function LiveText({
  getText,
  ...props
}: Omit<TextProps, "children"> & { getText: (now: number) => string }) {
  const text = useClock(getText);
  return <Text {...props}>{text}</Text>;
}
