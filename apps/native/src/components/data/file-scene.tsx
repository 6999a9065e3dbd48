import { View } from "react-native";

import { usePalette } from "@/hooks/use-theme";

import { Crescent } from "../art/crescent";
import { Glow } from "../art/glow";
import { NightScene } from "../art/night-scene";
import { Orb } from "../art/orb";
import { Icon, type IconSource } from "../ui/icon";

const SHEET_CLASS_NAME = "absolute h-[104px] w-[82px] rounded-[16px] border";

/** A fan of pages under the night sky. `icon` shows what happens to them. */
export function FileScene({ icon }: { icon: IconSource }) {
  const { sosHighlight, sosGradientEnd } = usePalette();
  return (
    <NightScene height={176}>
      <View className="mt-6 size-48 items-center justify-center">
        <Glow color={sosHighlight} />
        {[-1, 1].map((side) => (
          <View
            key={side}
            className={`${SHEET_CLASS_NAME} border-white/20 bg-white/10`}
            style={{ transform: [{ translateX: side * 38 }, { rotate: `${side * 13}deg` }] }}
          />
        ))}
        <View
          className={`${SHEET_CLASS_NAME} -mt-1 gap-2 border-white/50 p-3.5`}
          style={{ backgroundColor: sosGradientEnd }}
        >
          <Crescent size={28} />
          <View className="mt-1.5 h-1.5 rounded-full bg-white/60" />
          <View className="h-1.5 w-4/5 rounded-full bg-white/35" />
          <View className="h-1.5 w-1/2 rounded-full bg-white/35" />
        </View>
        <View className="absolute top-[116px] left-[112px]">
          <Orb size={44}>
            <View>
              <Icon icon={icon} color={sosGradientEnd} strokeWidth={2} />
            </View>
          </Orb>
        </View>
      </View>
    </NightScene>
  );
}
