import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const APP_DIRECTORY = path.resolve(__dirname, "../..");
const INPUTS = ["app.config.ts", "package.json", "assets", "modules", "plugins", "targets"];

export const APPLE_TEAM_ID = "ABCDE12345";

/** A copy of the app's configuration outside the checkout, where a dev server cannot crawl it. */
export function createTemporaryProject() {
  const workspaceDirectory = mkdtempSync(path.join(tmpdir(), "wane-prebuild-"));
  const directory = path.join(workspaceDirectory, "apps/native");
  for (const input of INPUTS) {
    cpSync(path.join(APP_DIRECTORY, input), path.join(directory, input), { recursive: true });
  }
  symlinkSync(
    path.join(APP_DIRECTORY, "../../node_modules"),
    path.join(workspaceDirectory, "node_modules"),
  );

  /** `executable` is one of the expo package's. An empty `variant` selects the default. */
  function runExpo(executable: "cli" | "autolinking", args: string[], variant = "") {
    return execFileSync(process.execPath, [require.resolve(`expo/bin/${executable}`), ...args], {
      cwd: directory,
      env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", APP_VARIANT: variant, APPLE_TEAM_ID },
      encoding: "utf8",
      stdio: "pipe",
    });
  }

  return {
    directory,
    runExpo,
    readFile: (file: string) => readFileSync(path.join(directory, file), "utf8"),
    remove: () => rmSync(workspaceDirectory, { recursive: true }),
  };
}
