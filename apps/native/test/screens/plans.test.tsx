import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { FREE_ENTITLEMENT } from "@/domain/entitlement";
import { DAY_MS, SECOND_MS } from "@/domain/time";
import { navigationRef } from "@/navigation/navigation-ref";
import { unavailableBilling } from "@/services/billing";

import { createEntitlement } from "../../dev/scenarios/entitlements";
import { SLOW_REPLY_MS } from "../../dev/stand-ins/fake-billing";
import { choose, openTab, press, spendInBackground } from "../support/actions";
import { getRouteName, hasPremium, openPlans, runTimers, START_TRIAL } from "../support/billing";
import { NOW } from "../support/fixtures";
import { renderApp } from "../support/render-app";

const neverResolve = () => new Promise<never>(() => {});

describe("the offer", () => {
  test("lists the three products with the store's prices and the computed saving", async () => {
    await openPlans();

    expect(screen.getAllByRole("radio").map(({ props }) => props.accessibilityLabel)).toEqual([
      "Monthly, $4.99 a month, 7 days free",
      "Yearly, $29.99 a year, 7 days free, Save 49%",
      "Lifetime, $69.99 once, No renewal",
    ]);
  });

  test("has the headline of the feature that opened it", async () => {
    await openPlans();

    expect(screen.getByRole("heading", { name: "Quit more than one thing." })).toBeVisible();
  });

  test("discloses the free tier", async () => {
    await openPlans();

    expect(screen.getByText("One habit, SOS and helplines are always free.")).toBeVisible();
  });

  test.each([
    [/^Monthly/, /^7 days free, then \$4\.99 a month\. Renews automatically until you cancel/],
    [/^Yearly/, /^7 days free, then \$29\.99 a year\. Renews automatically until you cancel/],
    [/^Lifetime/, "One payment of $69.99. Nothing renews."],
  ])("states the renewal terms of %s", async (productName, expectedTerms) => {
    await openPlans();
    await choose(productName);

    expect(screen.getByText(expectedTerms)).toBeVisible();
  });

  test("promises no trial when the store lists none, and keeps its price text", async () => {
    await openPlans(({ services }) =>
      services.billing.setProducts([
        { id: "monthly", priceText: "5,49 €", priceAmount: 5.49, trialDays: null },
      ]),
    );

    expect(screen.getByRole("button", { name: "Subscribe for 5,49 € a month" })).toBeEnabled();
    expect(screen.queryByText(/trial|days free/)).toBeNull();
  });

  test("promises the trial reminder when notifications are allowed", async () => {
    await openPlans(({ services }) => (services.notifications.state.permission = "granted"));

    expect(screen.getByText("Day 5")).toBeVisible();
    expect(screen.getByText("We remind you the trial is ending")).toBeVisible();
  });

  test.each(["denied", "undetermined"] as const)(
    "promises no reminder when the permission is %s",
    async (permission) => {
      await openPlans(({ services }) => (services.notifications.state.permission = permission));

      expect(screen.queryByText(/remind/)).toBeNull();
    },
  );

  test("promises no reminder for a trial too short to have one", async () => {
    await openPlans(({ services }) => {
      services.notifications.state.permission = "granted";
      services.billing.setProducts([
        { id: "yearly", priceText: "$30", priceAmount: 30, trialDays: 2 },
      ]);
    });

    expect(screen.queryByText(/remind/)).toBeNull();
  });

  test.each([
    ["Terms", "Terms of use"],
    ["Privacy", "Privacy policy"],
  ])("links to %s", async (linkName, expectedTitle) => {
    await openPlans();
    await press(linkName, "link");

    expect(screen.getByRole("heading", { name: expectedTitle })).toBeVisible();
  });
});

describe("loading the products", () => {
  test("a slow store shows the loading state until it replies", async () => {
    await openPlans(({ services }) => services.billing.setBehaviour("slow"));
    expect(screen.getByRole("button", { name: "Getting prices" })).toBeBusy();

    await runTimers(SLOW_REPLY_MS);
    expect(screen.getByRole("button", { name: START_TRIAL })).toBeEnabled();
  });

  test("a store that never replies times out", async () => {
    await openPlans(({ services }) => (services.billing.getProducts = neverResolve));
    await runTimers(15 * SECOND_MS);

    expect(screen.getByText("The store is out of reach")).toBeVisible();
  });

  test("Retry loads the products once an offline store is back", async () => {
    const { services } = await openPlans((app) => app.services.billing.setBehaviour("offline"));
    expect(screen.getByText("The store is out of reach")).toBeVisible();

    services.billing.setBehaviour("succeed");
    await press("Retry");
    expect(screen.getByRole("button", { name: START_TRIAL })).toBeEnabled();
  });

  test("a build without a store adapter shows the unavailable state", async () => {
    await openPlans(({ services }) => Object.assign(services.billing, unavailableBilling));

    expect(screen.getByText("Plans are unavailable")).toBeVisible();
    expect(screen.queryByRole("radio")).toBeNull();
  });

  test("an empty product list shows the unavailable state", async () => {
    await openPlans(({ services }) => services.billing.setProducts([]));

    expect(screen.getByText("Plans are unavailable")).toBeVisible();
  });
});

describe("purchasing", () => {
  test("success opens the feature that asked for premium", async () => {
    await openPlans();
    await press(START_TRIAL);

    expect(screen.getByText("Premium is on. Thank you.")).toBeVisible();
    expect(navigationRef.getRootState()?.routes.map(({ name }) => name)).toEqual([
      "Main",
      "AddHabit",
    ]);
  });

  test("the selected product is the one purchased", async () => {
    const { services } = await openPlans();
    await choose(/^Lifetime/);
    await press("Buy for $69.99");

    expect(await services.billing.getEntitlement()).toMatchObject({ product: "lifetime" });
  });

  test("a cancelled purchase is silent", async () => {
    await openPlans(({ services }) => services.billing.setBehaviour("cancel"));
    await press(START_TRIAL);

    expect(screen.queryByRole("alert")).toBeNull();
    expect(screen.getByRole("button", { name: START_TRIAL })).toBeEnabled();
  });

  test.each([
    ["fail", /didn’t go through/],
    ["offline", /Check your connection/],
    ["unavailable", /isn’t available right now/],
  ] as const)(
    "the %s behaviour shows its message and grants nothing",
    async (behaviour, expectedMessage) => {
      const { services } = await openPlans();
      services.billing.setBehaviour(behaviour);
      await press(START_TRIAL);

      expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
      expect(hasPremium()).toBe(false);
    },
  );

  test("an adapter that throws shows a failure without the error's text", async () => {
    const { services } = await openPlans();
    services.billing.purchase = () => {
      throw new TypeError("receipt is undefined");
    };
    await press(START_TRIAL);

    expect(screen.getByRole("alert")).toHaveTextContent(/^The purchase didn’t go through/);
  });

  test("a second attempt after a failure still opens the feature", async () => {
    const { services } = await openPlans((app) => app.services.billing.setBehaviour("fail"));
    await press(START_TRIAL);
    services.billing.setBehaviour("succeed");
    await press(START_TRIAL);

    expect(getRouteName()).toBe("AddHabit");
  });

  test("a payment that awaits approval says so and grants nothing", async () => {
    await openPlans(({ services }) => (services.billing.purchase = async () => FREE_ENTITLEMENT));
    await press(START_TRIAL);

    expect(screen.getByText(/waiting for approval/)).toBeVisible();
    expect(hasPremium()).toBe(false);
  });

  test("a slow purchase disables the other store actions", async () => {
    const { services } = await openPlans();
    services.billing.setBehaviour("slow");
    await press(START_TRIAL);

    expect(screen.getByRole("button", { name: "Waiting for the store" })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Restore purchases" })).toBeDisabled();
  });

  test("a purchase that never replies does not block Close", async () => {
    await openPlans(({ services }) => (services.billing.purchase = neverResolve));
    await press(START_TRIAL);
    await press("Close");

    expect(getRouteName()).toBe("Home");
  });

  test("a reply after Close grants premium and does not navigate", async () => {
    const { services } = await openPlans();
    services.billing.setBehaviour("slow");
    await press(START_TRIAL);
    await press("Close");
    await runTimers(SLOW_REPLY_MS);

    expect(hasPremium()).toBe(true);
    expect(getRouteName()).toBe("Home");
  });

  test("a reply while Terms is open waits for the user to go back", async () => {
    const { services } = await openPlans();
    services.billing.setBehaviour("slow");
    await press(START_TRIAL);
    await press("Terms", "link");
    await runTimers(SLOW_REPLY_MS);
    expect(getRouteName()).toBe("Legal");

    await press("Back");
    expect(getRouteName()).toBe("AddHabit");
  });

  test("closing Plans clears the pending action", async () => {
    await openPlans();
    await press("Close");
    await openTab("Settings");
    await press("Plans");
    await press(START_TRIAL);

    expect(getRouteName()).toBe("Settings");
  });
});

describe("restoring", () => {
  test("a restored purchase opens the feature that asked for premium", async () => {
    const { services } = await openPlans();
    services.billing.setEntitlement(createEntitlement("lifetime", NOW));
    await press("Restore purchases");

    expect(screen.getByText("Your purchase is restored.")).toBeVisible();
    expect(getRouteName()).toBe("AddHabit");
  });

  test("with nothing to restore, Plans stays open and says so", async () => {
    await openPlans();
    await press("Restore purchases");

    expect(screen.getByText(/^Nothing to restore/)).toBeVisible();
    expect(getRouteName()).toBe("Plans");
  });

  test("a restore that never replies times out", async () => {
    await openPlans(({ services }) => (services.billing.restore = neverResolve));
    await press("Restore purchases");
    await runTimers(60 * SECOND_MS);

    expect(screen.getByRole("alert")).toHaveTextContent(/can’t be reached/);
  });

  test("Settings restores a purchase", async () => {
    const { services } = await renderApp();
    services.billing.setEntitlement(createEntitlement("lifetime", NOW));
    await openTab("Settings");
    await press("Restore purchases");

    expect(screen.getByText("Premium for life")).toBeVisible();
  });

  test("a failed restore in Settings says so and keeps premium", async () => {
    const { services } = await renderApp({ tier: "premium" });
    services.billing.setBehaviour("fail");
    await openTab("Settings");
    await press("Restore purchases");

    expect(screen.getByText(/couldn’t check your purchases/)).toBeVisible();
    expect(hasPremium()).toBe(true);
  });
});

describe("with premium", () => {
  async function openOverview(tier) {
    const app = await renderApp({ tier });
    await openTab("Settings");
    await press("Plans");
    return app;
  }

  test.each([
    ["trial", "Free trial, 5 days left", /ends on Jan 15, 2027/],
    ["premium", "Premium, billed yearly", /Paid until Nov 6, 2027/],
    ["lifetime", "Premium for life", /Nothing renews/],
  ])("the %s tier shows its status", async (tier, expectedTitle, expectedDetail) => {
    await openOverview(tier);

    expect(screen.getByRole("heading", { name: expectedTitle })).toBeVisible();
    expect(screen.getByText(expectedDetail)).toBeVisible();
  });

  test("the grace period shows its last day", async () => {
    const { services } = await openOverview("trial");
    services.billing.setBehaviour("offline");
    await spendInBackground(6 * DAY_MS);

    expect(screen.getByText(/Go online by Jan 18, 2027/)).toBeVisible();
  });

  test("Manage subscription opens the platform's store", async () => {
    const { services } = await openOverview("premium");
    await press("Manage subscription");

    const expectedHost = Platform.OS === "ios" ? "apps.apple.com" : "play.google.com";
    expect(services.system.openUrl).toHaveBeenCalledWith(expect.stringContaining(expectedHost));
  });

  test("Manage subscription gives directions when the store cannot be opened", async () => {
    const { services } = await openOverview("premium");
    services.system.openUrl.mockRejectedValue(new Error("No handler"));
    await press("Manage subscription");

    expect(screen.getByText(/look under Subscriptions/)).toBeVisible();
  });

  test("a lifetime purchase has no subscription to manage", async () => {
    await openOverview("lifetime");

    expect(screen.queryByRole("button", { name: "Manage subscription" })).toBeNull();
  });
});
