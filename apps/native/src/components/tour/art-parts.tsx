import type { PropsWithChildren } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import Svg from "react-native-svg";

import { WHITE } from "@/theme/palettes";

import { Icon, type IconSource } from "../ui/icon";
import { Text, type TextProps } from "../ui/text";

/** Every illustration is drawn on a square of this side, and scaled to fit its card. */
export const ART_SIZE = 350;
export const ART_CENTER = ART_SIZE / 2;

/** An SVG layer in the illustration's coordinates. */
export function ArtLayer({ children }: PropsWithChildren) {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={ART_SIZE} height={ART_SIZE}>
        {children}
      </Svg>
    </View>
  );
}

type SquareProps = PropsWithChildren<{ x?: number; y?: number; size: number; style?: ViewStyle }>;

/** A square centred on (x, y), which centres its children. */
export function ArtSquare({ x = ART_CENTER, y = ART_CENTER, size, style, children }: SquareProps) {
  return (
    <View
      className="absolute items-center justify-center"
      style={[{ left: x - size / 2, top: y - size / 2, width: size, height: size }, style]}
    >
      {children}
    </View>
  );
}

/** Part of a picture, so the system text size does not change it. */
export function ArtText(props: TextProps) {
  return <Text allowFontScaling={false} tone="white" {...props} />;
}

type PillProps = { label: string; icon: IconSource; position: ViewStyle; iconColor?: string };

export function ArtPill({ label, icon, position, iconColor = WHITE }: PillProps) {
  return (
    <View
      className="absolute h-11 flex-row items-center gap-2 rounded-full bg-white/15 px-4"
      style={position}
    >
      <Icon icon={icon} size={18} color={iconColor} />
      <ArtText variant="label">{label}</ArtText>
    </View>
  );
}
