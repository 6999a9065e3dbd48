import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { usePalette } from "@/hooks/use-theme";
import { applyOpacity } from "@/theme/palettes";

import { Crescent } from "../art/crescent";
import { Gradient } from "../art/gradient";
import { Stars } from "../art/stars";
import { Waves } from "../art/waves";
import { useScreenPadding } from "../ui/screen";
import { Text } from "../ui/text";
import { LegalLinks } from "./legal-links";

function PlansHero({ headline }: { headline: string }) {
  const { heroGradientStart, heroGradientEnd, sosHighlight } = usePalette();
  return (
    <View
      className="rounded-b-[32px]"
      style={{ boxShadow: `0 14px 26px -12px ${applyOpacity(heroGradientStart, 0.7)}` }}
    >
      <View className="flex-row items-center gap-3 overflow-hidden rounded-b-[32px] px-5 pt-1.5 pb-6">
        <Gradient from={heroGradientStart} to={heroGradientEnd} />
        <Waves />
        <View className="absolute top-0 right-0 h-2/3 w-1/4 opacity-70">
          <Stars count={9} />
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="overline" tone="white">
            Wane Premium
          </Text>
          <Text role="heading" variant="title" tone="white">
            {headline}
          </Text>
        </View>
        <View className="pt-5 pr-1">
          <Crescent size={60} glowColor={sosHighlight} />
        </View>
      </View>
    </View>
  );
}

type PlansLayoutProps = PropsWithChildren<{
  headline: string;
  notice: ReactNode;
  footer: ReactNode;
}>;

/** The part of Plans beneath its header. `notice`, `footer` and the legal links are pinned. */
export function PlansLayout({ headline, notice, footer, children }: PlansLayoutProps) {
  const { paddingBottom } = useScreenPadding();
  return (
    <>
      {/* Overscroll would open a gap between the header and the hero. */}
      <ScrollView bounces={false} overScrollMode="never" tabIndex={0}>
        <PlansHero headline={headline} />
        <View className="gap-3 px-5 pt-5 pb-2">{children}</View>
      </ScrollView>
      {/* The links' 44 pt targets already leave 12 pt beneath their text. */}
      <View className="px-5 pt-2" style={{ paddingBottom: paddingBottom - 12 }}>
        <View className="gap-2">
          {notice}
          {footer}
        </View>
        <LegalLinks />
      </View>
    </>
  );
}
