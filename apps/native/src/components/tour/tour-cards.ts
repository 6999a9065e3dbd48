import type { ComponentType } from "react";

import { HabitsArt } from "./habits-art";
import { InsightsArt } from "./insights-art";
import { MilestonesArt } from "./milestones-art";
import { PrivacyArt } from "./privacy-art";
import { SosArt } from "./sos-art";

export type TourCardContent = {
  topic: string;
  title: string;
  message: string;
  Art: ComponentType;
  hasMedicalNotice?: boolean;
};

export const TOUR_CARDS: TourCardContent[] = [
  {
    topic: "Habits",
    title: "Pick a habit.\nWatch it wane.",
    message: "Your streak and the money you keep add up live, from the moment you stop.",
    Art: HabitsArt,
  },
  {
    topic: "SOS",
    title: "A craving is a wave.\nYou can ride it out.",
    message:
      "One tap starts a breathing exercise and a three-minute timer. Free, and it works offline.",
    Art: SosArt,
  },
  {
    topic: "Milestones",
    title: "Every day takes\nyou somewhere.",
    message: "Milestones mark the way as your streak grows. The first three days of them are free.",
    Art: MilestonesArt,
  },
  {
    topic: "Insights",
    title: "Get to know\nyour hard hours.",
    message: "Log a craving in seconds. Premium shows when yours come and what sets them off.",
    Art: InsightsArt,
  },
  {
    topic: "Privacy",
    title: "It stays on\nthis phone.",
    message: "No account, no tracking. Nothing is sent but your answers, if you ask for a plan.",
    Art: PrivacyArt,
    hasMedicalNotice: true,
  },
];
