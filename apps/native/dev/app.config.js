// The native project comes from ../app.config.ts. This project only serves JavaScript.
module.exports = {
  name: "Wane",
  slug: "wane",
  scheme: "wane-dev",
  version: require("../package.json").version,
  platforms: ["ios", "android", "web"],
  web: { favicon: "../assets/icon.png" },
  experiments: { reactCompiler: true },
};
