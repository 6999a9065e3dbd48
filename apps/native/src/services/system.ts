import { setStringAsync } from "expo-clipboard";
import { openSettings, openURL } from "expo-linking";
import { Appearance } from "react-native";

export type SystemService = {
  /** Rejects when no app handles `url`, as on a tablet without a dialer. */
  openUrl: (url: string) => Promise<unknown>;
  openSettings: () => Promise<void>;
  copyText: (text: string) => Promise<unknown>;
  /** Sets the appearance of system surfaces such as pickers and the keyboard. */
  setColorScheme: (scheme: "light" | "dark") => void;
};

export const deviceSystem: SystemService = {
  openUrl: openURL,
  openSettings,
  copyText: setStringAsync,
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
};
