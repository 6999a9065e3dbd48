import Clock01Icon from "@hugeicons/core-free-icons/Clock01Icon";
import FlashIcon from "@hugeicons/core-free-icons/FlashIcon";
import { Circle, Rect } from "react-native-svg";

import { usePalette } from "@/hooks/use-theme";
import { PALETTES, WHITE } from "@/theme/palettes";

import { Crescent } from "../art/crescent";
import { Glow } from "../art/glow";
import { Icon } from "../ui/icon";
import { ArtLayer, ArtPill, ArtSquare } from "./art-parts";

const BAR_HEIGHTS = [22, 40, 58, 36, 50, 74, 104, 150, 112, 66, 34];
const PEAK_INDEX = 7;
const BASELINE = 274;
const getBarLeft = (index: number) => 22 + index * 29;

const DONUT = { cx: 84, cy: 104, r: 50 };
const CIRCUMFERENCE = 2 * Math.PI * DONUT.r;
// Fractions of the circle, with gaps for the round caps.
const SLICES = [
  { start: 0, length: 0.4, color: PALETTES.dark.sos },
  { start: 0.47, length: 0.2, color: PALETTES.dark.warning },
  { start: 0.74, length: 0.19, color: PALETTES.dark.success },
];

/** An hour chart as a skyline with its reflection, under a ring of triggers. */
export function InsightsArt() {
  const { sosHighlight } = usePalette();
  const peakX = getBarLeft(PEAK_INDEX) + 9;

  return (
    <>
      <ArtSquare x={peakX} y={190} size={230}>
        <Glow color={sosHighlight} />
      </ArtSquare>
      <ArtLayer>
        {BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={index}
            x={getBarLeft(index)}
            y={BASELINE - height}
            width={18}
            height={height}
            rx={9}
            fill={index === PEAK_INDEX ? WHITE : sosHighlight}
            opacity={0.3 + height / 215}
          />
        ))}
        {BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={index}
            x={getBarLeft(index)}
            y={BASELINE + 8}
            width={18}
            height={height / 3}
            rx={9}
            fill={WHITE}
            opacity={0.08}
          />
        ))}
        <Circle {...DONUT} r={76} fill={WHITE} opacity={0.06} />
        {SLICES.map(({ start, length, color }) => (
          <Circle
            key={start}
            {...DONUT}
            fill="none"
            stroke={color}
            strokeWidth={15}
            strokeLinecap="round"
            strokeDasharray={`${length * CIRCUMFERENCE} ${CIRCUMFERENCE}`}
            transform={`rotate(${start * 360 - 80} ${DONUT.cx} ${DONUT.cy})`}
          />
        ))}
      </ArtLayer>
      <ArtSquare x={DONUT.cx} y={DONUT.cy} size={40}>
        <Icon icon={FlashIcon} color={WHITE} size={34} />
      </ArtSquare>
      <ArtSquare x={peakX} y={92} size={36}>
        <Crescent size={36} glowColor={sosHighlight} />
      </ArtSquare>
      <ArtPill label="Evenings" icon={Clock01Icon} position={{ right: 12, top: 10 }} />
    </>
  );
}
