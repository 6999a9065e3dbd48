import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const APP_DIRECTORY = path.resolve(__dirname, "../..");

type SwiftOutline = {
  syntaxErrorLines: number[];
  /** The stored properties of each Decodable struct, as name and type. */
  decodableStructs: Record<string, Record<string, string>>;
};

/** Paths are relative to the app's directory. */
export const SWIFT_FILES = ["modules", "targets"].flatMap((directory) =>
  readdirSync(path.join(APP_DIRECTORY, directory), { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".swift"))
    .map((file) => path.join(directory, file)),
);

export function readSwiftFile(file: string): string {
  return readFileSync(path.join(APP_DIRECTORY, file), "utf8");
}

/** Runs in a child process, because tree-sitter's loader needs `import()`, which Jest lacks. */
export function parseSwift(source: string): SwiftOutline {
  const script = path.join(__dirname, "parse-swift.js");
  return JSON.parse(
    // Without --liftoff-only, V8 spends seconds and gigabytes optimising the grammar.
    execFileSync(process.execPath, ["--liftoff-only", script], { input: source, encoding: "utf8" }),
  );
}
