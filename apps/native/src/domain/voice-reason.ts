import { SECOND_MS } from "./time";

export const MAX_RECORDING_SECONDS = 60;
export const WAVEFORM_BAR_COUNT = 44;

const SILENCE_DECIBELS = -50;
const FULL_LEVEL_DECIBELS = -5;
// Covers the player's load time and the rounding of `durationSec`.
const PLAYBACK_MARGIN_SECONDS = 2;

export type VoiceReason = {
  /** Relative to the document directory. */
  fileName: string;
  durationSec: number;
  recordedAt: number;
  /** Waveform amplitudes from 0 to 1. */
  levels: number[];
};

/** A recording that is not saved yet. */
export type Take = {
  uri: string;
  durationMs: number;
  /** Metering samples in dBFS. Empty when the device reports none. */
  decibels: number[];
  /** True when a call or backgrounding paused the recorder. */
  isInterrupted: boolean;
};

export type TakeProblem = "tooShort" | "silent" | "interrupted";

export function findTakeProblem({ durationMs, decibels, isInterrupted }: Take): TakeProblem | null {
  if (durationMs < SECOND_MS) return "tooShort";
  if (decibels.length > 0 && Math.max(...decibels) <= SILENCE_DECIBELS) return "silent";
  return isInterrupted ? "interrupted" : null;
}

/** Maps dBFS to a bar height from 0 to 1. */
export function convertToLevel(decibels: number): number {
  const fraction = (decibels - SILENCE_DECIBELS) / (FULL_LEVEL_DECIBELS - SILENCE_DECIBELS);
  return Math.min(Math.max(fraction, 0), 1);
}

/**
 * Averages or repeats `levels` to `barCount` bars, scaled so that the tallest is 1. Android meters
 * peaks and iOS averages, so absolute levels differ between them.
 */
export function resampleLevels(levels: number[], barCount: number): number[] {
  const averages = Array.from({ length: barCount }, (_, barIndex) => {
    const start = Math.floor((barIndex * levels.length) / barCount);
    const end = Math.max(Math.floor(((barIndex + 1) * levels.length) / barCount), start + 1);
    return levels.slice(start, end).reduce((total, level) => total + level, 0) / (end - start);
  });
  const peak = Math.max(...averages);
  return averages.map((average) => (peak === 0 ? 0 : Math.round((average / peak) * 100) / 100));
}

export function summarizeTake(take: Take): Pick<VoiceReason, "durationSec" | "levels"> {
  return {
    durationSec: Math.min(Math.round(take.durationMs / SECOND_MS), MAX_RECORDING_SECONDS),
    levels: resampleLevels(take.decibels.map(convertToLevel), WAVEFORM_BAR_COUNT),
  };
}

/** The longest that SOS waits for playback. The end of playback advances it sooner. */
export function getReservedSeconds({ durationSec }: VoiceReason): number {
  return durationSec + PLAYBACK_MARGIN_SECONDS;
}
