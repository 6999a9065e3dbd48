import { HABIT_KINDS } from "@wane/api/habit-kinds";
import { TRIGGERS } from "@wane/api/triggers";
import { z } from "zod/v3";

import { CRAVING_OUTCOMES, type CravingLog, INTENSITIES, MAX_NOTE_LENGTH } from "../craving";
import { CURRENCIES, getMaxDailySpend } from "../currency";
import { MAX_DAILY_AMOUNT, MAX_LABEL_LENGTH } from "../habit";
import { DEFAULT_SETTINGS, THEME_NAMES } from "../settings";
import type { StreakRecord } from "../streak";
import { parseInstant } from "./instants";

export const EXPORT_FORMAT = "wane-export";
export const EXPORT_VERSION = 1;

// Changing the currency keeps the amounts, so any currency's limit may apply.
const MAX_DAILY_SPEND = Math.max(...CURRENCIES.map(({ code }) => getMaxDailySpend(code)));

const id = z.string().min(1);
const instant = z.preprocess(parseInstant, z.number());
const count = z.number().int().nonnegative().safe();
const dailySpend = z.number().min(0).max(MAX_DAILY_SPEND);
const shortText = z.string().min(1).max(MAX_LABEL_LENGTH).nullable().default(null);
// The records are parsed one at a time, so that the first invalid one ends the work.
const records = z.custom<unknown[]>(Array.isArray);

/** The settings that move between phones. Parsing drops every other key. */
export const portableSettingsSchema = z.object({
  theme: z.enum(THEME_NAMES),
  currency: z
    .string()
    .regex(/^[A-Z]{3}$/)
    .nullable(),
  reminderTime: z
    .string()
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/)
    .nullable()
    .default(null),
  isMilestoneReminderEnabled: z.boolean().default(DEFAULT_SETTINGS.isMilestoneReminderEnabled),
  isPeakHourReminderEnabled: z.boolean().default(DEFAULT_SETTINGS.isPeakHourReminderEnabled),
  leadHabitId: id.nullable().default(null),
  widgetHabitId: id.nullable().default(null),
  isWidgetNameVisible: z.boolean().default(DEFAULT_SETTINGS.isWidgetNameVisible),
  helplineRegion: z.string().nullable().default(null),
});

export const formatSchema = z.object({ format: z.literal(EXPORT_FORMAT) });
export const versionSchema = z.object({ version: z.number().int().positive() });

export const bodySchema = z.object({
  exportedAt: instant,
  settings: portableSettingsSchema,
  habits: records,
  streakRecords: records,
  cravingLogs: records,
  planAnswers: records,
  plans: records,
  planQuotas: records.default([]),
});

export const habitSchema = z.object({
  id,
  kind: z.enum(HABIT_KINDS),
  label: shortText,
  streakStart: instant,
  createdAt: instant,
  dailySpend,
  dailyAmount: z.number().min(0).max(MAX_DAILY_AMOUNT).nullable().default(null),
  unit: shortText,
  status: z.enum(["active", "archived"]),
  longestStreakSec: count,
  celebratedHours: count.optional(),
});

export const streakRecordSchema = z.object({
  id,
  habitId: id,
  start: instant,
  end: instant,
  lengthSec: count,
  endedBy: z.enum(["relapse", "archive"]),
  dailySpend,
  note: z.preprocess((note) => note ?? "", z.string().max(MAX_NOTE_LENGTH)),
});

export const planAnswersSchema = z.object({
  habitId: id,
  answers: z.record(z.string()),
  updatedAt: instant,
});

export const planSchema = z.object({
  id,
  habitId: id,
  createdAt: instant,
  sections: z.array(z.object({ heading: z.string(), items: z.array(z.string()) })),
  modelVersion: z.string(),
  completedSteps: z.array(count).default([]),
});

export const planQuotaSchema = z.object({ habitId: id, date: z.string().date(), count });

function isOneOf(options: readonly unknown[], value: unknown): boolean {
  return options.includes(value);
}

/** The name of the first invalid field. Logs far outnumber other records, too many for zod. */
export function findInvalidLogField(log: Record<keyof CravingLog, unknown>): string | undefined {
  if (typeof log.id !== "string" || log.id === "") return "id";
  if (typeof log.habitId !== "string") return "habitId";
  if (Number.isNaN(log.at)) return "at";
  if (log.intensity !== null && !isOneOf(INTENSITIES, log.intensity)) return "intensity";
  if (log.trigger !== null && !isOneOf(TRIGGERS, log.trigger)) return "trigger";
  if (typeof log.note !== "string" || log.note.length > MAX_NOTE_LENGTH) return "note";
  if (!isOneOf(CRAVING_OUTCOMES, log.outcome)) return "outcome";
  return typeof log.viaSos === "boolean" ? undefined : "viaSos";
}

/** Every stored record that an export carries, each table in insertion order. */
export type UserRecords = {
  habits: z.infer<typeof habitSchema>[];
  streakRecords: StreakRecord[];
  cravingLogs: CravingLog[];
  planAnswers: z.infer<typeof planAnswersSchema>[];
  plans: z.infer<typeof planSchema>[];
  planQuotas: z.infer<typeof planQuotaSchema>[];
};

export type ExportContents = UserRecords & {
  exportedAt: number;
  settings: z.infer<typeof portableSettingsSchema>;
};
