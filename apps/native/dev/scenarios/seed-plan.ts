import type { Database } from "@/db/database";

export function seedPlan(_database: Database, _habitId: string, _now: number): void {}
