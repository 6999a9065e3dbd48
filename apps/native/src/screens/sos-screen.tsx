import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useState } from "react";

import { ClosingStep, type SosResult } from "@/components/sos/closing-step";
import { SessionSteps } from "@/components/sos/session-steps";
import { SosHeader } from "@/components/sos/sos-header";
import { HabitChoiceStep, RestartStep } from "@/components/sos/start-step";
import { useSosStart } from "@/components/sos/use-sos-start";
import { NightScreen } from "@/components/ui/night-screen";
import { getSosPhase } from "@/domain/sos";
import { useClock } from "@/hooks/use-clock";
import { useFinishSos } from "@/hooks/use-sos-session";
import type { ScreenProps } from "@/navigation/routes";
import { useSosScreenStore } from "@/stores/sos-screen-store";
import { useSosStore } from "@/stores/sos-store";

const STEP_NUMBERS = { voice: 0, breathing: 1, wave: 2, outcome: 3 };

export function SosScreen({ route, navigation }: ScreenProps<"Sos">) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { habitChoices, isStarting, start } = useSosStart(route.params?.habitId);
  const session = useSosStore((state) => state.session);
  const phase = useClock((now) => session && getSosPhase(session, now));
  const [result, setResult] = useState<SosResult | null>(null);
  const finishSos = useFinishSos();

  useEffect(() => {
    useSosScreenStore.setState({ isOpen: true });
    return () => useSosScreenStore.setState({ isOpen: false });
  }, []);

  // Close, system Back and the swipe all remove the screen.
  useEffect(
    () => navigation.addListener("beforeRemove", () => finishSos("abandoned")),
    [navigation, finishSos],
  );

  function renderStep() {
    if (session && phase)
      return <SessionSteps session={session} phase={phase} onFinish={setResult} />;
    if (isStarting) return null;
    if (result) return <ClosingStep {...result} />;
    if (habitChoices.length > 0) {
      return (
        <HabitChoiceStep
          overline="You’re in the right place"
          title="Which craving is it?"
          habits={habitChoices}
          onChoose={start}
        />
      );
    }
    return <RestartStep onStart={() => start()} />;
  }

  const step = STEP_NUMBERS[phase ?? (result ? "outcome" : "voice")];
  return (
    <NightScreen hasWaves={step === STEP_NUMBERS.outcome}>
      <SosHeader step={step} />
      {renderStep()}
    </NightScreen>
  );
}
