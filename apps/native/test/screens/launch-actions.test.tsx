import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { listCravings } from "@/db/queries/cravings";
import type { LaunchTarget } from "@/domain/launch-target";
import { HOUR_MS, MINUTE_MS } from "@/domain/time";
import { navigationRef } from "@/navigation/navigation-ref";
import { useSosStore } from "@/stores/sos-store";

import {
  advanceTime,
  flushUpdates,
  openTab,
  press,
  typeInto,
  spendInBackground,
} from "../support/actions";
import { renderApp } from "../support/render-app";

const ONE_HABIT = { habits: [{ kind: "smoking" as const, streakHours: 23.5 }] };

function listRouteNames() {
  return navigationRef.getRootState().routes.map(({ name }) => name);
}

function getScreenName() {
  return navigationRef.getCurrentRoute().name;
}

async function openLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  act(() => void listener({ url }));
  await flushUpdates();
}

async function emitTarget(emit: (target: LaunchTarget) => void, target: LaunchTarget) {
  act(() => emit(target));
  await flushUpdates();
}

describe("a link at launch", () => {
  test.each([
    ["wane://sos", ["Main", "Sos"]],
    ["wane://habit/smoking", ["Main", "HabitDetail"]],
    ["wane://habit/unknown", ["Main"]],
    ["wane://habit/%E0%A4%A", ["Main"]],
    ["wane://HabitDetail", ["Main"]],
    ["wane://Celebration?habitId=smoking&milestone=text", ["Main"]],
    ["wane://DeleteData", ["Main"]],
  ])("%s opens %j", async (url, expectedRouteNames) => {
    await renderApp({ ...ONE_HABIT, url });

    expect(listRouteNames()).toEqual(expectedRouteNames);
  });

  test.each([
    ["wane://sos", ["Tour", "Sos"]],
    ["wane://habit/smoking", ["Tour"]],
  ])("%s opens %j before the tour is done", async (url, expectedRouteNames) => {
    await renderApp({ settings: { isTourDone: false }, url });

    expect(listRouteNames()).toEqual(expectedRouteNames);
  });

  test("a link to SOS resumes the session that outlived the process", async () => {
    const { relaunch } = await renderApp(ONE_HABIT);
    await press("SOS");
    const { session } = useSosStore.getState();
    await relaunch(MINUTE_MS, "wane://sos");

    expect(listRouteNames()).toEqual(["Main", "Sos"]);
    expect(useSosStore.getState().session).toEqual(session);
  });
});

test("a launch by the Log craving link opens the craving sheet", async () => {
  await renderApp({ ...ONE_HABIT, url: "wane://log-craving" });

  expect(screen.getByRole("heading", { name: "Log a craving" })).toBeVisible();
});

test("a link to SOS puts an open sheet aside, and its note survives", async () => {
  await renderApp(ONE_HABIT);
  await press("Log craving");
  await typeInto("Note", "Deadline");
  await openLink("wane://sos");
  expect(screen.queryByLabelText("Note")).toBeNull();

  await press("Close");
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Deadline");
});

describe("a link to the running app", () => {
  test.each([
    ["wane://sos", "Sos"],
    ["wane:///habit/smoking", "HabitDetail"],
    ["wane://habit/unknown", "Home"],
    ["wane://DeleteData", "Settings"],
  ])("%s leads from Settings to %s", async (url, expectedScreenName) => {
    await renderApp(ONE_HABIT);
    await openTab("Settings");
    await openLink(url);

    expect(getScreenName()).toBe(expectedScreenName);
  });

  test("a link to SOS with a habit id skips the habit choice", async () => {
    await renderApp({
      habits: [
        { kind: "smoking", streakHours: 2 },
        { kind: "weed", streakHours: 2 },
      ],
      tier: "premium",
    });
    await openLink("wane://sos?habitId=weed");

    expect(useSosStore.getState().session.habitId).toBe("weed");
  });

  test.each(["wane://sos", "wane://habit/smoking", "wane://habit/unknown"])(
    "%s returns to a running session from the helplines",
    async (url) => {
      await renderApp(ONE_HABIT);
      await press("SOS");
      const { session } = useSosStore.getState();
      await press(/helplines/i);
      await openLink(url);

      expect(listRouteNames()).toEqual(["Main", "Sos"]);
      expect(useSosStore.getState().session).toEqual(session);
    },
  );

  test("a link to SOS replaces the closing step of an earlier session", async () => {
    const { database } = await renderApp(ONE_HABIT);
    await press("SOS");
    await advanceTime(4 * MINUTE_MS);
    await press("Passed");
    await openLink("wane://sos");

    expect(listRouteNames()).toEqual(["Main", "Sos"]);
    expect(useSosStore.getState().session).not.toBeNull();
    expect(listCravings(database, "smoking", 10)).toMatchObject([{ outcome: "resisted" }]);
  });
});

describe("a notification tap", () => {
  test("a milestone opens its celebration from a cold start", async () => {
    const { services, relaunch } = await renderApp(ONE_HABIT);
    screen.unmount();
    services.notifications.tap({ type: "home" });
    await relaunch(HOUR_MS);

    expect(listRouteNames()).toEqual(["Main", "Celebration"]);
  });

  test.each(["Home", "Settings"] as const)(
    "a milestone opens its celebration when the app was left on %s",
    async (tabName) => {
      const { services } = await renderApp(ONE_HABIT);
      await openTab(tabName);
      await spendInBackground(HOUR_MS);
      await emitTarget(services.notifications.tap, { type: "home" });

      expect(listRouteNames()).toEqual(["Main", "Celebration"]);
    },
  );

  test.each([
    [{ type: "plans" }, "Plans"],
    [{ type: "habit", habitId: "smoking" }, "HabitDetail"],
    [{ type: "habit", habitId: "deleted" }, "Home"],
    [{ type: "sosEnd" }, "Home"],
  ] as const)("%j opens %s from a cold start", async (target, expectedScreenName) => {
    await renderApp({
      ...ONE_HABIT,
      beforeLaunch: ({ services }) => services.notifications.tap(target),
    });

    expect(getScreenName()).toBe(expectedScreenName);
  });

  test("the end of SOS opens the question after the process has ended", async () => {
    const { services, relaunch } = await renderApp(ONE_HABIT);
    await press("SOS");
    screen.unmount();
    services.notifications.tap({ type: "sosEnd" });
    await relaunch(4 * MINUTE_MS);

    expect(listRouteNames()).toEqual(["Main", "Sos"]);
    expect(screen.getByText("Did it pass?")).toBeVisible();
  });

  test("another notification leaves a running session alone", async () => {
    const { services } = await renderApp(ONE_HABIT);
    await press("SOS");
    await emitTarget(services.notifications.tap, { type: "home" });

    expect(getScreenName()).toBe("Sos");
    expect(useSosStore.getState().session).not.toBeNull();
  });
});

describe("a quick action", () => {
  test("the actions are registered at launch", async () => {
    const { services } = await renderApp();

    expect(services.quickActions.register).toHaveBeenCalledTimes(1);
  });

  test("SOS starts a session from a cold start, even before the tour", async () => {
    await renderApp({
      settings: { isTourDone: false },
      beforeLaunch: ({ services }) => services.quickActions.select({ type: "sos" }),
    });

    expect(listRouteNames()).toEqual(["Tour", "Sos"]);
    expect(useSosStore.getState().session).not.toBeNull();
  });

  test("Log craving opens the sheet from a cold start", async () => {
    await renderApp({
      ...ONE_HABIT,
      beforeLaunch: ({ services }) => services.quickActions.select({ type: "logCraving" }),
    });

    expect(screen.getByText("Log a craving")).toBeOnTheScreen();
  });

  test("Log craving leads to Home without an active habit", async () => {
    const { services } = await renderApp();
    await openTab("Settings");
    await emitTarget(services.quickActions.select, { type: "logCraving" });

    expect(getScreenName()).toBe("Home");
    expect(screen.queryByText("Log a craving")).toBeNull();
  });
});
