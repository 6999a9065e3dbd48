import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { LocalNotification } from "@/domain/local-notification";
import { deviceNotifications } from "@/services/notifications";

import { NOW } from "../support/fixtures";

jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  PermissionStatus: jest.requireActual("expo-modules-core").PermissionStatus,
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: "granted" })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const SOS_END: LocalNotification = {
  id: "sos-end",
  channel: "sos",
  title: "Title",
  body: "Body",
  target: { type: "sosEnd" },
  trigger: { type: "date", at: NOW + 1 },
};

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

test.each([
  ["granted", "when allowed", { status: "granted", granted: true, canAskAgain: true }],
  [
    "undetermined",
    "on a new iPhone",
    { status: "undetermined", granted: false, canAskAgain: true },
  ],
  ["undetermined", "on a new Android 13", { status: "denied", granted: false, canAskAgain: true }],
  ["denied", "after a final refusal", { status: "denied", granted: false, canAskAgain: false }],
  ["denied", "when Android blocks the app", { status: "denied", granted: true, canAskAgain: true }],
])("the permission is %s %s", async (expectedPermission, _case, response) => {
  library.getPermissionsAsync.mockResolvedValue(response);

  expect(await deviceNotifications.getPermission()).toBe(expectedPermission);
});

test("only Android has a channel by the time of the prompt", async () => {
  let channelCount;
  library.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelCount = library.setNotificationChannelAsync.mock.calls.length;
    return { status: "granted" };
  });
  await deviceNotifications.requestPermission();

  expect(channelCount).toBe(Platform.OS === "android" ? 1 : 0);
});

test("a date is rounded up to a whole second, with its channel on the trigger", async () => {
  await deviceNotifications.schedule(SOS_END);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "sos-end",
    content: { title: "Title", body: "Body", data: { type: "sosEnd" }, sound: true },
    trigger: { type: "date", date: NOW + 1000, channelId: "sos" },
  });
});

test("the SOS channel has high importance on Android", async () => {
  await deviceNotifications.schedule(SOS_END);

  const channel = { name: "SOS timer", importance: Notifications.AndroidImportance.HIGH };
  expect(library.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === "android" ? [["sos", channel]] : [],
  );
});

test("a daily reminder uses the system’s local-time trigger", async () => {
  const trigger = { type: "daily", hour: 20, minute: 5, utcOffsetMinutes: 0 } as const;
  await deviceNotifications.schedule({ ...SOS_END, channel: "reminders", trigger });

  expect(library.scheduleNotificationAsync.mock.calls[0][0].trigger).toEqual({
    type: "daily",
    hour: 20,
    minute: 5,
    channelId: "reminders",
  });
});

test("clearAll removes pending and delivered notifications", async () => {
  await deviceNotifications.clearAll();

  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test.each([
  ["sosEnd", false],
  ["plans", true],
])("in the foreground, a notification for %s has banner and sound: %s", async (type, isShown) => {
  deviceNotifications.subscribe(jest.fn());
  const [[{ handleNotification }]] = library.setNotificationHandler.mock.calls;

  expect(await handleNotification(buildResponse({ type }).notification)).toMatchObject({
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    shouldPlaySound: isShown,
  });
});

test("the tap that launched the app is reported and cleared", () => {
  library.getLastNotificationResponse.mockReturnValueOnce(buildResponse({ type: "plans" }));
  const onTap = jest.fn();
  deviceNotifications.subscribe(onTap);

  expect(onTap.mock.calls).toEqual([[{ type: "plans" }]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([undefined, { type: "habit" }, { type: "retired" }])(
  "a tap with the data %j leads to Home",
  (data) => {
    const onTap = jest.fn();
    deviceNotifications.subscribe(onTap);
    library.addNotificationResponseReceivedListener.mock.calls[0][0](buildResponse(data));

    expect(onTap).toHaveBeenCalledWith({ type: "home" });
  },
);
