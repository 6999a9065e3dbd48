import type { Page, Route } from "@playwright/test";
import { formatModelVersion, PLAN_HEADINGS } from "@wane/api/plan";

import { DAY_MS } from "@/domain/time";

import { answerQuestions, answerUntilReasons, REASONS_QUESTION } from "../plan-actions";
import { choose, getControl, getText, press, scrollBy, typeInto } from "../preview";
import type { ScreenState } from "../screen-state";

const WITH_PLAN = "/?scenario=multiple-habits";
const DETAIL_WITH_PLAN = "/habit/smoking?scenario=multiple-habits";
const WITHOUT_PLAN = "/?scenario=one-habit&tier=premium";

const LONGEST_ITEM = "If a long evening follows a longer week, then step outside for a while. "
  .repeat(4)
  .slice(0, 240);
const LONGEST_PLAN = {
  modelVersion: formatModelVersion("test"),
  sections: PLAN_HEADINGS.map((heading) => ({ heading, items: [LONGEST_ITEM, LONGEST_ITEM] })),
};

function interceptPlanCall(handleRoute: (route: Route) => unknown) {
  return (page: Page) => page.route("**/plan", handleRoute);
}

async function regeneratePlan(page: Page) {
  await press(page, "Regenerate plan", "Build a new plan");
}

async function openAndRegeneratePlan(page: Page) {
  await press(page, "My plan");
  await regeneratePlan(page);
}

export const PLAN_STATES: ScreenState[] = [
  { name: "ai-plan-intro", url: WITHOUT_PLAN, reach: (page) => press(page, "My plan") },
  {
    name: "ai-plan-no-habit",
    url: "/?scenario=empty&tier=premium",
    reach: (page) => press(page, "Open menu", "AI plan"),
  },
  {
    name: "ai-plan-question-triggers",
    url: WITHOUT_PLAN,
    reach: (page) => press(page, "My plan", "Start my plan"),
  },
  {
    name: "ai-plan-question-choice",
    url: WITHOUT_PLAN,
    reach: async (page) => {
      await press(page, "My plan", "Start my plan", "Continue");
      await choose(page, "Two to four times");
    },
  },
  {
    name: "ai-plan-question-too-long",
    url: WITHOUT_PLAN,
    reach: async (page) => {
      await press(page, "My plan");
      await answerUntilReasons(page);
      await typeInto(page, REASONS_QUESTION, "I want my mornings back. ".repeat(21));
    },
  },
  {
    name: "ai-plan-review",
    url: WITH_PLAN,
    reach: (page) => press(page, "My plan", "Regenerate plan"),
  },
  {
    name: "ai-plan-building",
    url: WITH_PLAN,
    prepare: interceptPlanCall(() => {}),
    reach: openAndRegeneratePlan,
  },
  { name: "ai-plan-saved", url: WITH_PLAN, reach: (page) => press(page, "My plan") },
  {
    name: "ai-plan-steps",
    url: WITH_PLAN,
    reach: async (page) => {
      await press(page, "My plan");
      await scrollBy(page, 2000);
    },
  },
  {
    name: "ai-plan-alcohol",
    url: "/?scenario=first-days&tier=premium",
    reach: async (page) => {
      await press(page, "My plan");
      await answerQuestions(page);
      await press(page, "Build my plan");
      await getText(page, "Trigger tactics").waitFor();
    },
  },
  {
    name: "ai-plan-longest",
    url: DETAIL_WITH_PLAN,
    prepare: interceptPlanCall((route) => route.fulfill({ json: LONGEST_PLAN })),
    reach: openAndRegeneratePlan,
  },
  {
    name: "ai-plan-offline",
    url: WITH_PLAN,
    prepare: interceptPlanCall((route) => route.abort("internetdisconnected")),
    reach: openAndRegeneratePlan,
  },
  {
    name: "ai-plan-error",
    url: WITH_PLAN,
    prepare: interceptPlanCall((route) => route.fulfill({ status: 502 })),
    reach: openAndRegeneratePlan,
  },
  {
    name: "ai-plan-daily-limit",
    url: WITH_PLAN,
    prepare: interceptPlanCall((route) => route.fulfill({ json: LONGEST_PLAN })),
    reach: async (page) => {
      await press(page, "My plan");
      for (let attempt = 0; attempt < 4; attempt++) await regeneratePlan(page);
    },
  },
  {
    name: "ai-plan-crisis",
    url: WITH_PLAN,
    reach: async (page) => {
      await press(page, "My plan", "Regenerate plan", "Your reasons");
      await typeInto(page, REASONS_QUESTION, "I want to end it all");
      await press(page, "Continue", "Build a new plan");
    },
  },
  {
    name: "ai-plan-locked",
    url: "/?scenario=one-habit&tier=trial",
    reach: async (page) => {
      await press(page, "My plan");
      await page.clock.fastForward(10 * DAY_MS);
      await getControl(page, "See Premium").waitFor();
    },
  },
  {
    name: "ai-plan-row",
    url: DETAIL_WITH_PLAN,
    reach: (page) => getControl(page, "My plan").scrollIntoViewIfNeeded(),
  },
  {
    name: "ai-plan-sos-tactic",
    url: DETAIL_WITH_PLAN,
    reach: (page) => press(page, "SOS", "Skip to the timer"),
  },
];
