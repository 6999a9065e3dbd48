import type { LocalNotification } from "@/domain/local-notification";

import type { NotificationService } from "./notifications";

/** Returns the function that makes the pending notifications equal to `readExpected()`. */
export function createNotificationReconciler(
  service: NotificationService,
  readExpected: () => LocalNotification[],
): () => Promise<void> {
  // Empty at launch, so the first run schedules everything again. A force stop on Android drops
  // the alarms, while the library still lists them as pending.
  let scheduledJsonById = new Map<string, string>();
  let lastRun = Promise.resolve();

  async function reconcile(): Promise<void> {
    const [permission, pendingIds] = await Promise.all([
      service.getPermission(),
      service.listPendingIds(),
    ]);
    const expected = permission === "granted" ? readExpected() : [];
    const obsoleteIds = pendingIds.filter((id) => !expected.some((entry) => entry.id === id));
    // Cancelling first keeps the count below the system's limit.
    await Promise.allSettled(obsoleteIds.map((id) => service.cancel(id)));

    const previousJsonById = scheduledJsonById;
    scheduledJsonById = new Map();
    // A failed notification stays out of the map, so the next run tries it again.
    await Promise.allSettled(
      expected.map(async (notification) => {
        const { id } = notification;
        const json = JSON.stringify(notification);
        const isUnchanged = pendingIds.includes(id) && previousJsonById.get(id) === json;
        if (!isUnchanged) await service.schedule(notification);
        scheduledJsonById.set(id, json);
      }),
    );
  }

  // Each run waits for the previous one, whether that succeeded or failed.
  return () => (lastRun = lastRun.then(reconcile, reconcile));
}
