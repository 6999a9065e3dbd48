import type { ComponentType } from "react";

import type { Database } from "@/db/database";

import { type AuthenticationService, deviceAuthentication } from "./authentication";
import { type BillingService, unavailableBilling } from "./billing";
import { type DataFileService, deviceDataFiles } from "./data-files";
import { type DateTimePickerProps, DeviceDateTimePicker } from "./date-time-picker";
import { deviceNotifications, type NotificationService } from "./notifications";
import { createPlanClient, type PlanClient } from "./plan-client";
import { deviceQuickActions, type QuickActionService } from "./quick-actions";
import { openDeviceDatabase } from "./sqlite";
import { deviceSystem, type SystemService } from "./system";
import { deviceVoice, type VoiceService } from "./voice";
import { deviceWidget, type WidgetService } from "./widget";

/** The capabilities that an entry point hands to the app. */
export type Services = {
  openDatabase: () => Promise<Database>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  authentication: AuthenticationService;
  billing: BillingService;
  dataFiles: DataFileService;
  notifications: NotificationService;
  planClient: PlanClient;
  quickActions: QuickActionService;
  system: SystemService;
  voice: VoiceService;
  widget: WidgetService;
};

export function createDeviceServices(serverUrl: string | undefined): Services {
  return {
    openDatabase: openDeviceDatabase,
    DateTimePicker: DeviceDateTimePicker,
    authentication: deviceAuthentication,
    billing: unavailableBilling,
    dataFiles: deviceDataFiles,
    notifications: deviceNotifications,
    planClient: createPlanClient(serverUrl),
    quickActions: deviceQuickActions,
    system: deviceSystem,
    voice: deviceVoice,
    widget: deviceWidget,
  };
}
