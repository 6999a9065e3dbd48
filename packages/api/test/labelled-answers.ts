import { readFileSync } from "node:fs";

type SetName = "tuning" | "known-errors" | "held-out";

/** Reads the answers with `label` from a model-labelled set of "label, tab, answer" lines. */
export function readAnswers(setName: SetName, label: string): string[] {
  const file = new URL(`fixtures/self-harm-${setName}.txt`, import.meta.url);
  const lines = readFileSync(file, "utf8").trim().split("\n");
  return lines.filter((line) => line.startsWith(label)).map((line) => line.slice(label.length + 1));
}
