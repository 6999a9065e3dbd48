import { useState } from "react";

import type { Database } from "@/db/database";
import { listHabits } from "@/db/queries/habits";
import { readPeakHour } from "@/db/queries/peak-hour";
import type { LocalNotification } from "@/domain/local-notification";
import { computeNotifications } from "@/domain/notifications";
import { createNotificationReconciler } from "@/services/notification-reconciler";
import { useEntitlementStore } from "@/stores/entitlement-store";
import { useSettingsStore } from "@/stores/settings-store";
import { useSosStore } from "@/stores/sos-store";

import { useDatabase } from "./use-database";
import { useServices } from "./use-services";

/** Reads the database itself, because a query hook can be one write behind. */
function readNotifications(database: Database): LocalNotification[] {
  const now = Date.now();
  const settings = useSettingsStore.getState();
  const sources = {
    habits: listHabits(database),
    settings,
    entitlement: useEntitlementStore.getState().entitlement,
    sosSession: useSosStore.getState().session,
    peakHour: settings.isPeakHourReminderEnabled ? readPeakHour(database, now) : null,
  };
  return computeNotifications(sources, now);
}

/** Returns the function that brings the pending notifications in line with the stored data. */
export function useNotificationSync(): () => Promise<void> {
  const database = useDatabase();
  const { notifications } = useServices();
  const [reconcile] = useState(() =>
    createNotificationReconciler(notifications, () => readNotifications(database)),
  );
  return reconcile;
}
