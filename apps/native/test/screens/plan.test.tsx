import { act, fireEvent, screen } from "@testing-library/react-native";
import { ALCOHOL_WITHDRAWAL_WARNING, CRISIS_RESPONSE } from "@wane/api/plan";

import { countRemainingRegenerations, findPlan } from "@/db/queries/plans";
import { plans } from "@/db/schema";
import { DAY_MS, MINUTE_MS } from "@/domain/time";

import { SMOKING_PLAN } from "../../dev/scenarios/seed-plan";
import { CANNED_PLAN, PLAN_CALL_RESULTS } from "../fakes/fake-plan-client";
import {
  advanceTime,
  choose,
  flushUpdates,
  press,
  pressDrawerItem,
  typeInto,
} from "../support/actions";
import { setWritesFailing } from "../support/database";
import { NOW } from "../support/fixtures";
import { renderApp } from "../support/render-app";

const SAVED_HEADLINE = SMOKING_PLAN.sections[0].items[0];
const NEW_HEADLINE = CANNED_PLAN.sections[0].items[0];

async function openPlan(options = {}) {
  const app = await renderApp({ scenario: "multiple-habits", ...options });
  await press("My plan");
  return { ...app, requestPlan: app.services.planClient.requestPlan };
}

async function regeneratePlan(count = 1) {
  for (let index = 0; index < count; index++) {
    await press("Regenerate plan");
    await press("Build a new plan");
  }
}

async function submitReasons(reasons: string) {
  await press("Regenerate plan");
  await press("Your reasons");
  await typeInto("Why do you want to quit?", reasons);
  await press("Continue");
  await press("Build a new plan");
}

/** Holds the next call until the returned function is called. */
function deferReply(requestPlan) {
  let resolveCall;
  requestPlan.mockReturnValueOnce(new Promise((resolve) => (resolveCall = resolve)));
  return async () => {
    resolveCall(PLAN_CALL_RESULTS.plan);
    await flushUpdates();
  };
}

function expectPlanAndQuotaUnchanged(database) {
  expect(findPlan(database, "smoking")).toMatchObject(SMOKING_PLAN);
  expect(countRemainingRegenerations(database, "smoking", NOW)).toBe(3);
}

describe("building", () => {
  test("acceptance check 10: a fourth regeneration shows the limit and makes no call", async () => {
    const { requestPlan } = await openPlan();
    await regeneratePlan(3);
    expect(requestPlan).toHaveBeenCalledTimes(3);

    await regeneratePlan();
    expect(screen.getByText("Daily limit reached")).toBeVisible();
    expect(requestPlan).toHaveBeenCalledTimes(3);
  });

  test("the building state lasts until the plan arrives", async () => {
    const { requestPlan } = await openPlan();
    const resolveReply = deferReply(requestPlan);
    await regeneratePlan();
    expect(screen.getByText("Building your plan")).toBeVisible();

    await resolveReply();
    expect(screen.getByText(NEW_HEADLINE)).toBeVisible();
  });

  test("a double tap makes one call", async () => {
    const { requestPlan } = await openPlan();
    await press("Regenerate plan");
    const button = screen.getByRole("button", { name: "Build a new plan" });
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await flushUpdates();

    expect(requestPlan).toHaveBeenCalledTimes(1);
  });

  test("leaving the screen while building loses no plan", async () => {
    const { requestPlan } = await openPlan();
    const resolveReply = deferReply(requestPlan);
    await regeneratePlan();
    await press("Back");
    await resolveReply();
    await press("My plan");

    expect(screen.getByText(NEW_HEADLINE)).toBeVisible();
  });

  test("a plan for a habit deleted meanwhile is dropped", async () => {
    const { database, requestPlan } = await openPlan({ url: "wane://habit/smoking" });
    const resolveReply = deferReply(requestPlan);
    await regeneratePlan();
    await press("Back");
    await press("More actions");
    await press("Delete");
    await press("Delete habit");
    await resolveReply();
    await press("My plan");

    expect(database.select().from(plans).all()).toEqual([]);
    expect(screen.getByText("A plan that fits you")).toBeVisible();
  });
});

describe("failures", () => {
  test.each([
    ["offline", "Plan needs a connection; your answers are saved"],
    ["timeout", "That took too long"],
    ["busy", "The planner is busy"],
    ["refused", "That didn’t work"],
    ["malformed", "Your plan came back incomplete"],
  ])("the %s result uses no quota and keeps the plan", async (resultName, expectedTitle) => {
    const { database, requestPlan } = await openPlan();
    requestPlan.mockResolvedValueOnce(PLAN_CALL_RESULTS[resultName]);
    await regeneratePlan();

    expect(screen.getByText(expectedTitle)).toBeVisible();
    expectPlanAndQuotaUnchanged(database);
  });

  test("Retry builds the plan from the saved answers", async () => {
    const { requestPlan } = await openPlan();
    requestPlan.mockResolvedValueOnce(PLAN_CALL_RESULTS.offline);
    await regeneratePlan();
    await press("Retry");

    expect(screen.getByText(NEW_HEADLINE)).toBeVisible();
  });

  test("a failure that was shown does not cover the plan on the next visit", async () => {
    const { requestPlan } = await openPlan();
    requestPlan.mockResolvedValueOnce(PLAN_CALL_RESULTS.offline);
    await regeneratePlan();
    await press("Back");
    await press("My plan");

    expect(screen.getByText(SAVED_HEADLINE)).toBeVisible();
  });

  test("a failed write is shown", async () => {
    const { database } = await openPlan();
    setWritesFailing(database, true);
    await regeneratePlan();

    expect(screen.getByText("Your plan didn’t save")).toBeVisible();
    expectPlanAndQuotaUnchanged(database);
  });

  test("a build without a server says so before any question", async () => {
    await openPlan({
      scenario: "one-habit",
      tier: "premium",
      beforeLaunch: ({ services }) => (services.planClient.isAvailable = false),
    });

    expect(screen.getByText("Not available in this build")).toBeVisible();
  });
});

describe("crisis reply", () => {
  test("the phone's screening shows helplines over quota, with no call", async () => {
    const { requestPlan } = await openPlan();
    await regeneratePlan(3);
    await submitReasons("They’d be better off without me");

    expect(screen.getByText("Support right now")).toBeVisible();
    expect(screen.getByText("Talk to someone")).toBeVisible();
    expect(requestPlan).toHaveBeenCalledTimes(3);
  });

  test("the server's reply uses no quota and keeps the plan", async () => {
    const { database, requestPlan } = await openPlan();
    requestPlan.mockResolvedValueOnce({ reply: CRISIS_RESPONSE });
    await regeneratePlan();

    expect(screen.getByText("Support right now")).toBeVisible();
    expectPlanAndQuotaUnchanged(database);
  });

  test("Open Resources leads to the Resources tab", async () => {
    await openPlan();
    await submitReasons("I want to end it all");
    await press("Open Resources");

    expect(screen.getByRole("heading", { name: "Resources" })).toBeVisible();
  });
});

describe("saved plan", () => {
  test("only a model's plan is labelled as written by AI", async () => {
    await openPlan();
    expect(screen.getByText("Built from your answers. Not medical advice.")).toBeVisible();

    await regeneratePlan();
    expect(screen.getByText("Written by AI. Not medical advice.")).toBeVisible();
  });

  test("the withdrawal warning is shown apart from the headline", async () => {
    const { requestPlan } = await openPlan();
    const strategy = { heading: "Strategy", items: [ALCOHOL_WITHDRAWAL_WARNING, "Headline"] };
    const sections = [strategy, ...CANNED_PLAN.sections.slice(1)];
    requestPlan.mockResolvedValueOnce({ reply: { ...CANNED_PLAN, sections } });
    await regeneratePlan();

    expect(screen.getByText(ALCOHOL_WITHDRAWAL_WARNING)).toBeVisible();
    expect(screen.getByRole("heading", { name: "Headline" })).toBeVisible();
  });

  test("a ticked step counts on Habit Detail", async () => {
    await openPlan({ url: "wane://habit/smoking" });
    await press(/^Ask a pharmacist/, "checkbox");
    await press("Back");

    expect(screen.getByText("3 of 5 first-week steps done")).toBeVisible();
  });

  test("the chips switch to another habit's plan", async () => {
    await openPlan();
    await choose("Alcohol");

    expect(screen.getByText("A plan that fits you")).toBeVisible();
  });

  test("without a habit, the screen offers Add habit", async () => {
    await renderApp({ tier: "premium" });
    await pressDrawerItem("AI plan");
    await press("Add habit");

    expect(screen.getByRole("button", { name: "Start my streak" })).toBeVisible();
  });
});

describe("premium", () => {
  test("a free user gets Plans, and arrives at the plan after buying", async () => {
    await openPlan({ tier: "free" });
    expect(screen.queryByText(SAVED_HEADLINE)).toBeNull();

    await press(/free trial$/);
    expect(screen.getByText(SAVED_HEADLINE)).toBeVisible();
  });

  test("a lapse locks the open plan and keeps it", async () => {
    const { database } = await openPlan({ tier: "trial" });
    await advanceTime(10 * DAY_MS);

    expect(screen.getByText("Your plan is part of Premium")).toBeVisible();
    expect(screen.queryByText(SAVED_HEADLINE)).toBeNull();
    expectPlanAndQuotaUnchanged(database);
  });
});

describe("SOS", () => {
  async function startWave(scenario) {
    await renderApp({ scenario, url: "wane://habit/smoking" });
    await press("SOS");
    await press("Skip to the timer");
  }

  const findShownTactic = () =>
    SMOKING_PLAN.sections[1].items.find((tactic) => screen.queryByText(tactic));

  test("one tactic stays for the whole wave", async () => {
    await startWave("multiple-habits");
    const tactic = findShownTactic();
    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByText(tactic)).toBeVisible();
  });

  test("Three more minutes shows another tactic", async () => {
    await startWave("multiple-habits");
    const firstTactic = findShownTactic();
    await advanceTime(3 * MINUTE_MS);
    await press("Three more minutes");

    expect(screen.getByText("From your plan")).toBeVisible();
    expect(findShownTactic()).not.toBe(firstTactic);
  });

  test("after a lapse the wave shows only its general prompts", async () => {
    await startWave("premium-expired");

    expect(screen.getByText(/^Notice where you feel it/)).toBeVisible();
    expect(screen.queryByText("From your plan")).toBeNull();
  });
});
