import type { SosPhase, SosSession } from "@/domain/sos";
import { useHabit } from "@/hooks/use-habits";
import { useIsAppLocked } from "@/stores/app-lock-store";

import { SosPlanTactic } from "../plan/sos-plan-tactic";
import { GeneralSafetyWarning, HabitWithdrawalWarning } from "../resources/withdrawal-warning";
import { SosVoiceReplay, SosVoiceStep } from "../voice/sos-voice";
import { BreathingStep } from "./breathing-step";
import type { SosResult } from "./closing-step";
import { OutcomeStep } from "./outcome-step";
import { WaveStep } from "./wave-step";

type SessionStepsProps = {
  session: SosSession;
  phase: SosPhase;
  onFinish: (result: SosResult) => void;
};

/** The screen of the session's current phase. While the app is locked it shows nothing personal. */
export function SessionSteps({ session, phase, onFinish }: SessionStepsProps) {
  const isLocked = useIsAppLocked();
  const habit = useHabit(isLocked ? null : session.habitId);
  const warning = isLocked ? (
    <GeneralSafetyWarning />
  ) : (
    habit && <HabitWithdrawalWarning habit={habit} />
  );

  switch (phase) {
    case "voice":
      return <SosVoiceStep session={session} warning={warning} />;
    case "breathing":
      return <BreathingStep session={session} warning={warning} />;
    case "wave":
      return (
        <WaveStep session={session}>
          {warning}
          {habit && <SosPlanTactic session={session} habitId={habit.id} />}
          {!isLocked && <SosVoiceReplay />}
        </WaveStep>
      );
    case "outcome":
      return <OutcomeStep session={session} warning={warning} onFinish={onFinish} />;
  }
}
