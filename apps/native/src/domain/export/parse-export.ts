import type { z } from "zod/v3";

import type { CravingLog } from "../craving";
import { assertValid, RuleError } from "../rule-error";
import { RECORD_NAMES, validateConsistency } from "./consistency";
import { parseInstant } from "./instants";
import {
  bodySchema,
  EXPORT_VERSION,
  type ExportContents,
  findInvalidLogField,
  formatSchema,
  habitSchema,
  planAnswersSchema,
  planQuotaSchema,
  planSchema,
  streakRecordSchema,
  type UserRecords,
  versionSchema,
} from "./schemas";

const MAX_FILE_MEGABYTES = 50;
const FOREIGN_FILE_MESSAGE =
  "This isn’t a Wane export. Choose the file that Export data made, just as it was saved.";

export function validateExportSize(byteCount: number): string | undefined {
  if (byteCount <= MAX_FILE_MEGABYTES * 1024 * 1024) return undefined;
  return `This file is over ${MAX_FILE_MEGABYTES} MB, which is more than Wane can restore.`;
}

function parseJson(text: string): unknown {
  // `trim` also removes a byte-order mark.
  const json = text.trim();
  if (json === "") throw new RuleError("This file is empty. Try saving or sending it again.");
  if (!json.startsWith("{")) throw new RuleError(FOREIGN_FILE_MESSAGE);
  try {
    return JSON.parse(json);
  } catch {
    throw new RuleError("This file is cut short or damaged. Try saving or sending it again.");
  }
}

function createFieldError(location: string, field: string): RuleError {
  return new RuleError(
    field === ""
      ? `Wane can’t read ${location}.`
      : `“${field}” is missing or invalid in ${location}.`,
  );
}

function describeRecord(table: keyof UserRecords, index: number): string {
  return `${RECORD_NAMES[table]} ${index + 1} of this file`;
}

type Schema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

function parseFields<Output>(schema: Schema<Output>, value: unknown, location: string): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw createFieldError(location, result.error.issues[0]?.path.join(".") ?? "");
}

function parseCravingLog(value: unknown, index: number): CravingLog {
  const fields: Partial<Record<keyof CravingLog, unknown>> = value ?? {};
  const log = {
    id: fields.id,
    habitId: fields.habitId,
    at: parseInstant(fields.at),
    intensity: fields.intensity ?? null,
    trigger: fields.trigger ?? null,
    note: fields.note ?? "",
    outcome: fields.outcome,
    viaSos: fields.viaSos,
  };
  const invalidField = findInvalidLogField(log);
  if (invalidField) throw createFieldError(describeRecord("cravingLogs", index), invalidField);
  return log as CravingLog;
}

/** Throws a `RuleError` that names the cause unless `text` is a complete, consistent export. */
export function parseExport(text: string): ExportContents {
  const json = parseJson(text);
  if (!formatSchema.safeParse(json).success) throw new RuleError(FOREIGN_FILE_MESSAGE);
  if (parseFields(versionSchema, json, "this file").version > EXPORT_VERSION) {
    throw new RuleError("A newer version of Wane made this file. Update Wane, then try again.");
  }
  if (text.includes("\uFFFD")) {
    throw new RuleError("Some letters in this file are unreadable. Save it as UTF-8 text.");
  }

  const body = parseFields(bodySchema, json, "this file");
  const parseTable = <Output>(table: keyof UserRecords, schema: Schema<Output>) =>
    body[table].map((value, index) => parseFields(schema, value, describeRecord(table, index)));
  const contents = {
    ...body,
    habits: parseTable("habits", habitSchema),
    streakRecords: parseTable("streakRecords", streakRecordSchema),
    cravingLogs: body.cravingLogs.map(parseCravingLog),
    planAnswers: parseTable("planAnswers", planAnswersSchema),
    plans: parseTable("plans", planSchema),
    planQuotas: parseTable("planQuotas", planQuotaSchema),
  };
  assertValid(validateConsistency(contents));
  return contents;
}
