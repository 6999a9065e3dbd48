import { useEffect, useEffectEvent } from "react";

import { useEntitlementStore } from "@/stores/entitlement-store";
import { incrementRevision, useRevisionStore } from "@/stores/revision-store";
import { useSettingsStore } from "@/stores/settings-store";
import { useSosStore } from "@/stores/sos-store";

import { useAccess } from "./use-access";
import { useAppStateEffect } from "./use-app-state";
import { useFormat } from "./use-format";
import { useNotificationSync } from "./use-notification-sync";
import { useWidgetSync } from "./use-widget-sync";

/** The only function that updates notifications and the widget from stored data. */
export function useDerivedState(): void {
  const revision = useRevisionStore((state) => state.revision);
  const settings = useSettingsStore();
  const entitlement = useEntitlementStore((state) => state.entitlement);
  const session = useSosStore((state) => state.session);
  const access = useAccess();
  const format = useFormat();
  const syncNotifications = useNotificationSync();
  const syncWidget = useWidgetSync();

  // A failure must not break a screen. The next write or foreground tries again.
  const syncAll = useEffectEvent(
    () => void Promise.allSettled([syncNotifications(), syncWidget()]),
  );

  useAppStateEffect("active", incrementRevision);
  useEffect(() => syncAll(), [revision, settings, entitlement, session, access, format]);
}
