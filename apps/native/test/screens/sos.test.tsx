import { act, screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { useKeepAwake } from "expo-keep-awake";

import { getHabit } from "@/db/queries/habits";
import { cravingLogs } from "@/db/schema";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/domain/time";
import { navigationRef } from "@/navigation/navigation-ref";
import { setSosSession, useSosStore } from "@/stores/sos-store";
import { storage } from "@/stores/storage";

import { advanceTime, choose, flushUpdates, press, spendInBackground } from "../support/actions";
import { setWritesFailing } from "../support/database";
import { NOW } from "../support/fixtures";
import { renderApp } from "../support/render-app";

const BREATHING_MS = 42 * SECOND_MS;
const SESSION_MS = BREATHING_MS + 3 * MINUTE_MS;

async function startSos(options = {}) {
  const app = await renderApp({ habits: [{ streakHours: 100 }], ...options });
  await press("SOS");
  return { ...app, listLogs: () => app.database.select().from(cravingLogs).all() };
}

async function reachQuestion(options = {}) {
  const app = await startSos(options);
  await advanceTime(SESSION_MS);
  return app;
}

test("acceptance check 5: offline and free, breathing runs, 3:00 counts down and Passed saves a resisted log", async () => {
  const { listLogs } = await startSos({
    beforeLaunch: ({ services }) => services.billing.setBehaviour("offline"),
  });
  expect(screen.getByText("Breathe in")).toBeVisible();

  await advanceTime(BREATHING_MS);
  expect(screen.getByText("3:00")).toBeVisible();
  await advanceTime(SECOND_MS);
  expect(screen.getByText("2:59")).toBeVisible();

  await advanceTime(179 * SECOND_MS);
  await press("Passed");
  expect(listLogs()).toMatchObject([
    { at: NOW, outcome: "resisted", viaSos: true, trigger: null, intensity: null },
  ]);
});

test("each breathing step has a haptic pulse", async () => {
  await startSos();
  await advanceTime(4 * SECOND_MS);
  await advanceTime(4 * SECOND_MS);

  expect(screen.getByText("Breathe out")).toBeVisible();
  expect(impactAsync).toHaveBeenCalledTimes(3);
});

test("SOS starts, with a message, when its session cannot be stored", async () => {
  await renderApp({ habits: [{}] });
  jest.spyOn(storage, "set").mockImplementationOnce(() => {
    throw new Error("Failed to set value");
  });
  await press("SOS");

  expect(screen.getByText("Breathe in")).toBeVisible();
  expect(screen.getByText(/short of space/)).toBeOnTheScreen();
});

test("the screen is kept awake", async () => {
  await startSos();

  expect(useKeepAwake).toHaveBeenCalled();
});

test("the prompt changes during the wave", async () => {
  await startSos();
  await press("Skip to the timer");
  expect(screen.getByText(/^Notice where you feel it/)).toBeVisible();

  await advanceTime(20 * SECOND_MS);
  expect(screen.getByText(/Give the feeling a name/)).toBeVisible();
});

test("with several habits, the log goes to the chosen one", async () => {
  const { listLogs } = await startSos({
    tier: "premium",
    habits: [{ kind: "weed" }, { kind: "sugar" }],
  });
  await press("Sugar");
  await press("Close");

  expect(listLogs()).toMatchObject([{ habitId: "sugar" }]);
});

test("with no habit, SOS runs and saves nothing", async () => {
  const { listLogs } = await reachQuestion({ habits: [] });
  await press("Passed");

  expect(screen.getByText("You rode it out.")).toBeVisible();
  expect(listLogs()).toEqual([]);
});

test("an alcohol session in the first week shows the withdrawal warning", async () => {
  await startSos({ habits: [{ kind: "alcohol", streakHours: 96 }] });

  expect(screen.getByText("Shaking, sweating or sick?")).toBeVisible();
});

test("the helplines open without ending the session", async () => {
  const { listLogs } = await startSos();
  await press("Helplines");
  await advanceTime(BREATHING_MS + 10 * SECOND_MS);
  await press("Back");

  expect(screen.getByText("2:50")).toBeVisible();
  expect(listLogs()).toEqual([]);
});

describe("leaving early", () => {
  test("by Close saves an abandoned log", async () => {
    const { listLogs } = await startSos();
    await press("Close");

    expect(listLogs()).toMatchObject([{ outcome: "abandoned" }]);
  });

  test("by system Back or a swipe saves an abandoned log", async () => {
    const { listLogs } = await startSos();
    act(() => navigationRef.goBack());
    await flushUpdates();

    expect(listLogs()).toMatchObject([{ outcome: "abandoned" }]);
  });
});

describe("the question", () => {
  test("after Passed, the trigger and intensity can be added to the same log", async () => {
    const { listLogs } = await reachQuestion();
    await press("Passed");
    await press("Add what set it off");
    await choose("Boredom");
    await choose("2, Mild");
    await press("Save");

    expect(listLogs()).toMatchObject([{ outcome: "resisted", trigger: "boredom", intensity: 2 }]);
  });

  test("Three more minutes reruns the timer and still saves one log", async () => {
    const { listLogs } = await reachQuestion();
    await press("Three more minutes");
    expect(screen.getByText("3:00")).toBeVisible();

    await advanceTime(3 * MINUTE_MS);
    await press("Passed");
    await press("Done");
    expect(listLogs()).toMatchObject([{ at: NOW, outcome: "resisted" }]);
  });

  test("confirming a slip saves the slipped log and the relapse", async () => {
    const { database, listLogs } = await reachQuestion();
    await press("I slipped");
    await press("Record relapse and restart");

    expect(listLogs()).toMatchObject([{ outcome: "slipped" }]);
    expect(getHabit(database, "smoking").streakStart).toBe(NOW + SESSION_MS);
    expect(screen.getByRole("button", { name: /^Smoking, 0 minutes/ })).toBeVisible();
  });

  test("cancelling a slip returns to the question", async () => {
    const { listLogs } = await reachQuestion();
    await press("I slipped");
    await press("Keep my streak");

    expect(screen.getByText("Did it pass?")).toBeVisible();
    expect(listLogs()).toEqual([]);
  });

  test("a read-only habit can still record a slip", async () => {
    const { listLogs } = await startSos({
      habits: [{ streakHours: 100 }, { kind: "weed", streakHours: 5 }],
    });
    await press("Weed");
    await advanceTime(SESSION_MS);
    await press("I slipped");
    await press("Record relapse and restart");

    expect(listLogs()).toMatchObject([{ habitId: "weed", outcome: "slipped" }]);
  });

  test("a failed save keeps the question for another try", async () => {
    const { database, listLogs } = await reachQuestion();
    setWritesFailing(database, true);
    await press("Passed");
    expect(screen.getByText(/That didn’t save/)).toBeOnTheScreen();

    setWritesFailing(database, false);
    await press("Passed");
    expect(listLogs()).toMatchObject([{ outcome: "resisted" }]);
  });
});

describe("a session", () => {
  test("runs on in the background", async () => {
    await startSos();
    await spendInBackground(BREATHING_MS + MINUTE_MS);

    expect(screen.getByText("2:00")).toBeVisible();
  });

  test.each([
    ["breathing", 9 * SECOND_MS, "Breathe out"],
    ["the wave", BREATHING_MS + MINUTE_MS, "2:00"],
    ["the question", SESSION_MS + HOUR_MS, "Did it pass?"],
  ])("resumes at %s after the process ends", async (_phase, elapsedMs, expectedText) => {
    const { relaunch, listLogs } = await startSos();
    await relaunch(elapsedMs);

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(listLogs()).toEqual([]);
  });

  test("reopened more than an hour after its end is saved as abandoned", async () => {
    const { relaunch, listLogs } = await startSos();
    await relaunch(SESSION_MS + HOUR_MS + 1);

    expect(listLogs()).toMatchObject([{ at: NOW, outcome: "abandoned" }]);
    expect(screen.getByRole("button", { name: /^Smoking, 4 days/ })).toBeVisible();
  });

  test("whose process ended just after its log was saved keeps that outcome", async () => {
    const { relaunch, listLogs } = await reachQuestion();
    const { session } = useSosStore.getState();
    await press("Passed");
    act(() => setSosSession(session));
    await relaunch();

    expect(listLogs()).toMatchObject([{ outcome: "resisted" }]);
    expect(screen.queryByText("Did it pass?")).toBeNull();
  });
});
