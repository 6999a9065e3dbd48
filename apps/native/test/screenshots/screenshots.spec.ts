import type { Page } from "@playwright/test";

import { test } from "../browser/preview";
import { ANIMATION_MS, SCREEN_STATES, showState } from "../browser/screen-states";

declare const setPreviewTheme: (theme: string) => void;

test.use({ deviceScaleFactor: 1.5 });

async function saveScreenshot(page: Page, name: string, variant: string) {
  await page.waitForTimeout(ANIMATION_MS / 2);
  await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
}

/** A browser has no system text size, so each text is scaled up to the limit that it declares. */
function doubleTextSize() {
  const texts = [
    ...document.querySelectorAll<HTMLElement>("[dir=auto], span, input, textarea"),
  ].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      element,
      fontSize: parseFloat(fontSize),
      lineHeight: parseFloat(lineHeight),
      scale: getMaxScale(element),
    };
  });
  for (const { element, fontSize, lineHeight, scale } of texts) {
    element.style.fontSize = `${fontSize * scale}px`;
    element.style.lineHeight = `${lineHeight * scale}px`;
  }

  // react-native-web drops the prop, so it is read from the React tree.
  function getMaxScale(element: HTMLElement): number {
    let fiber = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"))?.[1];
    for (; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier)
        return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return 2;
  }
}

for (const state of SCREEN_STATES) {
  test(state.name, async ({ page }) => {
    await showState(page, state);
    for (const theme of ["dark", "ocean", "forest", "light"]) {
      await page.evaluate((name) => setPreviewTheme(name), theme);
      await saveScreenshot(page, state.name, theme);
    }

    await page.setViewportSize({ width: 320, height: 640 });
    await saveScreenshot(page, state.name, "narrow");

    await page.setViewportSize({ width: 390, height: 844 });
    await page.waitForTimeout(ANIMATION_MS / 2);
    await page.evaluate(doubleTextSize);
    await saveScreenshot(page, state.name, "large-text");
  });
}
