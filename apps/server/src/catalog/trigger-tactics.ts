import type { HabitKind } from "@wane/api/habit-kinds";
import type { Trigger } from "@wane/api/triggers";

/** One cue and one action each. The app shows a tactic alone during a craving. */
export const TRIGGER_TACTICS: Record<HabitKind, Record<Trigger, string>> = {
  vaping: {
    stress: "If stress has you reaching for a vape, then step away and take five slow breaths.",
    boredom:
      "If you’re bored and your hand looks for a vape, then give it a pen or a water bottle.",
    social:
      "If someone offers you their vape, then say “No thanks, I’ve stopped” and keep talking.",
    after_meal: "If you want to vape after eating, then leave the table and brush your teeth.",
    alcohol: "If a drink makes you want to vape, then make the next one water or juice.",
    tired: "If you’re tired and want to vape, then dim the lights and start winding down.",
    location: "If you’re somewhere you used to vape, then take your break in a different spot.",
    other: "If the urge to vape comes from nowhere, then note where you are and how you feel.",
  },
  smoking: {
    stress: "If stress makes you want a cigarette, then step away and take five slow breaths.",
    boredom:
      "If you’re bored and want to smoke, then chew sugar-free gum and keep your hands busy.",
    social: "If someone offers you a cigarette, then say “No thanks, I don’t smoke” and stay put.",
    after_meal: "If you want a cigarette after eating, then get up and brush your teeth.",
    alcohol: "If a drink makes you want to smoke, then make the next one water or juice.",
    tired:
      "If you’re tired and want a cigarette, then sit somewhere quiet and rest for ten minutes.",
    location: "If you pass your old smoking spot, then keep walking and take your break elsewhere.",
    other: "If the urge to smoke comes from nowhere, then walk briskly for ten minutes.",
  },
  alcohol: {
    stress: "If stress makes you want a drink, then step outside and call someone you like.",
    boredom:
      "If you’re bored and want a drink, then pour something alcohol-free and start a small job.",
    social: "If someone offers you a drink, then say “Not for me, thanks” and ask for a soft one.",
    after_meal: "If you want a drink after eating, then clear the table and make tea instead.",
    alcohol:
      "If there’s alcohol in front of you, then move away and get a glass of water or juice.",
    tired:
      "If you’re tired and want a drink to unwind, then go somewhere quiet and dim the lights.",
    location: "If you’re near a place where you used to drink, then take another way home.",
    other: "If the urge to drink comes from nowhere, then note where you are and how you feel.",
  },
  porn: {
    stress: "If stress pulls you toward porn, then put the screen down and take five slow breaths.",
    boredom: "If you’re bored and drifting toward porn, then leave the room without your phone.",
    social: "If being with people, or missing them, sets off the urge, then message a friend.",
    after_meal: "If the urge comes after a meal, then go for a walk before you pick up a screen.",
    alcohol: "If you’ve had a drink and want porn, then leave your devices in another room.",
    tired: "If you’re tired and want porn, then charge your phone away from the bed and lie down.",
    location: "If you’re alone where you used to watch, then move to a shared or public space.",
    other: "If the urge for porn appears, then name it, watch it for a minute and let it be there.",
  },
  sugar: {
    stress: "If stress makes you want something sweet, then take a short walk before you decide.",
    boredom: "If you’re bored and want sugar, then chew sugar-free gum and keep your hands busy.",
    social: "If someone offers you something sweet, then say “Not today, thanks” and keep talking.",
    after_meal: "If you want dessert out of habit, then leave the table and brush your teeth.",
    alcohol: "If a drink makes you want something sweet, then make the next one water.",
    tired:
      "If you’re tired and want a sugar lift, then have water or milk and rest for ten minutes.",
    location: "If you’re near the place you buy sweets, then take a route that goes around it.",
    other: "If a sugar craving comes from nowhere, then note the time and how you feel.",
  },
  doomscrolling: {
    stress:
      "If stress sends you to the feed, then put the phone face down and take five slow breaths.",
    boredom: "If you’re bored and reach for your phone, then pick up a pen or a book instead.",
    social:
      "If people around you are scrolling, then pocket your phone and ask someone a question.",
    after_meal: "If you want to scroll after eating, then leave your phone and take a short walk.",
    alcohol: "If you’ve had a drink and start scrolling, then put your phone in another room.",
    tired: "If you’re tired and still scrolling, then plug your phone in away from the bed.",
    location: "If you’re in your usual scrolling spot, then move and leave your phone behind.",
    other: "If you open a feed without meaning to, then pause for one breath and back out.",
  },
  weed: {
    stress: "If stress makes you want to get high, then step outside and take five slow breaths.",
    boredom: "If you’re bored and want weed, then start something that needs both hands.",
    social: "If someone passes you weed, then say “I’m good, thanks” and let it go by.",
    after_meal: "If you want weed after eating, then get up and walk around the block.",
    alcohol: "If a drink makes you want weed, then make the next one water or juice.",
    tired: "If you want weed to help you sleep, then make the room cool, dark and quiet, and rest.",
    location: "If you’re somewhere you used to get high, then move to a spot where you never did.",
    other: "If the urge for weed comes from nowhere, then note where you are and how you feel.",
  },
  gambling: {
    stress: "If stress makes you want to bet, then put your phone and cards down and call someone.",
    boredom: "If you’re bored and want to bet, then start something that needs no screen or money.",
    social: "If friends start betting, then say “I’m sitting this one out” and change the subject.",
    after_meal: "If you want to bet after eating, then take a walk without your phone or cards.",
    alcohol: "If a drink makes you want to bet, then switch to water and put your cards away.",
    tired: "If you’re tired and want to bet, then charge your phone away from the bed and rest.",
    location: "If you’re near a place where you used to gamble, then cross over and keep walking.",
    other: "If the urge to bet comes from nowhere, then note what just happened and how you feel.",
  },
};

/** What to prepare in the first week, so that the trigger's tactic is ready when it is needed. */
export const TRIGGER_STEPS: Record<Trigger, string> = {
  stress: "Practise slow breathing once a day while you’re calm.",
  boredom: "List three things to do in an empty ten minutes.",
  social: "Say your “no thanks” out loud until it feels easy.",
  after_meal: "Choose one new way to end a meal, and use it every time.",
  alcohol:
    "Plan an alcohol-free outing. If you drink heavily or most days, get medical advice before cutting down.",
  tired: "Pick a time to wind down, and keep it all week.",
  location: "Find a new spot or route to replace the old one.",
  other: "Log each craving with its time, place and feeling, and look for the pattern.",
};
