import { Path } from "react-native-svg";

import { WHITE } from "@/theme/palettes";

import { Canvas } from "./canvas";

const STAR_STYLES = [
  { strokeWidth: 2.6, opacity: 0.9 },
  { strokeWidth: 1.4, opacity: 0.6 },
  { strokeWidth: 1.9, opacity: 0.75 },
  { strokeWidth: 1.2, opacity: 0.45 },
];

/** A fixed pseudo-random coordinate from 3 to 97, so that a star never moves. */
function getCoordinate(index: number, seed: number): string {
  const noise = Math.abs(Math.sin((index + 1) * seed) * 43758.5453) % 1;
  return (3 + noise * 94).toFixed(1);
}

/** Scatters `count` stars over the parent, as one path per star size. */
export function Stars({ count }: { count: number }) {
  const dots = Array.from(
    { length: count },
    (_, index) => `M${getCoordinate(index, 12.9898)} ${getCoordinate(index, 78.233)}h0.01`,
  );
  return (
    <Canvas>
      {STAR_STYLES.slice(0, count).map((style, styleIndex) => (
        <Path
          key={styleIndex}
          d={dots.filter((_, index) => index % STAR_STYLES.length === styleIndex).join("")}
          stroke={WHITE}
          strokeLinecap="round"
          vectorEffect="non-scaling-stroke"
          {...style}
        />
      ))}
    </Canvas>
  );
}
