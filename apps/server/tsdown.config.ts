import { defineConfig } from "tsdown";

export default defineConfig({
  entry: "src/index.ts",
  target: "node20",
  // Bundling every dependency lets dist/ be deployed without node_modules.
  deps: { alwaysBundle: [/./], onlyBundle: false },
});
