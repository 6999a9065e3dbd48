import { Path } from "react-native-svg";

import { WAVE_PATHS } from "@/theme/art-paths";
import { WHITE } from "@/theme/palettes";

import { Canvas } from "./canvas";

/** Two translucent waves over the lower half of the parent. */
export function Waves({ opacity = 0.06 }: { opacity?: number }) {
  return (
    <Canvas>
      {WAVE_PATHS.map((path) => (
        <Path key={path} d={path} fill={WHITE} opacity={opacity} />
      ))}
    </Canvas>
  );
}
