import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

/** A decorative 100 × 100 drawing, stretched over its parent. */
export function Canvas({ children }: PropsWithChildren) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        {children}
      </Svg>
    </View>
  );
}
