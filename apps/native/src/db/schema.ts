import { HABIT_KINDS } from "@wane/api/habit-kinds";
import type { PlanSection } from "@wane/api/plan";
import { TRIGGERS } from "@wane/api/triggers";
import { index, integer, primaryKey, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { CRAVING_OUTCOMES } from "../domain/craving";

export const habits = sqliteTable("habits", {
  id: text("id").primaryKey(),
  kind: text("kind", { enum: HABIT_KINDS }).notNull(),
  label: text("label"),
  streakStart: integer("streak_start").notNull(),
  createdAt: integer("created_at").notNull(),
  dailySpend: real("daily_spend").notNull(),
  dailyAmount: real("daily_amount"),
  unit: text("unit"),
  status: text("status", { enum: ["active", "archived"] }).notNull(),
  longestStreakSec: integer("longest_streak_sec").notNull(),
  celebratedHours: integer("celebrated_hours").notNull(),
});

function createHabitIdColumn() {
  return text("habit_id")
    .notNull()
    .references(() => habits.id, { onDelete: "cascade" });
}

export const streakRecords = sqliteTable(
  "streak_records",
  {
    id: text("id").primaryKey(),
    habitId: createHabitIdColumn(),
    start: integer("started_at").notNull(),
    end: integer("ended_at").notNull(),
    lengthSec: integer("length_sec").notNull(),
    endedBy: text("ended_by", { enum: ["relapse", "archive"] }).notNull(),
    dailySpend: real("daily_spend").notNull(),
    note: text("note").notNull(),
  },
  (table) => [index("streak_records_by_habit").on(table.habitId, table.end, table.start)],
);

export const cravingLogs = sqliteTable(
  "craving_logs",
  {
    id: text("id").primaryKey(),
    habitId: createHabitIdColumn(),
    at: integer("at").notNull(),
    intensity: integer("intensity"),
    trigger: text("trigger", { enum: TRIGGERS }),
    note: text("note").notNull(),
    outcome: text("outcome", { enum: CRAVING_OUTCOMES }).notNull(),
    viaSos: integer("via_sos", { mode: "boolean" }).notNull(),
  },
  (table) => [
    // Covers the insights queries, which then read no table rows.
    index("craving_logs_by_time").on(
      table.at,
      table.habitId,
      table.trigger,
      table.outcome,
      table.intensity,
    ),
    index("craving_logs_by_habit").on(table.habitId, table.at),
    index("craving_logs_by_outcome").on(table.habitId, table.outcome, table.at),
  ],
);

export const planAnswers = sqliteTable("plan_answers", {
  habitId: createHabitIdColumn().primaryKey(),
  answers: text("answers", { mode: "json" }).$type<Record<string, string>>().notNull(),
  updatedAt: integer("updated_at").notNull(),
});

/** One plan per habit: a regeneration replaces it. */
export const plans = sqliteTable("plans", {
  id: text("id").primaryKey(),
  habitId: createHabitIdColumn().unique(),
  createdAt: integer("created_at").notNull(),
  sections: text("sections", { mode: "json" }).$type<PlanSection[]>().notNull(),
  modelVersion: text("model_version").notNull(),
  /** Indexes into the items of the first-week section. */
  completedSteps: text("completed_steps", { mode: "json" }).$type<number[]>().notNull(),
});

export const planQuotas = sqliteTable(
  "plan_quotas",
  {
    habitId: createHabitIdColumn(),
    /** The local date as "yyyy-MM-dd". */
    date: text("date").notNull(),
    count: integer("count").notNull(),
  },
  (table) => [primaryKey({ columns: [table.habitId, table.date] })],
);

/** At most one row. */
export const voiceReasons = sqliteTable("voice_reasons", {
  /** Relative to the document directory, whose path changes when iOS updates the app. */
  fileName: text("file_name").primaryKey(),
  durationSec: integer("duration_sec").notNull(),
  recordedAt: integer("recorded_at").notNull(),
  /** Waveform amplitudes from 0 to 1. */
  levels: text("levels", { mode: "json" }).$type<number[]>().notNull(),
});
