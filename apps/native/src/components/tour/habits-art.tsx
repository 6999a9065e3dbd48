import PiggyBankIcon from "@hugeicons/core-free-icons/PiggyBankIcon";
import type { HabitKind } from "@wane/api/habit-kinds";
import { Circle } from "react-native-svg";

import { useFormat } from "@/hooks/use-format";
import { usePalette } from "@/hooks/use-theme";
import { KIND_STYLES } from "@/theme/kind-styles";
import { applyOpacity, PALETTES, WHITE } from "@/theme/palettes";

import { Crescent } from "../art/crescent";
import { Glow } from "../art/glow";
import { Icon } from "../ui/icon";
import { ProgressRing } from "../ui/progress-ring";
import { ART_CENTER, ArtLayer, ArtPill, ArtSquare, ArtText } from "./art-parts";

const ORBIT_RADIUS = 146;
// Clockwise from the lower left. The gap at the bottom holds the pill.
const ORBIT_KINDS: HabitKind[] = [
  "weed",
  "sugar",
  "vaping",
  "smoking",
  "alcohol",
  "doomscrolling",
  "gambling",
  "porn",
];
const FIRST_ANGLE = (143 * Math.PI) / 180;
const ANGLE_STEP = (36.3 * Math.PI) / 180;

/** A streak ring, with the habit kinds in orbit. */
export function HabitsArt() {
  const { sosHighlight, sosGradientStart } = usePalette();
  const { formatWholeMoney } = useFormat();

  return (
    <>
      <ArtSquare size={330}>
        <Glow color={sosHighlight} />
      </ArtSquare>
      <ArtLayer>
        <Circle cx={ART_CENTER} cy={ART_CENTER} r={ORBIT_RADIUS} fill={WHITE} fillOpacity={0.04} />
        <Circle cx={ART_CENTER} cy={ART_CENTER} r={90} fill={sosGradientStart} opacity={0.55} />
      </ArtLayer>
      <ArtSquare size={190}>
        <ProgressRing
          fraction={0.78}
          size={190}
          strokeWidth={9}
          color={WHITE}
          trackColor={applyOpacity(WHITE, 0.16)}
        >
          <Crescent size={26} />
          <ArtText variant="figureHero" className="leading-[76px]">
            12
          </ArtText>
          <ArtText variant="overline" tone="highlight">
            days free
          </ArtText>
        </ProgressRing>
      </ArtSquare>
      {ORBIT_KINDS.map((kind, index) => {
        const { icon, dark: color } = KIND_STYLES[kind];
        const angle = FIRST_ANGLE + index * ANGLE_STEP;
        return (
          <ArtSquare
            key={kind}
            x={ART_CENTER + ORBIT_RADIUS * Math.cos(angle)}
            y={ART_CENTER + ORBIT_RADIUS * Math.sin(angle)}
            size={52}
            style={{
              borderRadius: 19,
              borderWidth: 1,
              borderColor: applyOpacity(color, 0.35),
              backgroundColor: applyOpacity(color, 0.18),
            }}
          >
            <Icon icon={icon} color={color} size={26} />
          </ArtSquare>
        );
      })}
      <ArtPill
        label={`${formatWholeMoney(120)} saved`}
        icon={PiggyBankIcon}
        iconColor={PALETTES.dark.success}
        position={{ bottom: 8, alignSelf: "center" }}
      />
    </>
  );
}
