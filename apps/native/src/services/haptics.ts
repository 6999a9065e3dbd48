import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

const HAPTICS = {
  selection: selectionAsync,
  pulse: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export function playHaptic(name: keyof typeof HAPTICS): void {
  // A device without a vibration motor rejects, and there is nothing to tell the user.
  HAPTICS[name]().catch(() => {});
}
