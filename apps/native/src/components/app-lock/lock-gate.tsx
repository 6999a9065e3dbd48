import { type PropsWithChildren, useEffect } from "react";
import { Keyboard, View } from "react-native";

import { useIsAppLocked } from "@/stores/app-lock-store";

import { LockScreen } from "./lock-screen";

/** Hides a screen while the app is locked. The screen stays mounted, so a form keeps its text. */
export function LockGate({ children }: PropsWithChildren) {
  const isLocked = useIsAppLocked();

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <>
      <View style={{ flex: 1, display: isLocked ? "none" : "flex" }}>{children}</View>
      {isLocked && <LockScreen />}
    </>
  );
}
