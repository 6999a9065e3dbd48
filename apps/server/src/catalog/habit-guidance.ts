import type { HabitKind } from "@wane/api/habit-kinds";

type HabitGuidance = {
  /** Describes time without the habit, as in "your smoke-free evening". */
  adjective: string;
  strategy: string;
  steps: string[];
  afterSlip: string;
  furtherHelp: string;
};

export const HABIT_GUIDANCE: Record<HabitKind, HabitGuidance> = {
  vaping: {
    adjective: "vape-free",
    strategy:
      "Keep vapes out of reach and your hands busy. Urges are brief, and they weaken with practice.",
    steps: [
      "Clear vapes, pods and chargers from your home, bag and car.",
      "Ask a doctor or pharmacist what support could help you stop.",
    ],
    afterSlip:
      "If you vape, get rid of what’s left and start again today. Your progress still counts.",
    furtherHelp:
      "If you vape to stay off cigarettes, don’t go back to smoking. Talk to a doctor or a quitline instead.",
  },
  smoking: {
    adjective: "smoke-free",
    strategy:
      "A cigarette craving usually passes in a few minutes, and a brisk walk eases it. You only need to outlast one at a time.",
    steps: [
      "Clear cigarettes, lighters and ashtrays from your home and car.",
      "Ask a pharmacist about nicotine replacement.",
      "If you take medicines, tell your prescriber you’re stopping. Some may need adjusting.",
    ],
    afterSlip:
      "If you smoke one, throw the rest away and start again today. Your progress still counts.",
    furtherHelp:
      "If it keeps being hard, call a quitline. People who call are more likely to stop.",
  },
  alcohol: {
    adjective: "alcohol-free",
    strategy:
      "Safety comes before any streak. Once stopping is safe for you, fill your drinking hours with people and things you enjoy.",
    steps: [
      "Before you stop or cut down, tell a doctor how much you drink and ask what is safe for you.",
      "If you live alone, arrange for someone to check on you each day.",
      "Stock up on alcohol-free drinks that you like.",
    ],
    afterSlip:
      "If you have a drink, your progress still counts. If you’re back to drinking heavily or daily, get medical advice before you stop again.",
    furtherHelp:
      "If you shake, sweat or feel sick, don’t ride it out: get medical advice right away. A doctor can also help with cravings.",
  },
  porn: {
    adjective: "porn-free",
    strategy:
      "You don’t have to fight an urge or obey it. Notice it, let it be there, and turn to something that matters to you.",
    steps: ["Delete saved links, files and accounts.", "Charge your phone outside the bedroom."],
    afterSlip:
      "If you watch, close it and start again today. One slip doesn’t undo what you’ve learned.",
    furtherHelp:
      "If a few weeks bring no change, see a therapist. Acceptance and commitment therapy is one approach to ask about.",
  },
  sugar: {
    adjective: "low-sugar",
    strategy:
      "Start with easy swaps, such as your drinks and your breakfast. You don’t need to go hungry.",
    steps: [
      "If you have diabetes or an eating disorder, talk to your clinician first.",
      "Swap sugary drinks for water or milk.",
      "Read a few labels and pick a low-sugar breakfast you enjoy.",
    ],
    afterSlip:
      "If you have something sweet, carry on as normal at your next meal. There’s nothing to make up for.",
    furtherHelp: "If a few weeks bring no change, or food starts to worry you, talk to a doctor.",
  },
  doomscrolling: {
    adjective: "scroll-free",
    strategy:
      "Put a pause between you and the feed. A moment to back out turns a reflex into a choice.",
    steps: [
      "Move feed apps off your home screen and turn off their notifications.",
      "Set your screen to greyscale.",
      "Charge your phone away from the bed.",
    ],
    afterSlip:
      "If you catch yourself scrolling, close the app right there. Noticing is the skill you’re building.",
    furtherHelp:
      "If a few weeks bring no change, a doctor or therapist can help you find what’s behind it.",
  },
  weed: {
    adjective: "weed-free",
    strategy:
      "The first stretch can feel rough, and it helps to expect that. Try not to let alcohol or tobacco fill the gap.",
    steps: [
      "Clear weed, papers and gear from your home and car.",
      "If you have a mental illness or use other substances, talk to a doctor about stopping.",
    ],
    afterSlip:
      "If you use, get rid of what’s left and start again today. Your progress still counts.",
    furtherHelp:
      "If it keeps being hard, ask a doctor about counselling. It’s the first treatment to try.",
  },
  gambling: {
    adjective: "bet-free",
    strategy:
      "Put several barriers between you and a bet, so that a hard moment doesn’t rest on willpower alone.",
    steps: [
      "Join the self-exclusion scheme where you live.",
      "Install blocking software and ask your bank for a gambling block.",
      "Keep money for bills in an account of its own.",
    ],
    afterSlip:
      "If you place a bet, stop there and add one more barrier today. Your progress still counts.",
    furtherHelp:
      "Cognitive behavioural therapy helps with gambling, so ask a doctor about it. If you ever feel hopeless, Resources has gambling and crisis lines.",
  },
};
