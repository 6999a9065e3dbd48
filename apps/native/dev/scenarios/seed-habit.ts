import type { Database } from "@/db/database";
import { createStreakFields } from "@/db/queries/habits";
import { habits, streakRecords } from "@/db/schema";
import type { Habit } from "@/domain/habit";
import { getLengthSec, type StreakRecord } from "@/domain/streak";
import { HOUR_MS } from "@/domain/time";

export type HabitSeed = Partial<Habit> & {
  /** The age of the current streak. For an archived habit, the time since it was archived. */
  streakHours?: number;
  /** The lengths of the closed streaks, newest first. */
  earlierStreakHours?: number[];
  /** The note of the newest closed streak. */
  relapseNote?: string;
};

/** Inserts a habit with a consistent history. Its id is its kind unless `seed` gives one. */
export function seedHabit(database: Database, seed: HabitSeed, now: number): Habit {
  const { streakHours = 0, earlierStreakHours = [], relapseNote = "", ...fields } = seed;
  const { kind = "smoking", id = kind, dailySpend = 10, status = "active" } = fields;
  const streakStart = fields.streakStart ?? Math.round(now - streakHours * HOUR_MS);

  const records: StreakRecord[] = [];
  for (const [index, hours] of earlierStreakHours.entries()) {
    const end = records.at(-1)?.start ?? streakStart;
    const start = Math.round(end - hours * HOUR_MS);
    records.push({
      id: `${id}-streak-${index}`,
      habitId: id,
      start,
      end,
      lengthSec: getLengthSec(start, end),
      endedBy: index === 0 && status === "archived" ? "archive" : "relapse",
      dailySpend,
      note: index === 0 ? relapseNote : "",
    });
  }

  const habit: Habit = {
    id,
    kind,
    dailySpend,
    label: null,
    dailyAmount: null,
    unit: null,
    createdAt: records.at(-1)?.start ?? streakStart,
    longestStreakSec: Math.max(0, ...records.map((record) => record.lengthSec)),
    ...createStreakFields(streakStart, now),
    ...fields,
  };
  database.insert(habits).values(habit).run();
  if (records.length > 0) database.insert(streakRecords).values(records).run();
  return habit;
}
