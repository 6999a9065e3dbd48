import { screen } from "@testing-library/react-native";

import { listCravings } from "@/db/queries/cravings";
import { getHabit, listHabits } from "@/db/queries/habits";
import { findPlan } from "@/db/queries/plans";
import { getMilestones } from "@/domain/milestones";
import { DAY_MS } from "@/domain/time";

import { choose, pickTime, press, typeInto } from "../support/actions";
import { setWritesFailing } from "../support/database";
import { NOW } from "../support/fixtures";
import { renderApp } from "../support/render-app";

function openDetail(habit = {}, options = {}) {
  const seed = { kind: "smoking", streakHours: 120, ...habit } as const;
  return renderApp({ habits: [seed], url: `wane://habit/${seed.kind}`, ...options });
}

const getStreak = (name) => screen.getByRole("img", { name });

describe("a relapse", () => {
  test("acceptance check 4: resets a 5-day streak, which becomes history and the longest", async () => {
    await openDetail();
    await press("Record relapse");
    await press("Record relapse and restart");

    expect(getStreak(/^Smoking, 0 minutes/)).toBeVisible();
    expect(screen.getByText("5 days")).toBeVisible();
    expect(screen.getByText("5 d")).toBeVisible();
  });

  test("can be backdated, with a note", async () => {
    await openDetail({ streakHours: 240 });
    await press("Record relapse");
    await pickTime(/^When/, "2027-01-07T18:00");
    await typeInto("Note", "Late party");
    await press("Record relapse and restart");

    expect(getStreak(/^Smoking, 3 days/)).toBeVisible();
    expect(screen.getByText("Late party")).toBeVisible();
  });

  test("before the streak began is refused beside the field", async () => {
    const { database } = await openDetail();
    await press("Record relapse");
    await pickTime(/^When/, "2027-01-01T09:00");
    await press("Record relapse and restart");

    expect(screen.getByText(/before this streak began/)).toBeVisible();
    expect(getHabit(database, "smoking").streakStart).toBe(NOW - 5 * DAY_MS);
  });

  test("can be undone from the history", async () => {
    await openDetail({ streakHours: 24, earlierStreakHours: [96] });
    await press("Undo relapse");
    await press("Restore my streak");

    expect(getStreak(/^Smoking, 5 days/)).toBeVisible();
  });

  test("in gambling shows no money, and offers the gambling and crisis lines", async () => {
    await openDetail({ kind: "gambling" });
    await press("Record relapse");

    expect(screen.queryByText(/\$/)).toBeNull();
    expect(screen.getByRole("button", { name: /^Call 988/ })).toBeVisible();
    expect(screen.getByRole("button", { name: /1-800-MY-RESET/ })).toBeVisible();
  });

  test("in alcohol brings the withdrawal warning back", async () => {
    await openDetail({ kind: "alcohol", streakHours: 500 });
    await press("Record relapse");
    await press("Record relapse and restart");

    expect(screen.getByText("Shaking, sweating or sick?")).toBeVisible();
  });
});

describe("a craving", () => {
  async function logCraving() {
    const app = await openDetail();
    await press("Log craving");
    await choose("4, Strong");
    await choose("Stress");
    await typeInto("Note", "Deadline");
    return app;
  }

  async function openSavedCraving() {
    const app = await logCraving();
    await press("Save");
    await choose("Cravings");
    await press(/^Stress, Logged/);
    return app;
  }

  test("is saved with its details and the current time", async () => {
    const { database } = await logCraving();
    await press("Save");

    expect(listCravings(database, "smoking", 5)).toMatchObject([
      {
        at: NOW,
        intensity: 4,
        trigger: "stress",
        note: "Deadline",
        outcome: "logged",
        viaSos: false,
      },
    ]);
  });

  test("without an intensity and a trigger asks for both", async () => {
    const { database } = await openDetail();
    await press("Log craving");
    await press("Save");

    expect(screen.getByText("Pick how strong it was.")).toBeVisible();
    expect(screen.getByText("Pick one, or Other.")).toBeVisible();
    expect(listCravings(database, "smoking", 5)).toEqual([]);
  });

  test("in the future is refused", async () => {
    const { database } = await logCraving();
    await pickTime(/^When/, "2027-01-10T23:00");
    await press("Save");

    expect(screen.getByText(/in the future/)).toBeVisible();
    expect(listCravings(database, "smoking", 5)).toEqual([]);
  });

  test("with a note over 280 characters is refused, and the note is kept whole", async () => {
    await logCraving();
    await typeInto("Note", "a".repeat(281));
    await press("Save");

    expect(screen.getByText("Keep it to 280 characters or fewer.")).toBeVisible();
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("a".repeat(281));
  });

  test("that fails to save stays in the sheet with a message", async () => {
    const { database } = await logCraving();
    setWritesFailing(database, true);
    await press("Save");

    expect(screen.getByText(/That didn’t save/)).toBeVisible();
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Deadline");
  });

  test("with a typed note is not dropped without a question", async () => {
    await logCraving();
    await press("Close");
    await press("Keep editing");

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Deadline");
  });

  test("can be edited", async () => {
    await openSavedCraving();
    await choose("Tired");
    await press("Save");

    expect(screen.getByRole("button", { name: /^Tired, Logged.*Deadline/ })).toBeVisible();
  });

  test("can be deleted", async () => {
    await openSavedCraving();
    await press("Delete craving");
    await press("Delete");

    expect(screen.getByText(/No cravings logged yet/)).toBeVisible();
  });
});

describe("the menu", () => {
  async function pressMenuItem(name) {
    await press("More actions");
    await press(name);
  }

  test("edits the habit", async () => {
    await openDetail();
    await pressMenuItem("Edit");
    await typeInto("Daily spend", "20");
    await typeInto("Name, optional", "Roll-ups");
    await press("Save changes");

    expect(getStreak(/^Roll-ups, 5 days, \$100\.00 saved/)).toBeVisible();
  });

  test("changing the kind warns that it removes the plan, and does", async () => {
    const { database } = await renderApp({
      scenario: "multiple-habits",
      url: "wane://habit/smoking",
    });
    await pressMenuItem("Edit");
    await choose("Vaping");
    expect(screen.getByText(/removes this habit’s plan/)).toBeVisible();

    await press("Save changes");
    expect(findPlan(database, "smoking")).toBeNull();
  });

  test("archives the habit, which can then be restored", async () => {
    await openDetail();
    await pressMenuItem("Archive");
    await press("Archive habit");
    await press("See archived habits");
    await press("Restore Smoking");
    await press("Back");

    expect(screen.getByRole("button", { name: /^Smoking, 0 minutes/ })).toBeVisible();
  });

  test("deletes the habit only after confirmation", async () => {
    const { database } = await openDetail();
    await pressMenuItem("Delete");
    expect(listHabits(database)).toHaveLength(1);

    await press("Delete habit");
    expect(screen.getByRole("button", { name: "Add your first habit" })).toBeVisible();
  });

  test("chooses the habit that leads on Home", async () => {
    await renderApp({ scenario: "multiple-habits", url: "wane://habit/gambling" });
    await pressMenuItem("Show first on Home");
    await press("Back");

    expect(screen.getAllByRole("button", { name: /saved\. Next/ })[0]).toHaveAccessibleName(
      /^Gambling/,
    );
  });
});

describe("after premium lapses", () => {
  test.each(["Log craving", "Record relapse"])(
    "%s explains that the habit is read-only",
    async (name) => {
      await renderApp({ scenario: "premium-expired", url: "wane://habit/alcohol" });
      await press(name);

      expect(screen.getByText("This habit is read-only")).toBeVisible();
    },
  );

  test("restoring an archived habit opens Plans", async () => {
    const { database } = await renderApp({
      scenario: "premium-expired",
      url: "wane://habit/sugar",
    });
    await press("Restore habit");

    expect(screen.getByRole("radio", { name: /Yearly/ })).toBeVisible();
    expect(getHabit(database, "sugar").status).toBe("archived");
  });
});

describe("the timeline", () => {
  async function openTimeline(options = {}) {
    await openDetail({ kind: "doomscrolling", streakHours: 73 }, options);
    await press("See all milestones");
  }

  test("acceptance check 9: at 73 hours, mental-clarity items to 72 hours are reached and later ones locked", async () => {
    const milestones = getMilestones("doomscrolling");
    const reached = milestones.filter(({ offsetHours }) => offsetHours <= 72);
    await openTimeline();

    expect(screen.getByRole("heading", { name: "Mental clarity" })).toBeVisible();
    for (const { title } of reached) expect(screen.getByText(title)).toBeVisible();
    expect(screen.getAllByText(/^Reached /)).toHaveLength(reached.length);
    expect(screen.getAllByText("Premium milestone")).toHaveLength(
      milestones.length - reached.length,
    );
  });

  test("shows a locked milestone's time, progress and date", async () => {
    await openTimeline();

    expect(screen.getByText("1 week · 3 d 23 h to go")).toBeVisible();
    expect(screen.getByText("On Jan 14, 2027")).toBeVisible();
  });

  test("with premium names every milestone and its source", async () => {
    await openTimeline({ tier: "premium" });

    expect(screen.queryByText("Premium milestone")).toBeNull();
    expect(screen.getByText(/Source: Lambert/)).toBeVisible();
  });
});
