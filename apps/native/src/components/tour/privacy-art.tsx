import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon";
import UserBlock01Icon from "@hugeicons/core-free-icons/UserBlock01Icon";
import ViewOffIcon from "@hugeicons/core-free-icons/ViewOffIcon";
import { View } from "react-native";
import { Circle } from "react-native-svg";

import { usePalette } from "@/hooks/use-theme";
import { WHITE } from "@/theme/palettes";

import { Glow } from "../art/glow";
import { Gradient } from "../art/gradient";
import { Orb } from "../art/orb";
import { Stars } from "../art/stars";
import { Waves } from "../art/waves";
import { Icon } from "../ui/icon";
import { ART_CENTER, ART_SIZE, ArtLayer, ArtPill, ArtSquare } from "./art-parts";

/** A phone that keeps a whole night sky to itself. */
export function PrivacyArt() {
  const { sosHighlight, sosGradientStart, sosGradientEnd, heroGradientStart } = usePalette();
  const center = { cx: ART_CENTER, cy: ART_CENTER };

  return (
    <>
      <ArtSquare size={ART_SIZE}>
        <Glow color={sosHighlight} />
      </ArtSquare>
      <ArtLayer>
        <Circle {...center} r={164} fill={WHITE} opacity={0.04} />
        <Circle {...center} r={134} fill={WHITE} opacity={0.05} />
      </ArtLayer>
      <ArtSquare size={ART_SIZE}>
        <View className="rounded-[32px] border-[3px] border-white/90">
          <View className="h-[230px] w-[122px] items-center justify-center overflow-hidden rounded-[29px]">
            <Gradient from={sosGradientStart} to={heroGradientStart} />
            <Stars count={26} />
            <View className="absolute inset-x-0 bottom-0 h-1/2">
              <Waves opacity={0.18} />
            </View>
            <View className="absolute top-2.5 h-2.5 w-10 rounded-full bg-white/90" />
            <Orb size={76}>
              <View>
                <Icon icon={SquareLock02Icon} color={sosGradientEnd} size={38} strokeWidth={1.8} />
              </View>
            </Orb>
          </View>
        </View>
      </ArtSquare>
      <ArtPill label="No account" icon={UserBlock01Icon} position={{ left: 0, top: 4 }} />
      <ArtPill label="No tracking" icon={ViewOffIcon} position={{ right: 0, bottom: 4 }} />
    </>
  );
}
