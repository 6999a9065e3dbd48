import { View } from "react-native";
import { Path } from "react-native-svg";

import { CRESCENT_PATH } from "@/theme/art-paths";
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
        <Path d={CRESCENT_PATH} fill={WHITE} />
      </Canvas>
    </View>
  );
}
