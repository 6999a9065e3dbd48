import type { Page } from "@playwright/test";

import { choose, press, typeInto } from "./preview";

export const REASONS_QUESTION = "Why do you want to quit?";

/** Goes from the plan's intro to question 5, keeping the suggested triggers. */
export async function answerUntilReasons(page: Page) {
  await press(page, "Start my plan", "Continue");
  await choose(page, "Once");
  await press(page, "Continue");
  await choose(page, "Weeks");
  await press(page, "Continue", "Continue");
}

/** Goes from the plan's intro to the review. */
export async function answerQuestions(page: Page) {
  await answerUntilReasons(page);
  await typeInto(page, REASONS_QUESTION, "To wake up with a clear head");
  await press(page, "Continue");
  await choose(page, "Yes");
  await press(page, "Continue");
  await choose(page, "Evening");
  await press(page, "Continue", "Continue");
}
