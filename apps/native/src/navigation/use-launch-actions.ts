import { useEffect } from "react";
import { Linking } from "react-native";

import { listHabits } from "@/db/queries/habits";
import type { LaunchTarget } from "@/domain/launch-target";
import { useDatabase } from "@/hooks/use-database";
import { useServices } from "@/hooks/use-services";

import { parseLink } from "./linking";
import { openLaunchTarget } from "./open-launch-target";

/** Opens notification taps, quick actions and links to the running app, once it can navigate. */
export function useLaunchActions(isNavigationReady: boolean): void {
  const database = useDatabase();
  const { notifications, quickActions } = useServices();

  useEffect(() => {
    // The app works without them, and the next launch tries again.
    quickActions.register().catch(() => {});
  }, [quickActions]);

  useEffect(() => {
    if (!isNavigationReady) return;
    const openTarget = (target: LaunchTarget) => openLaunchTarget(target, listHabits(database));

    const unsubscribeFromTaps = notifications.subscribe(openTarget);
    const unsubscribeFromActions = quickActions.subscribe(openTarget);
    const linkSubscription = Linking.addEventListener("url", ({ url }) => {
      const target = parseLink(url);
      if (target) openTarget(target);
    });
    // The other launch links name a screen, and are the initial navigation state.
    void Linking.getInitialURL().then((url) => {
      const target = parseLink(url ?? "");
      if (target?.type === "logCraving") openTarget(target);
    });
    return () => {
      unsubscribeFromTaps();
      unsubscribeFromActions();
      linkSubscription.remove();
    };
  }, [isNavigationReady, database, notifications, quickActions]);
}
