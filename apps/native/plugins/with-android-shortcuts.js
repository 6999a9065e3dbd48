const path = require("node:path");

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withStringsXml,
  XML,
} = require("expo/config-plugins");

const SHORTCUTS = [
  { id: "sos", label: "SOS", linkPath: "sos" },
  { id: "log_craving", label: "Log craving", linkPath: "log-craving" },
];

function addLabels(modConfig) {
  const labels = SHORTCUTS.map(({ id, label }) =>
    AndroidConfig.Resources.buildResourceItem({ name: `shortcut_${id}`, value: label }),
  );
  modConfig.modResults = AndroidConfig.Strings.setStringItem(labels, modConfig.modResults);
  return modConfig;
}

async function writeShortcuts(modConfig) {
  const { scheme, android, modRequest } = modConfig;
  const shortcut = SHORTCUTS.map(({ id, linkPath }) => ({
    $: {
      "android:shortcutId": id,
      "android:icon": "@mipmap/ic_launcher",
      "android:shortcutShortLabel": `@string/shortcut_${id}`,
    },
    intent: {
      $: {
        "android:action": "android.intent.action.VIEW",
        "android:data": `${scheme}://${linkPath}`,
        "android:targetPackage": android.package,
        "android:targetClass": `${android.package}.MainActivity`,
      },
    },
  }));
  await XML.writeXMLAsync({
    path: path.join(modRequest.platformProjectRoot, "app/src/main/res/xml/shortcuts.xml"),
    xml: {
      shortcuts: { $: { "xmlns:android": "http://schemas.android.com/apk/res/android" }, shortcut },
    },
  });
  return modConfig;
}

function referenceShortcuts(modConfig) {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
  const name = "android.app.shortcuts";
  const otherEntries = (activity["meta-data"] ?? []).filter(({ $ }) => $["android:name"] !== name);
  activity["meta-data"] = [
    ...otherEntries,
    { $: { "android:name": name, "android:resource": "@xml/shortcuts" } },
  ];
  return modConfig;
}

/**
 * App-icon shortcuts as links. expo-quick-actions reads its launch action once per process, so it
 * would lose one whenever the widget's task had already started the process.
 */
module.exports = function withAndroidShortcuts(config) {
  const withLabels = withStringsXml(config, addLabels);
  return withAndroidManifest(
    withDangerousMod(withLabels, ["android", writeShortcuts]),
    referenceShortcuts,
  );
};
