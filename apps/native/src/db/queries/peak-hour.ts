import type { Database } from "../database";

export function readPeakHour(_database: Database, _now: number): number | null {
  return null;
}
