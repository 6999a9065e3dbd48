import { ExtensionStorage } from "@bacons/apple-targets";
import Constants from "expo-constants";
import { requestPinWidget, requestWidgetUpdate } from "react-native-android-widget";

import type { WidgetSnapshot } from "@/domain/widget-snapshot";
import { storage } from "@/stores/storage";
import { renderStoredWidget, SNAPSHOT_KEY } from "@/widget/render-widget";

export type WidgetService = {
  /** The URL scheme of this build variant. */
  scheme: string;
  saveSnapshot: (snapshot: WidgetSnapshot) => Promise<void>;
  clearSnapshot: () => Promise<void>;
  /** Android only: opens the launcher's prompt. Resolves false if the launcher has none. */
  requestPin: () => Promise<boolean>;
};

// Both as declared in app.config.ts.
const ANDROID_WIDGET_NAMES = { small: "SmallStreak", medium: "MediumStreak" };
const APP_GROUP_PREFIX = "group.com.waneapp.";

const scheme = String(Constants.expoConfig?.scheme);
const appGroupStorage = new ExtensionStorage(APP_GROUP_PREFIX + scheme);

/** WidgetKit rations reloads, and its timeline follows the clock without them. */
function updateIosWidgets(json: string): void {
  if (appGroupStorage.get(SNAPSHOT_KEY) === json) return;
  appGroupStorage.set(SNAPSHOT_KEY, json);
  ExtensionStorage.reloadWidget();
}

/** Runs for an unchanged snapshot too: the bitmap on screen may be 30 minutes old. */
async function redrawAndroidWidgets(): Promise<void> {
  for (const widgetName of Object.values(ANDROID_WIDGET_NAMES)) {
    await requestWidgetUpdate({ widgetName, renderWidget: renderStoredWidget });
  }
}

/** Each library is a no-op on the other's platform. */
export const deviceWidget: WidgetService = {
  scheme,
  async saveSnapshot(snapshot) {
    const json = JSON.stringify(snapshot);
    updateIosWidgets(json);
    storage.set(SNAPSHOT_KEY, json);
    await redrawAndroidWidgets();
  },
  async clearSnapshot() {
    appGroupStorage.remove(SNAPSHOT_KEY);
    ExtensionStorage.reloadWidget();
    storage.remove(SNAPSHOT_KEY);
    await redrawAndroidWidgets();
  },
  requestPin: () => requestPinWidget({ widgetName: ANDROID_WIDGET_NAMES.medium }),
};
