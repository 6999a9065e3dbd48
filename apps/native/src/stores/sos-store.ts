import { create } from "zustand";
import { persist } from "zustand/middleware";

import type { SosSession } from "@/domain/sos";

import { alignClock } from "./clock-store";
import { createPersistOptions } from "./storage";

type SosState = { session: SosSession | null };

/** The running session. It is persisted so that it survives process death. */
export const useSosStore = create<SosState>()(
  persist((): SosState => ({ session: null }), createPersistOptions("sos")),
);

export function setSosSession(session: SosSession | null): void {
  if (session) alignClock(session.waveStartsAt);
  useSosStore.setState({ session });
}

/** Applies a transition from domain/sos to the running session. */
export function advanceSos(transition: (session: SosSession, now: number) => SosSession): void {
  const { session } = useSosStore.getState();
  if (session) setSosSession(transition(session, Date.now()));
}
