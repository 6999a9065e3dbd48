import { Text, type TextProps } from "../ui/text";

/** Grows little with the system text size, because a chart's columns cannot grow. */
export function AxisLabel(props: TextProps) {
  return <Text variant="small" tone="muted" maxFontSizeMultiplier={1.15} {...props} />;
}
