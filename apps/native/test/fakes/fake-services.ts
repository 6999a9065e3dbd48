import type { Database } from "@/db/database";
import type { Entitlement } from "@/domain/entitlement";

import { createFakeBilling } from "../../dev/stand-ins/fake-billing";
import { createFakeNotifications } from "../../dev/stand-ins/fake-notifications";
import { createFakeDataFiles } from "./fake-data-files";
import { FakeDateTimePicker } from "./fake-date-time-picker";
import { createFakePlanClient } from "./fake-plan-client";
import { createFakeQuickActions } from "./fake-quick-actions";
import { createFakeVoice } from "./fake-voice";
import { createFakeWidget } from "./fake-widget";

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices(database: Database, entitlement: Entitlement) {
  return {
    openDatabase: jest.fn(async () => database),
    DateTimePicker: FakeDateTimePicker,
    authentication: {
      isAvailable: jest.fn(async () => true),
      authenticate: jest.fn(async () => true),
      setAppSwitcherHidden: jest.fn(async (_isHidden: boolean) => {}),
    },
    billing: createFakeBilling(entitlement),
    dataFiles: createFakeDataFiles(),
    notifications: createFakeNotifications(),
    planClient: createFakePlanClient(),
    quickActions: createFakeQuickActions(),
    system: {
      openUrl: jest.fn(async (_url: string) => {}),
      openSettings: jest.fn(async () => {}),
      copyText: jest.fn(async (_text: string) => {}),
      setColorScheme: jest.fn(),
    },
    voice: createFakeVoice(),
    widget: createFakeWidget(),
  };
}
