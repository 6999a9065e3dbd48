import type { HabitKind } from "@wane/api/habit-kinds";
import type { Trigger } from "@wane/api/triggers";

// Stopping suddenly can kill a dependent drinker, whichever habit they track. No suggestion may
// tell the user to skip alcohol or to remove it from the home.
const GENERAL_SUGGESTIONS: Record<Trigger, string> = {
  stress: "Step away for a few slow breaths or a short walk before you decide.",
  boredom: "List a few things to do beforehand, and keep your hands busy.",
  social: "Rehearse a short no before you meet.",
  after_meal: "Go for a walk or brush your teeth as soon as you finish eating.",
  alcohol: "Make an if-then plan: one thing you’ll do if a drink sets off the urge.",
  tired: "Wind down in a cool, dark, quiet room, with your phone away from the bed.",
  location: "Stay away from that place for now, and find a new spot for breaks.",
  other: "Note the place, the company and the feeling, and look for the pattern.",
};

const KIND_SUGGESTIONS: Record<HabitKind, Partial<Record<Trigger, string>>> = {
  smoking: {
    stress: "Try a few slow breaths or a brisk ten-minute walk before you decide.",
    boredom: "Keep your hands and mouth busy: doodle, sip water or chew sugar-free gum.",
    social: "Rehearse a short no, and meet where smoking isn’t possible.",
    alcohol: "Slips are more likely on days you drink, so rehearse your no to a cigarette.",
    location: "Find a new break spot, and clear cigarettes from your home and car.",
  },
  vaping: {
    boredom: "Keep your hands and mouth busy: doodle, sip water or chew sugar-free gum.",
    social: "Rehearse a short no, and meet where vaping isn’t possible.",
    location: "Find a new break spot, and clear vapes from your home and car.",
  },
  alcohol: {
    boredom: "List a few alcohol-free things to do before the quiet hours come.",
    social: "Rehearse a short no, and spend time with people who support you.",
    alcohol: "If you drink most days, see a doctor before you stop or cut down sharply.",
  },
  weed: {
    social: "Rehearse a short no, and spend time with friends who don’t use it.",
    location: "Avoid that place for now, and clear supplies from your home and car.",
  },
  sugar: {
    after_meal: "Brush your teeth straight away, and have water or milk for a sweet drink.",
    location: "Avoid that place for now, and clear sweet things from your home and car.",
  },
  porn: {
    boredom: "List a few things to do beforehand, and start one when the urge comes.",
    social: "Spend time with someone who supports you, or give them a call.",
    after_meal: "Go for a walk as soon as you finish eating.",
    location: "Make an if-then plan: one thing you’ll do instead when you’re there.",
  },
  doomscrolling: {
    boredom: "Take those apps off your home screen, and list a few things to do instead.",
    social: "Turn notifications off before you meet.",
    after_meal: "Go for a walk as soon as you finish eating.",
    location: "Put a pause screen on those apps, so you get a chance to back out.",
  },
  gambling: {
    boredom: "Turn on blocking software, and list a few things to do instead.",
    social: "Rehearse a short no, and meet where betting isn’t possible.",
    after_meal: "Go for a walk as soon as you finish eating.",
    alcohol: "Turn on your bank’s gambling block now, so it’s there when the urge comes.",
    location: "Stay away from that place, and combine self-exclusion with a bank block.",
  },
};

export function getSuggestion(trigger: Trigger, kind: HabitKind): string {
  return KIND_SUGGESTIONS[kind][trigger] ?? GENERAL_SUGGESTIONS[trigger];
}
