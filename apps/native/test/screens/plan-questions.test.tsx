import { screen } from "@testing-library/react-native";

import { getPlanAnswers, savePlanAnswers } from "@/db/queries/plans";
import { cravingLogs } from "@/db/schema";
import { DAY_MS, SECOND_MS } from "@/domain/time";

import { SMOKING_ANSWERS } from "../../dev/scenarios/seed-plan";
import { advanceTime, choose, press, setAppState, typeInto } from "../support/actions";
import { setWritesFailing } from "../support/database";
import { NOW } from "../support/fixtures";
import { renderApp } from "../support/render-app";

const REASONS_QUESTION = "Why do you want to quit?";

async function openQuestions({ answers = {}, cravingTriggers = [], tier = "premium" } = {}) {
  const app = await renderApp({
    tier,
    habits: [{ kind: "smoking", label: "Private label", streakHours: 5 }],
    beforeLaunch: ({ database }) => {
      savePlanAnswers(database, { habitId: "smoking", answers }, NOW);
      for (const [index, trigger] of cravingTriggers.entries()) {
        const log = { at: NOW, note: "", outcome: "logged", viaSos: false };
        database
          .insert(cravingLogs)
          .values({ ...log, id: String(index), habitId: "smoking", trigger })
          .run();
      }
    },
  });
  await press("My plan");
  await press(/^(Start|Continue) my plan$/);
  return { ...app, getSavedAnswers: () => getPlanAnswers(app.database, "smoking") };
}

function openReasonsQuestion() {
  return openQuestions({ answers: { ...SMOKING_ANSWERS, reasons: undefined } });
}

test("the eight answers and the kind are all that is sent", async () => {
  const { services } = await openQuestions();
  await press("Stress", "checkbox");
  await press("After meal", "checkbox");
  await press("Continue");
  await choose("Once");
  await press("Continue");
  await choose("Weeks");
  await press("Continue");
  await press("Continue");
  await typeInto(REASONS_QUESTION, " My health ");
  await press("Continue");
  await choose("No");
  await press("Continue");
  await choose("Night");
  await press("Continue");
  await typeInto("What could you do instead?", "Drawing");
  await press("Continue");
  await press("Build my plan");

  expect(services.planClient.requestPlan.mock.calls).toEqual([
    [
      {
        kind: "smoking",
        answers: {
          triggers: "stress,after_meal",
          previousAttempts: "one",
          longestQuitDuration: "weeks",
          lastRelapseCause: "",
          reasons: "My health",
          hasSupport: "no",
          peakCravingPeriod: "night",
          alternativeActivities: "Drawing",
        },
      },
    ],
  ]);
});

test("the review says what leaves the phone before anything is sent", async () => {
  const { services } = await openQuestions({ answers: SMOKING_ANSWERS });

  expect(screen.getByText(/the kind of habit \(smoking\) leave your phone/)).toBeVisible();
  expect(screen.getByText(SMOKING_ANSWERS.reasons)).toBeVisible();
  expect(services.planClient.requestPlan).not.toHaveBeenCalled();
});

test("triggers are preselected from the cravings", async () => {
  const { getSavedAnswers } = await openQuestions({ cravingTriggers: ["tired", "tired", null] });
  expect(screen.getByRole("checkbox", { checked: true })).toHaveAccessibleName("Tired");

  await press("Continue");
  expect(getSavedAnswers()).toEqual({ triggers: "tired" });
});

test("a required question cannot be skipped", async () => {
  await openQuestions();
  await press("Continue");

  expect(screen.getByText("Pick at least one to continue.")).toBeVisible();
  expect(screen.getByText("Question 1 of 8")).toBeVisible();
});

test("a choice is saved without Continue", async () => {
  const { getSavedAnswers } = await openQuestions({ answers: { triggers: "stress" } });
  await choose("Once");

  expect(getSavedAnswers().previousAttempts).toBe("one");
});

test("Back returns to the previous question with its answer", async () => {
  await openQuestions({ answers: { triggers: "stress" } });
  await press("Back");

  expect(screen.getByRole("checkbox", { name: "Stress" })).toBeChecked();
});

test("Back on the first question leaves the questionnaire", async () => {
  await openQuestions();
  await press("Back");

  expect(screen.getByText("A plan that fits you")).toBeVisible();
});

test.each([
  ["after a pause", () => advanceTime(SECOND_MS)],
  ["when the app goes to the background", () => setAppState("background")],
])("typed text is saved %s", async (_, triggerSave) => {
  const { getSavedAnswers } = await openReasonsQuestion();
  await typeInto(REASONS_QUESTION, "My health");
  await triggerSave();

  expect(getSavedAnswers().reasons).toBe("My health");
});

test("typed text is saved when the questionnaire closes at once", async () => {
  const { getSavedAnswers } = await openQuestions({ answers: SMOKING_ANSWERS });
  await press("Your reasons");
  await typeInto(REASONS_QUESTION, "My health");
  await press("Back");
  await press("Back");

  expect(getSavedAnswers().reasons).toBe("My health");
});

test("pasted text over the limit is refused with a message, and not cut", async () => {
  await openReasonsQuestion();
  await typeInto(REASONS_QUESTION, "a".repeat(600));
  await press("Continue");

  expect(screen.getByText("Keep it to 500 characters or fewer.")).toBeVisible();
  expect(screen.getByLabelText(REASONS_QUESTION)).toHaveDisplayValue("a".repeat(600));
});

test("a failed save is shown, and the typed text stays", async () => {
  const { database } = await openReasonsQuestion();
  setWritesFailing(database, true);
  await typeInto(REASONS_QUESTION, "My health");
  await press("Continue");
  setWritesFailing(database, false);

  expect(screen.getByText(/^That didn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText(REASONS_QUESTION)).toHaveDisplayValue("My health");
});

test("an answer edited from the review returns to the review", async () => {
  await openQuestions({ answers: SMOKING_ANSWERS });
  await press("Hardest time of day");
  await choose("Morning");
  await press("Continue");

  expect(screen.getByRole("button", { name: "Hardest time of day" })).toHaveTextContent(/Morning/);
});

test("submitting with a cleared answer opens its question", async () => {
  const { services } = await openQuestions({ answers: SMOKING_ANSWERS });
  await press("Your reasons");
  await typeInto(REASONS_QUESTION, "");
  await press("Back");
  await press("Build my plan");

  expect(screen.getByText("Question 5 of 8")).toBeVisible();
  expect(services.planClient.requestPlan).not.toHaveBeenCalled();
});

test("a lapse locks the questionnaire and keeps the answers", async () => {
  const { getSavedAnswers } = await openQuestions({ answers: SMOKING_ANSWERS, tier: "trial" });
  await advanceTime(10 * DAY_MS);

  expect(screen.getByText("Your plan is part of Premium")).toBeVisible();
  expect(getSavedAnswers()).toEqual(SMOKING_ANSWERS);
});
