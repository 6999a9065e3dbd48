import { HABIT_KINDS } from "@wane/api/habit-kinds";

import { WIDGET_MESSAGES } from "@/domain/widget-content";
import { WIDGET_SNAPSHOT_VERSION } from "@/domain/widget-snapshot";
import { SNAPSHOT_KEY } from "@/widget/render-widget";

import { parseSwift, readSwiftFile, SWIFT_FILES } from "../support/swift";
import { buildSnapshot } from "../support/widget";

const snapshotSource = readSwiftFile("targets/widget/Snapshot.swift");
const { decodableStructs } = parseSwift(snapshotSource);

const PRIMITIVE_CHECKS = {
  Int: Number.isInteger,
  Double: Number.isFinite,
  String: (value) => typeof value === "string",
  Bool: (value) => typeof value === "boolean",
};

/** The key paths at which `value` and the Swift `type` disagree, extra keys included. */
function findMismatches(value, type: string, keyPath = "snapshot"): string[] {
  if (type.endsWith("?"))
    return value === null ? [] : findMismatches(value, type.slice(0, -1), keyPath);
  if (value === null || value === undefined) return [keyPath];
  if (type.startsWith("["))
    return value.flatMap((item) => findMismatches(item, type.slice(1, -1), keyPath));

  const properties = decodableStructs[type];
  if (!properties) return PRIMITIVE_CHECKS[type]?.(value) ? [] : [keyPath];
  return Object.keys({ ...properties, ...value }).flatMap((key) =>
    findMismatches(value[key], properties[key] ?? "Undeclared", `${keyPath}.${key}`),
  );
}

describe("syntax", () => {
  test.each(SWIFT_FILES)("%s parses", (file) => {
    expect(parseSwift(readSwiftFile(file)).syntaxErrorLines).toEqual([]);
  });

  test("the parser reports a syntax error", () => {
    expect(parseSwift("struct Broken { let days: = }").syntaxErrorLines).not.toEqual([]);
  });
});

describe("the iOS widget", () => {
  test.each([
    ["a named habit", { settings: { isWidgetNameVisible: true } }],
    ["a discreet habit", {}],
    ["no habit", { habits: [] }],
    ["the free tier", { tier: "free" as const }],
    ["a lifetime purchase", { tier: "lifetime" as const }],
  ])("declares the fields of the snapshot for %s", (_name, options) => {
    const decoded = JSON.parse(JSON.stringify(buildSnapshot(options)));

    expect(findMismatches(decoded, "WidgetSnapshot")).toEqual([]);
  });

  test("the field check reports a renamed field", () => {
    const { currency, ...fields } = buildSnapshot();

    expect(findMismatches({ ...fields, currencyCode: currency }, "WidgetSnapshot")).toEqual([
      "snapshot.currency",
      "snapshot.currencyCode",
    ]);
  });

  test("reads the key and version that the app writes", () => {
    expect(snapshotSource).toContain(`snapshotKey = "${SNAPSHOT_KEY}"`);
    expect(snapshotSource).toContain(`snapshotVersion = ${WIDGET_SNAPSHOT_VERSION}\n`);
  });

  test.each(Object.entries(WIDGET_MESSAGES))("words %s as Android does", (id, message) => {
    const source = readSwiftFile("targets/widget/Content.swift").replace(/\(\s+/g, "(");

    expect(source).toContain(
      `${id} = Message(title: "${message.title}", detail: "${message.detail}"`,
    );
  });

  test.each(HABIT_KINDS)("has a symbol for %s", (kind) => {
    expect(readSwiftFile("targets/widget/Art.swift")).toContain(`"${kind}": `);
  });
});
