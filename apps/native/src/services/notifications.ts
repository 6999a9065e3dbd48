import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type Notification,
  type NotificationBehavior,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  type NotificationTriggerInput,
  PermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from "expo-notifications";
import { Platform } from "react-native";

import { type LaunchTarget, parseLaunchTarget } from "@/domain/launch-target";
import type { LocalNotification, NotificationChannel } from "@/domain/local-notification";
import { SECOND_MS } from "@/domain/time";

/** "undetermined" while the system would still show its prompt. */
export type NotificationPermission = "undetermined" | "granted" | "denied";

export type NotificationService = {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  listPendingIds: () => Promise<string[]>;
  /** Replaces a pending notification that has the same id. */
  schedule: (notification: LocalNotification) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Removes pending and delivered notifications. */
  clearAll: () => Promise<void>;
  /**
   * Shows notifications in the foreground and reports each tap once, starting with the tap that
   * launched the app. Returns the function that unsubscribes.
   */
  subscribe: (onTap: (target: LaunchTarget) => void) => () => void;
};

// Android fixes a channel's importance at creation, so a new importance needs a new id.
const CHANNELS = {
  sos: { name: "SOS timer", importance: AndroidImportance.HIGH },
  milestones: { name: "Milestones", importance: AndroidImportance.DEFAULT },
  reminders: { name: "Reminders", importance: AndroidImportance.DEFAULT },
};

async function createChannel(channel: NotificationChannel): Promise<void> {
  if (Platform.OS === "android") await setNotificationChannelAsync(channel, CHANNELS[channel]);
}

function toPermission(response: NotificationPermissionsStatus): NotificationPermission {
  if (response.status === PermissionStatus.GRANTED) return "granted";
  // Android 13 reports the status "denied" before it has ever asked.
  return response.canAskAgain && !response.granted ? "undetermined" : "denied";
}

function toTriggerInput({ trigger, channel }: LocalNotification): NotificationTriggerInput {
  if (trigger.type === "daily") {
    const { hour, minute } = trigger;
    return { type: SchedulableTriggerInputTypes.DAILY, hour, minute, channelId: channel };
  }
  // iOS rounds down to whole seconds, which would fire early or give a date in the past.
  const date = Math.ceil(trigger.at / SECOND_MS) * SECOND_MS;
  return { type: SchedulableTriggerInputTypes.DATE, date, channelId: channel };
}

function getTarget({ request }: Notification): LaunchTarget {
  return parseLaunchTarget(request.content.data);
}

async function getForegroundBehavior(notification: Notification): Promise<NotificationBehavior> {
  // The SOS screen shows the end of its own timer.
  const isShown = getTarget(notification).type !== "sosEnd";
  return {
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    // Android shows no banner without sound.
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  };
}

export const deviceNotifications: NotificationService = {
  getPermission: async () => toPermission(await getPermissionsAsync()),
  requestPermission: async () => {
    // Android 13 shows its prompt only once a channel exists.
    await createChannel("reminders");
    return toPermission(
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  },
  listPendingIds: async () =>
    (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  schedule: async (notification) => {
    const { id, channel, title, body, target } = notification;
    await createChannel(channel);
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: target, sound: true },
      trigger: toTriggerInput(notification),
    });
  },
  cancel: (id) => cancelScheduledNotificationAsync(id),
  clearAll: async () => {
    await Promise.all([cancelAllScheduledNotificationsAsync(), dismissAllNotificationsAsync()]);
  },
  subscribe: (onTap) => {
    function handleResponse({ notification }: NotificationResponse) {
      // The library keeps the last response, and the next subscriber would receive it again.
      clearLastNotificationResponse();
      onTap(getTarget(notification));
    }

    setNotificationHandler({ handleNotification: getForegroundBehavior });
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
