import { useId } from "react";
import { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { Canvas } from "./canvas";

/** Fills its parent from top to bottom. */
export function Gradient({
  from,
  to,
  isDiagonal,
}: {
  from: string;
  to: string;
  isDiagonal?: boolean;
}) {
  const id = useId();
  return (
    <Canvas>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2={isDiagonal ? "0.7" : "0"} y2="1">
          <Stop offset="0" stopColor={from} />
          <Stop offset="1" stopColor={to} />
        </LinearGradient>
      </Defs>
      <Rect width="100" height="100" fill={`url(#${id})`} />
    </Canvas>
  );
}
