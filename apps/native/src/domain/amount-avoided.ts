import type { Habit } from "./habit";
import { accrue, getStreakMs } from "./streak";

const TIME_UNITS = ["hours", "minutes"];
// Keeps a product such as 0.7 × 10 from flooring to 6.9.
const EPSILON = 1e-9;

/** "147" and "cigarettes avoided", or "14" and "hours back". Null without a daily amount. */
export function getAmountAvoided(habit: Habit, now: number) {
  const { dailyAmount, unit } = habit;
  if (dailyAmount === null || unit === null) return null;

  const exactCount = accrue(dailyAmount, getStreakMs(habit, now)) + EPSILON;
  const showsTenths = unit === "hours" && exactCount < 10;
  const count = showsTenths ? Math.floor(exactCount * 10) / 10 : Math.floor(exactCount);
  const noun = count === 1 ? unit.replace(/s$/, "") : unit;
  return { count, caption: `${noun} ${TIME_UNITS.includes(unit) ? "back" : "avoided"}` };
}
