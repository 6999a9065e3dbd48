import Clock01Icon from "@hugeicons/core-free-icons/Clock01Icon";
import WindIcon from "@hugeicons/core-free-icons/WindIcon";
import { Circle } from "react-native-svg";

import { PALETTES, WHITE } from "@/theme/palettes";

import { Glow } from "../art/glow";
import { WavesMark } from "../art/waves-mark";
import { ART_CENTER, ArtLayer, ArtPill, ArtSquare } from "./art-parts";

const RIPPLES = [
  { r: 150, opacity: 0.05 },
  { r: 113, opacity: 0.07 },
  { r: 76, opacity: 0.12 },
];

/** The SOS button, with ripples spreading from it. */
export function SosArt() {
  const { sos } = PALETTES.light;
  return (
    <>
      <ArtSquare size={250}>
        <Glow color={sos} />
      </ArtSquare>
      <ArtLayer>
        {RIPPLES.map((ripple) => (
          <Circle key={ripple.r} cx={ART_CENTER} cy={ART_CENTER} fill={WHITE} {...ripple} />
        ))}
      </ArtLayer>
      <ArtSquare size={104} style={{ borderRadius: 52, backgroundColor: sos }}>
        <WavesMark size={52} color={WHITE} />
      </ArtSquare>
      <ArtPill label="Breathe in" icon={WindIcon} position={{ left: 0, top: 54 }} />
      <ArtPill label="3:00" icon={Clock01Icon} position={{ right: 4, bottom: 50 }} />
    </>
  );
}
