import { readFileSync } from "node:fs";
import path from "node:path";

export function readFixture(name: string): Buffer {
  return readFileSync(path.join(__dirname, "../fixtures", name));
}

export const EXPORT_V1 = readFixture("export-v1.json").toString();

/** The text of the version 1 export after `edit` has changed its parsed form. */
export function editExport(edit: (file: ReturnType<typeof JSON.parse>) => unknown): string {
  const file = JSON.parse(EXPORT_V1);
  edit(file);
  return JSON.stringify(file);
}
