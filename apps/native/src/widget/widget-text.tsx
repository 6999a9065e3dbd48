"use no memo";

import { TextWidget, type TextWidgetStyle } from "react-native-android-widget";

import { WHITE } from "@/theme/palettes";

import { CAPTION_FONT_SIZE } from "./widget-layout";

// The file names of the fonts in app.config.ts. Digits need "figure": Raleway's are old-style.
const FONT_FAMILIES = {
  figure: "Manrope_700Bold",
  bold: "Raleway_700Bold",
  medium: "Raleway_500Medium",
};

type WidgetTextProps = TextWidgetStyle & {
  text: string;
  font?: keyof typeof FONT_FAMILIES;
  maxLines?: number;
};

/** Ignores the system text size, because the widget's size is fixed by the launcher. */
export function WidgetText({ text, font = "medium", maxLines = 1, ...style }: WidgetTextProps) {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{
        color: WHITE,
        fontFamily: FONT_FAMILIES[font],
        fontSize: CAPTION_FONT_SIZE,
        ...style,
      }}
    />
  );
}
