import { act, fireEvent, screen } from "@testing-library/react-native";

import type { Database } from "@/db/database";
import { listCravings } from "@/db/queries/cravings";
import * as insightsQueries from "@/db/queries/insights";
import { DAY_MS } from "@/domain/time";
import { openCravingSheet } from "@/stores/craving-sheet-store";

import { choose, flushUpdates, openTab, press, spendInBackground } from "../support/actions";
import { insertCravings } from "../support/cravings";
import { NOW } from "../support/fixtures";
import { renderApp } from "../support/render-app";

const THRESHOLD_MESSAGE = "Log 5 cravings to see patterns";

async function openInsights(seedLogs: (database: Database) => void, options = {}) {
  const app = await renderApp({
    tier: "premium",
    habits: [{ kind: "smoking" }, { kind: "alcohol" }],
    beforeLaunch: ({ database }) => seedLogs(database),
    ...options,
  });
  await openTab("Insights");
  return app;
}

async function openNewestCraving(database: Database) {
  act(() => openCravingSheet({ log: listCravings(database, "smoking", 1)[0] }));
  await flushUpdates();
}

const getHourChart = () => screen.getByRole("slider", { name: /^Cravings by hour/ });

async function logCraving() {
  await press("Log craving");
  await choose("3, Moderate");
  await choose("Stress");
  await press("Save");
}

test("acceptance check 8: the charts appear with the fifth log", async () => {
  await openInsights((database) => insertCravings(database, 4, { trigger: "stress" }));
  expect(screen.getByText(THRESHOLD_MESSAGE)).toBeVisible();
  expect(screen.getByText("4 of 5 logged")).toBeVisible();

  await logCraving();

  expect(screen.queryByText(THRESHOLD_MESSAGE)).toBeNull();
  expect(getHourChart()).toBeVisible();
  expect(screen.getByRole("img", { name: "Cravings by trigger: Stress 100%" })).toBeVisible();
});

test("with no active habit, the button adds one", async () => {
  await openInsights(() => {}, { habits: [] });
  await press("Add a habit");

  expect(screen.getByRole("button", { name: "Start my streak" })).toBeVisible();
});

test("the resisted rate shows with its counts", async () => {
  await openInsights((database) => {
    insertCravings(database, 4, { outcome: "resisted" });
    insertCravings(database, 1, { outcome: "slipped" });
  });

  expect(screen.getByText("80%")).toBeVisible();
  expect(screen.getByText("4 of 5 resisted")).toBeVisible();
});

test("without a resisted or slipped log there is no percentage", async () => {
  await openInsights((database) => insertCravings(database, 5));

  expect(screen.getByText("5 cravings logged")).toBeVisible();
  expect(screen.queryByText(/%/)).toBeNull();
});

test("the top trigger and its suggestion follow the habit filter", async () => {
  await openInsights((database) => {
    insertCravings(database, 6, { trigger: "stress" });
    insertCravings(database, 5, { trigger: "alcohol", habitId: "alcohol" });
  });
  await choose("Alcohol");

  expect(screen.getByText("Top trigger: Alcohol")).toBeVisible();
  expect(screen.getByText(/see a doctor before you stop/)).toBeVisible();
});

test("a period that leaves too few logs says so, and offers all of them", async () => {
  await openInsights((database) => insertCravings(database, 5, { at: NOW - 40 * DAY_MS }));
  expect(screen.getByText("Too few cravings in this view")).toBeVisible();

  await press("Show all cravings");

  expect(screen.getByRole("radio", { name: "All time" })).toBeChecked();
  expect(getHourChart()).toBeVisible();
});

test("a screen reader steps through the hours", async () => {
  await openInsights((database) => insertCravings(database, 5));
  fireEvent(getHourChart(), "accessibilityAction", { nativeEvent: { actionName: "increment" } });

  expect(getHourChart()).toHaveAccessibilityValue({ text: /^6–7\sPM: 0 cravings$/ });
});

test("an edited log shows at once", async () => {
  const { database } = await openInsights((database) => insertCravings(database, 5));
  await openNewestCraving(database);
  await choose("Tired");
  await press("Save");

  expect(screen.getByText("Top trigger: Tired")).toBeVisible();
});

test("a deleted log shows at once", async () => {
  const { database } = await openInsights((database) => insertCravings(database, 5));
  await openNewestCraving(database);
  await press("Delete craving");
  await press("Delete");

  expect(screen.getByText("4 of 5 logged")).toBeVisible();
});

test("a write on another tab is read on the next focus, and not before", async () => {
  await openInsights((database) => insertCravings(database, 5));
  await openTab("Home");
  const readInsights = jest.spyOn(insightsQueries, "readInsights");

  await logCraving();
  expect(readInsights).not.toHaveBeenCalled();

  await openTab("Insights");
  expect(readInsights).toHaveBeenCalledTimes(1);
  expect(screen.getByText("6 cravings logged")).toBeVisible();
});

test("a log leaves the period when the day changes", async () => {
  await openInsights((database) => insertCravings(database, 5, { at: NOW - 29 * DAY_MS }));
  await spendInBackground(DAY_MS);

  expect(screen.getByText("Too few cravings in this view")).toBeVisible();
});

test("a free user sees a labelled sample, and none of their logs", async () => {
  const options = { tier: "free", habits: [{ kind: "smoking" }] };
  await openInsights((database) => insertCravings(database, 9, { trigger: "location" }), options);

  expect(screen.getByText("This is a sample, not your data")).toBeVisible();
  expect(screen.getByText("Top trigger: Stress")).toBeVisible();
  expect(screen.queryByText(/Location|Peak hour heads-up/)).toBeNull();
});

test("the locked preview leads to Plans", async () => {
  await openInsights(() => {}, { tier: "free", habits: [] });
  await press("Unlock insights");

  expect(screen.getByRole("radio", { name: /Lifetime/ })).toBeVisible();
});
