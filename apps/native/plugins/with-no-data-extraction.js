const { cp } = require("node:fs/promises");
const path = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const RESOURCE_NAME = "data_extraction_rules";

async function copyRules(modConfig) {
  const fileName = `${RESOURCE_NAME}.xml`;
  await cp(
    path.join(__dirname, fileName),
    path.join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml", fileName),
  );
  return modConfig;
}

function referenceRules(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
  return modConfig;
}

/** On Android 12+, `allowBackup: false` still permits device transfer. These rules stop it. */
module.exports = function withNoDataExtraction(config) {
  return withAndroidManifest(withDangerousMod(config, ["android", copyRules]), referenceRules);
};
