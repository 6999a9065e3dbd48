import { useId } from "react";
import { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import { Canvas } from "./canvas";

/** A soft light that fades out at the edge of its square parent. */
export function Glow({ color }: { color: string }) {
  const id = useId();
  return (
    <Canvas>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset="0.25" stopColor={color} stopOpacity={0.55} />
          <Stop offset="0.6" stopColor={color} stopOpacity={0.16} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx="50" cy="50" r="50" fill={`url(#${id})`} />
    </Canvas>
  );
}
