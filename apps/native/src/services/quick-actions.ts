import { type Action, addListener, initial, setItems } from "expo-quick-actions";
import { Platform } from "react-native";

import { type LaunchTarget, parseLaunchTarget } from "@/domain/launch-target";

export type QuickActionService = {
  /** Puts the actions on the app icon. */
  register: () => Promise<void>;
  /**
   * Reports each action once, starting with the action that launched the app. Returns the function
   * that unsubscribes.
   */
  subscribe: (onAction: (target: LaunchTarget) => void) => () => void;
};

/** Android takes the name of a bundled resource. */
function getIcon(iosSymbol: string): string {
  return Platform.OS === "ios" ? `symbol:${iosSymbol}` : "ic_launcher";
}

const ACTIONS: (Action & { id: LaunchTarget["type"] })[] = [
  { id: "sos", title: "SOS", icon: getIcon("water.waves") },
  { id: "logCraving", title: "Log craving", icon: getIcon("square.and.pencil") },
];

// The library's `initial` keeps its value for the life of the process.
let isLaunchActionReported = false;

export const deviceQuickActions: QuickActionService = {
  register: () => setItems(ACTIONS),
  subscribe: (onAction) => {
    const handleAction = ({ id }: Action) => onAction(parseLaunchTarget({ type: id }));

    const subscription = addListener(handleAction);
    if (initial && !isLaunchActionReported) {
      isLaunchActionReported = true;
      handleAction(initial);
    }
    return () => subscription.remove();
  },
};
