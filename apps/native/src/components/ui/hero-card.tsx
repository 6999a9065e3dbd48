import { cn } from "heroui-native/utils";
import { View, type ViewProps } from "react-native";

import { usePalette } from "@/hooks/use-theme";
import { applyOpacity } from "@/theme/palettes";

import { Gradient } from "../art/gradient";
import { Waves } from "../art/waves";

/** The accent gradient with waves. Its content uses the white text tones. */
export function HeroCard({ className, children, ...props }: ViewProps) {
  const { heroGradientStart, heroGradientEnd } = usePalette();
  return (
    <View
      className="rounded-[32px]"
      style={{
        backgroundColor: heroGradientEnd,
        boxShadow: `0 14px 26px -12px ${applyOpacity(heroGradientStart, 0.7)}`,
      }}
    >
      <View className={cn("overflow-hidden rounded-[32px] p-[22px]", className)} {...props}>
        <Gradient from={heroGradientStart} to={heroGradientEnd} isDiagonal />
        <Waves />
        {children}
      </View>
    </View>
  );
}
