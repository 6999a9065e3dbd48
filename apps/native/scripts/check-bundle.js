// Checks the output of `npm run build`: its size, and that it holds production code only.
const { execFileSync } = require("node:child_process");
const { mkdtempSync, readFileSync, rmSync, statSync } = require("node:fs");
const { tmpdir } = require("node:os");
const path = require("node:path");

const MAX_ANDROID_BYTES = 8_270_000;
const FORBIDDEN_SOURCE =
  /apps\/native\/(dev|test)\/|apps\/server\/|node_modules\/(sql\.js|react-native-web)\//;

function getBundlePath(outputDirectory, platform) {
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, "metadata.json"), "utf8"));
  return path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
}

function checkSize() {
  const { size } = statSync(getBundlePath("dist", "android"));
  console.log(`Android bytecode: ${size} bytes (limit ${MAX_ANDROID_BYTES})`);
  if (size > MAX_ANDROID_BYTES)
    throw new Error(`Android bytecode exceeds ${MAX_ANDROID_BYTES} bytes`);
}

// Bytecode does not name its modules, so the same entry is exported again with source maps.
function checkSources() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "wane-bundle-"));
  const platforms = ["ios", "android"];
  const platformFlags = platforms.flatMap((platform) => ["--platform", platform]);
  try {
    execFileSync("expo", [
      "export",
      ...platformFlags,
      "--source-maps",
      "--output-dir",
      outputDirectory,
    ]);
    for (const platform of platforms) {
      const { sources } = JSON.parse(
        readFileSync(`${getBundlePath(outputDirectory, platform)}.map`, "utf8"),
      );
      if (!sources.some((source) => source.endsWith("apps/native/src/app.tsx"))) {
        throw new Error(`The ${platform} source map does not list src/app.tsx`);
      }
      const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
      if (forbiddenSources.length > 0) {
        throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(", ")}`);
      }
      console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
    }
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

checkSize();
checkSources();
