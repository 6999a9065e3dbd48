const { getDefaultConfig } = require("expo/metro-config");
const { withUniwindConfig } = require("uniwind/metro");

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push("sql");
// The web build of expo-sqlite imports a .wasm file.
config.resolver.assetExts.push("wasm");

module.exports = withUniwindConfig(config, {
  cssEntryFile: "../src/global.css",
  dtsFile: "../uniwind-types.d.ts",
  extraThemes: ["ocean", "forest"],
});
