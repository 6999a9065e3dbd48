import { FREE_ENTITLEMENT } from "@/domain/entitlement";
import { PRODUCT_IDS } from "@/domain/products";
import { DAY_MS } from "@/domain/time";
import { BillingError, type BillingService } from "@/services/billing";

/** An adapter on a new store account, and controls for the store beneath it. */
type BillingHarness = {
  billing: BillingService;
  /** The user dismisses the next store sheet. */
  cancelNextPurchase: () => void;
  /** The store declines the next payment. */
  declineNextPurchase: () => void;
  disconnect: () => void;
  /** Ends the active subscription without a renewal. */
  expireSubscription: () => void;
};

/** The tests that every `BillingService` with a store behind it must pass. */
export function describeBillingContract(name: string, createHarness: () => BillingHarness) {
  describe(`billing contract: ${name}`, () => {
    test("getProducts lists each product once", async () => {
      const products = await createHarness().billing.getProducts();

      expect(products.map(({ id }) => id).sort()).toEqual([...PRODUCT_IDS].sort());
    });

    test("each product has a price as text and as an amount", async () => {
      for (const { priceText, priceAmount } of await createHarness().billing.getProducts()) {
        expect(priceText).toMatch(/\p{Nd}/u);
        expect(priceAmount).toBeGreaterThan(0);
      }
    });

    test("the lifetime product has no trial", async () => {
      const products = await createHarness().billing.getProducts();

      expect(products.find(({ id }) => id === "lifetime")?.trialDays).toBeNull();
    });

    test.each(["getEntitlement", "restore"] as const)(
      "%s resolves with the free tier for a new account",
      async (method) => {
        expect(await createHarness().billing[method]()).toEqual(FREE_ENTITLEMENT);
      },
    );

    test.each(["monthly", "yearly"] as const)(
      "purchasing %s starts a trial only if one was listed",
      async (productId) => {
        const { billing } = createHarness();
        const product = (await billing.getProducts()).find(({ id }) => id === productId);

        expect(await billing.purchase(productId)).toMatchObject({
          tier: product?.trialDays === null ? "premium" : "trial",
          product: productId,
        });
      },
    );

    test("a subscription's expiresAt is in epoch milliseconds, within its period", async () => {
      const { expiresAt } = await createHarness().billing.purchase("yearly");

      expect(expiresAt).toBeGreaterThan(Date.now());
      expect(expiresAt).toBeLessThanOrEqual(Date.now() + 366 * DAY_MS);
    });

    test("a lifetime purchase has no expiry", async () => {
      expect(await createHarness().billing.purchase("lifetime")).toEqual({
        tier: "premium",
        product: "lifetime",
        expiresAt: null,
      });
    });

    test.each(["getEntitlement", "restore"] as const)(
      "%s resolves with an earlier purchase",
      async (method) => {
        const { billing } = createHarness();
        const entitlement = await billing.purchase("yearly");

        expect(await billing[method]()).toEqual(entitlement);
      },
    );

    test("an expired subscription resolves as the free tier", async () => {
      const { billing, expireSubscription } = createHarness();
      await billing.purchase("monthly");
      expireSubscription();

      expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
    });

    test("no trial is listed after one was used", async () => {
      const { billing, expireSubscription } = createHarness();
      await billing.purchase("monthly");
      expireSubscription();

      expect((await billing.getProducts()).map(({ trialDays }) => trialDays)).toEqual([
        null,
        null,
        null,
      ]);
    });

    test('a dismissed sheet rejects with "cancelled" and grants nothing', async () => {
      const { billing, cancelNextPurchase } = createHarness();
      cancelNextPurchase();

      await expect(billing.purchase("yearly")).rejects.toEqual(new BillingError("cancelled"));
      expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
    });

    test('a declined payment rejects with "failed"', async () => {
      const { billing, declineNextPurchase } = createHarness();
      declineNextPurchase();

      await expect(billing.purchase("yearly")).rejects.toEqual(new BillingError("failed"));
    });

    test.each(["getProducts", "purchase", "restore", "getEntitlement"] as const)(
      '%s rejects with "offline" without a connection',
      async (method) => {
        const { billing, disconnect } = createHarness();
        disconnect();

        await expect(billing[method]("yearly")).rejects.toEqual(new BillingError("offline"));
      },
    );
  });
}
