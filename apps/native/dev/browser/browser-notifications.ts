import type { NotificationService } from "@/services/notifications";

import { devStorage } from "../dev-storage";
import { createFakeNotifications } from "../stand-ins/fake-notifications";

const PERMISSION_KEY = "notificationPermission";

// Stored, so that the answer survives a reload. `?notifications=denied` sets it.
const requestedPermission = new URLSearchParams(location.search).get("notifications");
if (requestedPermission !== null) devStorage.set(PERMISSION_KEY, requestedPermission);

async function getPermission() {
  const permission = devStorage.getString(PERMISSION_KEY);
  return permission === "granted" || permission === "denied" ? permission : "undetermined";
}

/** The preview delivers nothing, and grants permission without a prompt. */
export const browserNotifications: NotificationService = {
  ...createFakeNotifications(),
  getPermission,
  requestPermission: async () => {
    if ((await getPermission()) === "undetermined") devStorage.set(PERMISSION_KEY, "granted");
    return getPermission();
  },
};
