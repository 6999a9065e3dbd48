import { Path } from "react-native-svg";

import { WHITE } from "@/theme/palettes";

import { Canvas } from "./canvas";

/** Two translucent waves over the lower half of the parent. */
export function Waves({ opacity = 0.06 }: { opacity?: number }) {
  return (
    <Canvas>
      <Path
        d="M0 50C14 40 26 54 42 53S72 36 86 39 96 41 100 43V100H0Z"
        fill={WHITE}
        opacity={opacity}
      />
      <Path d="M0 69C16 62 30 66 46 70S80 76 100 64V100H0Z" fill={WHITE} opacity={opacity} />
    </Canvas>
  );
}
