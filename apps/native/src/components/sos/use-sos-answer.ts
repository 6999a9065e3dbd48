import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { getActiveHabits } from "@/domain/habit";
import { createSosLog, type SosSession } from "@/domain/sos";
import { useUnlock } from "@/hooks/use-app-lock";
import { useHabits } from "@/hooks/use-habits";
import { useFinishSos } from "@/hooks/use-sos-session";
import { playHaptic } from "@/services/haptics";
import { useIsAppLocked } from "@/stores/app-lock-store";
import { setSosSession } from "@/stores/sos-store";

import type { SosResult } from "./closing-step";

type Answer = "resisted" | "slipped";

/**
 * Saves the answer to "Did it pass?". A session that began behind the lock may have no habit yet:
 * its answer waits until the user has unlocked and chosen one of `habitChoices`.
 */
export function useSosAnswer(session: SosSession, onFinish: (result: SosResult) => void) {
  const navigation = useNavigation();
  const finishSos = useFinishSos();
  const unlock = useUnlock();
  const isLocked = useIsAppLocked();
  const activeHabits = getActiveHabits(useHabits());
  const [pendingAnswer, setPendingAnswer] = useState<Answer | null>(null);
  const needsHabit = session.habitId === null && activeHabits.length > 0;

  function saveAnswer(answered: SosSession, answer: Answer) {
    if (answer === "slipped" && answered.habitId !== null) {
      return navigation.navigate("Relapse", { habitId: answered.habitId, isFromSos: true });
    }
    if (!finishSos(answer)) return;
    if (answer === "resisted") playHaptic("success");
    onFinish({ hasPassed: answer === "resisted", log: createSosLog(answered, answer) });
  }

  function giveAnswer(answer: Answer) {
    if (!needsHabit) return saveAnswer(session, answer);
    setPendingAnswer(answer);
    if (isLocked) unlock.mutate();
  }

  function chooseHabit(habitId: string) {
    const answered = { ...session, habitId };
    setSosSession(answered);
    if (pendingAnswer) saveAnswer(answered, pendingAnswer);
  }

  return {
    giveAnswer,
    chooseHabit,
    habitChoices: needsHabit && pendingAnswer && !isLocked ? activeHabits : [],
    needsUnlock: needsHabit && isLocked,
  };
}
