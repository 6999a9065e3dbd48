import type { LocalNotification } from "@/domain/local-notification";
import type { NotificationPermission, NotificationService } from "@/services/notifications";

import { createFakeLaunchSource } from "./fake-launch-source";

type FakeNotificationState = {
  permission: NotificationPermission;
  /** What the user answers to the system's prompt. */
  promptAnswer: NotificationPermission;
  promptCount: number;
  pending: Map<string, LocalNotification>;
};

/** Keeps notifications in memory and delivers none. Tests read and change `state`. */
export function createFakeNotifications() {
  const { emit, subscribe } = createFakeLaunchSource();
  const state: FakeNotificationState = {
    permission: "undetermined",
    promptAnswer: "granted",
    promptCount: 0,
    pending: new Map(),
  };

  const service: NotificationService = {
    getPermission: async () => state.permission,
    requestPermission: async () => {
      if (state.permission === "undetermined") {
        state.promptCount++;
        state.permission = state.promptAnswer;
      }
      return state.permission;
    },
    listPendingIds: async () => [...state.pending.keys()],
    schedule: async (notification) => void state.pending.set(notification.id, notification),
    cancel: async (id) => void state.pending.delete(id),
    clearAll: async () => state.pending.clear(),
    subscribe,
  };
  return { ...service, state, tap: emit };
}
