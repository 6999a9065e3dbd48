import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { version } from "../../package.json";
import { APPLE_TEAM_ID, createTemporaryProject } from "../support/prebuild";

const ANDROID_MAIN = "android/app/src/main";
const APP_GROUP = "group.com.waneapp.wane";

const project = createTemporaryProject();
const { readFile, runExpo } = project;

function listMatches(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(([, group = ""]) => group);
}

function listPlistKeys(file: string) {
  return listMatches(readFile(file), /<key>(.+?)<\/key>/g);
}

function listPermissionTags(manifest: string) {
  return listMatches(manifest, /(<uses-permission[^>]*>)/g).map((tag) => ({
    name: /android:name="(.+?)"/.exec(tag)?.[1] ?? "",
    isRemoved: tag.includes('tools:node="remove"'),
  }));
}

function readAutolinking(command: string, platform: string) {
  return JSON.parse(runExpo("autolinking", [command, "--platform", platform, "--json"]));
}

/** The release manifests of the linked npm libraries, which Gradle merges into the app's. */
function readLibraryManifests() {
  const expoDirectories = readAutolinking("resolve", "android").modules.flatMap(({ projects }) =>
    projects.map(({ sourceDir }) => sourceDir),
  );
  const { dependencies } = readAutolinking("react-native-config", "android");
  const otherDirectories = Object.keys(dependencies).map(
    (name) => dependencies[name].platforms.android.sourceDir,
  );
  return [...expoDirectories, ...otherDirectories]
    .map((directory) => path.join(directory, "src/main/AndroidManifest.xml"))
    .filter((file) => existsSync(file))
    .map((file) => readFileSync(file, "utf8"));
}

beforeAll(() => {
  runExpo("cli", ["prebuild", "--no-install"]);
});

afterAll(project.remove);

describe("Android", () => {
  const readManifest = () => readFile(`${ANDROID_MAIN}/AndroidManifest.xml`);

  test("the app icon's shortcuts are links to SOS and Log craving", () => {
    const shortcuts = readFile(`${ANDROID_MAIN}/res/xml/shortcuts.xml`);

    expect(readManifest()).toContain('android:resource="@xml/shortcuts"');
    expect(listMatches(shortcuts, /android:data="(.+?)"/g)).toEqual([
      "wane://sos",
      "wane://log-craving",
    ]);
    expect(readFile(`${ANDROID_MAIN}/res/values/strings.xml`)).toContain(
      '"shortcut_log_craving">Log craving<',
    );
  });

  test("the app and its libraries ask only for the permissions in use", () => {
    const tags = [readManifest(), ...readLibraryManifests()].flatMap(listPermissionTags);
    const permissions = new Set(tags.map(({ name }) => name));
    for (const { name, isRemoved } of tags) if (isRemoved) permissions.delete(name);

    expect([...permissions].sort()).toEqual(
      [
        "DETECT_SCREEN_CAPTURE",
        "INTERNET",
        "MODIFY_AUDIO_SETTINGS",
        "POST_NOTIFICATIONS",
        "RECEIVE_BOOT_COMPLETED",
        "RECORD_AUDIO",
        "SCHEDULE_EXACT_ALARM",
        "USE_BIOMETRIC",
        "USE_FINGERPRINT",
        "VIBRATE",
      ].map((name) => `android.permission.${name}`),
    );
  });

  test("the push permission of Firebase's own manifest is removed", () => {
    expect(listPermissionTags(readManifest())).toContainEqual({
      name: "com.google.android.c2dm.permission.RECEIVE",
      isRemoved: true,
    });
  });

  test("there is no foreground service for audio", () => {
    expect(readManifest()).not.toContain("foregroundServiceType");
  });

  test("backup is off, and the extraction rules apply", () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
    expect(readManifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  });

  test.each(["cloud-backup", "device-transfer"])("%s excludes every domain", (section) => {
    const rules = readFile(`${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`);
    const [sectionRules = ""] = listMatches(
      rules,
      new RegExp(`<${section}>(.+)</${section}>`, "gs"),
    );

    expect(listMatches(sectionRules, /<exclude domain="(\w+)" path="\."/g)).toEqual([
      "root",
      "file",
      "database",
      "sharedpref",
      "external",
    ]);
  });

  test("the update service is off", () => {
    expect(readManifest()).toContain('expo.modules.updates.ENABLED" android:value="false"');
  });

  test.each(["SmallStreak", "MediumStreak"])("%s has a receiver that updates itself", (name) => {
    const provider = readFile(`${ANDROID_MAIN}/res/xml/widgetprovider_${name.toLowerCase()}.xml`);

    expect(readManifest()).toContain(`<receiver android:name=".widget.${name}"`);
    expect(provider).toContain('android:updatePeriodMillis="1800000"');
  });

  test("the widget's fonts are bundled", () => {
    expect(readdirSync(path.join(project.directory, ANDROID_MAIN, "assets/fonts"))).toEqual([
      "Manrope_700Bold.ttf",
      "Raleway_500Medium.ttf",
      "Raleway_700Bold.ttf",
    ]);
  });
});

describe("iOS", () => {
  const readXcodeProject = () => readFile("ios/Wane.xcodeproj/project.pbxproj");

  function listBuildSettings(name: string) {
    return [...new Set(listMatches(readXcodeProject(), new RegExp(`\\s${name} = (.+);`, "g")))];
  }

  test.each(["ios/Wane/Wane.entitlements", "ios/.targets/WaneWidget/generated.entitlements"])(
    "%s holds the App Group and nothing else",
    (file) => {
      expect(listPlistKeys(file)).toEqual(["com.apple.security.application-groups"]);
      expect(readFile(file)).toContain(`<string>${APP_GROUP}</string>`);
    },
  );

  test("the app asks only for Face ID and the microphone", () => {
    const keys = listPlistKeys("ios/Wane/Info.plist");

    expect(keys.filter((key) => key.endsWith("UsageDescription"))).toEqual([
      "NSFaceIDUsageDescription",
      // The dev launcher's. Its build phase deletes the key from a release build.
      "NSLocalNetworkUsageDescription",
      "NSMicrophoneUsageDescription",
    ]);
    expect(readXcodeProject()).toContain("Strip Local Network Keys for Release");
  });

  test("there is no background mode", () => {
    expect(listPlistKeys("ios/Wane/Info.plist")).not.toContain("UIBackgroundModes");
  });

  test("the widget target's bundle id extends the app's", () => {
    expect(listBuildSettings("PRODUCT_BUNDLE_IDENTIFIER")).toEqual([
      "com.waneapp.wane",
      "com.waneapp.wane.widget",
    ]);
  });

  test("both targets run from iOS 16.4", () => {
    expect(listBuildSettings("IPHONEOS_DEPLOYMENT_TARGET")).toEqual(["16.4"]);
  });

  test("the team comes from the environment", () => {
    expect(listBuildSettings("DEVELOPMENT_TEAM")).toEqual([APPLE_TEAM_ID]);
  });

  test("the backup exclusion is linked to run at launch", () => {
    const { modules } = readAutolinking("resolve", "apple");

    expect(modules.flatMap((module) => module.appDelegateSubscribers)).toContain(
      "BackupExclusionSubscriber",
    );
  });
});

describe("variants", () => {
  const readConfig = (variant: string) =>
    JSON.parse(runExpo("cli", ["config", "--type", "public", "--json"], variant));

  test.each([
    ["development", "wane-dev", "com.waneapp.wane.dev"],
    ["preview", "wane-preview", "com.waneapp.wane.preview"],
    ["production", "wane", "com.waneapp.wane"],
  ])("%s has its own scheme, package and App Group", (variant, scheme, androidPackage) => {
    expect(readConfig(variant)).toMatchObject({
      scheme,
      version,
      android: { package: androidPackage },
      ios: {
        bundleIdentifier: `com.waneapp.${scheme}`,
        entitlements: { "com.apple.security.application-groups": [`group.com.waneapp.${scheme}`] },
      },
    });
  });

  test("an unknown variant is refused", () => {
    expect(() => readConfig("staging")).toThrow("APP_VARIANT must be one of");
  });
});
