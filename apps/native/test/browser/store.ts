import type { Page } from "@playwright/test";

import type { BillingBehaviour } from "../../dev/stand-ins/fake-billing";

declare const setStoreBehaviour: (behaviour: BillingBehaviour) => void;

export async function setBillingBehaviour(page: Page, behaviour: BillingBehaviour) {
  await page.evaluate((name) => setStoreBehaviour(name), behaviour);
}
