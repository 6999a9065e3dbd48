import { type PropsWithChildren, useEffect } from "react";
import { Keyboard, Platform, StyleSheet, View, type ViewStyle } from "react-native";

import { useIsAppLocked } from "@/stores/app-lock-store";

import { LockScreen } from "./lock-screen";

// On iOS, `display: "none"` destroys the native views, and charts come back blank.
const HIDDEN_STYLE: ViewStyle =
  Platform.OS === "ios" ? { opacity: 0, pointerEvents: "none" } : { display: "none" };

/** Hides a screen while the app is locked. The screen stays mounted, so a form keeps its text. */
export function LockGate({ children }: PropsWithChildren) {
  const isLocked = useIsAppLocked();

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[{ flex: 1 }, isLocked && HIDDEN_STYLE]}
      >
        {children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </>
  );
}
