import Flag02Icon from "@hugeicons/core-free-icons/Flag02Icon";
import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import { Fragment } from "react";
import { Circle, Path } from "react-native-svg";

import { usePalette } from "@/hooks/use-theme";
import { PALETTES, WHITE } from "@/theme/palettes";

import { Glow } from "../art/glow";
import { Orb } from "../art/orb";
import { Icon } from "../ui/icon";
import { ArtLayer, ArtPill, ArtSquare, ArtText } from "./art-parts";

const MOON = { x: 238, y: 112 };
const STOPS = [
  { x: 36, y: 290, label: "1 day" },
  { x: 140, y: 292, label: "3 days" },
  { x: 96, y: 196, label: "1 week" },
];
const SPARKLES = [
  { x: 128, y: 38, scale: 1.1, color: PALETTES.dark.warning },
  { x: 334, y: 30, scale: 0.7, color: WHITE },
  { x: 326, y: 214, scale: 1, color: PALETTES.dark.warning },
  { x: 44, y: 104, scale: 0.8, color: WHITE },
];

/** A constellation of milestones that climbs to a full moon. */
export function MilestonesArt() {
  const { sosHighlight, sosGradientEnd } = usePalette();
  const line = { fill: "none", strokeWidth: 3, strokeLinecap: "round" } as const;

  return (
    <>
      <ArtSquare {...MOON} size={250}>
        <Glow color={sosHighlight} />
      </ArtSquare>
      <ArtLayer>
        <Circle cx={MOON.x} cy={MOON.y} r={106} fill={WHITE} opacity={0.05} />
        <Circle cx={MOON.x} cy={MOON.y} r={82} fill={WHITE} opacity={0.08} />
        <Path d="M36 290 140 292 96 196" stroke={sosHighlight} {...line} />
        <Path d="M96 196 238 112" stroke={WHITE} strokeDasharray="0.1 9" {...line} />
        {SPARKLES.map(({ x, y, scale, color }) => (
          <Path
            key={x}
            d="M0-10Q1.5-1.5 10 0 1.5 1.5 0 10-1.5 1.5-10 0-1.5-1.5 0-10Z"
            transform={`translate(${x} ${y}) scale(${scale})`}
            fill={color}
          />
        ))}
      </ArtLayer>
      {STOPS.map(({ x, y, label }, index) => (
        <Fragment key={label}>
          <ArtSquare x={x} y={y} size={88}>
            <Glow color={sosHighlight} />
          </ArtSquare>
          <ArtSquare x={x} y={y} size={38} style={{ borderRadius: 19, backgroundColor: WHITE }}>
            <Icon icon={Tick02Icon} color={sosGradientEnd} size={20} strokeWidth={2.5} />
          </ArtSquare>
          <ArtSquare x={index === 2 ? x - 54 : x} y={index === 2 ? y : y + 36} size={70}>
            <ArtText variant="smallStrong">{label}</ArtText>
          </ArtSquare>
        </Fragment>
      ))}
      <ArtSquare {...MOON} size={120}>
        <Orb size={120}>
          <ArtText variant="figureLarge" style={{ color: sosGradientEnd }}>
            1
          </ArtText>
          <ArtText variant="overline" style={{ color: sosGradientEnd }}>
            month
          </ArtText>
        </Orb>
      </ArtSquare>
      <ArtPill label="Next up" icon={Flag02Icon} position={{ right: 40, top: 202 }} />
    </>
  );
}
