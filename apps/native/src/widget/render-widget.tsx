"use no memo";

import { getWidgetContent } from "@/domain/widget-content";
import { parseWidgetSnapshot } from "@/domain/widget-snapshot";
import { storage } from "@/stores/storage";

import { MessageWidget } from "./message-widget";
import { StreakWidget } from "./streak-widget";
import type { WidgetSize } from "./widget-layout";

/** In MMKV for Android, and in the App Group's UserDefaults for iOS. */
export const SNAPSHOT_KEY = "widgetSnapshot";

/**
 * Draws the stored snapshot at the current instant. The library calls these components as plain
 * functions, so their files use no hooks or fragments and opt out of React Compiler.
 */
export function renderStoredWidget(size: WidgetSize) {
  const snapshot = parseWidgetSnapshot(storage.getString(SNAPSHOT_KEY));
  const content = getWidgetContent(snapshot, Date.now());
  return content.state === "streak" ? (
    <StreakWidget content={content} size={size} />
  ) : (
    <MessageWidget messageId={content.state} size={size} />
  );
}
