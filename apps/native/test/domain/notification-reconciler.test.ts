import { createNotificationReconciler } from "@/services/notification-reconciler";

import { createFakeNotifications } from "../../dev/stand-ins/fake-notifications";
import { NOW } from "../support/fixtures";

function buildNotification(id: string, at = NOW) {
  const text = { title: "Title", body: "Body" };
  return {
    id,
    channel: "reminders",
    ...text,
    target: { type: "home" },
    trigger: { type: "date", at },
  };
}

function createReconciler(...ids: string[]) {
  const service = createFakeNotifications();
  service.state.permission = "granted";
  const schedule = jest.spyOn(service, "schedule");
  const readExpected = jest.fn().mockReturnValue(ids.map((id) => buildNotification(id)));
  const reconcile = createNotificationReconciler(service, readExpected);
  return { service, schedule, readExpected, reconcile };
}

test("an unchanged notification is scheduled once", async () => {
  const { schedule, reconcile } = createReconciler("first");
  await reconcile();
  await reconcile();
  await reconcile();

  expect(schedule).toHaveBeenCalledTimes(1);
});

test("a changed notification is replaced", async () => {
  const { service, readExpected, reconcile } = createReconciler("first");
  await reconcile();
  readExpected.mockReturnValue([buildNotification("first", NOW + 1)]);
  await reconcile();

  expect([...service.state.pending.values()]).toEqual([buildNotification("first", NOW + 1)]);
});

test("a notification that is no longer expected is cancelled", async () => {
  const { service, readExpected, reconcile } = createReconciler("first", "second");
  await reconcile();
  readExpected.mockReturnValue([buildNotification("second")]);
  await reconcile();

  expect(await service.listPendingIds()).toEqual(["second"]);
});

test("a notification that the system lost is scheduled again", async () => {
  const { service, reconcile } = createReconciler("first");
  await reconcile();
  await service.clearAll();
  await reconcile();

  expect(await service.listPendingIds()).toEqual(["first"]);
});

test("a new process schedules again what is listed as pending", async () => {
  const { service, schedule, readExpected, reconcile } = createReconciler("first");
  await reconcile();
  await createNotificationReconciler(service, readExpected)();

  expect(schedule).toHaveBeenCalledTimes(2);
});

test("nothing stays pending without permission", async () => {
  const { service, reconcile } = createReconciler("first");
  await reconcile();
  service.state.permission = "denied";
  await reconcile();

  expect(await service.listPendingIds()).toEqual([]);
});

test("overlapping runs take turns, so neither repeats the other’s work", async () => {
  const { schedule, reconcile } = createReconciler("first");
  await Promise.all([reconcile(), reconcile()]);

  expect(schedule).toHaveBeenCalledTimes(1);
});

test("a failed notification blocks no other, and the next run tries it again", async () => {
  const { service, schedule, reconcile } = createReconciler("first", "second");
  schedule.mockRejectedValueOnce(new Error("Scheduler failed"));

  await reconcile();
  expect(await service.listPendingIds()).toEqual(["second"]);
  await reconcile();
  expect(await service.listPendingIds()).toEqual(["second", "first"]);
});

test("a run that rejects does not block the next", async () => {
  const { service, reconcile } = createReconciler("first");
  jest.spyOn(service, "listPendingIds").mockRejectedValueOnce(new Error("Scheduler failed"));
  await expect(reconcile()).rejects.toThrow("Scheduler failed");
  await reconcile();

  expect(await service.listPendingIds()).toEqual(["first"]);
});
