import { View } from "react-native";

import { usePalette } from "@/hooks/use-theme";

import { Crescent } from "./crescent";
import { Gradient } from "./gradient";
import { Waves } from "./waves";

/** The app icon, in the current theme's colours. */
export function AppMark({ size }: { size: number }) {
  const { heroGradientStart, heroGradientEnd } = usePalette();
  return (
    <View
      className="items-center justify-center overflow-hidden"
      style={{ width: size, height: size, borderRadius: size * 0.26, paddingBottom: size * 0.1 }}
    >
      <Gradient from={heroGradientStart} to={heroGradientEnd} isDiagonal />
      <View className="absolute inset-x-0 bottom-0 h-3/5">
        <Waves opacity={0.16} />
      </View>
      <Crescent size={size * 0.46} />
    </View>
  );
}
