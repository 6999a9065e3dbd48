import { fireEvent, screen } from "@testing-library/react-native";

import { listHabits } from "@/db/queries/habits";
import { MINUTE_MS } from "@/domain/time";

import { advanceTime, choose, flushUpdates, pickTime, press, typeInto } from "../support/actions";
import { setWritesFailing } from "../support/database";
import { setDeviceLocale, setTimeZone } from "../support/device";
import { renderApp } from "../support/render-app";

async function openForm(kind = "Smoking") {
  const app = await renderApp();
  await press("Add your first habit");
  await choose(kind);
  return app;
}

test("acceptance check 1: a new habit counts from 0 with $0.00 saved", async () => {
  await openForm();
  await typeInto("Daily spend", "10.00");
  await press("Start my streak");

  expect(screen.getByRole("button", { name: /^Smoking, 0 minutes, \$0\.00 saved/ })).toBeVisible();
});

test("the streak starts at the moment of saving, not of opening the form", async () => {
  await openForm();
  await typeInto("Daily spend", "10");
  await advanceTime(10 * MINUTE_MS);
  await press("Start my streak");

  expect(screen.getByRole("button", { name: /^Smoking, 0 minutes, \$0\.00 saved/ })).toBeVisible();
});

test("the yearly saving follows the spend as it is typed", async () => {
  await openForm();
  await typeInto("Daily spend", "8,50");

  expect(screen.getByText("That’s $3,103 back in a year.")).toBeVisible();
});

test("a pasted currency sign is dropped from the spend", async () => {
  await openForm();
  await typeInto("Daily spend", "€12.5");

  expect(screen.getByLabelText("Daily spend")).toHaveDisplayValue("12.5");
});

test("a future start is refused beside its field", async () => {
  const { database } = await openForm();
  await pickTime(/^Quit since/, "2027-01-10T23:00");
  await press("Start my streak");

  expect(screen.getByText(/in the future/)).toBeVisible();
  expect(listHabits(database)).toEqual([]);
});

test("a picked local time is stored as that instant and shown again as picked", async () => {
  setTimeZone("America/Los_Angeles");
  const { database } = await openForm();
  await pickTime(/^Quit since/, "2027-01-05T09:00");
  expect(screen.getByText(/Jan 5, 2027.*9:00\sAM/)).toBeVisible();
  await press("Start my streak");

  expect(listHabits(database)[0]?.streakStart).toBe(Date.parse("2027-01-05T17:00:00Z"));
});

test("a spend over the limit is refused, and saves once corrected", async () => {
  const { database } = await openForm();
  await typeInto("Daily spend", "10000.01");
  await press("Start my streak");
  expect(screen.getByText("Enter 10,000 or less.")).toBeVisible();

  await typeInto("Daily spend", "10000");
  await press("Start my streak");
  expect(listHabits(database)).toMatchObject([{ dailySpend: 10_000 }]);
});

test("saving without a kind asks for one", async () => {
  await renderApp();
  await press("Add your first habit");
  await press("Start my streak");

  expect(screen.getByText("Pick what you’re quitting.")).toBeVisible();
});

test("the amount is saved with the chosen unit", async () => {
  const { database } = await openForm("Doomscrolling");
  await typeInto("Per day, optional", "90");
  await choose("minutes");
  await press("Start my streak");

  expect(listHabits(database)).toMatchObject([{ dailyAmount: 90, unit: "minutes" }]);
});

test("the spend is in the device's currency", async () => {
  setDeviceLocale({ currencyCode: "JPY" });
  await openForm();
  await typeInto("Daily spend", "580");

  expect(screen.getByText("That’s ¥211,700 back in a year.")).toBeVisible();
});

test("choosing alcohol shows the withdrawal warning", async () => {
  await openForm("Alcohol");

  expect(screen.getByText("Drinking heavily?")).toBeVisible();
});

test("a double tap saves one habit", async () => {
  const { database } = await renderApp({ tier: "premium" });
  await press("Add your first habit");
  await choose("Smoking");
  const button = screen.getByRole("button", { name: "Start my streak" });
  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();

  expect(listHabits(database)).toHaveLength(1);
});

test("a failed write shows a message and keeps the form", async () => {
  const { database } = await openForm();
  await typeInto("Daily spend", "7");
  setWritesFailing(database, true);
  await press("Start my streak");

  expect(screen.getByText(/That didn’t save/)).toBeVisible();
  expect(screen.getByLabelText("Daily spend")).toHaveDisplayValue("7");
});

test("closing a filled form asks before discarding it", async () => {
  await openForm();
  await press("Close");
  await press("Keep editing");
  expect(screen.getByRole("radio", { name: "Smoking" })).toBeChecked();

  await press("Close");
  await press("Discard");
  expect(screen.getByRole("button", { name: "Add your first habit" })).toBeVisible();
});
