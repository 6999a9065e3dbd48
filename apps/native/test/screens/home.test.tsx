import { screen } from "@testing-library/react-native";

import { listHabits } from "@/db/queries/habits";
import { DAY_MS, HOUR_MS, SECOND_MS } from "@/domain/time";

import {
  advanceTime,
  choose,
  openTab,
  press,
  spendInBackground,
  typeInto,
} from "../support/actions";
import { setDeviceLocale } from "../support/device";
import { renderApp } from "../support/render-app";

const getCard = (name) => screen.getByRole("button", { name });

/** The drawn card, which is the parent of its control. */
function getCardFace(name) {
  let element = getCard(name).parent;
  while (element && typeof element.type !== "string") element = element.parent;
  return element;
}

test("acceptance check 2: 36 hours at 8.00 a day shows $12.00 saved", async () => {
  await renderApp({ habits: [{ dailySpend: 8, streakHours: 36 }] });

  expect(getCardFace(/^Smoking, 1 day 12 hours/)).toHaveTextContent(/\$12\.00saved/);
});

test("the streak ticks every second", async () => {
  await renderApp({ habits: [{ streakHours: 36 }] });
  await advanceTime(SECOND_MS);

  expect(getCardFace(/^Smoking,/)).toHaveTextContent(/1day12h00m01s/);
});

test("a compact card shows the streak, money, amount and next milestone", async () => {
  await renderApp({
    tier: "premium",
    habits: [
      { streakHours: 99 },
      { kind: "weed", streakHours: 36, dailyAmount: 2, unit: "joints" },
    ],
  });

  expect(getCardFace(/^Weed,/)).toHaveTextContent(
    "Weed$15.00saved1d12h00m00s3joints avoidedNext: 2 days",
  );
});

test("a streak returns when a clock that was set back is corrected", async () => {
  await renderApp({ habits: [{ streakHours: 120 }] });
  await spendInBackground(-30 * DAY_MS);
  expect(getCard(/^Smoking, 0 minutes, \$0\.00 saved/)).toBeVisible();

  await spendInBackground(30 * DAY_MS);
  expect(getCard(/^Smoking, 5 days/)).toBeVisible();
});

test("the date follows the device's language", async () => {
  setDeviceLocale({ languageTag: "de-DE" });
  await renderApp();

  expect(screen.getByText("Sonntag, 10. Januar")).toBeVisible();
});

test("the withdrawal warning shows on the free tier at 96 hours without alcohol", async () => {
  await renderApp({ habits: [{ kind: "alcohol", streakHours: 96 }] });
  await press(/Know the warning signs/);

  expect(getCard(/^Call SAMHSA/)).toBeVisible();
});

test("changing the currency relabels the amounts without converting them", async () => {
  await renderApp({ habits: [{ dailySpend: 8, streakHours: 36 }] });
  await openTab("Settings");
  await press("Currency");
  expect(screen.getByText(/doesn’t convert/)).toBeVisible();
  await typeInto("Search currencies", " euro");
  await choose("Euro");
  await openTab("Home");

  expect(getCard(/€12\.00 saved/)).toBeVisible();
});

test("the drawer totals the money of every habit and streak", async () => {
  await renderApp({
    tier: "premium",
    habits: [
      { streakHours: 24, earlierStreakHours: [48] },
      { kind: "weed", streakHours: 24 },
    ],
  });
  await press("Open menu");

  expect(screen.getByText("$40.00", { includeHiddenElements: true })).toBeOnTheScreen();
});

describe("the free limit", () => {
  test("acceptance check 3: Add habit opens Plans and creates no habit", async () => {
    const { database } = await renderApp({ scenario: "one-habit" });
    await press("Add habit");

    expect(screen.getByRole("radio", { name: /Yearly/ })).toBeVisible();
    expect(listHabits(database)).toHaveLength(1);
  });

  test("after a lapse, Log craving names the habit that it will save to", async () => {
    await renderApp({ scenario: "premium-expired", settings: { leadHabitId: "alcohol" } });
    await press("Log craving");

    expect(screen.getByRole("radio", { name: "Smoking" })).toBeChecked();
  });

  test("after a lapse, later habits are marked read-only and still tick", async () => {
    await renderApp({ scenario: "premium-expired" });
    await advanceTime(HOUR_MS);

    expect(getCard(/^Smoking,.*weeks\.$/)).toBeVisible();
    expect(getCard(/^Alcohol, 41 days 4 hours.*Read-only/)).toBeVisible();
  });
});

describe("a celebration", () => {
  test("opens when a milestone is reached", async () => {
    await renderApp({ habits: [{ streakHours: 71.99 }] });
    await advanceTime(60 * SECOND_MS);

    expect(screen.getByText("3 days smoke-free, and $30.00 still in your pocket.")).toBeVisible();
  });

  test("opens once for everything reached during a long absence", async () => {
    const { relaunch } = await renderApp({
      tier: "premium",
      habits: [{ streakHours: 2 }, { kind: "weed" }],
    });
    await relaunch(15 * DAY_MS);
    await press("Keep going");
    await relaunch();

    expect(screen.queryByText("Milestone reached")).toBeNull();
  });

  test("hides a locked milestone's title", async () => {
    const { relaunch } = await renderApp({ habits: [{ streakHours: 160 }] });
    await relaunch(DAY_MS);

    expect(screen.getByRole("heading", { name: "Look how far you’ve come" })).toBeVisible();
  });
});

describe("a database that fails to open", () => {
  const failOnce = ({ services }) =>
    services.openDatabase.mockRejectedValueOnce(new Error("SQLITE_IOERR"));

  test("still offers the emergency number", async () => {
    await renderApp({ beforeLaunch: failOnce });

    expect(getCard(/^Call Emergency services, 911/)).toBeVisible();
  });

  test("opens whole on Retry", async () => {
    await renderApp({ scenario: "one-habit", beforeLaunch: failOnce });
    await press("Retry");

    expect(getCard(/^Smoking, 12 days/)).toBeVisible();
  });
});

test("a render error shows Retry in place of a crash", async () => {
  const logError = jest.spyOn(console, "error").mockImplementation(() => {});
  const { connection, relaunch } = await renderApp({ scenario: "one-habit" });
  connection.run("UPDATE habits SET kind = 'unknown'");
  await relaunch();
  expect(screen.getByText("Something went wrong.")).toBeVisible();

  connection.run("UPDATE habits SET kind = 'smoking'");
  await advanceTime(SECOND_MS);
  await press("Retry");
  expect(getCard(/^Smoking, 12 days/)).toBeVisible();
  logError.mockRestore();
});
