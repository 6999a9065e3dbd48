import type { HabitKind } from "@wane/api/habit-kinds";

import { getCurrencyDecimals, roundToDecimals } from "@/domain/currency";
import { parseDailyAmount, parseDailySpend } from "@/domain/decimal-input";
import type { Formatter } from "@/domain/formatter";
import { type Habit, type HabitInput, KIND_DETAILS } from "@/domain/habit";
import { RuleError } from "@/domain/rule-error";

export type HabitFormValues = {
  kind: HabitKind | null;
  /** Null stands for the moment of saving. */
  streakStart: number | null;
  spendText: string;
  amountText: string;
  /** Null stands for the kind's default. */
  unit: string | null;
  label: string;
};

export const KIND_REQUIRED_MESSAGE = "Pick what you’re quitting.";

export function getInitialValues(habit: Habit | undefined, format: Formatter): HabitFormValues {
  if (!habit)
    return { kind: null, streakStart: null, spendText: "", amountText: "", unit: null, label: "" };

  const localize = (text: string) => text.replace(".", format.locale.decimalSeparator);
  const decimals = Number.isInteger(habit.dailySpend) ? 0 : getCurrencyDecimals(format.currency);
  return {
    kind: habit.kind,
    streakStart: habit.streakStart,
    spendText: localize(roundToDecimals(habit.dailySpend, decimals).toFixed(decimals)),
    amountText:
      habit.dailyAmount === null ? "" : localize(String(roundToDecimals(habit.dailyAmount, 2))),
    unit: habit.unit,
    label: habit.label ?? "",
  };
}

export function getUnit({ kind, unit }: Pick<HabitFormValues, "kind" | "unit">): string | null {
  return unit ?? (kind && KIND_DETAILS[kind].units[0]);
}

export function parseHabitForm(
  values: HabitFormValues,
  format: Formatter,
  now: number,
): HabitInput {
  const spend = parseDailySpend(values.spendText, format);
  const amount = parseDailyAmount(values.amountText, format);
  if (values.kind === null) throw new RuleError(KIND_REQUIRED_MESSAGE);
  if (spend.problem !== undefined) throw new RuleError(spend.problem);
  if (amount.problem !== undefined) throw new RuleError(amount.problem);

  const hasAmount = amount.value > 0;
  return {
    kind: values.kind,
    label: values.label.trim() || null,
    streakStart: values.streakStart ?? now,
    dailySpend: spend.value,
    dailyAmount: hasAmount ? amount.value : null,
    unit: hasAmount ? getUnit(values) : null,
  };
}
