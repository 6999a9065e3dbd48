import { screen } from "@testing-library/react-native";

import { getSosEnd } from "@/domain/sos";
import { DAY_MS, HOUR_MS } from "@/domain/time";
import { navigationRef } from "@/navigation/navigation-ref";
import { useSettingsStore } from "@/stores/settings-store";
import { useSosStore } from "@/stores/sos-store";

import { openTab, pickTime, press, setSwitch, spendInBackground } from "../support/actions";
import { setTimeZone } from "../support/device";
import { NOW } from "../support/fixtures";
import { renderApp } from "../support/render-app";

const OFFER_TITLE = "Hear about your milestones";

async function renderWithPermission(permission, options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({
    habits: options.scenario ? [] : [{ kind: "smoking", streakHours: 23 }],
    ...options,
    beforeLaunch: ({ services }) => {
      services.notifications.state.permission = permission;
    },
  });
  const { state } = app.services.notifications;
  const listPending = (idPrefix: string) =>
    [...state.pending.values()].filter(({ id }) => id.startsWith(idPrefix));
  return { ...app, state, listPending };
}

async function openReminders() {
  await openTab("Settings");
  await press("Reminders");
}

describe("permission", () => {
  test("nothing asks for it at launch or during SOS", async () => {
    const { state } = await renderWithPermission("undetermined");
    await press("SOS");

    expect(state.promptCount).toBe(0);
  });

  test("Home makes no offer before there is a habit", async () => {
    await renderApp();

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test("accepting the offer on Home schedules the milestones", async () => {
    const { listPending } = await renderWithPermission("undetermined");
    await press("Turn on reminders");

    expect(listPending("milestone")[0].trigger).toEqual({ type: "date", at: NOW + HOUR_MS });
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test("a dismissed offer asks nothing and does not return", async () => {
    const { state, relaunch } = await renderWithPermission("undetermined");
    await press("Dismiss");
    await relaunch();

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
    expect(state.promptCount).toBe(0);
  });

  test("after a refusal, Reminders explains and offers the system settings", async () => {
    const { state, services } = await renderWithPermission("undetermined");
    state.promptAnswer = "denied";
    await openReminders();
    await press("Allow notifications");
    await press("Open settings");

    expect(screen.getByText(/^Milestones show in the app only/)).toBeVisible();
    expect(services.system.openSettings).toHaveBeenCalled();
  });

  test("Settings says when it is denied", async () => {
    await renderWithPermission("denied");
    await openTab("Settings");

    expect(screen.getByText("Not allowed")).toBeVisible();
  });

  test("allowing it in the system settings takes effect on return", async () => {
    const { state, listPending } = await renderWithPermission("denied");
    await openReminders();
    state.permission = "granted";
    await spendInBackground(0);

    expect(screen.queryByText("Notifications are off")).toBeNull();
    expect(listPending("milestone")).not.toEqual([]);
  });
});

describe("the Reminders screen", () => {
  test("switching the daily reminder on asks for permission and schedules 20:00", async () => {
    const { listPending } = await renderWithPermission("undetermined");
    await openReminders();
    await setSwitch("Daily reminder", true);

    expect(listPending("daily")).toMatchObject([{ trigger: { hour: 20, minute: 0 } }]);
  });

  test("a picked time moves the daily reminder, and Settings shows it", async () => {
    const settings = { reminderTime: "20:00" };
    const { listPending } = await renderWithPermission("granted", { settings });
    await openReminders();
    await pickTime("Reminder time", "2027-01-10T07:30");
    await press("Back");

    expect(listPending("daily")).toMatchObject([{ trigger: { hour: 7, minute: 30 } }]);
    expect(screen.getByText(/^7:30\sAM$/)).toBeVisible();
  });

  test("switching everything off leaves nothing pending", async () => {
    const settings = { reminderTime: "20:00" };
    const { state } = await renderWithPermission("granted", { settings });
    await openReminders();
    await setSwitch("Milestones", false);
    await setSwitch("Daily reminder", false);

    expect(state.pending.size).toBe(0);
  });

  test("the peak hour notice leads to Plans on the free tier", async () => {
    await renderWithPermission("granted");
    await openReminders();
    await setSwitch("Peak hour heads-up", true);

    expect(navigationRef.getCurrentRoute().name).toBe("Plans");
    expect(useSettingsStore.getState().isPeakHourReminderEnabled).toBe(false);
  });

  test("with premium, the peak hour notice is scheduled at a quarter to the hour", async () => {
    const { listPending } = await renderWithPermission("granted", { scenario: "multiple-habits" });
    await openReminders();
    await setSwitch("Peak hour heads-up", true);

    expect(screen.getByText(/^At \d+:45\s[AP]M, 15 minutes before/)).toBeVisible();
    expect(new Date(listPending("peak-hour")[0].trigger.at).getMinutes()).toBe(45);
  });
});

describe("the pending set", () => {
  test("SOS schedules its end beforehand, and closing cancels it", async () => {
    const { listPending } = await renderWithPermission("granted");
    await press("SOS");
    await press("Skip to the timer");
    const at = getSosEnd(useSosStore.getState().session);
    expect(listPending("sos-end")).toMatchObject([{ trigger: { at } }]);

    await press("Close");
    expect(listPending("sos-end")).toEqual([]);
  });

  test("a relapse moves the milestones to the new streak", async () => {
    const { listPending } = await renderWithPermission("granted", { url: "wane://habit/smoking" });
    await press("Record relapse");
    await press("Record relapse and restart");

    expect(listPending("milestone").find(({ trigger }) => trigger.at === NOW + HOUR_MS).title).toBe(
      "You’ve reached 1 hour",
    );
  });

  test("a trial has its reminder", async () => {
    const { listPending } = await renderWithPermission("granted", { tier: "trial" });

    expect(listPending("trial-end")).toMatchObject([{ trigger: { at: NOW + 3 * DAY_MS } }]);
  });

  test("the daily reminder is scheduled again in a new time zone", async () => {
    const { listPending } = await renderWithPermission("granted", {
      settings: { reminderTime: "20:00" },
    });
    setTimeZone("Asia/Tokyo");
    await spendInBackground(0);

    expect(listPending("daily")).toMatchObject([{ trigger: { hour: 20, utcOffsetMinutes: 540 } }]);
  });

  test("a failing scheduler breaks no screen", async () => {
    const failure = () => Promise.reject(new Error("Scheduler failed"));
    await renderApp({
      scenario: "one-habit",
      beforeLaunch: ({ services }) => {
        Object.assign(services.notifications, {
          getPermission: failure,
          requestPermission: failure,
          listPendingIds: failure,
        });
        services.quickActions.register.mockImplementation(failure);
      },
    });
    await openReminders();
    await setSwitch("Daily reminder", true);

    expect(screen.getByText("Notifications are off")).toBeVisible();
  });
});
