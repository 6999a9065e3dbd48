import { View } from "react-native";

import { usePalette } from "@/hooks/use-theme";

import { Glow } from "../art/glow";
import { NightScene } from "../art/night-scene";
import { Orb } from "../art/orb";
import { Icon, type IconSource } from "../ui/icon";
import { Waveform } from "./waveform";

const LEFT_LEVELS = [0.06, 0.2, 0.42, 0.26, 0.62, 1, 0.56, 0.76];
const RIGHT_LEVELS = [0.7, 0.44, 0.92, 0.6, 0.28, 0.46, 0.18, 0.06];
const SILENT_LEVELS = LEFT_LEVELS.map(() => 0);

/** A moon that carries `icon`, between two sound waves. */
export function VoiceScene({ icon, isSilent }: { icon: IconSource; isSilent?: boolean }) {
  const { sosHighlight, sosGradientEnd } = usePalette();
  const waveform = { activeFraction: 0, inactiveOpacity: 0.8, className: "h-20 max-w-20 flex-1" };

  return (
    <NightScene>
      <View className="w-full flex-row items-center justify-center gap-4 px-5">
        <Waveform levels={isSilent ? SILENT_LEVELS : LEFT_LEVELS} {...waveform} />
        <View>
          <View className="absolute -inset-12">
            <Glow color={sosHighlight} />
          </View>
          <Orb size={96}>
            <View>
              <Icon icon={icon} color={sosGradientEnd} size={44} />
            </View>
          </Orb>
        </View>
        <Waveform levels={isSilent ? SILENT_LEVELS : RIGHT_LEVELS} {...waveform} />
      </View>
    </NightScene>
  );
}
