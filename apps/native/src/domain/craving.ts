import type { Trigger } from "@wane/api/triggers";

export const MAX_NOTE_LENGTH = 280;
export const INTENSITIES = [1, 2, 3, 4, 5] as const;
export const CRAVING_OUTCOMES = ["resisted", "slipped", "abandoned", "logged"] as const;

export type CravingOutcome = (typeof CRAVING_OUTCOMES)[number];

export type CravingLog = {
  id: string;
  habitId: string;
  at: number;
  /** Null when the user gave no answer, as is `trigger`. */
  intensity: number | null;
  trigger: Trigger | null;
  note: string;
  outcome: CravingOutcome;
  viaSos: boolean;
};

export type CravingDetails = Pick<CravingLog, "at" | "intensity" | "trigger" | "note">;

export const TRIGGER_NAMES: Record<Trigger, string> = {
  stress: "Stress",
  boredom: "Boredom",
  social: "Social",
  after_meal: "After meal",
  alcohol: "Alcohol",
  tired: "Tired",
  location: "Location",
  other: "Other",
};

const INTENSITY_NAMES = ["Faint", "Mild", "Moderate", "Strong", "Intense"];

export function getIntensityName(intensity: number): string | undefined {
  return INTENSITY_NAMES[intensity - 1];
}
