import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

// At the library's default of 0.5, large figures stay readable through the blur.
const BLUR_INTENSITY = 1;

export type AuthenticationService = {
  /** Whether the phone has a passcode or biometrics. */
  isAvailable: () => Promise<boolean>;
  /** Resolves false when the user cancels or fails. */
  authenticate: () => Promise<boolean>;
  setAppSwitcherHidden: (isHidden: boolean) => Promise<void>;
};

export const deviceAuthentication: AuthenticationService = {
  // `isEnrolledAsync` would miss a phone that has only a passcode.
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticate: async () => (await authenticateAsync({ promptMessage: "Unlock Wane" })).success,
  setAppSwitcherHidden: (isHidden) => {
    if (Platform.OS === "ios") {
      return isHidden
        ? enableAppSwitcherProtectionAsync(BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    }
    return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};
