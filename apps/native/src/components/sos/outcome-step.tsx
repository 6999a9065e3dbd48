import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import type { ReactNode } from "react";

import { repeatWave, type SosSession, WAVE_SECONDS } from "@/domain/sos";
import { advanceSos } from "@/stores/sos-store";

import { Button } from "../ui/button";
import { Text } from "../ui/text";
import type { SosResult } from "./closing-step";
import { NightMessage } from "./night-message";
import { HabitChoiceStep } from "./start-step";
import { useSosAnswer } from "./use-sos-answer";

type OutcomeStepProps = {
  session: SosSession;
  warning: ReactNode;
  onFinish: (result: SosResult) => void;
};

export function OutcomeStep({ session, warning, onFinish }: OutcomeStepProps) {
  const { giveAnswer, chooseHabit, habitChoices, needsUnlock } = useSosAnswer(session, onFinish);
  if (habitChoices.length > 0) {
    return (
      <HabitChoiceStep
        overline="One last thing"
        title="Which craving was it?"
        habits={habitChoices}
        onChoose={chooseHabit}
      />
    );
  }

  const minutes = session.waveCount === 1 ? "three" : (session.waveCount * WAVE_SECONDS) / 60;
  return (
    <NightMessage
      title="Did it pass?"
      message={`You stayed with it for ${minutes} minutes. That counts, whatever you answer.`}
      footer={
        <>
          {warning}
          {needsUnlock && (
            <Text variant="small" tone="whiteMuted" className="text-center">
              Your answer is saved once you unlock Wane.
            </Text>
          )}
          <Button
            label="Passed"
            variant="white"
            icon={Tick02Icon}
            onPress={() => giveAnswer("resisted")}
          />
          <Button label="I slipped" variant="glass" onPress={() => giveAnswer("slipped")} />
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
