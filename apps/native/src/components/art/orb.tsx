import { type PropsWithChildren, useId } from "react";
import { View } from "react-native";
import { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import { usePalette } from "@/hooks/use-theme";
import { WHITE } from "@/theme/palettes";

import { Canvas } from "./canvas";

/** A full moon. Its children are centred. */
export function Orb({ size, children }: PropsWithChildren<{ size: number }>) {
  const { sosHighlight } = usePalette();
  const id = useId();
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <Canvas>
        <Defs>
          <RadialGradient id={id} cx="0.35" cy="0.28" fx="0.35" fy="0.28" r="0.8">
            <Stop offset="0" stopColor={WHITE} />
            <Stop offset="1" stopColor={sosHighlight} />
          </RadialGradient>
        </Defs>
        <Circle cx="50" cy="50" r="50" fill={`url(#${id})`} />
      </Canvas>
      {children}
    </View>
  );
}
