import { type ReactNode, useEffect, useEffectEvent } from "react";
import { View } from "react-native";

import { skipVoice, type SosSession } from "@/domain/sos";
import type { VoiceReason } from "@/domain/voice-reason";
import { useFormat } from "@/hooks/use-format";
import { useVoicePlayback } from "@/hooks/use-voice-playback";
import { usePlayableVoiceReason } from "@/hooks/use-voice-reason";
import { useIsAppLocked } from "@/stores/app-lock-store";
import { advanceSos } from "@/stores/sos-store";

import { Button } from "../ui/button";
import { NightContent } from "../ui/night-screen";
import { Text } from "../ui/text";
import { ReplayCard } from "./replay-card";
import { VoiceOrb } from "./voice-orb";

const advanceToBreathing = () => advanceSos(skipVoice);

/** Starts playback on mount. However playback ends, SOS moves on to the breathing. */
function PlayingStep({ voiceReason, warning }: { voiceReason: VoiceReason; warning: ReactNode }) {
  const { formatDate } = useFormat();
  const { positionStore, startPlayback } = useVoicePlayback(voiceReason.fileName);
  const playOnMount = useEffectEvent(() => void startPlayback().then(advanceToBreathing));
  useEffect(() => playOnMount(), []);

  return (
    <NightContent
      footer={
        <>
          {warning}
          <Button label="Skip to the breathing" variant="glass" onPress={advanceToBreathing} />
        </>
      }
    >
      <View className="items-center gap-1 pb-6">
        <Text variant="overline" tone="highlight">
          Your reason
        </Text>
        <Text role="heading" variant="display" tone="white" className="text-center">
          Remember why
        </Text>
      </View>
      <VoiceOrb voiceReason={voiceReason} positionStore={positionStore} />
      <Text tone="whiteMuted" className="pt-6 text-center">
        You recorded this on {formatDate(voiceReason.recordedAt)}.
      </Text>
    </NightContent>
  );
}

export function SosVoiceStep({ session, warning }: { session: SosSession; warning: ReactNode }) {
  const voiceReason = usePlayableVoiceReason();
  const isLocked = useIsAppLocked();
  const canPlay = voiceReason !== null && !isLocked;

  // A restored session can outlive its recording, premium or the unlock.
  useEffect(() => {
    if (!canPlay) advanceToBreathing();
  }, [canPlay]);

  return canPlay && <PlayingStep key={session.id} voiceReason={voiceReason} warning={warning} />;
}

export function SosVoiceReplay() {
  const voiceReason = usePlayableVoiceReason();
  return voiceReason && <ReplayCard voiceReason={voiceReason} />;
}
