import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { usePalette } from "@/hooks/use-theme";

import { Gradient } from "../art/gradient";
import { Stars } from "../art/stars";
import { Waves } from "../art/waves";
import { useScreenPadding } from "./screen";

const STAR_COUNT = 34;

/** Full-bleed night in every theme, padded for the system bars. */
export function NightScreen({ hasWaves, children }: PropsWithChildren<{ hasWaves?: boolean }>) {
  const { sosGradientStart, sosGradientEnd } = usePalette();
  const isFocused = useIsFocused();

  return (
    <View className="flex-1" style={[useScreenPadding(), { backgroundColor: sosGradientEnd }]}>
      {isFocused && <StatusBar style="light" />}
      <Gradient from={sosGradientStart} to={sosGradientEnd} />
      <View className="absolute inset-x-0 top-0 h-1/2 opacity-50">
        <Stars count={STAR_COUNT} />
      </View>
      {hasWaves && (
        <View className="absolute inset-x-0 bottom-0 h-3/5">
          <Waves />
        </View>
      )}
      {children}
    </View>
  );
}

/** Centres its children, and scrolls when they do not fit above `footer`. */
export function NightContent({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>) {
  return (
    <>
      <ScrollView
        tabIndex={0}
        contentContainerClassName="grow items-center justify-center gap-3 px-5 py-3"
      >
        {children}
      </ScrollView>
      {footer && <View className="gap-2.5 px-5 pt-2">{footer}</View>}
    </>
  );
}
