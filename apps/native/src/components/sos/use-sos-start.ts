import { useEffectEvent, useLayoutEffect, useState } from "react";

import { getActiveHabits } from "@/domain/habit";
import { useHabits } from "@/hooks/use-habits";
import { startSosSession } from "@/hooks/use-sos-session";
import { useSosVoiceSeconds } from "@/hooks/use-voice-reason";
import { useIsAppLocked } from "@/stores/app-lock-store";
import { useSosStore } from "@/stores/sos-store";

/** Starts a session before the first paint, unless the user has to choose a habit. */
export function useSosStart(requestedHabitId: string | undefined) {
  const activeHabits = getActiveHabits(useHabits());
  const voiceSeconds = useSosVoiceSeconds();
  const isLocked = useIsAppLocked();

  const requestedHabit = activeHabits.find(({ id }) => id === requestedHabitId);
  const habit = requestedHabit ?? (activeHabits.length === 1 ? activeHabits[0] : undefined);
  // The choice would name the habits, so a locked app asks at the end.
  const habitChoices = habit || isLocked ? [] : activeHabits;

  // True for the render before the session exists, which need not draw anything.
  const [isStarting, setIsStarting] = useState(habitChoices.length === 0);
  const hasSession = useSosStore(({ session }) => session !== null);
  if (isStarting && hasSession) setIsStarting(false);

  function start(habitId = habit?.id ?? null) {
    startSosSession(habitId, isLocked ? 0 : voiceSeconds);
  }

  const startOnOpen = useEffectEvent(() => {
    if (habitChoices.length === 0) start();
  });
  useLayoutEffect(() => startOnOpen(), []);

  return { habitChoices, isStarting, start };
}
