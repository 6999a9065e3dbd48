import { getWaveFraction, type SosSession, WAVE_PEAK_FRACTION } from "./sos";

// Each asks the user to observe the urge. None promises that it will end.
const PROMPTS = [
  "Notice where you feel it. You don’t have to do anything about it.",
  "Is it tight, warm, restless? Give the feeling a name.",
  "Let it be there. Keep your breath slow.",
  "It may feel strong right now. You can watch it without acting.",
  "Let your shoulders drop. Unclench your jaw.",
  "Check again. Has it moved, or changed shape?",
  "Thoughts may argue with you. Let them come and go.",
  "Feel your feet on the ground. You’re still here.",
  "Whatever is left of it, you’re staying with it.",
];

export function getWavePrompt(session: SosSession, now: number): string {
  const index = Math.floor(getWaveFraction(session, now) * PROMPTS.length);
  return PROMPTS[Math.min(index, PROMPTS.length - 1)] ?? "";
}

export function getWaveStage(session: SosSession, now: number): string {
  const fraction = getWaveFraction(session, now);
  if (fraction < WAVE_PEAK_FRACTION - 0.1) return "Riding the wave";
  if (fraction < WAVE_PEAK_FRACTION + 0.1) return "At the crest";
  return fraction < 0.85 ? "Past the peak" : "Nearly there";
}
