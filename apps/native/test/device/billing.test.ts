import { FREE_ENTITLEMENT } from "@/domain/entitlement";
import { DAY_MS } from "@/domain/time";
import { BillingError, unavailableBilling } from "@/services/billing";

import { createFakeBilling } from "../../dev/stand-ins/fake-billing";
import { describeBillingContract } from "../contracts/billing-contract";

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

describeBillingContract("the fake store", () => {
  const billing = createFakeBilling(FREE_ENTITLEMENT);
  return {
    billing,
    cancelNextPurchase: () => billing.setBehaviour("cancel"),
    declineNextPurchase: () => billing.setBehaviour("fail"),
    disconnect: () => billing.setBehaviour("offline"),
    expireSubscription: () => jest.setSystemTime(Date.now() + 400 * DAY_MS),
  };
});

test.each(["getProducts", "purchase", "restore", "getEntitlement"] as const)(
  'without a store adapter, %s rejects with "unavailable"',
  async (method) => {
    await expect(unavailableBilling[method]("yearly")).rejects.toEqual(
      new BillingError("unavailable"),
    );
  },
);
