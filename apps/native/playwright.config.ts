import { existsSync } from "node:fs";
import path from "node:path";

import { defineConfig } from "@playwright/test";

const PREVIEW_PORT = 8090;

function findChromium(): string {
  const candidates = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) =>
      ["chromium", "chromium-browser"].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return executablePath;
}

// PREVIEW_URL points the tests at a running `npm run dev`, which skips the build.
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  reporter: "list",
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    { name: "screenshots", testDir: "test/screenshots" },
    { name: "bench", testDir: "test/bench", testMatch: "*.spec.ts" },
  ],
  use: {
    baseURL: previewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/New_York",
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ["--use-fake-device-for-media-stream", "--use-fake-ui-for-media-stream"],
    },
  },
  webServer: previewUrl
    ? []
    : [
        {
          command: `npm run build:preview --prefix dev && sirv dev/dist --single --quiet --port ${PREVIEW_PORT}`,
          port: PREVIEW_PORT,
          timeout: 900_000,
        },
        { command: "npm run dev --prefix ../server", port: 3000, reuseExistingServer: true },
      ],
});
