import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { usePalette } from "@/hooks/use-theme";
import { applyOpacity, WHITE } from "@/theme/palettes";

import { Icon, type IconSource } from "../ui/icon";
import { Glow } from "./glow";
import { Gradient } from "./gradient";
import { Stars } from "./stars";
import { Waves } from "./waves";

/** A card of night sky over waves, with its subject in the centre. */
export function NightScene({ height = 220, children }: PropsWithChildren<{ height?: number }>) {
  const { sosGradientStart, heroGradientStart } = usePalette();
  return (
    <View
      aria-hidden
      className="rounded-[32px]"
      style={{ boxShadow: `0 14px 26px -12px ${applyOpacity(heroGradientStart, 0.7)}` }}
    >
      <View
        className="items-center justify-center overflow-hidden rounded-[32px] pb-6"
        style={{ height }}
      >
        <Gradient from={sosGradientStart} to={heroGradientStart} />
        <View className="absolute inset-x-0 top-0 h-2/3 opacity-70">
          <Stars count={22} />
        </View>
        <View className="absolute inset-x-0 bottom-0 h-3/5">
          <Waves opacity={0.14} />
        </View>
        {children}
      </View>
    </View>
  );
}

/** A night scene whose subject is a glowing icon. */
export function IconScene({ icon, height }: { icon: IconSource; height?: number }) {
  const { sosHighlight } = usePalette();
  return (
    <NightScene height={height}>
      <View className="size-44 items-center justify-center">
        <Glow color={sosHighlight} />
        <View className="size-24 items-center justify-center rounded-full border border-white/25 bg-white/10">
          <Icon icon={icon} color={WHITE} size={46} />
        </View>
      </View>
    </NightScene>
  );
}
