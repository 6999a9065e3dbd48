import type { CravingLog, CravingOutcome } from "./craving";
import { HOUR_MS, SECOND_MS } from "./time";

export const BREATH_COUNT = 3;
export const BREATH_STEPS = [
  { name: "in", seconds: 4 },
  { name: "hold", seconds: 4 },
  { name: "out", seconds: 6 },
] as const;
export const WAVE_SECONDS = 180;
export const WAVE_PEAK_FRACTION = 0.4;

export const BREATH_SECONDS = BREATH_STEPS.reduce((total, step) => total + step.seconds, 0);
export const BREATHING_MS = BREATH_COUNT * BREATH_SECONDS * SECOND_MS;
const STRAY_PRESS_MS = 600;
const WAVE_MS = WAVE_SECONDS * SECOND_MS;

export type SosPhase = "voice" | "breathing" | "wave" | "outcome";

export type SosSession = {
  /** Also the id of the session's log, so a session cannot save two. */
  id: string;
  /** Null without an active habit. Such a session saves nothing. */
  habitId: string | null;
  startedAt: number;
  breathingStartsAt: number;
  waveStartsAt: number;
  waveCount: number;
};

/** `voiceSeconds` is 0 when no voice reason plays. */
export function createSosSession(
  { id, habitId, voiceSeconds }: Pick<SosSession, "id" | "habitId"> & { voiceSeconds: number },
  now: number,
): SosSession {
  const breathingStartsAt = now + voiceSeconds * SECOND_MS;
  const waveStartsAt = breathingStartsAt + BREATHING_MS;
  return { id, habitId, startedAt: now, breathingStartsAt, waveStartsAt, waveCount: 1 };
}

export function getSosEnd(session: SosSession): number {
  return session.waveStartsAt + WAVE_MS;
}

function hasVoice(session: SosSession): boolean {
  return session.breathingStartsAt > session.startedAt;
}

export function getSosPhase(session: SosSession, now: number): SosPhase {
  if (now >= getSosEnd(session)) return "outcome";
  if (now >= session.waveStartsAt) return "wave";
  return hasVoice(session) && now < session.breathingStartsAt ? "voice" : "breathing";
}

export function isSosExpired(session: SosSession, now: number): boolean {
  return now > getSosEnd(session) + HOUR_MS;
}

/** Does nothing after the voice phase, since the player may report its end late. */
export function skipVoice(session: SosSession, now: number): SosSession {
  if (getSosPhase(session, now) !== "voice") return session;
  return { ...session, breathingStartsAt: now, waveStartsAt: now + BREATHING_MS };
}

/** Ignores a press just after the voice reason, whose own Skip button was in the same position. */
export function skipBreathing(session: SosSession, now: number): SosSession {
  const sinceStartMs = now - session.breathingStartsAt;
  if (hasVoice(session) && sinceStartMs >= 0 && sinceStartMs < STRAY_PRESS_MS) return session;
  return getSosPhase(session, now) === "breathing" ? { ...session, waveStartsAt: now } : session;
}

export function repeatWave(session: SosSession, now: number): SosSession {
  if (getSosPhase(session, now) !== "outcome") return session;
  return { ...session, waveStartsAt: now, waveCount: session.waveCount + 1 };
}

export function getBreathPosition(session: SosSession, now: number) {
  const elapsedMs = Math.min(Math.max(0, now - session.breathingStartsAt), BREATHING_MS - 1);
  const breathIndex = Math.floor(elapsedMs / (BREATH_SECONDS * SECOND_MS));
  let remainingMs = breathIndex * BREATH_SECONDS * SECOND_MS - elapsedMs;
  for (const step of BREATH_STEPS) {
    remainingMs += step.seconds * SECOND_MS;
    if (remainingMs > 0) return { breathNumber: breathIndex + 1, step, remainingMs };
  }
  throw new Error(`No breath step covers elapsedMs ${elapsedMs}`);
}

/** From 0 at the start of the wave to 1 at its end. */
export function getWaveFraction(session: SosSession, now: number): number {
  return Math.min(Math.max(0, (now - session.waveStartsAt) / WAVE_MS), 1);
}

export function getWaveSecondsLeft(session: SosSession, now: number): number {
  return Math.min(Math.max(0, Math.ceil((getSosEnd(session) - now) / SECOND_MS)), WAVE_SECONDS);
}

/** The session's one log, or null when it has no habit. */
export function createSosLog(session: SosSession, outcome: CravingOutcome): CravingLog | null {
  const { id, habitId, startedAt } = session;
  if (habitId === null) return null;
  return {
    id,
    habitId,
    at: startedAt,
    intensity: null,
    trigger: null,
    note: "",
    outcome,
    viaSos: true,
  };
}
