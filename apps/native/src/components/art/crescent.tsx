import { View } from "react-native";
import { Path } from "react-native-svg";

import { WHITE } from "@/theme/palettes";

import { Canvas } from "./canvas";
import { Glow } from "./glow";

export function Crescent({ size, glowColor }: { size: number; glowColor?: string }) {
  return (
    <View style={{ width: size, height: size }}>
      {glowColor !== undefined && (
        <View
          className="absolute"
          style={{ top: -size / 2, left: -size / 2, width: size * 2, height: size * 2 }}
        >
          <Glow color={glowColor} />
        </View>
      )}
      <Canvas>
        <Path d="M46 0.2A50 50 0 1 0 99.4 57.8 40.5 40.5 0 0 1 46 0.2Z" fill={WHITE} />
      </Canvas>
    </View>
  );
}
