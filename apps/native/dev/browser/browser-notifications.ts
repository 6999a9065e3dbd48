import { createFakeNotifications } from "../stand-ins/fake-notifications";

export const browserNotifications = createFakeNotifications();
