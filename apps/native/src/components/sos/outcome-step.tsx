import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import type { ReactNode } from "react";

import { repeatWave, type SosSession, WAVE_SECONDS } from "@/domain/sos";
import { advanceSos } from "@/stores/sos-store";

import { Button } from "../ui/button";
import { NightMessage } from "./night-message";

type OutcomeStepProps = {
  session: SosSession;
  warning: ReactNode;
  onPassed: () => void;
  onSlipped: () => void;
};

export function OutcomeStep({ session, warning, onPassed, onSlipped }: OutcomeStepProps) {
  const minutes = session.waveCount === 1 ? "three" : (session.waveCount * WAVE_SECONDS) / 60;
  return (
    <NightMessage
      title="Did it pass?"
      message={`You stayed with it for ${minutes} minutes. That counts, whatever you answer.`}
      footer={
        <>
          {warning}
          <Button label="Passed" variant="white" icon={Tick02Icon} onPress={onPassed} />
          <Button label="I slipped" variant="glass" onPress={onSlipped} />
          <Button
            label="Three more minutes"
            variant="nightLink"
            onPress={() => advanceSos(repeatWave)}
          />
        </>
      }
    />
  );
}
