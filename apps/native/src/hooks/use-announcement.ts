import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** iOS has no live regions. Android announces the same text through `aria-live`. */
export function announceOnIos(text: string): void {
  if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(text);
}

/** Announces `text` when it appears or changes. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) announceOnIos(text);
  }, [text]);
}
