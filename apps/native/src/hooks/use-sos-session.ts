import { randomUUID } from "expo-crypto";
import { useEffectEvent, useLayoutEffect } from "react";

import { hasSosLog, saveSosLog } from "@/db/queries/sos-logs";
import type { CravingOutcome } from "@/domain/craving";
import { createSosSession, isSosExpired } from "@/domain/sos";
import { setSosSession, useSosStore } from "@/stores/sos-store";

import { useAppStateEffect } from "./use-app-state";
import { useDatabase } from "./use-database";
import { useWrite } from "./use-write";

/** Does nothing while a session runs, so a second tap cannot replace it. */
export function startSosSession(habitId: string | null, voiceSeconds: number): void {
  if (useSosStore.getState().session) return;
  setSosSession(createSosSession({ id: randomUUID(), habitId, voiceSeconds }, Date.now()));
}

/** Saves the running session's log and ends it. After a failed write, the session stays. */
export function useFinishSos(): (outcome: CravingOutcome) => boolean {
  const write = useWrite();

  return (outcome) => {
    const { session } = useSosStore.getState();
    if (!session || !write((database) => saveSosLog(database, session, outcome))) return false;
    setSosSession(null);
    return true;
  };
}

/** Ends a stale session as "abandoned", at launch and on return to the foreground. */
export function useEndStaleSos(): void {
  const database = useDatabase();
  const finishSos = useFinishSos();

  function endStaleSession() {
    const { session } = useSosStore.getState();
    if (!session) return;
    // A session with a log was saved just before the process ended, and keeps its outcome.
    if (isSosExpired(session, Date.now()) || hasSosLog(database, session)) finishSos("abandoned");
  }

  const endAtLaunch = useEffectEvent(endStaleSession);
  // A layout effect runs before an SOS screen that a link opened starts its own session.
  useLayoutEffect(() => endAtLaunch(), []);
  useAppStateEffect("active", endStaleSession);
}
