import { HABIT_KINDS } from "@wane/api/habit-kinds";

import { FREE_ENTITLEMENT } from "@/domain/entitlement";
import { KIND_DETAILS } from "@/domain/habit";
import { getMilestones } from "@/domain/milestones";
import { computeNotifications, type NotificationSources } from "@/domain/notifications";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { createSosSession } from "@/domain/sos";
import { DAY_MS, SECOND_MS } from "@/domain/time";

import { createEntitlement } from "../../dev/scenarios/entitlements";
import { setTimeZone } from "../support/device";
import { buildHabit, NOW } from "../support/fixtures";

const SESSION = createSosSession({ id: "session", habitId: null, voiceSeconds: 0 }, NOW);
const PEAK_HOUR_SOURCES = {
  settings: { ...DEFAULT_SETTINGS, isPeakHourReminderEnabled: true },
  entitlement: createEntitlement("premium", NOW),
  peakHour: 21,
};
const ALL_SOURCES = {
  habits: HABIT_KINDS.map((kind, index) =>
    buildHabit({ id: kind, kind, label: "Secret", streakHours: index / 10 }),
  ),
  settings: { ...PEAK_HOUR_SOURCES.settings, reminderTime: "20:00" },
  entitlement: createEntitlement("trial", NOW),
  sosSession: SESSION,
  peakHour: 21,
};

function compute(sources: Partial<NotificationSources>, now = NOW) {
  const defaults = {
    habits: [],
    settings: DEFAULT_SETTINGS,
    entitlement: FREE_ENTITLEMENT,
    sosSession: null,
    peakHour: null,
  };
  return computeNotifications({ ...defaults, ...sources }, now);
}

/** The UTC time of each dated notification, like "2027-01-10T19:00". */
function listTimes(notifications) {
  return notifications.map(({ trigger }) => new Date(trigger.at).toISOString().slice(0, 16));
}

describe("milestones", () => {
  test("a milestone in the daytime is announced when it is reached", () => {
    const [first] = compute({ habits: [buildHabit()] });

    expect(first.title).toBe("You’ve reached 1 hour");
    expect(listTimes([first])).toEqual(["2027-01-10T19:00"]);
  });

  test.each([
    ["2027-01-10T20:59", "2027-01-10T21:59"],
    ["2027-01-10T21:00", "2027-01-11T08:00"],
    ["2027-01-11T06:59", "2027-01-11T08:00"],
    ["2027-01-11T07:01", "2027-01-11T08:01"],
  ])("the first hour from %s is announced at %s", (start, expectedTime) => {
    const streakStart = Date.parse(`${start}Z`);
    const notifications = compute({ habits: [buildHabit({ streakStart })] }, streakStart);

    expect(listTimes(notifications)[0]).toBe(expectedTime);
  });

  test("the morning is local, also on the night when the clocks change", () => {
    setTimeZone("America/New_York");
    const streakStart = Date.parse("2027-03-13T22:00:00-05:00");
    const notifications = compute({ habits: [buildHabit({ streakStart })] }, streakStart);

    expect(listTimes(notifications)[0]).toBe("2027-03-14T12:00");
  });

  test("several in one night give one notification, for the longest streak", () => {
    const habits = [buildHabit(), buildHabit({ id: "other", streakHours: 14 })];
    const morning = compute({ habits }).filter(({ trigger }) =>
      listTimes([{ trigger }]).includes("2027-01-11T08:00"),
    );

    expect(morning.map(({ title }) => title)).toEqual(["You’ve reached 1 day"]);
  });

  test("one reached last night is still announced until it has been celebrated", () => {
    const now = Date.parse("2027-01-11T03:00Z");

    expect(listTimes(compute({ habits: [buildHabit()] }, now))[0]).toBe("2027-01-11T08:00");
    expect(listTimes(compute({ habits: [buildHabit({ celebratedHours: 9 })] }, now))[0]).toBe(
      "2027-01-11T18:00",
    );
  });

  test("a backdated start announces nothing that is already reached", () => {
    const [first] = compute({ habits: [buildHabit({ streakHours: 300 })] });

    expect(first.title).toBe("You’ve reached 2 weeks");
  });

  test("the coming anniversary follows the last milestone", () => {
    const notifications = compute({ habits: [buildHabit({ kind: "weed", streakHours: 50_000 })] });

    expect(notifications.map(({ title }) => title)).toEqual(["You’ve reached 6 years"]);
  });

  test("an archived habit has none", () => {
    expect(compute({ habits: [buildHabit({ status: "archived" })] })).toEqual([]);
  });

  test("there are none when the setting is off", () => {
    const settings = { ...DEFAULT_SETTINGS, isMilestoneReminderEnabled: false };

    expect(compute({ habits: [buildHabit()], settings })).toEqual([]);
  });

  test("alcohol’s safety notices are check-ins that open the habit", () => {
    const notifications = compute({ habits: [buildHabit({ id: "wine", kind: "alcohol" })] });

    expect(notifications.slice(0, 6).map(({ title }) => title)).toEqual([
      ...Array(5).fill("Checking in"),
      "You’ve reached 1 week",
    ]);
    expect(notifications[0].target).toEqual({ type: "habit", habitId: "wine" });
  });

  test("a safety notice wins over praise at the same instant", () => {
    const habits = [buildHabit({ streakHours: 167 }), buildHabit({ id: "wine", kind: "alcohol" })];

    expect(compute({ habits })[0].title).toBe("Checking in");
  });
});

test("the daily reminder repeats at a local time", () => {
  setTimeZone("Asia/Tokyo");
  const [daily] = compute({ settings: { ...DEFAULT_SETTINGS, reminderTime: "07:05" } });

  expect(daily.trigger).toEqual({ type: "daily", hour: 7, minute: 5, utcOffsetMinutes: 540 });
});

test("the end of SOS is announced after the breaths and the wave", () => {
  expect(compute({ sosSession: SESSION })[0].trigger).toEqual({
    type: "date",
    at: NOW + (42 + 180) * SECOND_MS,
  });
});

describe("trial", () => {
  const entitlement = createEntitlement("trial", NOW);

  test("the reminder comes two days before the end", () => {
    expect(listTimes(compute({ entitlement }))).toEqual(["2027-01-13T18:00"]);
  });

  test("there is no reminder in the last two days", () => {
    expect(compute({ entitlement }, NOW + 4 * DAY_MS)).toEqual([]);
  });

  test("a paid subscription has no reminder", () => {
    expect(compute({ entitlement: createEntitlement("premium", NOW) })).toEqual([]);
  });
});

describe("peak hour", () => {
  test.each([
    [21, ["2027-01-10T20:45", "2027-01-11T20:45"]],
    [18, ["2027-01-11T17:45", "2027-01-12T17:45"]],
    [0, ["2027-01-10T23:45", "2027-01-11T23:45"]],
  ])("the notice comes each day 15 minutes before hour %i", (peakHour, expectedTimes) => {
    const notifications = compute({ ...PEAK_HOUR_SOURCES, peakHour });

    expect(listTimes(notifications).slice(0, 2)).toEqual(expectedTimes);
  });

  test("the notices stop when premium and its grace period do", () => {
    const entitlement = { ...PEAK_HOUR_SOURCES.entitlement, expiresAt: NOW + DAY_MS };

    expect(listTimes(compute({ ...PEAK_HOUR_SOURCES, entitlement })).at(-1)).toBe(
      "2027-01-13T20:45",
    );
  });

  test.each([
    ["on the free tier", { entitlement: FREE_ENTITLEMENT }],
    ["when the setting is off", { settings: DEFAULT_SETTINGS }],
    ["without a known peak", { peakHour: null }],
  ])("there is no notice %s", (_case, sources) => {
    expect(compute({ ...PEAK_HOUR_SOURCES, ...sources })).toEqual([]);
  });
});

describe("with eight new habits and every reminder", () => {
  test("60 are pending, each with its own id", () => {
    const ids = compute(ALL_SOURCES).map(({ id }) => id);

    expect(ids).toHaveLength(60);
    expect(new Set(ids).size).toBe(60);
  });

  test("the limit drops only the latest milestones", () => {
    const notifications = compute(ALL_SOURCES);
    const times = listTimes(notifications.filter(({ channel }) => channel === "milestones"));

    expect(notifications.map(({ id }) => id)).toEqual(
      expect.arrayContaining(["sos-end", "daily", "trial-end"]),
    );
    expect(times[0]).toBe("2027-01-10T18:18");
    expect(times).toEqual(times.toSorted());
  });

  test("no text names a habit or quotes a milestone", () => {
    const text = compute(ALL_SOURCES)
      .map(({ title, body }) => `${title} ${body}`.toLowerCase())
      .join("\n");
    const privatePhrases = HABIT_KINDS.flatMap((kind) => [
      "Secret",
      KIND_DETAILS[kind].name,
      KIND_DETAILS[kind].streakCaption,
      ...getMilestones(kind).flatMap(({ title, body }) => [title, body]),
    ]);

    expect(privatePhrases.filter((phrase) => text.includes(phrase.toLowerCase()))).toEqual([]);
  });
});
