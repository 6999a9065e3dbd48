import { CAPTION_FONT_SIZE } from "@/widget/widget-layout";

import { Text, type TextProps } from "../ui/text";

const LINE_HEIGHT = 1.25;

/** Like a widget's text, it has a fixed size whatever the system text size. */
export function PreviewText({
  fontSize = CAPTION_FONT_SIZE,
  style,
  ...props
}: TextProps & { fontSize?: number }) {
  return (
    <Text
      tone="white"
      allowFontScaling={false}
      numberOfLines={1}
      style={[{ fontSize, lineHeight: fontSize * LINE_HEIGHT }, style]}
      {...props}
    />
  );
}
