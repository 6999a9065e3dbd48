import { useIsFocused } from "@react-navigation/native";
import { cn } from "heroui-native/utils";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";

import {
  BREATH_COUNT,
  BREATH_STEPS,
  getBreathPosition,
  skipBreathing,
  type SosSession,
} from "@/domain/sos";
import { SECOND_MS } from "@/domain/time";
import { useClock } from "@/hooks/use-clock";
import { usePalette } from "@/hooks/use-theme";
import { playHaptic } from "@/services/haptics";
import { advanceSos } from "@/stores/sos-store";

import { Button } from "../ui/button";
import { LiveText } from "../ui/live-text";
import { NightContent } from "../ui/night-screen";
import { Text } from "../ui/text";
import { BreathingCircle } from "./breathing-circle";

const STEP_TEXTS = {
  in: { instruction: "Breathe in", shortName: "In" },
  hold: { instruction: "Hold", shortName: "Hold" },
  out: { instruction: "Breathe out", shortName: "Out" },
};

export function BreathingStep({ session, warning }: { session: SosSession; warning: ReactNode }) {
  const { sosGradientEnd } = usePalette();
  const isFocused = useIsFocused();
  const stepName = useClock((now) => getBreathPosition(session, now).step.name);
  const { instruction } = STEP_TEXTS[stepName];

  useEffect(() => {
    if (!isFocused) return;
    playHaptic("pulse");
    AccessibilityInfo.announceForAccessibility(instruction);
  }, [instruction, isFocused]);

  return (
    <NightContent
      footer={
        <>
          {warning}
          <Button
            label="Skip to the timer"
            variant="glass"
            onPress={() => advanceSos(skipBreathing)}
          />
        </>
      }
    >
      <View className="items-center gap-1 pb-6">
        <LiveText
          variant="overline"
          tone="highlight"
          getText={(now) =>
            `Breath ${getBreathPosition(session, now).breathNumber} of ${BREATH_COUNT}`
          }
        />
        <Text role="heading" variant="display" tone="white">
          {instruction}
        </Text>
      </View>
      <BreathingCircle startsAt={session.breathingStartsAt}>
        <LiveText
          variant="figureHero"
          className="text-[56px]"
          style={{ color: sosGradientEnd }}
          getText={(now) =>
            String(Math.ceil(getBreathPosition(session, now).remainingMs / SECOND_MS))
          }
        />
      </BreathingCircle>
      <View aria-hidden className="flex-row flex-wrap justify-center gap-2 pt-6">
        {BREATH_STEPS.map(({ name, seconds }) => (
          <View
            key={name}
            className={cn("rounded-full px-4 py-2", name === stepName ? "bg-white" : "bg-white/12")}
          >
            <Text
              variant="smallStrong"
              tone="white"
              style={name === stepName && { color: sosGradientEnd }}
            >
              {STEP_TEXTS[name].shortName} {seconds}
            </Text>
          </View>
        ))}
      </View>
    </NightContent>
  );
}
