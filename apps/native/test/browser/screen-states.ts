import type { Page } from "@playwright/test";

import { openPreview } from "./preview";
import type { ScreenState } from "./screen-state";
import { BILLING_STATES } from "./states/billing";
import { CORE_STATES } from "./states/core";
import { DATA_STATES } from "./states/data";
import { INSIGHTS_STATES } from "./states/insights";
import { PLAN_STATES } from "./states/plan";
import { REMINDER_STATES } from "./states/reminders";
import { VOICE_STATES } from "./states/voice";
import { WIDGET_STATES } from "./states/widget";

export const ANIMATION_MS = 700;

export const SCREEN_STATES = [
  CORE_STATES,
  BILLING_STATES,
  INSIGHTS_STATES,
  VOICE_STATES,
  WIDGET_STATES,
  REMINDER_STATES,
  PLAN_STATES,
  DATA_STATES,
].flat();

export async function showState(page: Page, { url, prepare, reach }: ScreenState) {
  await prepare?.(page);
  await openPreview(page, url);
  await reach?.(page);
  await page.waitForTimeout(ANIMATION_MS);
}
