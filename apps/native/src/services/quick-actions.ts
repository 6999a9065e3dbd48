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

const ACTIONS: (Action & { id: LaunchTarget["type"] })[] = [
  { id: "sos", title: "SOS", icon: "symbol:water.waves" },
  { id: "logCraving", title: "Log craving", icon: "symbol:square.and.pencil" },
];

// The library's `initial` keeps its value for the life of the process.
let isLaunchActionReported = false;

export const deviceQuickActions: QuickActionService = {
  // Android's are links, from plugins/with-android-shortcuts.js.
  register: async () => {
    if (Platform.OS === "ios") await setItems(ACTIONS);
  },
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
