import type { PropsWithChildren } from "react";
import { ScrollView, View } from "react-native";

import { getWaveSecondsLeft, type SosSession } from "@/domain/sos";
import { getWavePrompt, getWaveStage } from "@/domain/wave-prompts";
import { formatTimer } from "@/domain/wording";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useClock } from "@/hooks/use-clock";

import { LiveText } from "../ui/live-text";
import { Text } from "../ui/text";
import { WaveCurve } from "./wave-curve";

function WavePrompt({ session }: { session: SosSession }) {
  const prompt = useClock((now) => getWavePrompt(session, now));
  useAnnouncement(prompt);
  return (
    <Text aria-live="polite" variant="lead" tone="whiteMuted" className="min-h-[75px] text-center">
      {prompt}
    </Text>
  );
}

/** `children` are the cards beneath the wave. */
export function WaveStep({ session, children }: PropsWithChildren<{ session: SosSession }>) {
  return (
    <ScrollView contentContainerClassName="grow">
      <View className="grow items-center justify-center gap-1 px-8 pt-4">
        <LiveText
          variant="overline"
          tone="highlight"
          getText={(now) => getWaveStage(session, now)}
        />
        <LiveText
          role="timer"
          variant="figureHero"
          tone="white"
          className="text-[88px] leading-[100px]"
          getText={(now) => formatTimer(getWaveSecondsLeft(session, now))}
        />
        <WavePrompt session={session} />
      </View>
      <WaveCurve session={session} />
      <View className="grow justify-end gap-2.5 px-5">{children}</View>
    </ScrollView>
  );
}
