import type axeCore from "axe-core";

import { expect, test } from "../browser/preview";
import { SCREEN_STATES, showState } from "../browser/screen-states";

declare const axe: typeof axeCore;

for (const state of SCREEN_STATES) {
  test(`axe finds no serious violation in ${state.name}`, async ({ page }) => {
    await showState(page, state);
    await page.addScriptTag({ path: require.resolve("axe-core/axe.min.js") });
    const { violations } = await page.evaluate(() => axe.run({ resultTypes: ["violations"] }));

    const seriousViolations = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
      );
    expect(seriousViolations).toEqual([]);
  });
}
