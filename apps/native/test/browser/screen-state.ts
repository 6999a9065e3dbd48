import type { Page } from "@playwright/test";

/** One state of one screen. Each is screenshotted and checked by axe. */
export type ScreenState = {
  name: string;
  url: string;
  /** Runs before the page loads. */
  prepare?: (page: Page) => Promise<unknown>;
  /** Goes from `url` to the state. */
  reach?: (page: Page) => Promise<unknown>;
};
