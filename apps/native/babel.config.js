module.exports = {
  presets: ["babel-preset-expo"],
  // Drizzle's migrations are imported as strings.
  plugins: [["inline-import", { extensions: [".sql"] }]],
};
