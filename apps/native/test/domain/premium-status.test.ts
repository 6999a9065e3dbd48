import { type Entitlement, FREE_ENTITLEMENT } from "@/domain/entitlement";
import { formatStatusTitle, getPremiumStatus } from "@/domain/premium-status";
import { DAY_MS } from "@/domain/time";

import { NOW } from "../support/fixtures";

const TRIAL: Entitlement = { tier: "trial", product: "yearly", expiresAt: NOW };
const SUBSCRIPTION: Entitlement = { tier: "premium", product: "monthly", expiresAt: NOW };
const LIFETIME: Entitlement = { tier: "premium", product: "lifetime", expiresAt: null };

describe.each([
  ["trial", TRIAL],
  ["subscribed", SUBSCRIPTION],
])("a %s entitlement", (activeStatus, entitlement) => {
  test.each([
    [0, activeStatus],
    [1, "gracePeriod"],
    [3 * DAY_MS, "gracePeriod"],
    [3 * DAY_MS + 1, "free"],
  ])("%d ms after expiresAt has the status %s", (elapsedMs, expected) => {
    expect(getPremiumStatus(entitlement, NOW + elapsedMs)).toBe(expected);
  });
});

test("a lifetime purchase does not expire", () => {
  expect(getPremiumStatus(LIFETIME, NOW + 36_500 * DAY_MS)).toBe("lifetime");
});

test("the free tier has no grace period", () => {
  expect(getPremiumStatus({ ...FREE_ENTITLEMENT, expiresAt: NOW }, NOW)).toBe("free");
});

test("a subscription without expiresAt grants nothing", () => {
  expect(getPremiumStatus({ ...SUBSCRIPTION, expiresAt: null }, NOW)).toBe("free");
});

test.each([
  [7 * DAY_MS, "Free trial, 7 days left"],
  [DAY_MS + 1, "Free trial, 2 days left"],
  [DAY_MS, "Free trial, 1 day left"],
  [0, "Free trial, 1 day left"],
])("a trial with %d ms remaining reads “%s”", (remainingMs, expected) => {
  expect(formatStatusTitle(TRIAL, NOW - remainingMs)).toBe(expected);
});
