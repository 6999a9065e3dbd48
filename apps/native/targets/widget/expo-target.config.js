/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (config) => ({
  type: "widget",
  name: "WaneWidget",
  displayName: config.name,
  bundleIdentifier: ".widget",
  // The default is 18.0. This matches the app.
  deploymentTarget: "16.4",
  entitlements: {
    "com.apple.security.application-groups":
      config.ios.entitlements["com.apple.security.application-groups"],
  },
});
