import type { Trigger } from "@wane/api/triggers";

/** Each trigger keeps its hue in every theme. */
export const TRIGGER_COLORS: Record<Trigger, { light: string; dark: string }> = {
  stress: { light: "#6D28E8", dark: "#AE92FF" },
  boredom: { light: "#0B8496", dark: "#4FD8DE" },
  social: { light: "#C22A72", dark: "#FF7EB6" },
  after_meal: { light: "#D9620F", dark: "#FF9F5A" },
  alcohol: { light: "#A88A00", dark: "#F5DE6B" },
  tired: { light: "#1B3F94", dark: "#4C8DF6" },
  location: { light: "#3A9433", dark: "#7CD66E" },
  other: { light: "#7D7A90", dark: "#8A8CA3" },
};
