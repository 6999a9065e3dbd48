import type { ExpoConfig } from "expo/config";
import type { WithAndroidWidgetsParams } from "react-native-android-widget";

import { version } from "./package.json";
import blockedPermissions from "./plugins/blocked-permissions.json";

const VARIANTS: Record<string, { name: string; scheme: string }> = {
  development: { name: "Wane Dev", scheme: "wane-dev" },
  preview: { name: "Wane Preview", scheme: "wane-preview" },
  production: { name: "Wane", scheme: "wane" },
};

const variantName = process.env.APP_VARIANT || "production";
const variant = VARIANTS[variantName];
if (!variant) {
  throw new Error(
    `APP_VARIANT must be one of ${Object.keys(VARIANTS).join(", ")}; received "${variantName}"`,
  );
}

// src/services/widget.ts derives the App Group from the scheme, and the Swift code from this id.
const bundleIdentifier = `com.waneapp.${variant.scheme}`;

const BRAND_COLOR = "#35168F";
const ACCENT_COLOR = "#6D28E8";
const FONTS_DIRECTORY = "../../node_modules/@expo-google-fonts";

const ANDROID_WIDGET_DEFAULTS = {
  minHeight: "110dp",
  targetCellHeight: 2,
  resizeMode: "horizontal|vertical",
  // The shortest period that Android allows.
  updatePeriodMillis: 30 * 60 * 1000,
} as const;

const ANDROID_WIDGETS: WithAndroidWidgetsParams = {
  fonts: [
    `${FONTS_DIRECTORY}/manrope/700Bold/Manrope_700Bold.ttf`,
    `${FONTS_DIRECTORY}/raleway/500Medium/Raleway_500Medium.ttf`,
    `${FONTS_DIRECTORY}/raleway/700Bold/Raleway_700Bold.ttf`,
  ],
  widgets: [
    {
      ...ANDROID_WIDGET_DEFAULTS,
      name: "SmallStreak",
      label: "Streak",
      description: "Your days and money saved.",
      minWidth: "110dp",
      targetCellWidth: 2,
      previewImage: "./assets/widget-preview-small.png",
    },
    {
      ...ANDROID_WIDGET_DEFAULTS,
      name: "MediumStreak",
      label: "Streak and SOS",
      description: "Your streak, your next milestone and SOS.",
      minWidth: "250dp",
      targetCellWidth: 4,
      previewImage: "./assets/widget-preview-medium.png",
    },
  ],
};

const config: ExpoConfig = {
  name: variant.name,
  slug: "wane",
  scheme: variant.scheme,
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  updates: { enabled: false },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { "com.apple.security.application-groups": [`group.${bundleIdentifier}`] },
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
          // The app's own defaults, and the App Group's for the widget.
          NSPrivacyAccessedAPITypeReasons: ["CA92.1", "1C8F.1"],
        },
      ],
    },
  },
  android: {
    // An Android package name cannot contain a hyphen.
    package: bundleIdentifier.replace("-", "."),
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon-foreground.png",
      backgroundImage: "./assets/adaptive-icon-background.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
    },
    allowBackup: false,
    // Without it, Android 12+ may deliver the end-of-SOS notification an hour late.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    // Keyed by the dependency that declares them. DETECT_SCREEN_CAPTURE must not be added:
    // expo-screen-capture registers a callback that requires it at launch on Android 14+.
    blockedPermissions: Object.values(blockedPermissions).flat(),
  },
  plugins: [
    // Mods run in reverse order, so this must precede expo-notifications.
    "./plugins/with-no-push-entitlement",
    "./plugins/with-no-data-extraction",
    "./plugins/with-android-shortcuts",
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    [
      "expo-audio",
      {
        microphonePermission:
          "Wane uses the microphone to record your reason. The recording stays on this phone.",
        enableBackgroundPlayback: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: ACCENT_COLOR }],
    ["expo-local-authentication", { faceIDPermission: "Use Face ID to unlock Wane." }],
    // The generated scheme is the same in every variant, so only one may register it.
    ["expo-dev-client", { addGeneratedScheme: variantName === "development" }],
    "expo-document-picker",
    "expo-localization",
    "expo-quick-actions",
    "expo-sharing",
    "expo-sqlite",
    "@react-native-community/datetimepicker",
    ["react-native-android-widget", ANDROID_WIDGETS],
    "@bacons/apple-targets",
  ],
};

export default config;
