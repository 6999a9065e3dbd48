import type { Settings } from "../settings";
import { formatInstant } from "./instants";
import { EXPORT_FORMAT, EXPORT_VERSION, portableSettingsSchema, type UserRecords } from "./schemas";

export function serializeExport(records: UserRecords, settings: Settings, now: number): string {
  const text = JSON.stringify({
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: formatInstant(now),
    settings: portableSettingsSchema.parse(settings),
    habits: records.habits.map((habit) => ({
      ...habit,
      streakStart: formatInstant(habit.streakStart),
      createdAt: formatInstant(habit.createdAt),
    })),
    streakRecords: records.streakRecords.map((record) => ({
      ...record,
      start: formatInstant(record.start),
      end: formatInstant(record.end),
    })),
    cravingLogs: records.cravingLogs.map((log) => ({ ...log, at: formatInstant(log.at) })),
    planAnswers: records.planAnswers.map((answers) => ({
      ...answers,
      updatedAt: formatInstant(answers.updatedAt),
    })),
    plans: records.plans.map((plan) => ({ ...plan, createdAt: formatInstant(plan.createdAt) })),
    planQuotas: records.planQuotas,
  });
  // `parseExport` takes an unescaped replacement character as a sign of a wrong encoding.
  return text.replaceAll("\uFFFD", "\\ufffd");
}
